import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import type { Dance } from "@/lib/dances/catalog";
import { computeTempoDeviation, formatTempo } from "@/lib/dances/tempo";
import { MAX_UNREVIEWED_TEMPO_DEVIATION } from "@/lib/library/track";
import { clamp } from "@/lib/math";
import { RADIUS, SPACING } from "@/lib/theme";

/** The deviation at either end of the scale. */
const SCALE_DEVIATION = 0.22;
const MARKER_SIZE = 20;

/** Shows how far `bpm` is from the target of `dance`. */
export default function TempoGauge({
  bpm,
  dance,
}: {
  bpm: number;
  dance: Dance;
}): ReactNode {
  const colors = useColors();
  const deviation = computeTempoDeviation(bpm, dance);
  const markerPct = 50 + 50 * clamp(deviation / SCALE_DEVIATION, -1, 1);
  return (
    <View style={styles.gauge}>
      <View style={[styles.scale, { backgroundColor: colors.divider }]}>
        <View style={[styles.band, { backgroundColor: colors.success }]} />
        <View style={styles.markerRange}>
          <View
            style={[
              styles.marker,
              {
                left: `${markerPct}%`,
                backgroundColor: colors.surface,
                borderColor: colors.text,
              },
            ]}
          />
        </View>
      </View>
      <AppText variant="secondary">{formatDeviation(deviation, dance)}</AppText>
    </View>
  );
}

function formatDeviation(deviation: number, dance: Dance): string {
  const targetText = `your target of ${formatTempo(dance.targetBpm, dance, "beats")}`;
  const deviationPct = Math.round(Math.abs(deviation) * 100);
  return deviationPct === 0
    ? `Right on ${targetText}`
    : `${deviationPct}% ${deviation > 0 ? "faster" : "slower"} than ${targetText}`;
}

const styles = StyleSheet.create({
  gauge: { gap: SPACING.md },
  scale: { height: 8, alignItems: "center", borderRadius: RADIUS.pill },
  band: {
    height: "100%",
    width: `${(100 * MAX_UNREVIEWED_TEMPO_DEVIATION) / SCALE_DEVIATION}%`,
  },
  markerRange: {
    ...StyleSheet.absoluteFill,
    right: MARKER_SIZE,
    justifyContent: "center",
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
  },
});
