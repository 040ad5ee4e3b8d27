/** Interprets the tempi that names and BPM tags state. */
import type { Dance } from "@/lib/dances/catalog";
import {
  isDescriptive,
  type Field,
  type Term,
} from "@/lib/dances/recognition/terms";

export type TempoTarget = Pick<Dance, "beatsPerBar" | "targetBpm">;

/** A number in a name, in beats or bars per minute. */
export type TempoMarker = { value: number; hasUnit: boolean };

/** In a name, a lower number counts bars, even when its unit is "BPM". */
export const MIN_NAME_TEMPO_IN_BEATS = 70;

const MAX_TARGET_RATIO = 1.25;
/** A unit removes the doubt that a number is a tempo, so it may lie further off. */
const MAX_TARGET_RATIO_WITH_UNIT = 1.5;

function findNearTarget(
  candidateBpms: number[],
  { targetBpm }: TempoTarget,
  maxRatio: number,
): number | null {
  return (
    candidateBpms.find(
      (bpm) => bpm <= targetBpm * maxRatio && bpm >= targetBpm / maxRatio,
    ) ?? null
  );
}

/** Reads `value` as beats, bars, half or double, whichever fits `target`. */
function interpretTempoTag(value: number, target: TempoTarget): number | null {
  const candidates = [value, value * target.beatsPerBar, value * 2, value / 2];
  return findNearTarget(candidates, target, MAX_TARGET_RATIO);
}

/** Returns beats per minute, or `null` if the number is no tempo for `target`. */
export function interpretTempoMarker(
  { value, hasUnit }: TempoMarker,
  target: TempoTarget,
): number | null {
  const bpm =
    value < MIN_NAME_TEMPO_IN_BEATS ? value * target.beatsPerBar : value;
  if (!hasUnit) {
    return findNearTarget([bpm], target, MAX_TARGET_RATIO);
  }
  return (
    findNearTarget([bpm, bpm * 2, bpm / 2], target, MAX_TARGET_RATIO) ??
    findNearTarget([bpm], target, MAX_TARGET_RATIO_WITH_UNIT)
  );
}

/**
 * Returns the number that follows the term at `termIndex`, in the same field
 * ("Rumba BPM 25") or as the next one ("Rumba - 25").
 */
export function findTempoAfter(
  fields: Field[],
  fieldIndex: number,
  termIndex: number,
): TempoMarker | null {
  const nextTerms = fields[fieldIndex + 1]?.terms ?? [];
  const terms = [
    ...(fields[fieldIndex]?.terms ?? []).slice(termIndex + 1),
    ...(isDescriptive(nextTerms) ? nextTerms : []),
  ];
  for (const [index, term] of terms.entries()) {
    if (term.kind === "number") {
      return { value: term.value, hasUnit: hasUnitAt(terms, index) };
    }
    if (term.kind === "word" || term.kind === "dance") {
      break;
    }
  }
  return null;
}

function hasUnitAt(terms: Term[], numberIndex: number): boolean {
  return (
    terms[numberIndex + 1]?.kind === "unit" ||
    (terms[numberIndex - 1]?.kind === "unit" &&
      terms[numberIndex - 2]?.kind !== "number")
  );
}

/** True for "(25)" and "(25 RB)", but not for "(1-30)" or "('88 Remix)". */
function isSoleNumber(terms: Term[]): boolean {
  return terms.filter(({ kind }) => kind !== "dance").length === 1;
}

/** Returns the number with a unit that precedes the term: "25 BPM Rumba". */
export function findTempoBefore(
  terms: Term[],
  termIndex: number,
): TempoMarker | null {
  const term = terms[termIndex - 2];
  return term?.kind === "number" && terms[termIndex - 1]?.kind === "unit"
    ? { value: term.value, hasUnit: true }
    : null;
}

/**
 * Returns the numbers that have a unit, then those that follow a dance or stand
 * in brackets. Any other number is part of the title or counts the track.
 */
export function findTempoMarkers(fields: Field[]): TempoMarker[] {
  const markers: TempoMarker[] = [];
  fields.forEach(({ terms, isBracketed }, fieldIndex) =>
    terms.forEach((term, termIndex) => {
      if (term.kind === "number") {
        const hasUnit = hasUnitAt(terms, termIndex);
        if (hasUnit || (isBracketed && isSoleNumber(terms))) {
          markers.push({ value: term.value, hasUnit });
        }
      } else if (term.kind === "dance") {
        const marker = findTempoAfter(fields, fieldIndex, termIndex);
        markers.push(...(marker ? [marker] : []));
      }
    }),
  );
  return [
    ...markers.filter(({ hasUnit }) => hasUnit),
    ...markers.filter(({ hasUnit }) => !hasUnit),
  ];
}

/** Returns the first of `markers`, or else `taggedTempo`, that fits `target`. */
export function selectStatedBpm(
  markers: TempoMarker[],
  taggedTempo: number | null,
  target: TempoTarget,
): number | null {
  for (const marker of markers) {
    const bpm = interpretTempoMarker(marker, target);
    if (bpm !== null) {
      return bpm;
    }
  }
  return taggedTempo === null ? null : interpretTempoTag(taggedTempo, target);
}
