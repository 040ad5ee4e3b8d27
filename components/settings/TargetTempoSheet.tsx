import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import Divider from "@/components/ui/Divider";
import PromptSheet from "@/components/ui/PromptSheet";
import Sheet from "@/components/ui/Sheet";
import StepperRow from "@/components/ui/StepperRow";
import {
  DEFAULT_DANCES,
  formatDanceName,
  type Dance,
} from "@/lib/dances/catalog";
import {
  convertToBarsPerMinute,
  formatTempo,
  MAX_BPM,
  MIN_BPM,
  type TempoUnit,
} from "@/lib/dances/tempo";
import { roundToDecimals } from "@/lib/math";
import { setTargetBpm } from "@/lib/settings/settings-actions";
import { createTargetTempoSchema } from "@/lib/settings/target-tempi";
import { SPACING } from "@/lib/theme";

const BARS_STEP = 0.5;

type TargetTempoSheetProps = { dance: Dance; onClose(): void };

function formatNumber(value: number): string {
  return String(roundToDecimals(value, 1));
}

export default function TargetTempoSheet({
  dance,
  onClose,
}: TargetTempoSheetProps): ReactNode {
  const defaultBpm = DEFAULT_DANCES[dance.id].targetBpm;
  const [bpm, setBpm] = useState(dance.targetBpm);
  const [typedUnit, setTypedUnit] = useState<TempoUnit | null>(null);
  const barsPerMinute = convertToBarsPerMinute(bpm, dance);
  const save = useAction(async (context, targetBpm: number) => {
    await setTargetBpm(context, dance.id, roundToDecimals(targetBpm, 1));
    onClose();
  });

  return (
    <>
      <Sheet title={formatDanceName(dance.id)} layout="rows" onClose={onClose}>
        <StepperRow
          title="Beats a minute"
          value={bpm}
          min={MIN_BPM}
          max={MAX_BPM}
          formatValue={formatNumber}
          onChange={setBpm}
          onValuePress={() => setTypedUnit("beats")}
        />
        <Divider />
        <StepperRow
          title="Bars a minute"
          subtitle={`${dance.beatsPerBar} beats a bar`}
          value={barsPerMinute}
          min={convertToBarsPerMinute(MIN_BPM, dance)}
          max={convertToBarsPerMinute(MAX_BPM, dance)}
          step={BARS_STEP}
          formatValue={formatNumber}
          onChange={(bars) => setBpm(bars * dance.beatsPerBar)}
          onValuePress={() => setTypedUnit("bars")}
        />
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              label={`Reset to ${defaultBpm}`}
              variant="tonal"
              isDisabled={bpm === defaultBpm && dance.targetBpm === defaultBpm}
              onPress={() => save.run(defaultBpm)}
            />
            <Button label="Save" onPress={() => save.run(bpm)} />
          </ButtonRow>
        </View>
      </Sheet>
      {typedUnit !== null && (
        <PromptSheet
          title="Target tempo"
          label="Beats or bars a minute"
          hint={`The default is ${defaultBpm} BPM, or ${formatTempo(defaultBpm, dance, "bars")}.`}
          keyboardType="decimal-pad"
          initialText={formatNumber(typedUnit === "bars" ? barsPerMinute : bpm)}
          schema={createTargetTempoSchema(dance.id)}
          submitLabel="Done"
          onSubmit={(typedBpm) => {
            setBpm(typedBpm);
            setTypedUnit(null);
          }}
          onCancel={() => setTypedUnit(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
