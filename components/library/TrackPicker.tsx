import { useDeferredValue, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import LibraryGate from "@/components/library/LibraryGate";
import { getSelectAllProps } from "@/components/library/select-all-props";
import TrackRow from "@/components/library/TrackRow";
import { useTrackQuery } from "@/components/library/use-track-query";
import {
  useTrackSelection,
  type TrackSelection,
} from "@/components/library/use-track-selection";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import CardList from "@/components/ui/CardList";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import FooterBar from "@/components/ui/FooterBar";
import SearchField from "@/components/ui/SearchField";
import Sheet from "@/components/ui/Sheet";
import StateCard from "@/components/ui/StateCard";
import { formatCount, formatInteger } from "@/lib/format";
import { DEFAULT_TRACK_QUERY } from "@/lib/library/track-query";
import { SPACING } from "@/lib/theme";

type PickerMode =
  | { mode: "single"; onPick(trackId: string): void }
  | {
      mode: "multiple";
      initialTrackIds?: readonly string[];
      onConfirm(trackIds: string[]): void;
    };

type TrackPickerProps = PickerMode & { title: string; onClose(): void };

/** A searchable sheet of all tracks. The caller unmounts it after a choice. */
export default function TrackPicker(props: TrackPickerProps): ReactNode {
  const initialTrackIds =
    (props.mode === "multiple" && props.initialTrackIds) || [];
  const selection = useTrackSelection(initialTrackIds);
  const { selectedIds } = selection;
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const hasChanges =
    selectedIds.size !== initialTrackIds.length ||
    initialTrackIds.some((id) => !selectedIds.has(id));

  // It replaces the list, which a downward swipe has already closed.
  if (isConfirmingClose && props.mode === "multiple") {
    return (
      <ConfirmSheet
        title="Save your choice?"
        message={`${formatCount(selectedIds.size, "track")} selected.`}
        confirmLabel="Save"
        cancelLabel="Discard"
        onConfirm={() => props.onConfirm(Array.from(selectedIds))}
        onCancel={props.onClose}
      />
    );
  }
  return (
    <Sheet
      title={props.title}
      layout="list"
      onClose={hasChanges ? () => setIsConfirmingClose(true) : props.onClose}
    >
      <LibraryGate>
        <PickerContent {...props} selection={selection} />
      </LibraryGate>
    </Sheet>
  );
}

function PickerContent({
  selection,
  ...props
}: PickerMode & { selection: TrackSelection }): ReactNode {
  const [query, setQuery] = useState(DEFAULT_TRACK_QUERY);
  const deferredQuery = useDeferredValue(query);
  const tracks = useTrackQuery(deferredQuery);

  const { selectedIds } = selection;

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder="Search title, artist or album"
          value={query.searchText}
          onChangeText={(searchText) => setQuery({ ...query, searchText })}
        />
      </View>
      <CardList
        items={tracks}
        scrollResetKey={deferredQuery}
        renderRow={(track) =>
          props.mode === "single" ? (
            <TrackRow track={track} onPress={({ id }) => props.onPick(id)} />
          ) : (
            <TrackRow
              track={track}
              role="checkbox"
              isSelected={selectedIds.has(track.id)}
              onPress={selection.toggleTrack}
            />
          )
        }
        emptyState={
          <StateCard
            artwork="magnify"
            title="No tracks found"
            message={
              deferredQuery.searchText.trim() === ""
                ? "Import your music in the Library first."
                : "Check the spelling, or try fewer words."
            }
          />
        }
      />
      {props.mode === "multiple" && (
        <FooterBar>
          <ButtonRow>
            <Button {...getSelectAllProps(selection, tracks)} />
            <Button
              label={`Done (${formatInteger(selectedIds.size)})`}
              onPress={() => props.onConfirm(Array.from(selectedIds))}
            />
          </ButtonRow>
        </FooterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
