import type { DanceStyle } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import { createDefaultTemplate } from "@/lib/rounds/default-template";
import type { RoundTemplate } from "@/lib/rounds/template";

const CREATION_TIME = "2027-01-04T10:00:00.000Z";

let sequenceNumber = 0;

/** Builds an analyzed three-minute Waltz with no tempo and no rating. */
export function buildTrack(overrides: Partial<Track> = {}): Track {
  const id = overrides.id ?? `track-${++sequenceNumber}`;
  return {
    id,
    fileUri: `music/${id}.mp3`,
    sourcePath: `${id}.mp3`,
    sizeBytes: 3_000_000,
    md5: `md5-of-${id}`,
    isMissing: false,
    importedAt: CREATION_TIME,
    title: id,
    artist: "",
    album: "",
    genre: "",
    durationSec: 180,
    taggedTempo: null,
    danceId: "standard-waltz",
    needsDanceReview: false,
    bpm: null,
    bpmSource: typeof overrides.bpm === "number" ? "tag" : "none",
    rating: 0,
    gainCorrectionDb: 0,
    skipStartSec: 8,
    secondHighlightSec: null,
    editedFields: [],
    analysisStatus: "done",
    measuredLoudnessDb: -14,
    leadingSilenceSec: 0,
    ...overrides,
  };
}

/** Builds the default template of a style, Standard unless `overrides` says. */
export function buildTemplate(
  overrides: Partial<RoundTemplate> = {},
): RoundTemplate {
  const style: DanceStyle = overrides.style ?? "standard";
  const template = createDefaultTemplate(style, {
    id: `template-${++sequenceNumber}`,
    createdAt: CREATION_TIME,
  });
  const danceIds = overrides.danceIds ?? template.danceIds;
  return { ...template, danceLengths: danceIds.map(() => null), ...overrides };
}
