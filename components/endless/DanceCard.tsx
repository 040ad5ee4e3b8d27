import { useAtomValue } from "jotai";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import DanceTile from "@/components/ui/DanceTile";
import Touchable from "@/components/ui/Touchable";
import {
  DEFAULT_DANCES,
  formatDanceName,
  type DanceId,
} from "@/lib/dances/catalog";
import { formatCount } from "@/lib/format";
import { createEndlessCountAtom } from "@/lib/playback/endless-plan";
import { DISABLED_OPACITY, SPACING } from "@/lib/theme";

type DanceCardProps = { danceId: DanceId; onPress(): void };

export default function DanceCard({
  danceId,
  onPress,
}: DanceCardProps): ReactNode {
  const isWideLayout = useIsWideLayout();
  const dance = DEFAULT_DANCES[danceId];
  const trackCount = useAtomValue(
    useMemo(() => createEndlessCountAtom(dance), [dance]),
  );
  const countText =
    trackCount === 0 ? "No music" : formatCount(trackCount, "track");
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-label={`${formatDanceName(danceId)}, ${countText}`}
        onPress={onPress}
        style={styles.content}
      >
        <View style={trackCount === 0 && styles.dimmed}>
          <DanceTile danceId={danceId} size={isWideLayout ? 64 : 48} />
        </View>
        <View>
          <AppText
            variant={isWideLayout ? "rowTitle" : "label"}
            color={trackCount === 0 ? "textMuted" : "text"}
            style={styles.text}
          >
            {dance.name}
          </AppText>
          <AppText variant="secondary" style={styles.text}>
            {countText}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  dimmed: { opacity: DISABLED_OPACITY },
  text: { textAlign: "center" },
});
