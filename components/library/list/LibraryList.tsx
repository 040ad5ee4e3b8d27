import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AssignBanner from "@/components/library/assign/AssignBanner";
import AnalysisStatus from "@/components/library/list/AnalysisStatus";
import FilterBar from "@/components/library/list/FilterBar";
import ListToolbar from "@/components/library/list/ListToolbar";
import Button from "@/components/ui/Button";
import CardList from "@/components/ui/CardList";
import SearchField from "@/components/ui/SearchField";
import StateCard from "@/components/ui/StateCard";
import { formatCount } from "@/lib/format";
import type { Track } from "@/lib/library/track";
import {
  DEFAULT_TRACK_QUERY,
  hasActiveFilters,
  type TrackQuery,
} from "@/lib/library/track-query";
import { CENTERED_COLUMN, SPACING } from "@/lib/theme";

type LibraryListProps = {
  libraryTrackCount: number;
  query: TrackQuery;
  /** The result of `query`. */
  tracks: readonly Track[];
  renderRow(track: Track): ReactNode;
  onQueryChange(query: TrackQuery): void;
  onStartSelection?(): void;
};

/** The search field, the filters and the tracks that match them. */
export default function LibraryList({
  libraryTrackCount,
  query,
  tracks,
  renderRow,
  onQueryChange,
  onStartSelection,
}: LibraryListProps): ReactNode {
  const { searchText, filters, order } = query;
  const isFiltered = hasActiveFilters(filters);
  // During a search, the keyboard leaves room for the results only.
  const areNoticesVisible = searchText === "" && tracks.length > 0;
  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={`Search ${formatCount(libraryTrackCount, "track")}`}
          value={searchText}
          onChangeText={(text) => onQueryChange({ ...query, searchText: text })}
        />
      </View>
      <CardList
        items={tracks}
        renderRow={renderRow}
        scrollResetKey={query}
        header={
          <View
            style={[styles.header, tracks.length === 0 && styles.emptyHeader]}
          >
            <FilterBar
              filters={filters}
              matchCount={tracks.length}
              onChange={(value) => onQueryChange({ ...query, filters: value })}
            />
            {areNoticesVisible && <AssignBanner />}
            {areNoticesVisible && <AnalysisStatus />}
            {tracks.length > 0 && (
              <ListToolbar
                trackCount={tracks.length}
                order={order}
                onOrderChange={(value) =>
                  onQueryChange({ ...query, order: value })
                }
                onStartSelection={onStartSelection}
              />
            )}
          </View>
        }
        emptyState={
          <StateCard
            artwork="magnify"
            title="No tracks found"
            message={
              isFiltered
                ? "No track matches all of your filters."
                : "Check the spelling, or try fewer words."
            }
          >
            <Button
              label="Show all tracks"
              variant="tonal"
              onPress={() => onQueryChange({ ...DEFAULT_TRACK_QUERY, order })}
            />
          </StateCard>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    ...CENTERED_COLUMN,
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  header: { gap: SPACING.xs },
  emptyHeader: { paddingBottom: SPACING.sm },
});
