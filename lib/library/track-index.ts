import { atom } from "jotai/vanilla";
import { selectAtom } from "jotai/vanilla/utils";

import {
  addEntries,
  haveEqualIndexedFields,
  type IndexEntry,
} from "@/lib/library/index-entries";
import type { Track } from "@/lib/library/track";
import { loadedEntriesAtom, tracksByIdAtom } from "@/lib/library/track-store";

type TracksById = ReadonlyMap<string, Track>;

/** The tracks as of the last addition, deletion or change of an indexed field. */
const indexedTracksAtom = selectAtom(
  tracksByIdAtom,
  (tracksById) => tracksById,
  haveEqualIndexes,
);

const indexSourceAtom = atom((get) => ({
  tracksById: get(indexedTracksAtom),
  loadedEntries: get(loadedEntriesAtom),
}));

/**
 * One entry per track, in title order. The array keeps its identity while only
 * other fields change, so an edit or an analysis result recomputes nothing that
 * derives from it.
 */
export const trackIndexAtom = selectAtom(
  indexSourceAtom,
  ({ tracksById, loadedEntries }, entries: readonly IndexEntry[] = []) =>
    updateIndex(tracksById, entries.length > 0 ? entries : loadedEntries),
);

/** Compares by position, which needs no lookup: an update keeps the order. */
function haveEqualIndexes(first: TracksById, second: TracksById): boolean {
  const secondTracks = Array.from(second.values());
  return (
    first.size === second.size &&
    Array.from(first.values()).every((track, index) =>
      haveEqualIndexedFields(track, secondTracks[index]),
    )
  );
}

function updateIndex(
  tracksById: TracksById,
  entries: readonly IndexEntry[],
): readonly IndexEntry[] {
  const keptEntries = entries.filter((entry) =>
    haveEqualIndexedFields(entry, tracksById.get(entry.id)),
  );
  if (keptEntries.length === tracksById.size) {
    return keptEntries;
  }
  const keptIds = new Set(keptEntries.map(({ id }) => id));
  return addEntries(
    keptEntries,
    Array.from(tracksById.values()).filter(({ id }) => !keptIds.has(id)),
  );
}
