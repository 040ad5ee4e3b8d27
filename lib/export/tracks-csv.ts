import type { AppContext } from "@/lib/app-context";
import { STYLE_NAMES, type Dance } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { convertToBarsPerMinute } from "@/lib/dances/tempo";
import { UserFacingError } from "@/lib/errors";
import { assembleCsv, encodeCsvRows, type CsvRow } from "@/lib/export/csv";
import type { Track } from "@/lib/library/track";
import {
  createTrackQueryAtom,
  DEFAULT_TRACK_QUERY,
} from "@/lib/library/track-query";
import { ensureLibraryLoaded } from "@/lib/library/track-store";
import { roundToDecimals } from "@/lib/math";
import { mapInTimeSlices } from "@/lib/time-slice";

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
  const { services, store } = context;
  const tracks = store.get(
    createTrackQueryAtom({ ...DEFAULT_TRACK_QUERY, order: "dance" }),
  );
  if (tracks.length === 0) {
    throw new UserFacingError("Nothing to export yet. Import music first.");
  }
  const dances = store.get(dancesAtom);
  const encodedRows = await mapInTimeSlices(services.clock, tracks, (track) =>
    encodeCsvRows([
      buildTrackRow(track, track.danceId && dances[track.danceId]),
    ]),
  );
  return assembleCsv(COLUMNS, encodedRows);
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
