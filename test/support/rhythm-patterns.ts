import { createSeededRandom } from "@/dev/seeded-random";
import type { DanceCode } from "@/lib/dances/catalog";
import { generateNoise, SAMPLE_RATE } from "@/test/support/signals";

/** The notes of one bar, as offsets in beats from its start. */
type Pattern = { beatCount: number; bass: number[]; chords: number[] };

const WALTZ = { beatCount: 3, bass: [0], chords: [1, 2] };
const SWING = { beatCount: 4, bass: [0, 2], chords: [1, 5 / 3, 3, 11 / 3] };
const RUMBA = {
  beatCount: 4,
  bass: [0, 2, 3],
  chords: [0.5, 1, 1.5, 2.5, 3.5],
};

const PATTERNS: Record<DanceCode, Pattern> = {
  W: WALTZ,
  VW: WALTZ,
  F: SWING,
  Q: SWING,
  J: SWING,
  ECS: SWING,
  R: RUMBA,
  B: RUMBA,
  T: { beatCount: 4, bass: [0, 1, 2, 3], chords: [0, 2, 3.5] },
  S: { beatCount: 2, bass: [0, 0.75, 1], chords: [0.25, 0.75, 1.5] },
  CC: { beatCount: 4, bass: [0, 2], chords: [0, 1, 2, 3, 3.5] },
  PD: { beatCount: 2, bass: [0, 1], chords: [0.5, 0.75, 1.5] },
  M: { beatCount: 4, bass: [1.5, 3], chords: [0, 1, 2, 2.5, 3.5] },
};

const NOTE_DURATION_SEC = 0.5;
const NOTE_DECAY_SEC = 0.12;
const TIMING_JITTER_SEC = 0.01;
const BACKGROUND_NOISE_DB = -36;

export type RhythmOptions = {
  code: DanceCode;
  bpm: number;
  durationSec?: number;
  /** The rise time of each note: 5 ms is a drum, 80 ms a bowed string. */
  attackSec?: number;
};

/** Generates a dance's rhythm over noise, with uneven timing and dynamics. */
export function generateRhythm({
  code,
  bpm,
  durationSec = 30,
  attackSec = 0.005,
}: RhythmOptions) {
  const { beatCount, bass, chords } = PATTERNS[code];
  const samples = generateNoise(durationSec, BACKGROUND_NOISE_DB);
  const random = createSeededRandom(2);
  const beatSec = 60 / bpm;

  function addNote(beat: number, lowestFrequencyHz: number) {
    const startSec = beat * beatSec + TIMING_JITTER_SEC * random.getFraction();
    const frequencyHz = lowestFrequencyHz * 2 ** random.getFraction();
    const amplitude = 0.15 + 0.15 * random.getFraction();
    const start = Math.round(startSec * SAMPLE_RATE);
    const note = samples.subarray(
      start,
      start + NOTE_DURATION_SEC * SAMPLE_RATE,
    );
    const { exp, min, sin, PI } = Math;
    note.forEach((sample, index) => {
      const timeSec = index / SAMPLE_RATE;
      const level =
        min(1, timeSec / attackSec) * exp(-timeSec / NOTE_DECAY_SEC);
      note[index] =
        sample + amplitude * level * sin(2 * PI * frequencyHz * timeSec);
    });
  }

  for (let beat = 0; beat * beatSec < durationSec; beat += beatCount) {
    bass.forEach((offset) => addNote(beat + offset, 60));
    chords.forEach((offset) => addNote(beat + offset, 500));
  }
  return samples;
}
