import { useStore } from "jotai";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import CardList from "@/components/library/CardList";
import LibraryGate from "@/components/library/LibraryGate";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import ChoiceRow from "@/components/ui/ChoiceRow";
import SearchField from "@/components/ui/SearchField";
import Sheet from "@/components/ui/Sheet";
import StateCard from "@/components/ui/StateCard";
import { formatCount } from "@/lib/format";
import { hasEveryWord, splitSearchWords } from "@/lib/library/search-text";
import {
  createSourceId,
  listSourceChoices,
  SOURCE_TITLES,
  type SourceChoice,
  type SourceKind,
} from "@/lib/rounds/source-choices";
import { SPACING } from "@/lib/theme";

const EMPTY_MESSAGES: Record<SourceKind, string> = {
  playlists: "Make playlists in the Library, then choose them here.",
  albums: "Albums come from the tags of the music you import.",
  genres: "Genres come from the tags of the music you import.",
};

type SourcePickerProps = {
  kind: SourceKind;
  values: readonly string[];
  onChange(values: string[]): void;
  onClose(): void;
};

/** Changes apply to the form at once, so closing the sheet loses nothing. */
export default function SourcePicker(props: SourcePickerProps): ReactNode {
  return (
    <Sheet
      title={SOURCE_TITLES[props.kind]}
      layout="list"
      onClose={props.onClose}
    >
      <LibraryGate>
        <SourceChoiceList {...props} />
      </LibraryGate>
    </Sheet>
  );
}

function SourceChoiceList({
  kind,
  values,
  onChange,
  onClose,
}: SourcePickerProps): ReactNode {
  const store = useStore();
  // Listed once, so that a row does not move or vanish when it is toggled.
  const [choices] = useState(() => listSourceChoices(store, kind, values));
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const matchingChoices = useMemo(() => {
    const words = splitSearchWords(deferredSearchText);
    return choices.filter(({ foldedName }) => hasEveryWord(foldedName, words));
  }, [choices, deferredSearchText]);
  const selectedIds = new Set(
    values.map((value) => createSourceId(kind, value)),
  );

  function toggleChoice({ id, value }: SourceChoice): void {
    onChange(
      selectedIds.has(id)
        ? values.filter((other) => createSourceId(kind, other) !== id)
        : [...values, value],
    );
  }

  return (
    <>
      {choices.length > 0 && (
        <View style={styles.search}>
          <SearchField
            placeholder={`Search ${kind}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <CardList
        items={matchingChoices}
        scrollResetKey={deferredSearchText}
        renderRow={(choice) => (
          <ChoiceRow
            role="checkbox"
            title={choice.name}
            subtitle={
              choice.trackCount === null
                ? "No longer in your library"
                : formatCount(choice.trackCount, "track")
            }
            subtitleColor={choice.trackCount === null ? "warning" : undefined}
            isChecked={selectedIds.has(choice.id)}
            onPress={() => toggleChoice(choice)}
          />
        )}
        emptyState={
          choices.length === 0 ? (
            <StateCard
              artwork="music-box-multiple-outline"
              title={`No ${kind} yet`}
              message={EMPTY_MESSAGES[kind]}
            />
          ) : (
            <StateCard
              artwork="magnify"
              title={`No ${kind} found`}
              message="Check the spelling, or try fewer words."
            />
          )
        }
      />
      <View style={styles.footer}>
        <ButtonRow>
          <Button
            label="Clear"
            variant="tonal"
            isDisabled={values.length === 0}
            onPress={() => onChange([])}
          />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  footer: { flexDirection: "row", padding: SPACING.md },
});
