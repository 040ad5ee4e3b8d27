import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import AppText from "@/components/ui/AppText";
import Slider from "@/components/ui/Slider";
import { formatDuration } from "@/lib/format";
import type { Track } from "@/lib/library/track";
import {
  previewPositionSecAtom,
  seekPreview,
} from "@/lib/playback/preview-player";
import { SPACING } from "@/lib/theme";

type PreviewSeekBarProps = { track: Track; isPreviewed: boolean };

export default function PreviewSeekBar({
  track,
  isPreviewed,
}: PreviewSeekBarProps): ReactNode {
  const playerPositionSec = useAtomValue(previewPositionSecAtom);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const positionSec =
    draggedSec ?? (isPreviewed ? Math.floor(playerPositionSec) : 0);
  const seek = useAction(async (context, targetSec: number) => {
    setDraggedSec(null);
    seekPreview(context, track.id, targetSec);
  });

  return (
    <View style={styles.bar}>
      <AppText variant="secondary" style={styles.time}>
        {formatDuration(positionSec)}
      </AppText>
      <View style={styles.slider}>
        <Slider
          label="Position"
          value={positionSec}
          valueText={formatDuration(positionSec)}
          min={0}
          max={Math.max(1, Math.round(track.durationSec))}
          step={1}

          onDrag={setDraggedSec}
          onCommit={seek.run}
        />
      </View>
      <AppText variant="secondary" style={styles.time}>
        {formatDuration(track.durationSec)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  slider: { flex: 1 },
  time: { fontVariant: ["tabular-nums"] },
});
