import { atom } from "jotai/vanilla";

import type { DanceId } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import type {
  PauseReason,
  PlaybackNotice,
} from "@/lib/playback/playback-status";

export type EndlessSelection =
  | { kind: "dance"; danceId: DanceId; autoTempo: boolean }
  | { kind: "track"; trackId: string; autoTempo: boolean };

export type EndlessView = {
  selection: EndlessSelection;
  /** `null` for a single track that has no dance. */
  danceId: DanceId | null;
  /** A single track has ended, or no track is playable (notice "noMusic"). */
  hasEnded: boolean;
  pauseReason: PauseReason | null;
  /** `null` only with the notice "noMusic". */
  track: Track | null;
  /** The playback rate of `track`: 0.98 is 2% slower. */
  rate: number;
  notice: PlaybackNotice | null;
};

export type EndlessPosition = {
  /** Whole seconds into the file. */
  positionSec: number;
  /** Whole real seconds until the track ends at the current rate. */
  remainingSec: number;
  /** The played fraction of the track, from 0 to 1. */
  trackProgress: number;
};

/** `null` when the Endless Player is stopped. A tick alone never changes it. */
export const endlessViewAtom = atom<EndlessView | null>(null);

export const endlessPositionAtom = atom<EndlessPosition>({
  positionSec: 0,
  remainingSec: 0,
  trackProgress: 0,
});
