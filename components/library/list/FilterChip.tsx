import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { FilterDefinition } from "@/components/library/list/filter-definitions";
import FilterOptionList from "@/components/library/list/FilterOptionList";
import Chip from "@/components/ui/Chip";
import Sheet from "@/components/ui/Sheet";

type FilterChipProps = {
  definition: FilterDefinition;
  selectedIds: readonly string[];
  matchCount: number;
  onChange(selectedIds: readonly string[]): void;
};

/** Shows a filter's choice, and opens its options. */
export default function FilterChip({
  definition: { label, emptyMessage, optionsAtom },
  ...listProps
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = useAtomValue(optionsAtom);
  const { selectedIds } = listProps;
  const onlyOption =
    selectedIds.length === 1
      ? options.find(({ id }) => id === selectedIds[0])
      : undefined;
  const countSuffix = selectedIds.length > 0 ? ` (${selectedIds.length})` : "";

  return (
    <>
      <Chip
        label={onlyOption?.name ?? label + countSuffix}
        trailingIcon="menu-down"
        isSelected={selectedIds.length > 0}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <Sheet title={label} layout="list" onClose={() => setIsOpen(false)}>
          <FilterOptionList
            {...listProps}
            options={options}
            emptyMessage={emptyMessage}
            onClose={() => setIsOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 220 },
});
