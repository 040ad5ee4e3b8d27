import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import Button from "@/components/ui/Button";
import AppText from "@/components/ui/AppText";
import PromptSheet from "@/components/ui/PromptSheet";
import Sheet from "@/components/ui/Sheet";
import type { Dance } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import { setTempo } from "@/lib/library/track-edits";
import {
  createTypedTempoSchema,
  type TypedTempo,
} from "@/lib/library/typed-tempo";

type TypeTempoSheetProps = {
  track: Track;
  dance: Dance | null;
  onClose(): void;
};

export default function TypeTempoSheet({
  track,
  dance,
  onClose,
}: TypeTempoSheetProps): ReactNode {
  const [typedTempo, setTypedTempo] = useState<TypedTempo | null>(null);
  const save = useAction(async (context, bpm: number) => {
    await setTempo(context, track.id, bpm, "manual");
    onClose();
  });

  if (typedTempo?.bpmIfBars) {
    const { bpm, bpmIfBars } = typedTempo;
    return (
      <Sheet title={`Did you mean ${bpm} bars?`} onClose={onClose}>
        <AppText color="textMuted">
          {bpm} beats a minute is very slow for this dance. {bpm} bars a minute
          are {bpmIfBars} BPM.
        </AppText>
        <Button
          label={`Use ${bpmIfBars} BPM`}
          onPress={() => save.run(bpmIfBars)}
        />
        <Button
          label={`Keep ${bpm} BPM`}
          variant="tonal"
          onPress={() => save.run(bpm)}
        />
      </Sheet>
    );
  }
  return (
    <PromptSheet
      title="Type the tempo"
      label="Beats a minute"
      hint={dance ? "You can also type bars a minute." : undefined}
      keyboardType="decimal-pad"
      initialText={String(track.bpm ?? "")}
      schema={createTypedTempoSchema(dance)}
      isLoading={save.isRunning}
      onSubmit={(tempo) =>
        tempo.bpmIfBars === null ? save.run(tempo.bpm) : setTypedTempo(tempo)
      }
      onCancel={onClose}
    />
  );
}
