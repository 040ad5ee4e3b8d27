import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import CardList from "@/components/ui/CardList";
import ChoiceRow from "@/components/ui/ChoiceRow";
import DanceTile from "@/components/ui/DanceTile";
import FooterBar from "@/components/ui/FooterBar";
import SearchField from "@/components/ui/SearchField";
import StateCard from "@/components/ui/StateCard";
import type { DanceId } from "@/lib/dances/catalog";
import { formatCount } from "@/lib/format";
import {
  foldText,
  hasEveryWord,
  splitSearchWords,
} from "@/lib/library/search-text";
import { SPACING } from "@/lib/theme";

const MAX_GROUP_COUNT_WITHOUT_SEARCH = 20;

/** A dance, a playlist, an album or a genre. */
export type TrackGroup = {
  id: string;
  name: string;
  /** `null` for a selected group that the library no longer has. */
  trackCount: number | null;
  danceId?: DanceId;
};

type TrackGroupChecklistProps<Group> = {
  /** Names the groups in a sentence, such as "albums". */
  pluralName: string;
  groups: readonly Group[];
  selectedIds: readonly string[];
  /** Shown when `groups` is empty. */
  emptyMessage: string;
  doneLabel: string;
  onToggle(group: Group): void;
  onClear(): void;
  onDone(): void;
};

/** The content of a full-height sheet. Each choice applies at once. */
export default function TrackGroupChecklist<Group extends TrackGroup>({
  pluralName,
  groups,
  selectedIds,
  emptyMessage,
  doneLabel,
  onToggle,
  onClear,
  onDone,
}: TrackGroupChecklistProps<Group>): ReactNode {
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const foldedGroups = useMemo(
    () => groups.map((group) => ({ group, foldedName: foldText(group.name) })),
    [groups],
  );
  const words = splitSearchWords(deferredSearchText);
  const matchingGroups = foldedGroups
    .filter(({ foldedName }) => hasEveryWord(foldedName, words))
    .map(({ group }) => group);

  return (
    <>
      {groups.length > MAX_GROUP_COUNT_WITHOUT_SEARCH && (
        <View style={styles.search}>
          <SearchField
            placeholder={`Search ${pluralName}`}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <CardList
        items={matchingGroups}
        scrollResetKey={deferredSearchText}
        renderRow={(group) => (
          <ChoiceRow
            role="checkbox"
            title={group.name}
            subtitle={
              group.trackCount === null
                ? "No longer in your library"
                : formatCount(group.trackCount, "track")
            }
            subtitleColor={group.trackCount === null ? "warning" : undefined}
            leading={group.danceId && <DanceTile danceId={group.danceId} />}
            isChecked={selectedIds.includes(group.id)}
            onPress={() => onToggle(group)}
          />
        )}
        emptyState={
          groups.length === 0 ? (
            <StateCard
              artwork="music-box-multiple-outline"
              title={`No ${pluralName} yet`}
              message={emptyMessage}
            />
          ) : (
            <StateCard
              artwork="magnify"
              title={`No ${pluralName} found`}
              message="Check the spelling, or try fewer words."
            />
          )
        }
      />
      <FooterBar>
        <ButtonRow>
          <Button
            label="Clear"
            variant="tonal"
            isDisabled={selectedIds.length === 0}
            onPress={onClear}
          />
          <Button label={doneLabel} onPress={onDone} />
        </ButtonRow>
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
