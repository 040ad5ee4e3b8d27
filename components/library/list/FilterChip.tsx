import { atom, useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { FilterDefinition } from "@/components/library/list/filter-definitions";
import TrackGroupChecklist from "@/components/library/TrackGroupChecklist";
import Chip from "@/components/ui/Chip";
import Sheet from "@/components/ui/Sheet";
import { toggleValue } from "@/lib/arrays";
import { formatCount } from "@/lib/format";

const noGroupsAtom = atom([]);

type FilterChipProps = {
  definition: FilterDefinition;
  selectedIds: readonly string[];
  matchCount: number;
  onChange(selectedIds: readonly string[]): void;
};

/** Shows a filter's choice, and opens its options. */
export default function FilterChip({
  definition: { label, pluralName, emptyMessage, groupsAtom },
  selectedIds,
  matchCount,
  onChange,
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  // Counting the groups reads the whole library, so it waits until one is shown.
  const needsGroups = isOpen || selectedIds.length === 1;
  const groups = useAtomValue(needsGroups ? groupsAtom : noGroupsAtom);
  const onlyGroup =
    selectedIds.length === 1
      ? groups.find(({ id }) => id === selectedIds[0])
      : undefined;
  const countSuffix = selectedIds.length > 0 ? ` (${selectedIds.length})` : "";

  return (
    <>
      <Chip
        label={onlyGroup?.name ?? label + countSuffix}
        trailingIcon="menu-down"
        isSelected={selectedIds.length > 0}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <Sheet title={label} layout="list" onClose={() => setIsOpen(false)}>
          <TrackGroupChecklist
            pluralName={pluralName}
            groups={groups}
            selectedIds={selectedIds}
            emptyMessage={emptyMessage}
            doneLabel={`Show ${formatCount(matchCount, "track")}`}
            onToggle={({ id }) => onChange(toggleValue(selectedIds, id))}
            onClear={() => onChange([])}
            onDone={() => setIsOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 220 },
});
