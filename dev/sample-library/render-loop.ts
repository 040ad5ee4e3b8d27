import {
  DRUM_PITCHES,
  SAMPLE_RATE,
  type DrumName,
  type InstrumentName,
  type Synthesizer,
} from "@/dev/sample-library/instruments";
import type { Pattern, Rhythm } from "@/dev/sample-library/rhythms";
import { clamp } from "@/lib/math";
import type { RandomSource } from "@/lib/services";

/** Semitones above the tonic of a chord's root, third and fifth. */
type Chord = [number, number, number];

type Step = { beat: number; symbol: string };

type Note = Step & { instrument: InstrumentName; pitch: number };

/** The roots of eight chords, as zero-based degrees of the scale. */
const HARMONIES = {
  major: { scale: [0, 2, 4, 5, 7, 9, 11], roots: [0, 5, 3, 4, 0, 5, 1, 4] },
  minor: { scale: [0, 2, 3, 5, 7, 8, 11], roots: [0, 0, 3, 4, 0, 5, 3, 4] },
};

/** The lowest MIDI note of each part. */
const REGISTERS = { bass: 38, chords: 55, melody: 67 };

const UNACCENTED_GAIN = 0.65;

function parsePattern(pattern: Pattern): Step[] {
  return pattern
    .split(" ")
    .flatMap((symbols, beatIndex) =>
      Array.from(symbols, (symbol, index) => ({
        beat: beatIndex + index / symbols.length,
        symbol,
      })),
    )
    .filter(({ symbol }) => symbol !== ".");
}

function buildProgression(mode: Rhythm["mode"], tonic: number): Chord[] {
  const { scale, roots } = HARMONIES[mode];
  const getSemitone = (degree: number): number =>
    tonic + (scale[degree % scale.length] ?? 0);
  return roots.map((root) => [
    getSemitone(root),
    getSemitone(root + 2),
    getSemitone(root + 4),
  ]);
}

/** Returns the lowest pitch of the class of `semitone` from `lowestPitch` up. */
function transposeToRegister(semitone: number, lowestPitch: number): number {
  return lowestPitch + ((((semitone - lowestPitch) % 12) + 12) % 12);
}

function arrangeBass(pattern: Pattern, [root, third, fifth]: Chord): Note[] {
  const rootPitch = transposeToRegister(root, REGISTERS.bass);
  const pitches: Record<string, number> = {
    "3": transposeToRegister(third, rootPitch),
    "5": transposeToRegister(fifth, rootPitch),
    "8": rootPitch + 12,
  };
  return parsePattern(pattern).map((step) => ({
    ...step,
    instrument: "bass",
    pitch: pitches[step.symbol] ?? rootPitch,
  }));
}

function voiceChord(chord: Chord, lowestPitch: number): number[] {
  return chord
    .map((semitone) => transposeToRegister(semitone, lowestPitch))
    .sort((first, second) => first - second);
}

function arrangeChords(
  [instrument, pattern]: Rhythm["chords"],
  chord: Chord,
): Note[] {
  const pitches = voiceChord(chord, REGISTERS.chords);
  return parsePattern(pattern).flatMap((step) =>
    pitches.map((pitch) => ({ ...step, instrument, pitch })),
  );
}

/** A random walk over the tones of the chord. */
function arrangeMelody(
  [instrument, pattern]: Rhythm["melody"],
  chord: Chord,
  random: RandomSource,
): Note[] {
  const pitches = voiceChord(chord, REGISTERS.melody);
  let toneIndex = 1;
  return parsePattern(pattern).map((step) => {
    toneIndex += random.getFraction() < 0.5 ? -1 : 1;
    toneIndex = clamp(toneIndex, 0, pitches.length - 1);
    return { ...step, instrument, pitch: pitches[toneIndex] ?? 0 };
  });
}

function arrangeDrums(drums: Rhythm["drums"]): Note[] {
  return (Object.entries(drums) as [DrumName, Pattern][]).flatMap(
    ([instrument, pattern]) =>
      parsePattern(pattern).map((step) => ({
        ...step,
        instrument,
        pitch: DRUM_PITCHES[instrument],
      })),
  );
}

/** A tone that outlasts `loop` wraps to its start, so that it repeats cleanly. */
function mixTone(
  loop: Float32Array,
  tone: Float32Array,
  startIndex: number,
  gain: number,
): void {
  for (let index = 0; index < tone.length; index++) {
    const loopIndex = (startIndex + index) % loop.length;
    loop[loopIndex] = (loop[loopIndex] ?? 0) + gain * (tone[index] ?? 0);
  }
}

/** Renders eight chords of `rhythm`. `random` chooses the key and the melody. */
export function renderLoop(
  getTone: Synthesizer,
  rhythm: Rhythm,
  bpm: number,
  random: RandomSource,
): Float32Array {
  const tonic = Math.floor(random.getFraction() * 12);
  const progression = buildProgression(rhythm.mode, tonic);
  const beatsPerChord = rhythm.bass.split(" ").length;
  const convertBeatToIndex = (beat: number): number =>
    Math.round((beat * 60 * SAMPLE_RATE) / bpm);
  const loop = new Float32Array(
    convertBeatToIndex(progression.length * beatsPerChord),
  );
  progression.forEach((chord, chordIndex) => {
    const notes = [
      ...arrangeBass(rhythm.bass, chord),
      ...arrangeChords(rhythm.chords, chord),
      ...arrangeMelody(rhythm.melody, chord, random),
      ...arrangeDrums(rhythm.drums),
    ];
    for (const { instrument, pitch, beat, symbol } of notes) {
      mixTone(
        loop,
        getTone(instrument, pitch),
        convertBeatToIndex(chordIndex * beatsPerChord + beat),
        symbol === "x" ? UNACCENTED_GAIN : 1,
      );
    }
  });
  return loop;
}
