import {
  DANCE_ALIASES,
  FILLER_WORDS,
  OTHER_UNIT_ALIASES,
  STYLE_ALIASES,
  TEMPO_UNIT_ALIASES,
  type AliasTarget,
} from "@/lib/dances/recognition/aliases";
import { splitFields, splitTokens } from "@/lib/dances/recognition/tokenize";

export type StyleWord = keyof typeof STYLE_ALIASES;

export type DanceTerm = {
  kind: "dance";
  target: AliasTarget;
  form: "name" | "shortForm" | "code";
  /** The alias without separators. */
  key: string;
};

/** One or more tokens with one meaning. */
export type Term =
  | DanceTerm
  | { kind: "style"; style: StyleWord }
  | { kind: "number"; value: number }
  | { kind: "unit" | "otherUnit" | "filler" | "word" };

/** The terms between two delimiters, such as brackets or " - ". */
export type Field = { terms: Term[]; isBracketed: boolean };

type Lexicon = {
  termsByKey: Map<string, Term>;
  /** The leading tokens of each alias, to stop a lookup early. */
  keyPrefixes: Set<string>;
};

const UNKNOWN_WORD: Term = { kind: "word" };
const JOINED_STYLE_PATTERN = /^(american|am|intl|int|smooth|rhythm)(.{3,})$/;

function buildLexicon(): Lexicon {
  const termsByKey = new Map<string, Term>();
  const keyPrefixes = new Set<string>();

  function addAliases(
    aliases: string | undefined,
    createTerm: (key: string) => Term,
    suffixes = [""],
  ): void {
    for (const alias of aliases?.split(",") ?? []) {
      let key = "";
      for (const token of splitTokens(alias)) {
        keyPrefixes.add(key);
        key += token;
      }
      const term = createTerm(key);
      suffixes.forEach((suffix) => termsByKey.set(key + suffix, term));
    }
  }

  for (const target of Object.keys(DANCE_ALIASES) as AliasTarget[]) {
    const { names, shortForms, codes } = DANCE_ALIASES[target];
    const dance = { kind: "dance", target } as const;
    const suffixes = ["", "s", "es"];
    addAliases(names, (key) => ({ ...dance, key, form: "name" }), suffixes);
    addAliases(shortForms, (key) => ({ ...dance, key, form: "shortForm" }));
    addAliases(codes, (key) => ({ ...dance, key, form: "code" }));
  }
  for (const style of Object.keys(STYLE_ALIASES) as StyleWord[]) {
    addAliases(STYLE_ALIASES[style], () => ({ kind: "style", style }));
  }
  addAliases(TEMPO_UNIT_ALIASES, () => ({ kind: "unit" }));
  addAliases(OTHER_UNIT_ALIASES, () => ({ kind: "otherUnit" }));
  addAliases(FILLER_WORDS, () => ({ kind: "filler" }));
  return { termsByKey, keyPrefixes };
}

const LEXICON = buildLexicon();

/** Returns the longest alias that starts at `startIndex`. */
function matchAlias(
  tokens: string[],
  startIndex: number,
): { term: Term; endIndex: number } | null {
  let longestMatch = null;
  let key = "";
  let index = startIndex;
  while (index < tokens.length && LEXICON.keyPrefixes.has(key)) {
    key += tokens[index++];
    const term = LEXICON.termsByKey.get(key);
    if (term) {
      longestMatch = { term, endIndex: index };
    }
  }
  return longestMatch;
}

/** Parses a number, a style joined to a dance ("AmCha"), or any other word. */
function parseUnlistedToken(token: string): Term[] {
  const value = Number(token.replace(",", "."));
  if (!Number.isNaN(value)) {
    return [{ kind: "number", value }];
  }
  const [, styleKey = "", danceKey = ""] =
    JOINED_STYLE_PATTERN.exec(token) ?? [];
  const style = LEXICON.termsByKey.get(styleKey);
  const dance = LEXICON.termsByKey.get(danceKey);
  return style && dance?.kind === "dance" ? [style, dance] : [UNKNOWN_WORD];
}

export function parseTerms(tokens: string[]): Term[] {
  const terms: Term[] = [];
  let index = 0;
  while (index < tokens.length) {
    const match = matchAlias(tokens, index);
    if (match) {
      terms.push(match.term);
      index = match.endIndex;
    } else {
      terms.push(...parseUnlistedToken(tokens[index++] ?? ""));
    }
  }
  return terms.filter(
    ({ kind }, termIndex) =>
      kind !== "number" || terms[termIndex + 1]?.kind !== "otherUnit",
  );
}

export function parseFields(text: string): Field[] {
  return splitFields(text).map(({ tokens, isBracketed }) => ({
    terms: parseTerms(tokens),
    isBracketed,
  }));
}

/** Tells whether `terms` only describe a dance and hold no word of a title. */
export function isDescriptive(terms: Term[]): boolean {
  return terms.every(({ kind }) => kind !== "word");
}
