import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import DanceTile from "@/components/ui/DanceTile";
import { formatDuration } from "@/lib/format";
import type { LogItem } from "@/lib/log/log-entry";
import { OUTCOME_LABELS } from "@/lib/log/log-labels";
import type { DanceItems } from "@/lib/log/log-totals";
import { SPACING } from "@/lib/theme";

type DanceRowProps = { items: DanceItems; hasHeats: boolean };

/** One dance, with a line for each track that played in it. */
export default function DanceRow({
  items,
  hasHeats,
}: DanceRowProps): ReactNode {
  const [{ danceId, danceName, heatIndex }] = items;
  return (
    <View accessible style={styles.row}>
      <DanceTile danceId={danceId} />
      <View style={styles.lines}>
        <AppText variant="rowTitle">
          {hasHeats ? `${danceName} · Heat ${heatIndex + 1}` : danceName}
        </AppText>
        {items.map((item, index) => (
          <TrackLine key={index} item={item} />
        ))}
      </View>
    </View>
  );
}

function TrackLine({ item }: { item: LogItem }): ReactNode {
  const { outcome, trackTitle, playedSec } = item;
  const duration = formatDuration(playedSec);
  const isSilent = outcome === "noMusic";
  return (
    <View style={styles.trackLine}>
      <AppText
        variant="secondary"
        color={isSilent ? "warning" : "textMuted"}
        numberOfLines={2}
        style={styles.trackTitle}
      >
        {isSilent ? OUTCOME_LABELS.noMusic : trackTitle}
      </AppText>
      <AppText
        variant="label"
        color={outcome === "played" ? "text" : "warning"}
        style={styles.duration}
      >
        {outcome === "skipped"
          ? `${OUTCOME_LABELS.skipped} · ${duration}`
          : duration}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: 2 },
  trackLine: { flexDirection: "row", gap: SPACING.md },
  trackTitle: { flex: 1 },
  duration: {
    maxWidth: "50%",
    textAlign: "right",
    fontVariant: ["tabular-nums"],
  },
});
