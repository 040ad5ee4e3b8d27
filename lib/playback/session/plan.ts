import type { DanceId, DancesById } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import { computeHeadroomDb } from "@/lib/playback/gain";
import type { DanceLengthMode, PhaseKind } from "@/lib/rounds/schedule";

/** Bounds the load attempts in a library whose files are mostly missing. */
const MAX_MISSING_TRACK_RETRIES = 25;

export type SessionPhase = {
  kind: PhaseKind;
  /** `Infinity` when no countdown ends the phase. */
  durationSec: number;
  /** Only "fixed" chains to another track. The others end with their track. */
  lengthMode: DanceLengthMode | "singleTrack";
  /** The dance whose tempo applies. `null` plays at rate 1. */
  danceId: DanceId | null;
  /** A key of `tracksByPoolId`. A phase without an entry is silent. */
  poolId: string;
  /** Opens with the pool's latest track instead of another one. */
  repeatsTrack: boolean;
  /** The remaining time at which the signal sounds. */
  signalSec: number | null;
  announcement: string | null;
};

/** Everything that a round or an Endless session needs, fixed at its start. */
export type SessionPlan = {
  phases: readonly SessionPhase[];
  tracksByPoolId: Readonly<Record<string, readonly Track[]>>;
  /** The tracks of the previous log entry. Others are preferred. */
  recentTrackIds: ReadonlySet<string>;
  dances: DancesById;
  autoTempo: boolean;
  skipStart: boolean;
  normalizeLoudness: boolean;
  headroomDb: number;
};

export function createSessionPlan(
  options: Omit<SessionPlan, "headroomDb">,
): SessionPlan {
  const tracksByPoolId: Record<string, readonly Track[]> = {};
  let headroomDb = 0;
  for (const [poolId, tracks] of Object.entries(options.tracksByPoolId)) {
    const poolTracks = limitMissingTracks(tracks);
    tracksByPoolId[poolId] = poolTracks;
    headroomDb = Math.max(
      headroomDb,
      computeHeadroomDb(poolTracks, options.normalizeLoudness),
    );
  }
  return { ...options, tracksByPoolId, headroomDb };
}

function limitMissingTracks(tracks: readonly Track[]): Track[] {
  let missingCount = 0;
  return tracks.filter(
    (track) => !track.isMissing || ++missingCount <= MAX_MISSING_TRACK_RETRIES,
  );
}
