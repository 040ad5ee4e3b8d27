import { useRef, useState } from "react";
import { useController, type Control } from "react-hook-form";

import type { DanceId } from "@/lib/dances/catalog";
import type { DanceLength, RoundTemplate } from "@/lib/rounds/template";

/** A row of the dance list. It needs its own key, since a dance can repeat. */
export type DanceEntry = { key: number; danceId: DanceId; length: DanceLength };

export type DanceEntries = {
  entries: DanceEntry[];
  error?: string;
  addEntry(danceId: DanceId): void;
  removeEntry(index: number): void;
  moveEntry(fromIndex: number, toIndex: number): void;
  setEntryLength(index: number, length: DanceLength): void;
  resetEntries(danceIds: readonly DanceId[]): void;
  renewEntryKey(index: number): void;
};

/** The one writer of `danceIds` and `danceLengths`, which it keeps aligned. */
export function useDanceEntries(control: Control<RoundTemplate>): DanceEntries {
  const danceIds = useController({ control, name: "danceIds" });
  const danceLengths = useController({ control, name: "danceLengths" });
  const [entries, setEntries] = useState(() =>
    danceIds.field.value.map((danceId, index) => ({
      key: index,
      danceId,
      length: danceLengths.field.value[index] ?? null,
    })),
  );
  const nextKeyRef = useRef(entries.length);

  function createEntry(danceId: DanceId): DanceEntry {
    return { key: nextKeyRef.current++, danceId, length: null };
  }

  function replaceEntries(nextEntries: DanceEntry[]): void {
    setEntries(nextEntries);
    danceIds.field.onChange(nextEntries.map(({ danceId }) => danceId));
    danceLengths.field.onChange(nextEntries.map(({ length }) => length));
  }

  function updateEntry(index: number, changes: Partial<DanceEntry>): void {
    replaceEntries(
      entries.map((entry, otherIndex) =>
        otherIndex === index ? { ...entry, ...changes } : entry,
      ),
    );
  }

  return {
    entries,
    error: danceIds.fieldState.error?.message,
    addEntry: (danceId) => replaceEntries([...entries, createEntry(danceId)]),
    removeEntry: (index) =>
      replaceEntries(entries.filter((_, otherIndex) => otherIndex !== index)),
    moveEntry: (fromIndex, toIndex) => {
      const nextEntries = [...entries];
      nextEntries.splice(toIndex, 0, ...nextEntries.splice(fromIndex, 1));
      replaceEntries(nextEntries);
    },
    setEntryLength: (index, length) => updateEntry(index, { length }),
    resetEntries: (ids) => replaceEntries(ids.map(createEntry)),
    renewEntryKey: (index) => updateEntry(index, { key: nextKeyRef.current++ }),
  };
}

export type Move = {
  name: string;
  label: string;
  toIndex: number;
  isPossible: boolean;
};

/** The alternatives to dragging the entry at `index`. */
export function listMoves(index: number, entryCount: number): Move[] {
  return [
    {
      name: "moveUp",
      label: "Move up",
      toIndex: index - 1,
      isPossible: index > 0,
    },
    {
      name: "moveDown",
      label: "Move down",
      toIndex: index + 1,
      isPossible: index < entryCount - 1,
    },
  ];
}
