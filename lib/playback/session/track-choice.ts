import type { Track } from "@/lib/library/track";
import { computeSecondHighlightSec } from "@/lib/playback/paso-doble";
import { computeAutoRate } from "@/lib/playback/rate";
import type { SessionPhase, SessionPlan } from "@/lib/playback/session/plan";

type TrackChoice = {
  plan: SessionPlan;
  phase: SessionPhase;
  tracks: readonly Track[];
  /** In playing order, with repeats. */
  playedIds: readonly string[];
  randomFraction: number;
};

/** Chooses at random among the preferred tracks. `null` for an empty pool. */
export function chooseTrack(choice: TrackChoice): Track | null {
  const { plan, phase, tracks, playedIds, randomFraction } = choice;
  const preferences: ((track: Track) => boolean)[] = [
    (track) => isLongEnough(plan, phase, track),
    (track) => track.analysisStatus === "done",
    (track) => !plan.recentTrackIds.has(track.id),
  ];
  const candidates = preferences.reduce(
    narrowIfPossible,
    selectLeastPlayedTracks(tracks, playedIds),
  );
  return candidates[Math.floor(randomFraction * candidates.length)] ?? null;
}

export function computeBaseRate(
  { autoTempo, dances }: SessionPlan,
  { danceId }: SessionPhase,
  track: Track,
): number {
  return autoTempo && danceId !== null
    ? computeAutoRate(track, danceId, dances)
    : 1;
}

/** The start is skipped only when the rest of the track covers the dance. */
export function computeStartSec(
  plan: SessionPlan,
  phase: SessionPhase,
  { skipStartSec, durationSec }: Track,
): number {
  const isSkipped =
    plan.skipStart &&
    phase.kind === "dance" &&
    skipStartSec <= durationSec - phase.durationSec;
  return isSkipped ? skipStartSec : 0;
}

/** No track repeats before all have played, and none follows itself. */
function selectLeastPlayedTracks(
  tracks: readonly Track[],
  playedIds: readonly string[],
): readonly Track[] {
  if (playedIds.length === 0) {
    return tracks;
  }
  const playCounts = new Map<string, number>();
  playedIds.forEach((id) => playCounts.set(id, (playCounts.get(id) ?? 0) + 1));
  const latestId = playedIds.at(-1);
  const otherTracks = narrowIfPossible(tracks, ({ id }) => id !== latestId);
  const minPlayCount = otherTracks.reduce(
    (minCount, { id }) => Math.min(minCount, playCounts.get(id) ?? 0),
    Infinity,
  );
  return otherTracks.filter(
    ({ id }) => (playCounts.get(id) ?? 0) === minPlayCount,
  );
}

function narrowIfPossible(
  tracks: readonly Track[],
  isPreferred: (track: Track) => boolean,
): readonly Track[] {
  const preferredTracks = tracks.filter(isPreferred);
  return preferredTracks.length > 0 ? preferredTracks : tracks;
}

function isLongEnough(
  plan: SessionPlan,
  phase: SessionPhase,
  track: Track,
): boolean {
  if (phase.lengthMode === "secondHighlight") {
    return track.durationSec >= computeSecondHighlightSec(track, plan.dances);
  }
  if (phase.kind !== "dance" || phase.lengthMode !== "fixed") {
    return true;
  }
  const playableSec = track.durationSec - computeStartSec(plan, phase, track);
  return playableSec / computeBaseRate(plan, phase, track) >= phase.durationSec;
}
