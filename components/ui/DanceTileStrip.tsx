import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import DanceTile from "@/components/ui/DanceTile";
import { DEFAULT_DANCES, type DanceId } from "@/lib/dances/catalog";

type DanceTileStripProps = { danceIds: readonly DanceId[]; size?: number };

export default function DanceTileStrip({
  danceIds,
  size = 38,
}: DanceTileStripProps): ReactNode {
  return (
    <View
      role="img"
      aria-label={danceIds.map((id) => DEFAULT_DANCES[id].name).join(", ")}
      style={[styles.strip, { gap: size / 6 }]}
    >
      {danceIds.map((danceId, index) => (
        <DanceTile key={index} danceId={danceId} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap" },
});
