import { registerAttempt } from "@/lib/analysis/analysis-attempts";
import {
  ANALYSIS_SAMPLE_RATE,
  analyzeAudio,
  type AudioAnalysis,
} from "@/lib/analysis/analyze-audio";
import type { AppContext } from "@/lib/app-context";
import type { DancesById } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { MAX_ANALYZED_DURATION_SEC, type Track } from "@/lib/library/track";
import { updateTracks } from "@/lib/library/track-store";

/** Analyzes `track` with one decode and stores the outcome in one update. */
export async function analyzeTrack(
  context: AppContext,
  track: Track,
  yieldControl: () => Promise<void>,
): Promise<void> {
  const { database, services, store } = context;
  const targetBpm = getSearchTargetBpm(track, store.get(dancesAtom));
  const saveFields = (fields: Partial<Track>): Promise<void> =>
    updateTracks(context, [track.id], (latest) => ({ ...latest, ...fields }));

  if (track.durationSec > MAX_ANALYZED_DURATION_SEC) {
    return saveFields({ analysisStatus: "skipped" });
  }
  if (!(await services.fileStore.hasFile(track.fileUri))) {
    return saveFields({ isMissing: true });
  }
  const analysis = (await registerAttempt(database, track))
    ? await analyzeFile(context, track.fileUri, targetBpm, yieldControl)
    : null;
  if (analysis === null) {
    return saveFields({ analysisStatus: "failed" });
  }
  return updateTracks(context, [track.id], (latest) =>
    applyAnalysis(latest, analysis, targetBpm, store.get(dancesAtom)),
  );
}

/** Returns `null` when the tempo of `track` must not or cannot be detected. */
function getSearchTargetBpm(track: Track, dances: DancesById): number | null {
  const isTempoDetectable =
    (track.bpmSource === "none" || track.bpmSource === "detected") &&
    !track.editedFields.includes("bpm");
  return isTempoDetectable && track.danceId !== null
    ? dances[track.danceId].targetBpm
    : null;
}

/** Resolves `null` when the file cannot be decoded or measured. */
async function analyzeFile(
  { services }: AppContext,
  path: string,
  targetBpm: number | null,
  yieldControl: () => Promise<void>,
): Promise<AudioAnalysis | null> {
  const { audioDecoder, fileStore, loudnessMeter } = services;
  try {
    const uri = await fileStore.resolveUri(path);
    const audio = await audioDecoder.decodeAudio(uri, ANALYSIS_SAMPLE_RATE);
    return await analyzeAudio(audio, {
      loudnessMeter,
      targetBpm,
      yieldControl,
    });
  } catch {
    // The track still plays, and its status "failed" records the outcome.
    return null;
  }
}

/** `track` is the latest version, which may have been edited meanwhile. */
function applyAnalysis(
  track: Track,
  { detectedBpm, ...measurements }: AudioAnalysis,
  searchedTargetBpm: number | null,
  dances: DancesById,
): Track {
  const targetBpm = getSearchTargetBpm(track, dances);
  if (targetBpm === null) {
    return { ...track, ...measurements, analysisStatus: "done" };
  }
  if (targetBpm !== searchedTargetBpm) {
    // The dance has changed, so the tempo needs another search.
    return { ...track, ...measurements, analysisStatus: "pending" };
  }
  return {
    ...track,
    ...measurements,
    analysisStatus: "done",
    bpm: detectedBpm,
    bpmSource: detectedBpm === null ? "none" : "detected",
  };
}
