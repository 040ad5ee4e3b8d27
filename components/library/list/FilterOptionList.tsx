import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import CardList from "@/components/library/CardList";
import ListSheetFooter from "@/components/library/ListSheetFooter";
import Button from "@/components/ui/Button";
import ChoiceRow from "@/components/ui/ChoiceRow";
import DanceTile from "@/components/ui/DanceTile";
import SearchField from "@/components/ui/SearchField";
import StateCard from "@/components/ui/StateCard";
import { toggleValue } from "@/lib/arrays";
import type { DanceId } from "@/lib/dances/catalog";
import { formatCount } from "@/lib/format";
import {
  foldText,
  hasEveryWord,
  splitSearchWords,
} from "@/lib/library/search-text";
import { SPACING } from "@/lib/theme";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 20;

export type FilterOption = {
  id: string;
  name: string;
  trackCount: number;
  danceId?: DanceId;
};

type FilterOptionListProps = {
  options: readonly FilterOption[];
  selectedIds: readonly string[];
  emptyMessage: string;
  matchCount: number;
  onChange(selectedIds: readonly string[]): void;
  onClose(): void;
};

/** The content of a filter's sheet. Each choice applies at once. */
export default function FilterOptionList({
  options,
  selectedIds,
  emptyMessage,
  matchCount,
  onChange,
  onClose,
}: FilterOptionListProps): ReactNode {
  const [searchText, setSearchText] = useState("");
  const foldedOptions = useMemo(
    () => options.map((option) => ({ ...option, text: foldText(option.name) })),
    [options],
  );
  const words = splitSearchWords(searchText);

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField
            placeholder="Search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <CardList
        items={foldedOptions.filter(({ text }) => hasEveryWord(text, words))}
        scrollResetKey={searchText}
        renderRow={({ id, name, trackCount, danceId }) => (
          <ChoiceRow
            role="checkbox"
            title={name}
            subtitle={formatCount(trackCount, "track")}
            leading={danceId && <DanceTile danceId={danceId} />}
            isChecked={selectedIds.includes(id)}
            onPress={() => onChange(toggleValue(selectedIds, id))}
          />
        )}
        emptyState={
          <StateCard
            artwork="filter-outline"
            title="Nothing to choose"
            message={options.length > 0 ? "Try fewer words." : emptyMessage}
          />
        }
      />
      <ListSheetFooter>
        <Button
          label="Clear"
          variant="tonal"
          isDisabled={selectedIds.length === 0}
          onPress={() => onChange([])}
        />
        <Button
          label={`Show ${formatCount(matchCount, "track")}`}
          onPress={onClose}
        />
      </ListSheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
