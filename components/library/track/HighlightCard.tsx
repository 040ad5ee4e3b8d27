import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import { useAppContext } from "@/components/hooks/use-app-context";
import { useEdit } from "@/components/hooks/use-edit";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import Card from "@/components/ui/Card";
import StepperRow from "@/components/ui/StepperRow";
import { dancesAtom } from "@/lib/dances/dance-store";
import { formatDuration } from "@/lib/format";
import type { Track } from "@/lib/library/track";
import { setSecondHighlight } from "@/lib/library/track-edits";
import { roundToDecimals } from "@/lib/math";
import { computeSecondHighlightSec } from "@/lib/playback/paso-doble";
import {
  playPreview,
  previewPositionSecAtom,
  previewStateAtom,
} from "@/lib/playback/preview-player";
import { SPACING } from "@/lib/theme";

const LISTEN_LEAD_SEC = 6;
const MARK_STEP_SEC = 0.1;

/** Sets where a round that dances Paso Doble to the 2nd highlight stops. */
export default function HighlightCard({ track }: { track: Track }): ReactNode {
  const { store } = useAppContext();
  const isPreviewed = useAtomValue(previewStateAtom)?.trackId === track.id;
  const isMarked = track.secondHighlightSec !== null;
  const highlightSec = Math.min(
    computeSecondHighlightSec(track, useAtomValue(dancesAtom)),
    track.durationSec,
  );
  const saveHighlight = useEdit(setSecondHighlight);
  const listen = useAction((context) =>
    playPreview(context, track.id, highlightSec - LISTEN_LEAD_SEC),
  );

  function markPosition(positionSec: number): void {
    void saveHighlight(track.id, roundToDecimals(positionSec, 1));
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <StepperRow
        title="2nd highlight"
        subtitle={isMarked ? "Your mark" : "Estimated"}
        value={highlightSec}
        min={0}
        max={track.durationSec}
        step={MARK_STEP_SEC}
        formatValue={formatPosition}
        onChange={markPosition}
      />
      <View style={styles.controls}>
        <AppText variant="secondary">
          A round can end the Paso Doble here. Listen, and tap Mark now when the
          highlight hits.
        </AppText>
        <ButtonRow>
          <Button
            label="Listen"
            icon="play"
            variant="tonal"
            isDisabled={track.isMissing}
            onPress={listen.run}
          />
          <Button
            label="Mark now"
            isDisabled={!isPreviewed}
            onPress={() => markPosition(store.get(previewPositionSecAtom))}
          />
        </ButtonRow>
        {isMarked && (
          <Button
            label="Remove mark"
            variant="text"
            onPress={() => saveHighlight(track.id, null)}
          />
        )}
      </View>
    </Card>
  );
}

/** Formats 79.25 as "1:19.3". */
function formatPosition(positionSec: number): string {
  const tenthCount = Math.round(positionSec * 10);
  return `${formatDuration(Math.floor(tenthCount / 10))}.${tenthCount % 10}`;
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  controls: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
