import { gt } from "drizzle-orm";
import { atom } from "jotai/vanilla";

import type { AppContext, AppStore } from "@/lib/app-context";
import { decodeRows, upsertRows } from "@/lib/database/bulk";
import type { Transaction } from "@/lib/database/database";
import { tracksTable } from "@/lib/database/schema";
import { UserFacingError } from "@/lib/errors";
import { addEntries, type IndexEntry } from "@/lib/library/index-entries";
import type { Track } from "@/lib/library/track";
import { mapInTimeSlices } from "@/lib/time-slice";

const LOAD_PAGE_SIZE = 500;

export type LibraryStatus =
  | { state: "loading" }
  | { state: "ready" }
  | { state: "failed"; error: unknown };

/** The whole library is in memory. A changed track is a new object. */
export const tracksByIdAtom = atom<ReadonlyMap<string, Track>>(new Map());

export const tracksAtom = atom<readonly Track[]>((get) =>
  Array.from(get(tracksByIdAtom).values()),
);

export function getExistingTrack(store: AppStore, trackId: string): Track {
  const track = store.get(tracksByIdAtom).get(trackId);
  if (!track) {
    throw new UserFacingError("This track has been deleted.");
  }
  return track;
}

/** Tracks load after launch, so that Home does not wait for them. */
export const libraryStatusAtom = atom<LibraryStatus>({ state: "loading" });

/** False while the library has not loaded. */
export const isLibraryEmptyAtom = atom(
  (get) =>
    get(libraryStatusAtom).state === "ready" && get(tracksByIdAtom).size === 0,
);

/**
 * Where `trackIndexAtom` starts from. The load builds it page by page, because
 * indexing a large library at once would freeze the screen.
 */
export const loadedEntriesAtom = atom<readonly IndexEntry[]>([]);

const libraryLoadAtom = atom<Promise<void> | null>(null);

/** Resolves once the tracks are in memory. Retries a load that failed. */
export function ensureLibraryLoaded(context: AppContext): Promise<void> {
  const load = context.store.get(libraryLoadAtom) ?? loadTracks(context);
  context.store.set(libraryLoadAtom, load);
  return load;
}

async function loadTracks(context: AppContext): Promise<void> {
  const { store } = context;
  store.set(libraryStatusAtom, { state: "loading" });
  try {
    const { tracksById, entries } = await readAllTracks(context);
    store.set(loadedEntriesAtom, entries);
    store.set(tracksByIdAtom, tracksById);
    store.set(libraryStatusAtom, { state: "ready" });
  } catch (error) {
    store.set(libraryLoadAtom, null);
    store.set(libraryStatusAtom, { state: "failed", error });
    throw error;
  }
}

async function readAllTracks({ database, services }: AppContext): Promise<{
  tracksById: Map<string, Track>;
  entries: IndexEntry[];
}> {
  const tracksById = new Map<string, Track>();
  let entries: IndexEntry[] = [];
  let lastId = "";
  while (true) {
    const page = await database.runQuery((orm) =>
      orm
        .select()
        .from(tracksTable)
        .where(gt(tracksTable.id, lastId))
        .orderBy(tracksTable.id)
        .limit(LOAD_PAGE_SIZE)
        .values(),
    );
    const tracks = decodeRows(tracksTable, page);
    entries = addEntries(entries, tracks);
    for (const track of tracks) {
      tracksById.set(track.id, track);
      lastId = track.id;
    }
    if (page.length < LOAD_PAGE_SIZE) {
      return { tracksById, entries };
    }
    await services.clock.yieldToEventLoop();
  }
}

/** Inserts or replaces `tracks`. Requires `ensureLibraryLoaded` to be done. */
export async function writeTracks(
  store: AppStore,
  { orm, onCommit }: Transaction,
  tracks: readonly Track[],
): Promise<void> {
  await upsertRows(orm, tracksTable, tracks);
  onCommit(() => publishTracks(store, tracks));
}

/** `tracks` must be committed to the database. */
export function publishTracks(store: AppStore, tracks: readonly Track[]): void {
  const tracksById = new Map(store.get(tracksByIdAtom));
  for (const track of tracks) {
    tracksById.set(track.id, track);
  }
  store.set(tracksByIdAtom, tracksById);
}

/**
 * Applies `update` to the latest version of each track in one transaction, so
 * that concurrent updates do not overwrite each other. Skips deleted tracks.
 */
export async function updateTracks(
  context: AppContext,
  trackIds: readonly string[],
  update: (track: Track) => Track,
): Promise<void> {
  const { database, services, store } = context;
  await ensureLibraryLoaded(context);
  await database.runTransaction(async (transaction) => {
    const tracksById = store.get(tracksByIdAtom);
    const tracks = trackIds.flatMap((trackId) => tracksById.get(trackId) ?? []);
    const updatedTracks = await mapInTimeSlices(services.clock, tracks, update);
    await writeTracks(store, transaction, updatedTracks);
  });
}
