/** Counts one dance's music, and explains why there is none. */
import {
  formatDanceName,
  type Dance,
  type DanceId,
} from "@/lib/dances/catalog";
import { formatCount } from "@/lib/format";
import type { Track } from "@/lib/library/track";
import {
  createCandidateRules,
  MIN_CANDIDATE_DURATION_SEC,
  selectDanceTracks,
  type CandidateCriteria,
  type CandidateRule,
} from "@/lib/rounds/candidates";
import type { LibraryIndex } from "@/lib/rounds/library-index";

export type DanceMusic = {
  danceId: DanceId;
  /** The number of candidates that are not marked missing. */
  trackCount: number;
  /** Why `trackCount` is 0, as text for the screen, or `null` if it is not. */
  noMusicCause: string | null;
};

type MusicRule = Omit<CandidateRule, "name"> & {
  name: CandidateRule["name"] | "file";
};

const FILE_RULE: MusicRule = {
  name: "file",
  acceptsTrack: (track) => !track.isMissing,
};

export function createMusicRules(
  library: LibraryIndex,
  criteria: CandidateCriteria,
): MusicRule[] {
  return [...createCandidateRules(library, criteria), FILE_RULE];
}

/** Applies `rules` in order. The one that leaves no track is the cause. */
export function assessDance(
  library: LibraryIndex,
  criteria: CandidateCriteria,
  rules: readonly MusicRule[],
  dance: Dance,
): DanceMusic {
  let tracks = selectDanceTracks(library, criteria, dance.id);
  if (tracks.length === 0) {
    const noMusicCause = describeAbsentDance(library, criteria, dance.id);
    return { danceId: dance.id, trackCount: 0, noMusicCause };
  }
  let qualifier = "";
  for (const rule of rules) {
    const acceptedTracks = tracks.filter((track) =>
      rule.acceptsTrack(track, dance),
    );
    if (acceptedTracks.length === 0) {
      const subject = formatCount(
        tracks.length,
        `${formatDanceName(dance.id)} track`,
      );
      const rejection = describeRejection(rule, criteria, tracks);
      const noMusicCause = `${subject}${qualifier}, ${tracks.length > 1 ? "all " : ""}${rejection}`;
      return { danceId: dance.id, trackCount: 0, noMusicCause };
    }
    if (acceptedTracks.length < tracks.length) {
      qualifier += describeAcceptance(rule, criteria);
    }
    tracks = acceptedTracks;
  }
  return { danceId: dance.id, trackCount: tracks.length, noMusicCause: null };
}

function describeAbsentDance(
  library: LibraryIndex,
  criteria: CandidateCriteria,
  danceId: DanceId,
): string {
  const sharedTracks = selectDanceTracks(
    library,
    { ...criteria, includeOtherStyle: true },
    danceId,
  );
  const absence = `No ${formatDanceName(danceId)} tracks`;
  return sharedTracks.length > 0
    ? `${absence}, but ${formatCount(sharedTracks.length, "track")} in the other style`
    : `${absence} yet`;
}

function describeRejection(
  rule: MusicRule,
  { minRating, tempoTolerancePct }: CandidateCriteria,
  rejectedTracks: readonly Track[],
): string {
  switch (rule.name) {
    case "duration":
      return `shorter than ${MIN_CANDIDATE_DURATION_SEC} seconds`;
    case "breakTrack":
      return "kept for the breaks";
    case "source":
      return "outside the chosen sources";
    case "rating":
      return minRating === 1 ? "unrated" : `below ${minRating} stars`;
    case "tempo":
      return rejectedTracks.every(({ bpm }) => bpm === null)
        ? "without a known tempo"
        : `outside the ±${tempoTolerancePct}% tempo filter`;
    case "file":
      return "missing from this device";
  }
}

/** Qualifies a track count that `rule` reduced, so that the count stays true. */
function describeAcceptance(
  rule: MusicRule,
  { minRating }: CandidateCriteria,
): string {
  switch (rule.name) {
    case "source":
      return " in the chosen sources";
    case "rating":
      return ` with at least ${formatCount(minRating, "star")}`;
    case "tempo":
      return " at the right tempo";
    default:
      return "";
  }
}
