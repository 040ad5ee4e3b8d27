import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { FILTER_DEFINITIONS } from "@/components/library/list/filter-definitions";
import FilterChip from "@/components/library/list/FilterChip";
import Chip from "@/components/ui/Chip";
import { toggleValue } from "@/lib/arrays";
import { formatInteger } from "@/lib/format";
import type { TrackFilters } from "@/lib/library/track-query";
import {
  TRACK_STATUSES,
  trackCountsAtom,
  type TrackStatus,
} from "@/lib/library/track-status";
import { SPACING } from "@/lib/theme";

const STATUS_LABELS: Record<TrackStatus, string> = {
  unassigned: "No dance",
  toReview: "To review",
  missing: "Missing",
};

type FilterBarProps = {
  filters: TrackFilters;
  matchCount: number;
  onChange(filters: TrackFilters): void;
};

export default function FilterBar({
  filters,
  matchCount,
  onChange,
}: FilterBarProps): ReactNode {
  const { byStatus } = useAtomValue(trackCountsAtom);
  const offeredStatuses = TRACK_STATUSES.filter(
    (status) => byStatus[status] > 0 || filters.statuses.includes(status),
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {FILTER_DEFINITIONS.map((definition) => (
        <FilterChip
          key={definition.field}
          definition={definition}
          selectedIds={filters[definition.field]}
          matchCount={matchCount}
          onChange={(ids) => onChange({ ...filters, [definition.field]: ids })}
        />
      ))}
      {offeredStatuses.map((status) => (
        <Chip
          key={status}
          role="checkbox"
          label={`${STATUS_LABELS[status]} (${formatInteger(byStatus[status])})`}
          isSelected={filters.statuses.includes(status)}
          onPress={() =>
            onChange({
              ...filters,
              statuses: toggleValue(filters.statuses, status),
            })
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the list, through its padding.
  bar: { marginHorizontal: -SPACING.md },
  chips: { gap: SPACING.xs + 2, paddingHorizontal: SPACING.md },
});
