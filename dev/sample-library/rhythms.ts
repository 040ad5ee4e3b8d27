import type {
  DrumName,
  InstrumentName,
} from "@/dev/sample-library/instruments";
import type { DanceCode } from "@/lib/dances/catalog";

/**
 * A pattern lasts for one chord. Spaces separate its beats, and the characters
 * of a beat divide it evenly, so "x.x" swings. "X" is an accent, "x" a note and
 * "." a rest. In the bass, "1", "3", "5" and "8" are degrees of the chord.
 */
export type Pattern = string;

export type Rhythm = {
  mode: "major" | "minor";
  bass: Pattern;
  chords: [InstrumentName, Pattern];
  melody: [InstrumentName, Pattern];
  drums: Partial<Record<DrumName, Pattern>>;
};

const SWING: Rhythm = {
  mode: "major",
  bass: "1 3 5 3 8 5 3 5",
  chords: ["piano", "..x ..x ..x ..x ..x ..x ..x ..x"],
  melody: ["brass", "X x.x . ..x X x . ."],
  drums: {
    kick: "X . x . X . x .",
    snare: ". X . X . X . X",
    shaker: "x x.x x x.x x x.x x x.x",
  },
};

export const RHYTHMS: Record<DanceCode, Rhythm> = {
  W: {
    mode: "major",
    bass: "1 . .",
    chords: ["piano", ". X x"],
    melody: ["vibraphone", "X .x x"],
    drums: { kick: "x . .", brush: ". X x" },
  },
  T: {
    mode: "minor",
    bass: "1 1 5 1.",
    chords: ["accordion", "X X X Xx"],
    melody: ["brass", "X .x x ."],
    drums: { kick: "X . x .", snare: "x x x xX" },
  },
  VW: {
    mode: "major",
    bass: "1 . . 5 . .",
    chords: ["piano", ". X x . X x"],
    melody: ["vibraphone", "X . x X x x"],
    drums: { kick: "X . . x . .", brush: ". X x . X x" },
  },
  F: {
    mode: "major",
    bass: "1 . 5 .",
    chords: ["piano", ". X . X"],
    melody: ["vibraphone", "X ..x x ."],
    drums: { kick: "x . x .", brush: "x X.x x X.x" },
  },
  Q: {
    mode: "major",
    bass: "1 . 5 . 1 . 5 3",
    chords: ["piano", ". X . X . X . X"],
    melody: ["brass", "X . x x X ..x . ."],
    drums: {
      kick: "X . x . X . x .",
      snare: ". x . x . x . x",
      brush: "x X.x x X.x x X.x x X.x",
    },
  },
  S: {
    mode: "major",
    bass: "1..1 5..5 1..1 5..5",
    chords: ["piano", "X.x. .x.x .x.x ..x."],
    melody: ["brass", "X..x ..x. X.x. ."],
    drums: {
      kick: "x X x X",
      shaker: "Xxxx Xxxx Xxxx Xxxx",
      cowbell: "x.x. xx.x .x.x x.x.",
    },
  },
  CC: {
    mode: "minor",
    bass: "1 .5 5 8",
    chords: ["piano", "X .x . Xx"],
    melody: ["brass", "X x x xx"],
    drums: {
      kick: "X . x .",
      cowbell: "X x X x",
      shaker: "X xx X xx",
      conga: ". x . XX",
    },
  },
  R: {
    mode: "minor",
    bass: "1 . 5 8",
    chords: ["piano", ".x .x . x"],
    melody: ["vibraphone", "X .x x ."],
    drums: { clave: "X .x . x", shaker: "Xx Xx Xx Xx", conga: "x x x XX" },
  },
  PD: {
    mode: "minor",
    bass: "1 5 1 5",
    chords: ["accordion", ".X .X .X .X"],
    melody: ["brass", "X ..xx X x"],
    drums: { kick: "X x X x", snare: "X.xx X.x. X.xx X.x." },
  },
  J: SWING,
  ECS: { ...SWING, melody: ["vibraphone", "X . x.x . X ..x . ."] },
  B: {
    mode: "major",
    bass: "1 . 3 5",
    chords: ["piano", ".x x .x x"],
    melody: ["vibraphone", "X . xx x"],
    drums: { shaker: "X.xx Xx Xx Xx", conga: "X . x xX" },
  },
  M: {
    mode: "minor",
    bass: "1 .5 . 8 . .5 . 1",
    chords: ["piano", "X xx .x .x .x .x .x .x"],
    melody: ["brass", "X . .x . x x . ."],
    drums: {
      cowbell: "X x X xx X xx X xx",
      clave: ". X X . X .X . X",
      conga: ". x . XX . x . XX",
    },
  },
};
