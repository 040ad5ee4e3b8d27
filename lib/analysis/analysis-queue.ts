/** The queue is the set of tracks whose stored status asks for analysis. */
import { atom } from "jotai/vanilla";

import { analyzeTrack } from "@/lib/analysis/analyze-track";
import type { AppContext, AppStore } from "@/lib/app-context";
import type { Track } from "@/lib/library/track";
import { tracksAtom } from "@/lib/library/track-store";
import { showError } from "@/lib/messages";
import { isAudioPlayingAtom } from "@/lib/playback/audio-ownership";
import { createTimeSlicer } from "@/lib/time-slice";

export type AnalysisProgress = {
  completedCount: number;
  totalCount: number;
  /** The queue waits while music plays. */
  isPaused: boolean;
};

const queueAtom = atom((get) => {
  const queuedTracks = get(tracksAtom).filter(isQueued);
  return { trackCount: queuedTracks.length, nextTrack: findNext(queuedTracks) };
});

/** The counts since the queue was last empty, or `null` while it is idle. */
const runAtom = atom<Omit<AnalysisProgress, "isPaused"> | null>(null);

const isStoppedAtom = atom(false);

/** `null` while nothing is being analyzed. */
export const analysisProgressAtom = atom<AnalysisProgress | null>((get) => {
  const run = get(runAtom);
  return run && { ...run, isPaused: get(isAudioPlayingAtom) };
});

function isQueued({ analysisStatus, isMissing }: Track): boolean {
  return (
    (analysisStatus === "pending" || analysisStatus === "running") && !isMissing
  );
}

/** A lower rank is analyzed first. */
function getRank(track: Track): number {
  if (track.analysisStatus === "running") {
    // It may have crashed the last launch, and must not block the others.
    return 3;
  }
  if (track.danceId === null) {
    // No round plays it, and it needs another decode once it has a dance.
    return 2;
  }
  // A measured track is back because the user has just changed its dance.
  return track.measuredLoudnessDb === null ? 1 : 0;
}

function findNext(queuedTracks: readonly Track[]): Track | null {
  return queuedTracks.reduce<Track | null>(
    (next, track) => (next && getRank(next) <= getRank(track) ? next : track),
    null,
  );
}

/**
 * Analyzes queued tracks whenever there are any. Returns a function that stops
 * the queue after the current track.
 */
export function startAnalysisQueue(context: AppContext): () => void {
  const { store } = context;
  function resumeQueue(): void {
    analyzePendingTracks(context).catch((error: unknown) =>
      showError(store, error),
    );
  }
  store.set(isStoppedAtom, false);
  const unsubscribe = store.sub(queueAtom, resumeQueue);
  resumeQueue();
  return () => {
    store.set(isStoppedAtom, true);
    unsubscribe();
  };
}

/**
 * Resolves when the queue is empty, or at once when another call is already
 * working on it. Rejects when a result cannot be stored.
 */
export async function analyzePendingTracks(context: AppContext): Promise<void> {
  const { services, store } = context;
  if (store.get(runAtom) !== null) {
    return;
  }
  const yieldIfSliceExpired = createTimeSlicer(services.clock);
  async function yieldControl(): Promise<void> {
    await yieldIfSliceExpired();
    while (store.get(isAudioPlayingAtom)) {
      await waitForPlaybackChange(store);
    }
  }

  try {
    let completedCount = 0;
    while (store.get(queueAtom).trackCount > 0) {
      const totalCount = completedCount + store.get(queueAtom).trackCount;
      store.set(runAtom, { completedCount, totalCount });
      await yieldControl();
      // The queue may have changed during the wait.
      const { nextTrack } = store.get(queueAtom);
      if (nextTrack === null || store.get(isStoppedAtom)) {
        return;
      }
      await analyzeTrack(context, nextTrack, yieldControl);
      completedCount++;
    }
  } finally {
    store.set(runAtom, null);
  }
}

function waitForPlaybackChange(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.sub(isAudioPlayingAtom, () => {
      unsubscribe();
      resolve();
    });
  });
}
