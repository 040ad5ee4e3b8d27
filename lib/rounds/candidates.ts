import {
  DEFAULT_DANCES,
  findCounterpartId,
  type Dance,
  type DanceId,
} from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import type { LibraryIndex } from "@/lib/rounds/library-index";
import type { Range, RoundTemplate } from "@/lib/rounds/template";

export const MIN_CANDIDATE_DURATION_SEC = 5;

/** Keeps a tempo exactly on a limit inside it despite floating-point error. */
const TEMPO_EPSILON_BPM = 1e-6;

/** The fields of a template that decide which tracks can play. */
export type CandidateCriteria = Pick<
  RoundTemplate,
  | "includeOtherStyle"
  | "sources"
  | "minRating"
  | "tempoTolerancePct"
  | "breakTrackIds"
>;

/** Accepts every track of a dance that is long enough to play. */
export const UNRESTRICTED_CRITERIA: CandidateCriteria = {
  includeOtherStyle: false,
  sources: { playlists: [], albums: [], genres: [] },
  minRating: 0,
  tempoTolerancePct: null,
  breakTrackIds: [],
};

export type CandidateRule = {
  name: "duration" | "breakTrack" | "source" | "rating" | "tempo";
  acceptsTrack(track: Track, dance: Dance): boolean;
};

/**
 * Returns the tracks that may play for `dance`, in library order.
 *
 * Tracks marked missing are included, because only an attempt to load a file
 * can find it again. Whoever counts music for the user leaves them out.
 */
export function selectCandidateTracks(
  library: LibraryIndex,
  criteria: CandidateCriteria,
  dance: Dance,
): readonly Track[] {
  return createCandidateRules(library, criteria).reduce(
    (tracks, rule) => tracks.filter((track) => rule.acceptsTrack(track, dance)),
    selectDanceTracks(library, criteria, dance.id),
  );
}

/** Returns the tracks of `danceId` before any `CandidateRule` applies. */
export function selectDanceTracks(
  { tracksByDanceId }: LibraryIndex,
  { includeOtherStyle }: CandidateCriteria,
  danceId: DanceId,
): readonly Track[] {
  const ownTracks = tracksByDanceId.get(danceId) ?? [];
  const sharedId = includeOtherStyle ? findSharedDanceId(danceId) : null;
  return sharedId === null
    ? ownTracks
    : ownTracks.concat(tracksByDanceId.get(sharedId) ?? []);
}

/**
 * Returns the other style's dance whose tracks also suit `danceId`. The two
 * Rumbas are too far apart in tempo.
 */
function findSharedDanceId(danceId: DanceId): DanceId | null {
  return DEFAULT_DANCES[danceId].code === "R"
    ? null
    : findCounterpartId(danceId);
}

/** Returns the inclusive limits of the tempo filter in beats per minute. */
export function computeTempoRange(dance: Dance, tolerancePct: number): Range {
  const toleranceBpm = (dance.targetBpm * tolerancePct) / 100;
  return {
    min: dance.targetBpm - toleranceBpm,
    max: dance.targetBpm + toleranceBpm,
  };
}

export function countSources({
  playlists,
  albums,
  genres,
}: CandidateCriteria["sources"]): number {
  return playlists.length + albums.length + genres.length;
}

/** Returns the rules that `criteria` turns on. A candidate passes them all. */
export function createCandidateRules(
  library: LibraryIndex,
  { breakTrackIds, sources, minRating, tempoTolerancePct }: CandidateCriteria,
): CandidateRule[] {
  const rules: CandidateRule[] = [
    {
      name: "duration",
      acceptsTrack: (track) => track.durationSec >= MIN_CANDIDATE_DURATION_SEC,
    },
  ];
  if (breakTrackIds.length > 0) {
    const excludedIds = new Set(breakTrackIds);
    rules.push({
      name: "breakTrack",
      acceptsTrack: (track) => !excludedIds.has(track.id),
    });
  }
  if (countSources(sources) > 0) {
    rules.push(createSourceRule(library, sources));
  }
  if (minRating > 0) {
    rules.push({
      name: "rating",
      acceptsTrack: (track) => track.rating >= minRating,
    });
  }
  if (tempoTolerancePct !== null) {
    rules.push(createTempoRule(tempoTolerancePct));
  }
  return rules;
}

/** A deleted playlist matches nothing, so it never widens the selection. */
function createSourceRule(
  { trackIdsByPlaylistId, getNameKey }: LibraryIndex,
  { playlists, albums, genres }: CandidateCriteria["sources"],
): CandidateRule {
  const playlistTrackIds = new Set(
    playlists.flatMap((id) => trackIdsByPlaylistId.get(id) ?? []),
  );
  const albumKeys = new Set(albums.map(getNameKey));
  const genreKeys = new Set(genres.map(getNameKey));
  return {
    name: "source",
    acceptsTrack: ({ id, album, genre }) =>
      playlistTrackIds.has(id) ||
      (albumKeys.size > 0 && albumKeys.has(getNameKey(album))) ||
      (genreKeys.size > 0 && genreKeys.has(getNameKey(genre))),
  };
}

function createTempoRule(tolerancePct: number): CandidateRule {
  return {
    name: "tempo",
    acceptsTrack: ({ bpm }, dance) => {
      const { min, max } = computeTempoRange(dance, tolerancePct);
      return (
        bpm !== null &&
        bpm >= min - TEMPO_EPSILON_BPM &&
        bpm <= max + TEMPO_EPSILON_BPM
      );
    },
  };
}
