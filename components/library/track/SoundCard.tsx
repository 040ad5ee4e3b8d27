import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppContext } from "@/components/hooks/use-app-context";
import { useEdit } from "@/components/hooks/use-edit";
import AppText from "@/components/ui/AppText";
import RowGroup from "@/components/ui/RowGroup";
import Slider from "@/components/ui/Slider";
import StepperRow from "@/components/ui/StepperRow";
import { formatSigned } from "@/lib/format";
import {
  MAX_GAIN_CORRECTION_DB,
  MAX_SKIP_START_SEC,
  type Track,
} from "@/lib/library/track";
import { setGainCorrection, setSkipStart } from "@/lib/library/track-edits";
import { setPreviewGainCorrection } from "@/lib/playback/preview-player";
import { SPACING } from "@/lib/theme";

const GAIN_STEP_DB = 0.5;

export default function SoundCard({ track }: { track: Track }): ReactNode {
  const context = useAppContext();
  const [draftGainDb, setDraftGainDb] = useState<number | null>(null);
  const gainDb = draftGainDb ?? track.gainCorrectionDb;
  const gainText = `${formatSigned(gainDb, 1)} dB`;
  const saveGain = useEdit(setGainCorrection);
  const saveSkipStart = useEdit(setSkipStart);

  function previewGain(valueDb: number | null): void {
    setDraftGainDb(valueDb);
    setPreviewGainCorrection(context, valueDb);
  }

  /** Returns to the stored value when the edit fails or the lock refuses it. */
  async function commitGain(valueDb: number): Promise<void> {
    previewGain(valueDb);
    await saveGain(track.id, valueDb);
    previewGain(null);
  }

  return (
    <RowGroup>
      <View style={styles.gain}>
        <View style={styles.labels}>
          <AppText variant="rowTitle" style={styles.title}>
            Volume correction
          </AppText>
          <AppText variant="rowTitle">{gainText}</AppText>
        </View>
        <Slider
          label="Volume correction"
          value={gainDb}
          valueText={gainText}
          min={-MAX_GAIN_CORRECTION_DB}
          max={MAX_GAIN_CORRECTION_DB}
          step={GAIN_STEP_DB}
          onDrag={previewGain}
          onCommit={commitGain}
        />
      </View>
      <StepperRow
        title="Skip the start"
        subtitle="If the round has this on"
        value={track.skipStartSec}
        min={0}
        max={MAX_SKIP_START_SEC}
        formatValue={(valueSec) => `${valueSec} s`}
        onChange={(valueSec) => saveSkipStart(track.id, valueSec)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  gain: { padding: SPACING.lg, paddingBottom: 0 },
  labels: { flexDirection: "row", gap: SPACING.md },
  title: { flex: 1 },
});
