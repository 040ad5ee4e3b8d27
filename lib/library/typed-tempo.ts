import type { Dance } from "@/lib/dances/catalog";
import { MAX_BPM, MIN_BPM } from "@/lib/dances/tempo";
import { roundToDecimals } from "@/lib/math";

export type TypedTempo =
  | {
      isValid: true;
      bpm: number;
      /** The tempo in beats if the value meant bars, when that is likely. */
      bpmIfBars: number | null;
    }
  | { isValid: false; message: string };

const TEMPO_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:(bars?|mpm)|bpm)?$/;

export const TEMPO_RANGE_MESSAGE = `Enter a tempo from ${MIN_BPM} to ${MAX_BPM} BPM.`;

/** Parses "102", "87,5", "120 BPM" or "29 bars" for a track of `dance`. */
export function parseTypedTempo(text: string, dance: Dance | null): TypedTempo {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  const match = TEMPO_PATTERN.exec(text.normalize("NFKC").trim().toLowerCase());
  const [, numberText, barsUnit] = match ?? [];
  if (numberText === undefined) {
    return { isValid: false, message: "Enter a number, such as 102 or 87.5." };
  }
  const value = Number(numberText.replace(",", "."));
  if (barsUnit === undefined) {
    return validateTempo(value, findBpmIfBars(value, dance));
  }
  return dance
    ? validateTempo(value * dance.beatsPerBar, null)
    : { isValid: false, message: "Choose a dance first, or enter beats." };
}

export function isValidBpm(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

/** Returns `value` as bars in beats, if that is the closer one to the target. */
export function findBpmIfBars(
  value: number,
  dance: Dance | null,
): number | null {
  if (dance === null) {
    return null;
  }
  const bpm = roundToDecimals(value * dance.beatsPerBar, 1);
  // The geometric mean is where both readings are equally far from the target.
  const isCloserAsBars = Math.sqrt(value * bpm) < dance.targetBpm;
  return isCloserAsBars && isValidBpm(bpm) ? bpm : null;
}

function validateTempo(bpm: number, bpmIfBars: number | null): TypedTempo {
  return isValidBpm(bpm)
    ? { isValid: true, bpm: roundToDecimals(bpm, 1), bpmIfBars }
    : { isValid: false, message: TEMPO_RANGE_MESSAGE };
}
