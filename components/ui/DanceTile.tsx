import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { DEFAULT_DANCES, type DanceId } from "@/lib/dances/catalog";
import { DANCE_TILE_COLORS, DANCE_TILE_TEXT_COLOR, FONTS } from "@/lib/theme";

const MIN_FONT_SIZE = 12;

type DanceTileProps = { danceId: DanceId | null; size?: number };

/** A decorative tile. The text beside it, or its parent's label, names the dance. */
export default function DanceTile({
  danceId,
  size = 40,
}: DanceTileProps): ReactNode {
  const code = danceId === null ? null : DEFAULT_DANCES[danceId].code;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: DANCE_TILE_COLORS[code ?? "none"],
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.code,
          { fontSize: Math.max(MIN_FONT_SIZE, size * 0.48) },
        ]}
      >
        {code ?? "?"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  code: {
    color: DANCE_TILE_TEXT_COLOR,
    fontFamily: FONTS.display,
    includeFontPadding: false,
  },
});
