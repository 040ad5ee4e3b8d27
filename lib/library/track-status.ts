import { atom } from "jotai/vanilla";

import type { DanceId, DancesById } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { needsTempoReview, type Track } from "@/lib/library/track";
import { tracksAtom } from "@/lib/library/track-store";

export const TRACK_STATUSES = ["unassigned", "toReview", "missing"] as const;

/** A reason why a track needs the user's attention. A track can have several. */
export type TrackStatus = (typeof TRACK_STATUSES)[number];

export const STATUS_PREDICATES: Record<
  TrackStatus,
  (track: Track, dances: DancesById) => boolean
> = {
  unassigned: (track) => track.danceId === null,
  toReview: (track, dances) =>
    track.needsDanceReview || needsTempoReview(track, dances),
  missing: (track) => track.isMissing,
};

/**
 * Whether the user still has to choose or confirm the dance. A track that the
 * user gave no dance, such as an announcement, is settled.
 */
function needsDanceDecision(track: Track): boolean {
  return (
    track.needsDanceReview ||
    (track.danceId === null && !track.editedFields.includes("danceId"))
  );
}

export type TrackCounts = {
  byDance: Partial<Record<DanceId, number>>;
  byStatus: Record<TrackStatus, number>;
};

export const trackCountsAtom = atom<TrackCounts>((get) => {
  const dances = get(dancesAtom);
  const { unassigned, toReview, missing } = STATUS_PREDICATES;
  const byDance: TrackCounts["byDance"] = {};
  const byStatus = { unassigned: 0, toReview: 0, missing: 0 };
  get(tracksAtom).forEach((track) => {
    if (track.danceId !== null) {
      byDance[track.danceId] = (byDance[track.danceId] ?? 0) + 1;
    }
    byStatus.unassigned += unassigned(track, dances) ? 1 : 0;
    byStatus.toReview += toReview(track, dances) ? 1 : 0;
    byStatus.missing += missing(track, dances) ? 1 : 0;
  });
  return { byDance, byStatus };
});

/** The tracks for which `needsDanceDecision` holds. */
export const undecidedTracksAtom = atom<readonly Track[]>((get) =>
  get(tracksAtom).filter(needsDanceDecision),
);
