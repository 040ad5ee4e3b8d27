/** Synthesizes the files in assets/sounds: `npx tsx scripts/generate-sounds.ts`. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import type { SignalSound } from "@/lib/settings/settings-store";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/sounds");
const SIGNAL_SAMPLE_RATE = 22_050;
const SILENCE_SAMPLE_RATE = 8000;
const SILENCE_DURATION_SEC = 6;
const PEAK_AMPLITUDE = 0.8;
/** Ramps at both ends prevent clicks. */
const ATTACK_SEC = 0.002;
const RELEASE_SEC = 0.02;

/** A sine wave whose amplitude falls to 1/e in `decaySec`. */
type Overtone = { frequencyHz: number; amplitude: number; decaySec: number };
type Signal = { durationSec: number; overtones: Overtone[] };

/** Each is shorter than 1 s, the latest time at which a signal can start. */
const SIGNALS: Record<SignalSound, Signal> = {
  beep: {
    durationSec: 0.3,
    overtones: [{ frequencyHz: 1000, amplitude: 1, decaySec: Infinity }],
  },
  bell: {
    durationSec: 0.9,
    overtones: [
      { frequencyHz: 1320, amplitude: 1, decaySec: 0.3 },
      { frequencyHz: 2640, amplitude: 0.4, decaySec: 0.2 },
      { frequencyHz: 3643, amplitude: 0.3, decaySec: 0.12 },
      { frequencyHz: 7128, amplitude: 0.1, decaySec: 0.05 },
    ],
  },
  woodblock: {
    durationSec: 0.3,
    overtones: [
      { frequencyHz: 880, amplitude: 1, decaySec: 0.05 },
      { frequencyHz: 2260, amplitude: 0.5, decaySec: 0.025 },
      { frequencyHz: 3870, amplitude: 0.25, decaySec: 0.01 },
    ],
  },
};

function synthesizeSignal({ durationSec, overtones }: Signal): Float32Array {
  const samples = new Float32Array(durationSec * SIGNAL_SAMPLE_RATE).map(
    (_, index) => {
      const timeSec = index / SIGNAL_SAMPLE_RATE;
      const ramp = Math.min(
        1,
        timeSec / ATTACK_SEC,
        (durationSec - timeSec) / RELEASE_SEC,
      );
      return ramp * sumOvertones(overtones, timeSec);
    },
  );
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function sumOvertones(overtones: Overtone[], timeSec: number): number {
  return overtones.reduce(
    (sum, { frequencyHz, amplitude, decaySec }) =>
      sum +
      amplitude *
        Math.exp(-timeSec / decaySec) *
        Math.sin(2 * Math.PI * frequencyHz * timeSec),
    0,
  );
}

/** Writes 16-bit mono PCM. */
function writeWavFile(
  name: string,
  samples: Float32Array,
  sampleRate: number,
): void {
  const pcm = Int16Array.from(samples, (sample) => Math.round(sample * 32_767));
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + pcm.byteLength, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write("data", 36);
  header.writeUInt32LE(pcm.byteLength, 40);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.wav`),
    Buffer.concat([header, Buffer.from(pcm.buffer)]),
  );
}

for (const [name, signal] of Object.entries(SIGNALS)) {
  writeWavFile(name, synthesizeSignal(signal), SIGNAL_SAMPLE_RATE);
}
writeWavFile(
  "silence",
  new Float32Array(SILENCE_DURATION_SEC * SILENCE_SAMPLE_RATE),
  SILENCE_SAMPLE_RATE,
);
