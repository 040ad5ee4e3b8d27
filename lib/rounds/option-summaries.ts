/** One line for each group of a template's further options. */
import { formatCount, formatDuration } from "@/lib/format";
import type { Playlist } from "@/lib/library/playlist-store";
import type { RoundTemplate } from "@/lib/rounds/template";
import { joinSummaryParts } from "@/lib/rounds/template-summary";

type OptionGroup = {
  title: string;
  summarizeOptions(
    template: RoundTemplate,
    playlists: readonly Playlist[],
  ): string;
};

export const OPTION_GROUPS = {
  heats: { title: "Heats, rest and lead-in", summarizeOptions: summarizeHeats },
  sources: { title: "Music sources", summarizeOptions: summarizeSources },
  filters: { title: "Tempo and rating", summarizeOptions: summarizeFilters },
  tracks: { title: "How tracks play", summarizeOptions: summarizeTrackOptions },
  sounds: { title: "Breaks and signals", summarizeOptions: summarizeSounds },
} satisfies Record<string, OptionGroup>;

export type OptionGroupName = keyof typeof OPTION_GROUPS;

export const OPTION_GROUP_NAMES = Object.keys(
  OPTION_GROUPS,
) as OptionGroupName[];

function summarizeHeats(template: RoundTemplate): string {
  const { heatCount, sameTrackForHeats, roundRestSec, leadInSec } = template;
  return joinSummaryParts([
    formatCount(heatCount, "heat"),
    heatCount > 1 && sameTrackForHeats && "same track",
    hasRoundRest(template) &&
      roundRestSec !== null &&
      `${formatDuration(roundRestSec)} rest`,
    leadInSec > 0 ? `${leadInSec} s lead-in` : "no lead-in",
  ]);
}

/** Competition mode waits for the user between rounds instead. */
export function hasRoundRest({
  roundCount,
  competitionMode,
}: RoundTemplate): boolean {
  return roundCount > 1 && !competitionMode;
}

function summarizeSources(
  { sources }: RoundTemplate,
  playlists: readonly Playlist[],
): string {
  const deletedCount = findDeletedPlaylistIds(
    sources.playlists,
    playlists,
  ).length;
  const playlistCount = sources.playlists.length - deletedCount;
  return (
    joinSummaryParts([
      playlistCount > 0 && formatCount(playlistCount, "playlist"),
      deletedCount > 0 && formatCount(deletedCount, "deleted playlist"),
      sources.albums.length > 0 && formatCount(sources.albums.length, "album"),
      sources.genres.length > 0 && formatCount(sources.genres.length, "genre"),
    ]) || "Whole library"
  );
}

export function findDeletedPlaylistIds(
  playlistIds: readonly string[],
  playlists: readonly Playlist[],
): string[] {
  return playlistIds.filter(
    (playlistId) => !playlists.some(({ id }) => id === playlistId),
  );
}

function summarizeFilters({
  tempoTolerancePct,
  minRating,
}: RoundTemplate): string {
  return joinSummaryParts([
    tempoTolerancePct === null ? "Any tempo" : `Tempo ±${tempoTolerancePct}%`,
    minRating === 0
      ? "any rating"
      : `at least ${formatCount(minRating, "star")}`,
  ]);
}

function summarizeSounds(template: RoundTemplate): string {
  const { signals, competitionMode, announceDances, breakTrackIds } = template;
  const signalCount =
    Number(signals.danceWarnSec !== null) +
    Number(signals.breakWarnSec !== null && !competitionMode);
  return joinSummaryParts([
    signalCount === 0 ? "No signals" : formatCount(signalCount, "signal"),
    announceDances && "announcements",
    breakTrackIds.length > 0 &&
      formatCount(breakTrackIds.length, "break track"),
  ]);
}

function summarizeTrackOptions({
  autoTempo,
  skipStart,
}: RoundTemplate): string {
  return joinSummaryParts([
    autoTempo ? "Auto tempo" : "Original tempo",
    skipStart ? "skip the start" : "from the start",
  ]);
}
