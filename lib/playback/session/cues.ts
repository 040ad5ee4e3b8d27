/** The transitions that choose, load and replace tracks within a phase. */
import type { Track } from "@/lib/library/track";
import { fitPhaseToCue } from "@/lib/playback/session/dance-length";
import type { SessionPhase } from "@/lib/playback/session/plan";
import {
  findNextDanceIndex,
  findPreloadedCue,
  getPhase,
  isLoading,
  type Cue,
  type SessionState,
} from "@/lib/playback/session/state";
import {
  chooseTrack,
  computeBaseRate,
  computeStartSec,
} from "@/lib/playback/session/track-choice";

export function getPoolTracks(
  state: SessionState,
  { poolId }: SessionPhase,
): readonly Track[] {
  return state.tracksByPoolId[poolId] ?? [];
}

function getPlayedIds(
  state: SessionState,
  { poolId }: SessionPhase,
): readonly string[] {
  return state.playedIdsByPoolId[poolId] ?? [];
}

/** Starts a phase with its preloaded cue, or else with a track chosen now. */
export function playOpeningTrack(state: SessionState): SessionState {
  const preloadedCue = findPreloadedCue(state, state.phaseIndex);
  const openingState = dropPreloadedCues(
    state,
    (cue) => cue.phaseIndex <= state.phaseIndex,
  );
  return preloadedCue
    ? activateCue(openingState, preloadedCue)
    : playTrack(openingState, chooseOpeningTrack(state, getPhase(state)));
}

export function playAnotherTrack(state: SessionState): SessionState {
  return playTrack(state, choosePoolTrack(state, getPhase(state)));
}

/** Starts one load at a time, so that none competes with the current track's. */
export function preloadNextCue(state: SessionState): SessionState {
  const nextDanceIndex = findNextDanceIndex(state);
  if (nextDanceIndex === -1 || isLoading(state)) {
    return state;
  }
  for (const phaseIndex of [nextDanceIndex, state.phaseIndex + 1]) {
    const track = findPreloadedCue(state, phaseIndex)
      ? null
      : chooseOpeningTrack(state, getPhase(state, phaseIndex));
    if (track) {
      const cue = createCue(state, phaseIndex, track);
      const preloadedCues = [...state.preloadedCues, cue];
      return { ...state, preloadedCues, cueCount: cue.id };
    }
  }
  return state;
}

export function dropPreloadedCues(
  state: SessionState,
  isDropped: (cue: Cue) => boolean,
): SessionState {
  const preloadedCues = state.preloadedCues.filter((cue) => !isDropped(cue));
  return { ...state, preloadedCues };
}

/** Loads the current track into a new player, from its start by default. */
export function reloadCue(
  state: SessionState,
  track: Track,
  positionSec?: number,
): SessionState {
  const cue = createCue(state, state.phaseIndex, track);
  return {
    ...state,
    cue: { ...cue, positionSec: positionSec ?? cue.positionSec },
    cueCount: cue.id,
  };
}

/** Starts the countdown and the log item once the current cue can sound. */
export function beginDanceMusic(state: SessionState): SessionState {
  if (getPhase(state).kind !== "dance") {
    return state;
  }
  const track = state.cue?.track ?? null;
  const openPlay = state.openPlay ?? {
    phaseIndex: state.phaseIndex,
    track,
    playedMs: 0,
    outcome: track ? "played" : "noMusic",
  };
  return fitPhaseToCue({ ...state, openPlay, isAwaitingMusic: false });
}

export function closePlay(
  state: SessionState,
  outcome: "played" | "skipped",
): SessionState {
  const { closedPlays, openPlay } = state;
  if (openPlay === null) {
    return state;
  }
  const play = openPlay.track ? { ...openPlay, outcome } : openPlay;
  return { ...state, closedPlays: [...closedPlays, play], openPlay: null };
}

/** Removes tracks from the session, and replaces the current one among them. */
export function discardTracks(
  state: SessionState,
  trackIds: readonly string[],
): SessionState {
  const discardedIds = new Set(trackIds);
  const discardedState = {
    ...dropPreloadedCues(state, (cue) => discardedIds.has(cue.track.id)),
    tracksByPoolId: filterLists(
      state.tracksByPoolId,
      ({ id }) => !discardedIds.has(id),
    ),
    playedIdsByPoolId: filterLists(
      state.playedIdsByPoolId,
      (id) => !discardedIds.has(id),
    ),
  };
  return state.cue && discardedIds.has(state.cue.track.id)
    ? playAnotherTrack(closePlay(discardedState, "played"))
    : discardedState;
}

function filterLists<Item>(
  lists: Readonly<Record<string, readonly Item[]>>,
  isKept: (item: Item) => boolean,
): Record<string, Item[]> {
  return Object.fromEntries(
    Object.entries(lists).map(([key, items]) => [key, items.filter(isKept)]),
  );
}

function chooseOpeningTrack(
  state: SessionState,
  phase: SessionPhase,
): Track | null {
  const latestId = getPlayedIds(state, phase).at(-1);
  const repeatedTrack = phase.repeatsTrack
    ? getPoolTracks(state, phase).find(({ id }) => id === latestId)
    : null;
  return repeatedTrack ?? choosePoolTrack(state, phase);
}

function choosePoolTrack(
  state: SessionState,
  phase: SessionPhase,
): Track | null {
  return chooseTrack({
    plan: state.plan,
    phase,
    tracks: getPoolTracks(state, phase),
    playedIds: getPlayedIds(state, phase),
    randomFraction: state.randomFraction,
  });
}

function createCue(state: SessionState, phaseIndex: number, track: Track): Cue {
  const phase = getPhase(state, phaseIndex);
  return {
    id: state.cueCount + 1,
    phaseIndex,
    track,
    baseRate: computeBaseRate(state.plan, phase, track),
    positionSec: computeStartSec(state.plan, phase, track),
    isLoaded: false,
    requestedAtMs: state.nowMs,
  };
}

function playTrack(state: SessionState, track: Track | null): SessionState {
  if (track === null) {
    return beginDanceMusic({ ...state, cue: null });
  }
  // The next dance loses a track that plays now, unless it is meant to repeat.
  const releasedState = dropPreloadedCues(
    state,
    (cue) =>
      cue.track === track && !getPhase(state, cue.phaseIndex).repeatsTrack,
  );
  const cue = createCue(state, state.phaseIndex, track);
  return activateCue({ ...releasedState, cueCount: cue.id }, cue);
}

function activateCue(state: SessionState, cue: Cue): SessionState {
  const phase = getPhase(state);
  const playedIdsByPoolId = {
    ...state.playedIdsByPoolId,
    [phase.poolId]: [...getPlayedIds(state, phase), cue.track.id],
  };
  const activeState = { ...state, cue, playedIdsByPoolId };
  return cue.isLoaded ? beginDanceMusic(activeState) : activeState;
}
