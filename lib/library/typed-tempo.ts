import { z } from "zod";

import type { Dance } from "@/lib/dances/catalog";
import { isValidBpm, MAX_BPM, MIN_BPM } from "@/lib/dances/tempo";
import { roundToDecimals } from "@/lib/math";

export type TypedTempo = {
  bpm: number;
  /** The tempo in beats if the value meant bars, when that is likely. */
  bpmIfBars: number | null;
};

const TEMPO_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:(bars?|mpm)|bpm)?$/;

export const TEMPO_RANGE_MESSAGE = `Enter a tempo from ${MIN_BPM} to ${MAX_BPM} BPM.`;

/** Parses "102", "87,5", "120 BPM" or "29 bars" for a track of `dance`. */
export function createTypedTempoSchema(
  dance: Dance | null,
): z.ZodType<TypedTempo, string> {
  return z.string().transform((text, context) => {
    function rejectText(message: string): never {
      context.addIssue(message);
      return z.NEVER;
    }
    // NFKC turns the full-width digits of East Asian keyboards into ASCII.
    const [, numberText, barsUnit] =
      TEMPO_PATTERN.exec(text.normalize("NFKC").trim().toLowerCase()) ?? [];
    if (numberText === undefined) {
      return rejectText("Enter a number, such as 102 or 87.5.");
    }
    const beatsPerUnit = barsUnit ? dance?.beatsPerBar : 1;
    if (beatsPerUnit === undefined) {
      return rejectText("Choose a dance first, or enter beats per minute.");
    }
    const bpm = Number(numberText.replace(",", ".")) * beatsPerUnit;
    if (!isValidBpm(bpm)) {
      return rejectText(TEMPO_RANGE_MESSAGE);
    }
    return {
      bpm: roundToDecimals(bpm, 1),
      bpmIfBars: dance && !barsUnit ? findBpmIfBars(bpm, dance) : null,
    };
  });
}

/** Returns `value` as bars in beats, if that is the closer one to the target. */
function findBpmIfBars(value: number, dance: Dance): number | null {
  const bpm = roundToDecimals(value * dance.beatsPerBar, 1);
  // The geometric mean is where both readings are equally far from the target.
  const isCloserAsBars = Math.sqrt(value * bpm) < dance.targetBpm;
  return isCloserAsBars && isValidBpm(bpm) ? bpm : null;
}
