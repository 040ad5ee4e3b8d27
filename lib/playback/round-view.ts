/** Derives what the screens and the lock screen show from a round's state. */
import type { LockScreenMetadata } from "@/lib/audio-services";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { computeLogTotals } from "@/lib/log/log-totals";
import type {
  RoundCountdown,
  RoundSummary,
  RoundView,
} from "@/lib/playback/round-atoms";
import { createLogItems } from "@/lib/playback/round-log";
import { getScheduledPhase, type Round } from "@/lib/playback/round-plan";
import { getRate } from "@/lib/playback/session/dance-length";
import {
  findNextDanceIndex,
  findPreloadedCue,
  getNotice,
  getRemainingMs,
  type SessionState,
} from "@/lib/playback/session/state";

/** Rounding up never gives 0:00, so it shows for this last part of a phase. */
const ZERO_DISPLAY_MS = 250;

export function createRoundView(round: Round, state: SessionState): RoundView {
  const phase = getScheduledPhase(round, state.phaseIndex);
  const nextDanceIndex = findNextDanceIndex(state);
  return {
    template: round.template,
    phase,
    nextDance: round.schedule[nextDanceIndex]?.dance ?? null,
    pauseReason: state.pauseReason,
    track: phase.kind === "dance" ? (state.cue?.track ?? null) : null,
    nextTrack: findPreloadedCue(state, nextDanceIndex)?.track ?? null,
    rate: getRate(state),
    notice: getNotice(state),
  };
}

export function createRoundCountdown(state: SessionState): RoundCountdown {
  const { elapsedMs, phaseDurationMs } = state;
  if (phaseDurationMs === Infinity) {
    return { displayedSec: Math.floor(elapsedMs / 1000), phaseProgress: 0 };
  }
  const remainingMs = Math.round(getRemainingMs(state));
  if (remainingMs <= ZERO_DISPLAY_MS) {
    return { displayedSec: 0, phaseProgress: 1 };
  }
  const displayedSec = Math.ceil(remainingMs / 1000);
  const durationSec = Math.ceil(Math.round(phaseDurationMs) / 1000);
  return { displayedSec, phaseProgress: 1 - displayedSec / durationSec };
}

export function createRoundSummary(
  round: Round,
  state: SessionState,
): RoundSummary {
  const { closedPlays, startedAtMs, nowMs } = state;
  const playedTracksById = new Map<string, RoundSummary["playedTracks"][0]>();
  for (const { phaseIndex, track, outcome } of closedPlays) {
    if (track && outcome === "played") {
      const { danceId } = getScheduledPhase(round, phaseIndex).dance;
      playedTracksById.set(track.id, { danceId, track });
    }
  }
  return {
    templateId: round.template.id,
    templateName: round.template.name,
    ...computeLogTotals(createLogItems(round, state)),
    totalSec: (nowMs - startedAtMs) / 1000,
    playedTracks: [...playedTracksById.values()],
    logErrorMessage: null,
  };
}

export function createRoundMetadata(
  round: Round,
  state: SessionState,
): LockScreenMetadata {
  const { kind, dance } = getScheduledPhase(round, state.phaseIndex);
  const { name } = DEFAULT_DANCES[dance.danceId];
  return kind === "dance"
    ? { title: name, subtitle: state.cue?.track.title ?? round.template.name }
    : { title: `Next: ${name}`, subtitle: round.template.name };
}
