import { createSeededRandom } from "@/dev/seeded-random";

/** Low, so that the whole sample library is rendered and stored in seconds. */
export const SAMPLE_RATE = 11_025;

type Instrument = {
  /** The amplitudes of the fundamental and of each overtone. */
  harmonics: number[];
  /** The amplitude of high-pass noise. */
  noise: number;
  attackSec: number;
  /** The time in which the level falls by a factor of e. */
  decaySec: number;
  /** The pitch starts this much higher and drops at once, like a drum's. */
  pitchBend: number;
};

function defineInstrument(
  harmonics: number[],
  decaySec: number,
  options: Partial<Instrument> = {},
): Instrument {
  return {
    harmonics,
    decaySec,
    noise: 0,
    attackSec: 0.003,
    pitchBend: 0,
    ...options,
  };
}

const INSTRUMENTS = {
  bass: defineInstrument([0.55, 0.3, 0.14, 0.06], 0.24),
  piano: defineInstrument([0.15, 0.07, 0.035, 0.015], 0.17),
  accordion: defineInstrument([0.11, 0.09, 0.07, 0.05, 0.03], 0.08, {
    attackSec: 0.012,
  }),
  vibraphone: defineInstrument([0.28, 0, 0, 0.035], 0.36),
  brass: defineInstrument([0.2, 0.13, 0.08, 0.04], 0.2, { attackSec: 0.02 }),
  kick: defineInstrument([0.7], 0.07, { pitchBend: 1.5 }),
  snare: defineInstrument([0.14], 0.045, { noise: 0.24 }),
  brush: defineInstrument([], 0.07, { noise: 0.08, attackSec: 0.008 }),
  shaker: defineInstrument([], 0.022, { noise: 0.11 }),
  conga: defineInstrument([0.34, 0.07], 0.07, { pitchBend: 0.2 }),
  clave: defineInstrument([0.22], 0.022, { attackSec: 0.001 }),
  cowbell: defineInstrument([0.02, 0.12, 0.1, 0, 0.03], 0.05),
};

export type InstrumentName = keyof typeof INSTRUMENTS;

/** The fixed pitch of each drum, as a MIDI note number. */
export const DRUM_PITCHES = {
  kick: 33,
  snare: 55,
  brush: 0,
  shaker: 0,
  conga: 57,
  clave: 96,
  cowbell: 61,
} satisfies Partial<Record<InstrumentName, number>>;

export type DrumName = keyof typeof DRUM_PITCHES;

/** A tone is cut after this many decay times, at about -43 dB. */
const DECAY_COUNT = 5;
const PITCH_BEND_SEC = 0.02;

function renderTone(instrument: Instrument, pitch: number): Float32Array {
  const { harmonics, noise, attackSec, decaySec, pitchBend } = instrument;
  const frequencyHz = 440 * 2 ** ((pitch - 69) / 12);
  const random = createSeededRandom(1);
  const tone = new Float32Array(decaySec * DECAY_COUNT * SAMPLE_RATE);
  let phase = 0;
  let previousNoise = 0;
  for (let index = 0; index < tone.length; index++) {
    const timeSec = index / SAMPLE_RATE;
    const bend = 1 + pitchBend * Math.exp(-timeSec / PITCH_BEND_SEC);
    phase += (2 * Math.PI * frequencyHz * bend) / SAMPLE_RATE;
    const whiteNoise = random.getFraction();
    const value = harmonics.reduce(
      (sum, amplitude, overtone) =>
        sum + amplitude * Math.sin(phase * (overtone + 1)),
      noise * (whiteNoise - previousNoise),
    );
    previousNoise = whiteNoise;
    tone[index] =
      value * Math.min(1, timeSec / attackSec) * Math.exp(-timeSec / decaySec);
  }
  return tone;
}

/** Returns the samples of one note. `pitch` is a MIDI note number. */
export type Synthesizer = (name: InstrumentName, pitch: number) => Float32Array;

/** Renders each distinct note once. */
export function createSynthesizer(): Synthesizer {
  const tones = new Map<string, Float32Array>();
  return function getTone(name, pitch) {
    const key = `${name}:${pitch}`;
    const tone = tones.get(key) ?? renderTone(INSTRUMENTS[name], pitch);
    tones.set(key, tone);
    return tone;
  };
}
