/**
 * Finds the tempo near a dance's target by autocorrelating the onset envelope.
 * The narrow search range rules out half and double tempo. A track whose tempo
 * is outside it can still score at a 3:2 or 4:3 ratio; see `needsTempoReview`.
 */
import { computeOnsetEnvelope } from "@/lib/analysis/onset-envelope";
import { MAX_BPM, MIN_BPM } from "@/lib/dances/tempo";
import { clamp, roundToDecimals } from "@/lib/math";
import type { DecodedAudio } from "@/lib/services";

const MAX_INTRO_SEC = 45;
const MAX_EXCERPT_SEC = 60;
const SEARCH_RANGE_FACTOR = 1.2;
const SEARCH_STEP_BPM = 0.1;
const MAX_LAG_SEC = 6;

/** Noise scores up to 0.015. A threshold of 0.1 rejects half of real waltzes. */
const MIN_SCORE = 0.03;
/** `MIN_SCORE` holds for excerpts of at least this duration. */
const MIN_SCORE_EXCERPT_SEC = 30;

/** Returns beats per minute, or `null` when no tempo in the range is clear. */
export async function detectTempo(
  audio: DecodedAudio,
  targetBpm: number,
  yieldControl: () => Promise<void>,
): Promise<number | null> {
  const { strengths, framesPerSec } = await computeOnsetEnvelope(
    selectExcerpt(audio),
    yieldControl,
  );
  const excerptSec = strengths.length / framesPerSec;
  if (excerptSec <= MAX_LAG_SEC) {
    return null;
  }
  const maxLag = Math.ceil(MAX_LAG_SEC * framesPerSec);
  const correlations = await computeAutocorrelation(
    strengths,
    maxLag,
    yieldControl,
  );

  const minBpm = Math.max(MIN_BPM, targetBpm / SEARCH_RANGE_FACTOR);
  const maxBpm = Math.min(MAX_BPM, targetBpm * SEARCH_RANGE_FACTOR);
  let bestBpm = null;
  let bestScore = computeMinScore(excerptSec);
  for (let bpm = minBpm; bpm <= maxBpm; bpm += SEARCH_STEP_BPM) {
    const score = scoreBeatPeriod(correlations, (60 * framesPerSec) / bpm);
    if (score > bestScore) {
      bestBpm = roundToDecimals(bpm, 1);
      bestScore = score;
    }
    await yieldControl();
  }
  return bestBpm;
}

/** Skips as much of a possible intro as leaves a full excerpt. Copies nothing. */
function selectExcerpt({ channels, sampleRate }: DecodedAudio): DecodedAudio {
  const excerptLength = MAX_EXCERPT_SEC * sampleRate;
  const spareLength = (channels[0]?.length ?? 0) - excerptLength;
  const start = clamp(spareLength, 0, MAX_INTRO_SEC * sampleRate);
  return {
    sampleRate,
    channels: channels.map((samples) =>
      samples.subarray(start, start + excerptLength),
    ),
  };
}

/** Chance correlation grows with the inverse square root of the duration. */
function computeMinScore(excerptSec: number): number {
  return MIN_SCORE * Math.sqrt(Math.max(1, MIN_SCORE_EXCERPT_SEC / excerptSec));
}

/** Returns the correlation at lags 0 to `maxLag`, relative to that at lag 0. */
async function computeAutocorrelation(
  values: Float64Array,
  maxLag: number,
  yieldControl: () => Promise<void>,
): Promise<Float64Array> {
  const correlations = new Float64Array(maxLag + 1);
  const energy = sumLaggedProducts(values, 0);
  for (let lag = 0; energy > 0 && lag <= maxLag; lag++) {
    correlations[lag] = sumLaggedProducts(values, lag) / energy;
    await yieldControl();
  }
  return correlations;
}

function sumLaggedProducts(values: Float64Array, lag: number): number {
  const valueCount = values.length;
  let sum = 0;
  for (let index = lag; index < valueCount; index++) {
    sum += values[index]! * values[index - lag]!;
  }
  return sum;
}

/** Returns the mean correlation at the multiples of `periodFrames`. */
function scoreBeatPeriod(
  correlations: Float64Array,
  periodFrames: number,
): number {
  const maxLag = correlations.length - 1;
  let sum = 0;
  let beatCount = 0;
  for (let lag = periodFrames; lag < maxLag; lag += periodFrames) {
    // A beat falls between two frames, so interpolate linearly.
    const lowerLag = Math.floor(lag);
    const lower = correlations[lowerLag]!;
    sum += lower + (lag - lowerLag) * (correlations[lowerLag + 1]! - lower);
    beatCount++;
  }
  return sum / beatCount;
}
