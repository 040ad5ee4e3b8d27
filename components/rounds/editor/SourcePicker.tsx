import { useStore } from "jotai";
import { useState, type ReactNode } from "react";

import LibraryGate from "@/components/library/LibraryGate";
import TrackGroupChecklist from "@/components/library/TrackGroupChecklist";
import Sheet from "@/components/ui/Sheet";
import {
  createSourceId,
  listSourceChoices,
  SOURCE_TITLES,
  type SourceChoice,
  type SourceKind,
} from "@/lib/rounds/source-choices";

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
  const selectedIds = values.map((value) => createSourceId(kind, value));

  function toggleChoice({ id, value }: SourceChoice): void {
    onChange(
      selectedIds.includes(id)
        ? values.filter((other) => createSourceId(kind, other) !== id)
        : [...values, value],
    );
  }

  return (
    <TrackGroupChecklist
      pluralName={kind}
      groups={choices}
      selectedIds={selectedIds}
      emptyMessage={EMPTY_MESSAGES[kind]}
      doneLabel="Done"
      onToggle={toggleChoice}
      onClear={() => onChange([])}
      onDone={onClose}
    />
  );
}
