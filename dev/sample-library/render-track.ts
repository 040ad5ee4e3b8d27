import {
  SAMPLE_RATE,
  type Synthesizer,
} from "@/dev/sample-library/instruments";
import { renderLoop } from "@/dev/sample-library/render-loop";
import type { SampleTrack } from "@/dev/sample-library/sample-tracks";
import { encodeWavFile } from "@/dev/sample-library/wav-file";
import type { RandomSource } from "@/lib/services";

const FULL_SCALE = 32_767;
const FADE_SAMPLE_COUNT = 2 * SAMPLE_RATE;

/** Soft clipping brings the loudness near that of a mastered recording. */
const SATURATION_DRIVE = 1.1;

function quantizeLoop(loop: Float32Array, peakDb: number): Int16Array {
  const peak = FULL_SCALE * 10 ** (peakDb / 20);
  const samples = new Int16Array(loop.length);
  loop.forEach((value, index) => {
    samples[index] = peak * Math.tanh(SATURATION_DRIVE * value);
  });
  return samples;
}

function fadeOut(samples: Int16Array): Int16Array {
  return samples.map(
    (value, index) =>
      value * Math.min(1, (samples.length - index) / FADE_SAMPLE_COUNT),
  );
}

/** Returns the tagged WAV file of `track`: one rendered loop, repeated. */
export function renderTrack(
  synthesizer: Synthesizer,
  track: SampleTrack,
  random: RandomSource,
): Uint8Array<ArrayBuffer> {
  const loop = quantizeLoop(
    renderLoop(synthesizer, track.rhythm, track.bpm, random),
    track.peakDb,
  );
  const loopCount = Math.ceil(
    (track.minDurationSec * SAMPLE_RATE) / loop.length,
  );
  return encodeWavFile(
    [...Array.from({ length: loopCount - 1 }, () => loop), fadeOut(loop)],
    track.tags,
  );
}
