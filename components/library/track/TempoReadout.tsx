import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import TempoGauge from "@/components/library/track/TempoGauge";
import AppText from "@/components/ui/AppText";
import type { Dance } from "@/lib/dances/catalog";
import { formatTempo } from "@/lib/dances/tempo";
import type { Track } from "@/lib/library/track";
import { roundToDecimals } from "@/lib/math";
import { SPACING } from "@/lib/theme";

/** The stored tempo in beats and bars, or the reason why there is none. */
export default function TempoReadout({
  track,
  dance,
}: {
  track: Track;
  dance: Dance | null;
}): ReactNode {
  if (track.bpm === null) {
    return (
      <View>
        <AppText variant="cardTitle">No tempo yet</AppText>
        <AppText variant="secondary">{describeAbsentTempo(track)}</AppText>
      </View>
    );
  }
  // A measurement is not exact enough for a decimal.
  const isMeasured = ["detected", "tapped"].includes(track.bpmSource);
  return (
    <>
      <View accessible style={styles.readout}>
        <AppText variant="largeNumber">
          {roundToDecimals(track.bpm, isMeasured ? 0 : 1)}
        </AppText>
        <AppText variant="rowTitle" style={styles.unit}>
          BPM
        </AppText>
        {dance && (
          <AppText variant="secondary">
            {formatTempo(track.bpm, dance, "bars")} a minute
          </AppText>
        )}
      </View>
      {dance && <TempoGauge bpm={track.bpm} dance={dance} />}
    </>
  );
}

function describeAbsentTempo(track: Track): string {
  if (track.danceId === null) {
    return "Choose the dance, and the app measures the tempo.";
  }
  const isQueued = ["pending", "running"].includes(track.analysisStatus);
  return isQueued && !track.isMissing
    ? "The app is about to measure it. You can also tap it."
    : "The app couldn't measure it. Play the track and tap along.";
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.xs,
    marginTop: -SPACING.md,
  },
  unit: { marginRight: SPACING.xs },
});
