import type { AppContext } from "@/lib/app-context";
import { dancesAtom } from "@/lib/dances/dance-store";
import { deriveTempo } from "@/lib/dances/recognition/derive-tempo";
import { recognizeDance } from "@/lib/dances/recognition/recognize-dance";
import { getFileStem } from "@/lib/file-name";
import {
  getDefaultSkipStartSec,
  MAX_ANALYZED_DURATION_SEC,
  type Track,
} from "@/lib/library/track";
import type { AudioTags, FileDigest } from "@/lib/services";

export function getInitialAnalysisStatus(
  durationSec: number,
): Track["analysisStatus"] {
  return durationSec > MAX_ANALYZED_DURATION_SEC ? "skipped" : "pending";
}

/** Creates the track for a new file. It is missing until its file is linked. */
export function createTrack(
  { services, store }: AppContext,
  sourcePath: string,
  { sizeBytes, md5 }: FileDigest,
  tags: AudioTags,
): Track {
  const { title, artist, album, genre, durationSec, taggedTempo } = tags;
  const description = { sourcePath, title, artist, album, genre, taggedTempo };
  const { danceId, needsDanceReview } = recognizeDance(description);
  const bpm = deriveTempo(
    description,
    danceId && store.get(dancesAtom)[danceId],
  );
  return {
    ...description,
    id: services.crypto.createUuid(),
    fileUri: "",
    sizeBytes,
    md5,
    isMissing: true,
    importedAt: new Date(services.clock.getEpochMs()).toISOString(),
    title:
      title || getFileStem(sourcePath).normalize("NFC").trim() || "Untitled",
    durationSec,
    danceId,
    needsDanceReview,
    bpm,
    bpmSource: bpm === null ? "none" : "tag",
    rating: tags.rating,
    gainCorrectionDb: 0,
    skipStartSec: getDefaultSkipStartSec(danceId),
    secondHighlightSec: null,
    editedFields: [],
    analysisStatus: getInitialAnalysisStatus(durationSec),
    measuredLoudnessDb: null,
    leadingSilenceSec: 0,
  };
}
