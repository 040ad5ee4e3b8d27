import { atom } from "jotai/vanilla";

import type { AppContext, AppStore } from "@/lib/app-context";
import type { LogEntry } from "@/lib/log/log-entry";
import { readLatestLogEntry } from "@/lib/log/log-store";

/**
 * The tracks of the latest round. They are in memory so that a start does not
 * wait for the database, which an import or a restore can occupy for seconds.
 */
export const recentTrackIdsAtom = atom<ReadonlySet<string>>(new Set<string>());

export async function loadRecentTracks(context: AppContext): Promise<void> {
  const entry = await readLatestLogEntry(context);
  publishRecentTracks(context.store, entry?.items ?? []);
}

export function publishRecentTracks(
  store: AppStore,
  items: LogEntry["items"],
): void {
  const trackIds = items.flatMap(({ trackId }) => trackId ?? []);
  store.set(recentTrackIdsAtom, new Set(trackIds));
}
