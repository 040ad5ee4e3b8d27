import { atom } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import {
  formatDanceName,
  type Dance,
  type DanceId,
  type DancesById,
} from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { formatCount } from "@/lib/format";
import type { Track } from "@/lib/library/track";
import {
  ensureLibraryLoaded,
  libraryStatusAtom,
} from "@/lib/library/track-store";
import {
  createCandidateRules,
  MIN_CANDIDATE_DURATION_SEC,
  selectDanceTracks,
  type CandidateCriteria,
  type CandidateRule,
} from "@/lib/rounds/candidates";
import {
  libraryIndexAtom,
  type LibraryIndex,
} from "@/lib/rounds/library-index";
import type { RoundTemplate } from "@/lib/rounds/template";
import { templatesAtom } from "@/lib/rounds/template-store";

export type MusicCriteria = CandidateCriteria & Pick<RoundTemplate, "danceIds">;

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

/** Returns one entry for each distinct dance of `criteria`, in their order. */
export function assessMusic(
  library: LibraryIndex,
  criteria: MusicCriteria,
  dances: DancesById,
): DanceMusic[] {
  const rules = createMusicRules(library, criteria);
  return Array.from(new Set(criteria.danceIds), (danceId) =>
    assessDance(library, criteria, rules, dances[danceId]),
  );
}

/** Waits for the library, so that a save right after launch is checked too. */
export async function loadDancesWithoutMusic(
  context: AppContext,
  criteria: MusicCriteria,
): Promise<DanceMusic[]> {
  const { store } = context;
  await ensureLibraryLoaded(context);
  return assessMusic(
    store.get(libraryIndexAtom),
    criteria,
    store.get(dancesAtom),
  ).filter(({ trackCount }) => trackCount === 0);
}

/** Cheaper than `assessMusic`, since it stops at a dance's first track. */
export function findDancesWithoutMusic(
  library: LibraryIndex,
  criteria: MusicCriteria,
  dances: DancesById,
): DanceId[] {
  const rules = createMusicRules(library, criteria);
  return [...new Set(criteria.danceIds)].filter(
    (danceId) =>
      !selectDanceTracks(library, criteria, danceId).some((track) =>
        rules.every((rule) => rule.acceptsTrack(track, dances[danceId])),
      ),
  );
}

/** By template id. Empty until the library has loaded. */
export const dancesWithoutMusicAtom = atom(
  (get): ReadonlyMap<string, DanceId[]> => {
    if (get(libraryStatusAtom).state !== "ready") {
      return new Map();
    }
    const library = get(libraryIndexAtom);
    const dances = get(dancesAtom);
    return new Map(
      get(templatesAtom).map((template) => [
        template.id,
        findDancesWithoutMusic(library, template, dances),
      ]),
    );
  },
);

function createMusicRules(
  library: LibraryIndex,
  criteria: CandidateCriteria,
): MusicRule[] {
  return [...createCandidateRules(library, criteria), FILE_RULE];
}

/** Applies `rules` in order. The one that leaves no track is the cause. */
function assessDance(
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
