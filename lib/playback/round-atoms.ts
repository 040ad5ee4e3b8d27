import { atom } from "jotai/vanilla";

import type { DanceId } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import type {
  PauseReason,
  PlaybackNotice,
} from "@/lib/playback/playback-status";
import type { Phase, ScheduledDance } from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";

export type RoundView = {
  template: RoundTemplate;
  phase: Phase;
  /** The next dance or heat to start. `null` during the last one. */
  nextDance: ScheduledDance | null;
  /** `null` while the round runs. */
  pauseReason: PauseReason | null;
  /** The dance's track. `null` outside a dance and without music. */
  track: Track | null;
  /** The track that is loaded ahead for `nextDance`. */
  nextTrack: Track | null;
  /** The playback rate of `track`: 0.98 is 2% slower. */
  rate: number;
  notice: PlaybackNotice | null;
};

export type RoundCountdown = {
  /** Whole seconds: the remaining time, or the elapsed time in a "wait". */
  displayedSec: number;
  /** The elapsed fraction of the phase, from 0 to 1. 0 in a "wait". */
  phaseProgress: number;
};

export type RoundSummary = {
  templateId: string;
  templateName: string;
  /** Each heat counts as a dance. */
  danceCount: number;
  dancedSec: number;
  /** Includes breaks and pauses. */
  totalSec: number;
  /**
   * Each track that was not skipped, once, in playing order. `track` is as of
   * the round's start; `tracksByIdAtom` has its current rating.
   */
  playedTracks: { danceId: DanceId; track: Track }[];
  /** Text for the user when the round could not be saved to the log. */
  logErrorMessage: string | null;
};

/** `null` when no round is in progress. A tick alone never changes it. */
export const roundViewAtom = atom<RoundView | null>(null);

/** Changes when `displayedSec` does, about once a second. */
export const roundCountdownAtom = atom<RoundCountdown>({
  displayedSec: 0,
  phaseProgress: 0,
});

/** Set when a round completes, until it is dismissed or another one starts. */
export const roundSummaryAtom = atom<RoundSummary | null>(null);
