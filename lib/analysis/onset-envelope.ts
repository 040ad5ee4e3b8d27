import type { DecodedAudio } from "@/lib/services";

const FRAME_DURATION_SEC = 0.01;
const CROSSOVER_FREQUENCIES_HZ = [150, 600, 2000] as const;
/** Keeps the logarithm finite, and noise below -70 dBFS out of the envelope. */
const FLOOR_POWER = 1e-7;
const LOCAL_MEAN_RADIUS_FRAMES = 50;
const FRAMES_PER_CHUNK = 20;

/** How strongly sound begins in each frame, centered on zero. */
export type OnsetEnvelope = { strengths: Float64Array; framesPerSec: number };

export async function computeOnsetEnvelope(
  { channels, sampleRate }: DecodedAudio,
  yieldControl: () => Promise<void>,
): Promise<OnsetEnvelope> {
  const [left = new Float32Array(), right = left] = channels;
  const frameLength = Math.round(FRAME_DURATION_SEC * sampleRate);
  const measureBandLevels = createFilterBank(sampleRate);
  const rises = new Float64Array(Math.floor(left.length / frameLength));
  let previousLevels: number[] | null = null;
  for (let frame = 0; frame < rises.length; frame++) {
    const start = frame * frameLength;
    const levels = measureBandLevels(left, right, start, start + frameLength);
    rises[frame] = sumLevelRises(previousLevels ?? levels, levels);
    previousLevels = levels;
    if (frame % FRAMES_PER_CHUNK === 0) {
      await yieldControl();
    }
  }
  return {
    strengths: subtractLocalMean(rises),
    framesPerSec: sampleRate / frameLength,
  };
}

/**
 * Returns a function that mixes consecutive frames to mono, splits them into
 * four bands and returns the logarithm of the power in each band.
 */
function createFilterBank(
  sampleRate: number,
): (
  left: Float32Array,
  right: Float32Array,
  start: number,
  end: number,
) => number[] {
  const coefficients = CROSSOVER_FREQUENCIES_HZ.map(
    (frequencyHz) => 1 - Math.exp((-2 * Math.PI * frequencyHz) / sampleRate),
  );
  let outputs = { lowPass1: 0, lowPass2: 0, lowPass3: 0 };

  return function measureBandLevels(left, right, start, end) {
    // Without a JIT, locals are much faster than arrays or closure slots.
    const coefficient1 = coefficients[0]!;
    const coefficient2 = coefficients[1]!;
    const coefficient3 = coefficients[2]!;
    let { lowPass1, lowPass2, lowPass3 } = outputs;
    let bassEnergy = 0;
    let lowMidEnergy = 0;
    let highMidEnergy = 0;
    let trebleEnergy = 0;
    for (let index = start; index < end; index++) {
      // One one-pole low-pass filter per crossover frequency.
      const input = (left[index]! + right[index]!) / 2;
      lowPass1 += coefficient1 * (input - lowPass1);
      lowPass2 += coefficient2 * (input - lowPass2);
      lowPass3 += coefficient3 * (input - lowPass3);
      // A band is the difference between two neighboring filters.
      const lowMid = lowPass2 - lowPass1;
      const highMid = lowPass3 - lowPass2;
      const treble = input - lowPass3;
      bassEnergy += lowPass1 * lowPass1;
      lowMidEnergy += lowMid * lowMid;
      highMidEnergy += highMid * highMid;
      trebleEnergy += treble * treble;
    }
    outputs = { lowPass1, lowPass2, lowPass3 };
    return [bassEnergy, lowMidEnergy, highMidEnergy, trebleEnergy].map(
      (energy) => Math.log(energy / (end - start) + FLOOR_POWER),
    );
  };
}

function sumLevelRises(previousLevels: number[], levels: number[]): number {
  return levels.reduce(
    (sum, level, band) => sum + Math.max(0, level - previousLevels[band]!),
    0,
  );
}

function subtractLocalMean(values: Float64Array): Float64Array {
  // The sum of any range is the difference of two prefix sums.
  const prefixSums = new Float64Array(values.length + 1);
  values.forEach((value, index) => {
    prefixSums[index + 1] = prefixSums[index]! + value;
  });
  return values.map((value, index) => {
    const start = Math.max(0, index - LOCAL_MEAN_RADIUS_FRAMES);
    const end = Math.min(values.length, index + LOCAL_MEAN_RADIUS_FRAMES + 1);
    return value - (prefixSums[end]! - prefixSums[start]!) / (end - start);
  });
}
