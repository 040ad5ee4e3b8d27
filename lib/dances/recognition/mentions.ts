/** Finds the dances in one text and judges how deliberate each mention is. */
import {
  DEFAULT_DANCES,
  type Dance,
  type DanceCode,
} from "@/lib/dances/catalog";
import type { AliasTarget } from "@/lib/dances/recognition/aliases";
import {
  findTempoAfter,
  interpretTempoMarker,
  findTempoBefore,
  type TempoMarker,
} from "@/lib/dances/recognition/stated-tempo";
import {
  isDescriptive,
  type DanceTerm,
  type Field,
  type StyleWord,
  type Term,
} from "@/lib/dances/recognition/terms";

export type Mention = DanceTerm & {
  /** A tempo that suits the dance stands beside it: "Rumba 25". */
  hasTempo: boolean;
  /** Its field holds no unrelated word: "(Rumba)", "- Rumba Remix". */
  fillsField: boolean;
  /** No unrelated word precedes it in the whole text. */
  isAtStart: boolean;
  /** No unrelated word follows it in the whole text. */
  isAtEnd: boolean;
  /** The style word beside it, if any. */
  style: StyleWord | null;
};

const DANCES = Object.values(DEFAULT_DANCES);
const VOWEL_PATTERN = /[aeiou]/;

/** Returns the dances with `code`, the International one first. */
export function getFamilyDances(code: DanceCode): Dance[] {
  return DANCES.filter((dance) => dance.code === code);
}

function suitsDance(tempo: TempoMarker | null, target: AliasTarget): boolean {
  if (tempo === null || target === "other") {
    return tempo?.hasUnit ?? false;
  }
  return getFamilyDances(target).some(
    (dance) => interpretTempoMarker(tempo, dance) !== null,
  );
}

/** Many languages call both waltzes "waltz" and let the tempo tell them apart. */
function resolveTarget(
  { target }: DanceTerm,
  tempo: TempoMarker | null,
): AliasTarget {
  const isViennese =
    target === "W" && suitsDance(tempo && { ...tempo, hasUnit: false }, "VW");
  return isViennese ? "VW" : target;
}

function getStyle(term: Term | undefined): StyleWord | null {
  return term?.kind === "style" ? term.style : null;
}

/** Returns the style of a field that says nothing else: "02 American Style". */
export function findFieldStyle(terms: Term[]): StyleWord | null {
  return terms.some(({ kind }) => kind === "word" || kind === "dance")
    ? null
    : getStyle(terms.find(({ kind }) => kind === "style"));
}

/**
 * A neighboring field may be a song's title, so it counts only when the dance
 * exists in that style: "Waltz (Smooth)", but not "Smooth - Cha Cha".
 */
function findNeighborStyle(
  field: Field | undefined,
  target: AliasTarget,
): StyleWord | null {
  const style = findFieldStyle(field?.terms ?? []);
  const isMismatch =
    (style === "smooth" || style === "rhythm") &&
    !DANCES.some((dance) => dance.code === target && dance.style === style);
  return isMismatch ? null : style;
}

function findStyleBeside(
  fields: Field[],
  fieldIndex: number,
  termIndex: number,
  target: AliasTarget,
): StyleWord | null {
  const terms = fields[fieldIndex]?.terms ?? [];
  const previousIndex =
    terms[termIndex - 1]?.kind === "filler" ? termIndex - 2 : termIndex - 1;
  return (
    getStyle(terms[previousIndex]) ??
    getStyle(terms[termIndex + 1]) ??
    findNeighborStyle(fields[fieldIndex + 1], target) ??
    findNeighborStyle(fields[fieldIndex - 1], target)
  );
}

function countDances(terms: Term[]): number {
  return new Set(
    terms.flatMap((term) => (term.kind === "dance" ? [term.target] : [])),
  ).size;
}

/** A code with a vowel is also a word or a syllable: "Ta Ta Ta", "(RU Version)". */
export function isAmbiguousCode({ form, key }: DanceTerm): boolean {
  return form === "code" && VOWEL_PATTERN.test(key);
}

function isOnlyWord(terms: Term[]): boolean {
  return (
    terms.filter(({ kind }) => kind === "dance" || kind === "filler").length ===
    1
  );
}

export function findMentions(fields: Field[]): Mention[] {
  const mentions: Mention[] = [];
  const wordCount = fields
    .flatMap(({ terms }) => terms)
    .filter(({ kind }) => kind === "word").length;
  let precedingWordCount = 0;
  fields.forEach(({ terms }, fieldIndex) => {
    const fillsField = isDescriptive(terms) && countDances(terms) === 1;
    terms.forEach((term, termIndex) => {
      if (term.kind === "word") {
        precedingWordCount++;
      } else if (term.kind === "dance") {
        const tempo =
          findTempoAfter(fields, fieldIndex, termIndex) ??
          findTempoBefore(terms, termIndex);
        const target = resolveTarget(term, tempo);
        mentions.push({
          ...term,
          target,
          hasTempo: suitsDance(tempo, target),
          fillsField:
            fillsField && (!isAmbiguousCode(term) || isOnlyWord(terms)),
          isAtStart: precedingWordCount === 0,
          isAtEnd: precedingWordCount === wordCount,
          style: findStyleBeside(fields, fieldIndex, termIndex, target),
        });
      }
    });
  });
  return mentions;
}
