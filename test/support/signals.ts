import { createSeededRandom } from "@/dev/seeded-random";

export const SAMPLE_RATE = 11_025;

function generateSamples(
  durationSec: number,
  computeSample: (timeSec: number) => number,
) {
  const length = Math.round(durationSec * SAMPLE_RATE);
  return new Float32Array(length).map((_, index) =>
    computeSample(index / SAMPLE_RATE),
  );
}

export function generateSilence(durationSec: number) {
  return generateSamples(durationSec, () => 0);
}

export function generateTone(
  durationSec: number,
  peakDb: number,
  frequencyHz = 1000,
) {
  const { sin, PI } = Math;
  return generateSamples(
    durationSec,
    (timeSec) => 10 ** (peakDb / 20) * sin(2 * PI * frequencyHz * timeSec),
  );
}

export function generateNoise(durationSec: number, peakDb: number, seed = 1) {
  const random = createSeededRandom(seed);
  return generateSamples(
    durationSec,
    () => 10 ** (peakDb / 20) * (2 * random.getFraction() - 1),
  );
}

export function concatenateSamples(...parts: Float32Array[]) {
  const samples = new Float32Array(
    parts.reduce((length, part) => length + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

export function buildAudio(...channels: Float32Array[]) {
  return { sampleRate: SAMPLE_RATE, channels };
}
