import type { Track } from "@/lib/library/track";
import type { LogItem } from "@/lib/log/log-entry";
import type {
  PauseReason,
  PlaybackNotice,
} from "@/lib/playback/playback-status";
import type { SessionPhase, SessionPlan } from "@/lib/playback/session/plan";

/** One load of one track. The runner keeps a player for each `id`. */
export type Cue = {
  id: number;
  phaseIndex: number;
  track: Track;
  /** The rate before any manual tempo step. */
  baseRate: number;
  /** The position in the file. A new player starts here. */
  positionSec: number;
  isLoaded: boolean;
  requestedAtMs: number;
};

/** One track of one dance, or its time without music. */
export type TrackPlay = {
  phaseIndex: number;
  track: Track | null;
  playedMs: number;
  outcome: LogItem["outcome"];
};

/** Times ending in `AtMs` or `UntilMs` are on the monotonic clock. */
export type SessionState = {
  plan: SessionPlan;
  status: "running" | "completed" | "aborted";
  pauseReason: PauseReason | null;
  startedAtMs: number;
  /** The timestamp and the random number of the latest event. */
  nowMs: number;
  randomFraction: number;
  tapsIgnoredUntilMs: number;
  onlyTrackNoticeUntilMs: number;

  phaseIndex: number;
  phaseDurationMs: number;
  elapsedMs: number;
  /** The countdown holds until the dance's first track has loaded. */
  isAwaitingMusic: boolean;
  hasSignaled: boolean;
  hasAnnounced: boolean;
  /** The sum of the manual tempo steps in this dance. */
  rateOffset: number;

  cue: Cue | null;
  /** Loaded ahead for the next dance and for the break before it. */
  preloadedCues: readonly Cue[];
  cueCount: number;
  /** The plan's pools without the tracks whose load failed or timed out. */
  tracksByPoolId: SessionPlan["tracksByPoolId"];
  /** In playing order, with repeats. */
  playedIdsByPoolId: Readonly<Record<string, readonly string[]>>;
  /** The tracks to mark missing. A timeout says nothing about the file. */
  failedTrackIds: readonly string[];

  closedPlays: readonly TrackPlay[];
  openPlay: TrackPlay | null;
};

export type SessionAction =
  | { type: "tick" }
  | { type: "togglePause" }
  | { type: "pause"; reason: PauseReason }
  | { type: "cancelStop" }
  | { type: "swipe" }
  | { type: "startNextDance" }
  | { type: "skipToNextDance" }
  | { type: "restartDance" }
  | { type: "extendBreak" }
  | { type: "stepTempo"; direction: 1 | -1 }
  | { type: "stop" }
  | { type: "cueLoaded" | "cueFinished" | "cueFailed"; cueId: number }
  | { type: "tracksFailed"; trackIds: readonly string[] };

/** The inputs that keep the reducer pure. `randomFraction` is in [0, 1). */
export type EventStamp = { nowMs: number; randomFraction: number };

export type SessionEvent = SessionAction & EventStamp;

export function getPhase(
  state: SessionState,
  phaseIndex = state.phaseIndex,
): SessionPhase {
  const phase = state.plan.phases[phaseIndex];
  if (!phase) {
    throw new RangeError(`phaseIndex ${phaseIndex} is outside the plan.`);
  }
  return phase;
}

/** Returns -1 during the last dance. Two phases without a dance never adjoin. */
export function findNextDanceIndex({ plan, phaseIndex }: SessionState): number {
  return (
    [phaseIndex + 1, phaseIndex + 2].find(
      (index) => plan.phases[index]?.kind === "dance",
    ) ?? -1
  );
}

export function findPreloadedCue(
  { preloadedCues }: SessionState,
  phaseIndex: number,
): Cue | null {
  return preloadedCues.find((cue) => cue.phaseIndex === phaseIndex) ?? null;
}

export function listCues({ cue, preloadedCues }: SessionState): readonly Cue[] {
  return cue ? [cue, ...preloadedCues] : preloadedCues;
}

export function isLoading(state: SessionState): boolean {
  return listCues(state).some((cue) => !cue.isLoaded);
}

export function getRemainingMs(state: SessionState): number {
  return state.phaseDurationMs - state.elapsedMs;
}

export function isPlaying(state: SessionState): boolean {
  return state.status === "running" && state.pauseReason === null;
}

export function listPlays(state: SessionState): readonly TrackPlay[] {
  const { closedPlays, openPlay } = state;
  return openPlay ? [...closedPlays, openPlay] : closedPlays;
}

export function getNotice(state: SessionState): PlaybackNotice | null {
  const latestPlay = state.openPlay ?? state.closedPlays.at(-1);
  const hasNoMusic =
    latestPlay?.outcome === "noMusic" &&
    latestPlay.phaseIndex === state.phaseIndex;
  if (hasNoMusic) {
    return "noMusic";
  }
  return state.nowMs < state.onlyTrackNoticeUntilMs ? "onlyTrack" : null;
}
