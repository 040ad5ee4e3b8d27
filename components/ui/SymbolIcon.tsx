import { SymbolView, type AndroidSymbol, type SFSymbol } from "expo-symbols";
import type { ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import type { ColorName } from "@/lib/theme";

const SYMBOL_SIZE = 24;

/** Each entry is the SF Symbol, then the Material Symbol. */
const SYMBOLS = {
  rounds: ["trophy", "trophy"],
  library: ["music.note", "library_music"],
  endless: ["infinity", "all_inclusive"],
  log: ["clock.arrow.circlepath", "history"],
  settings: ["gearshape", "settings"],
  back: ["chevron.left", "arrow_back"],
  close: ["xmark", "close"],
  add: ["plus", "add"],
  more: ["ellipsis", "more_horiz"],
  playlists: ["music.note.list", "queue_music"],
  share: ["square.and.arrow.up", "share"],
  delete: ["trash", "delete"],
  select: ["checklist", "checklist"],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type SymbolName = keyof typeof SYMBOLS;

type SymbolIconProps = { name: SymbolName; color: ColorName };

/** The platform's own icon, for the tab bar and headers. */
export default function SymbolIcon({
  name,
  color,
}: SymbolIconProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [ios, material] = SYMBOLS[name];
  // Android draws the symbol as text, which would grow out of its box.
  const size =
    Platform.OS === "android" ? SYMBOL_SIZE / fontScale : SYMBOL_SIZE;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        size={size}
        tintColor={colors[color]}
        style={styles.symbol}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
});
