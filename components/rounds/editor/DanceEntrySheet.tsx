import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import LengthRow from "@/components/rounds/editor/LengthRow";
import {
  listMoves,
  type DanceEntries,
  type DanceEntry,
} from "@/components/rounds/editor/use-dance-entries";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import ChoiceRow from "@/components/ui/ChoiceRow";
import Divider from "@/components/ui/Divider";
import Sheet from "@/components/ui/Sheet";
import { PASO_DOBLE_ID } from "@/lib/dances/catalog";
import { formatDuration } from "@/lib/format";
import { formatDanceNameInStyle } from "@/lib/rounds/dance-summary";
import {
  TEMPLATE_LIMITS,
  type DanceLength,
  type RoundTemplate,
} from "@/lib/rounds/template";
import { SPACING } from "@/lib/theme";

type LengthChoice = { title: string; subtitle?: string; length: DanceLength };

const PASO_DOBLE_CHOICES: readonly LengthChoice[] = [
  {
    title: "To the 2nd highlight",
    subtitle: "About 1:20, or the mark you set on the track",
    length: "secondHighlight",
  },
  { title: "Whole song", subtitle: "Usually about 2:05", length: "wholeSong" },
];

type DanceEntrySheetProps = {
  entry: DanceEntry;
  danceEntries: DanceEntries;
  template: RoundTemplate;
  onClose(): void;
};

/** One dance's length and position. Changes apply to the form at once. */
export default function DanceEntrySheet({
  entry,
  danceEntries,
  template,
  onClose,
}: DanceEntrySheetProps): ReactNode {
  const { entries, moveEntry, setEntryLength } = danceEntries;
  const index = entries.indexOf(entry);
  const ownLengthSec = typeof entry.length === "number" ? entry.length : null;
  const choices: LengthChoice[] = [
    {
      title: "Round’s length",
      subtitle: formatDuration(template.danceLengthSec),
      length: null,
    },
    ...(entry.danceId === PASO_DOBLE_ID ? PASO_DOBLE_CHOICES : []),
    {
      title: "Its own length",
      length: ownLengthSec ?? template.danceLengthSec,
    },
  ];
  return (
    <Sheet
      title={formatDanceNameInStyle(entry.danceId, template.style)}
      layout="rows"
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Length">
        {choices.map(({ title, subtitle, length }) => (
          <ChoiceRow
            key={title}
            role="radio"
            title={title}
            subtitle={subtitle}
            isChecked={length === entry.length}
            onPress={() => setEntryLength(index, length)}
          />
        ))}
      </View>
      {ownLengthSec !== null && (
        <LengthRow
          title="Length"
          range={TEMPLATE_LIMITS.danceLengthSec}
          value={ownLengthSec}
          onChange={(lengthSec) => setEntryLength(index, lengthSec)}
        />
      )}
      <Divider />
      <View style={styles.actions}>
        <AppText
          variant="secondary"
          aria-live="polite"
        >{`Dance ${index + 1} of ${entries.length}`}</AppText>
        <ButtonRow>
          {listMoves(index, entries.length).map(
            ({ name, label, toIndex, isPossible }) => (
              <Button
                key={name}
                label={label}
                variant="outlined"
                isDisabled={!isPossible}
                onPress={() => moveEntry(index, toIndex)}
              />
            ),
          )}
        </ButtonRow>
        <Button label="Done" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
