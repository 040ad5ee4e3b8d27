import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PLAYBACK_COLORS, RADIUS } from "@/lib/theme";

type ProgressSegmentProps = { fraction: number; color: "text" | "accent" };

export default function ProgressSegment({
  fraction,
  color,
}: ProgressSegmentProps): ReactNode {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: `${fraction * 100}%`,
            backgroundColor: PLAYBACK_COLORS[color],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: PLAYBACK_COLORS.progressTrack,
    overflow: "hidden",
  },
  fill: { height: "100%" },
});
