import { measureLeadingSilenceSec } from "@/lib/analysis/leading-silence";
import { detectTempo } from "@/lib/analysis/tempo-detection";
import { roundToDecimals } from "@/lib/math";
import type { DecodedAudio, LoudnessMeter } from "@/lib/services";

/** Enough for loudness and rhythm, at a quarter of the samples of a CD. */
export const ANALYSIS_SAMPLE_RATE = 11_025;

export type AudioAnalysis = {
  measuredLoudnessDb: number | null;
  leadingSilenceSec: number;
  detectedBpm: number | null;
};

export type AnalysisOptions = {
  loudnessMeter: LoudnessMeter;
  /** The center of the tempo search, or `null` for no tempo detection. */
  targetBpm: number | null;
  /** Awaited after each chunk. A chunk takes a few milliseconds at most. */
  yieldControl: () => Promise<void>;
};

export async function analyzeAudio(
  audio: DecodedAudio,
  { loudnessMeter, targetBpm, yieldControl }: AnalysisOptions,
): Promise<AudioAnalysis> {
  const loudnessDb = await loudnessMeter.measureLoudnessDb(audio, yieldControl);
  const silenceSec = await measureLeadingSilenceSec(audio, yieldControl);
  return {
    measuredLoudnessDb:
      loudnessDb === null ? null : roundToDecimals(loudnessDb, 2),
    leadingSilenceSec: roundToDecimals(silenceSec, 2),
    detectedBpm:
      targetBpm === null
        ? null
        : await detectTempo(audio, targetBpm, yieldControl),
  };
}
