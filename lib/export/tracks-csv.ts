import type { AppContext } from "@/lib/app-context";
import {
  DANCE_IDS,
  STYLE_NAMES,
  type Dance,
  type DanceId,
} from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { convertToBarsPerMinute } from "@/lib/dances/tempo";
import { UserFacingError } from "@/lib/errors";
import { assembleCsv, encodeCsvRows, type CsvRow } from "@/lib/export/csv";
import {
  compareKeys,
  createSortKey,
  foldText,
} from "@/lib/library/search-text";
import type { Track } from "@/lib/library/track";
import { ensureLibraryLoaded, tracksAtom } from "@/lib/library/track-store";
import { roundToDecimals } from "@/lib/math";
import { createTimeSlicer } from "@/lib/time-slice";

const COLUMNS = [
  "Title",
  "Artist",
  "Album",
  "Genre",
  "Dance",
  "Style",
  "BPM",
  "Bars per minute",
  "Target BPM",
  "Tempo source",
  "Rating",
  "Volume correction (dB)",
  "Length (seconds)",
  "File",
];

/** Builds one row for each track, by dance and then by title. */
export async function buildTracksCsv(context: AppContext): Promise<string> {
  await ensureLibraryLoaded(context);
  const tracks = context.store.get(tracksAtom);
  if (tracks.length === 0) {
    throw new UserFacingError("Nothing to export yet. Import music first.");
  }
  const dances = context.store.get(dancesAtom);
  const yieldIfSliceExpired = createTimeSlicer(context.services.clock);
  const encodedRows: string[] = [];
  for (const danceId of [...DANCE_IDS, null]) {
    const dance = danceId && dances[danceId];
    for (const track of selectTracksByTitle(tracks, danceId)) {
      encodedRows.push(encodeCsvRows([buildTrackRow(track, dance)]));
      await yieldIfSliceExpired();
    }
  }
  return assembleCsv(COLUMNS, encodedRows);
}

function selectTracksByTitle(
  tracks: readonly Track[],
  danceId: DanceId | null,
): Track[] {
  return tracks
    .filter((track) => track.danceId === danceId)
    .map((track) => ({ track, key: createSortKey(foldText(track.title)) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ track }) => track);
}

function buildTrackRow(track: Track, dance: Dance | null): CsvRow {
  const { bpm } = track;
  return [
    track.title,
    track.artist,
    track.album,
    track.genre,
    dance && dance.name,
    dance && STYLE_NAMES[dance.style].full,
    bpm && roundToDecimals(bpm, 1),
    bpm && dance && roundToDecimals(convertToBarsPerMinute(bpm, dance), 1),
    dance && dance.targetBpm,
    bpm && track.bpmSource,
    track.rating,
    roundToDecimals(track.gainCorrectionDb, 1),
    roundToDecimals(track.durationSec, 0),
    track.sourcePath,
  ];
}
