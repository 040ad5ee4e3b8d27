const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

// Brackets and punctuation end a field. A hyphen does so only beside a space,
// so that "Cha-Cha" stays whole; a comma only when it is not a decimal comma.
const FIELD_DELIMITER_PATTERN =
  /[()[\]{}/\\|:;~\u2013\u2014\u3001\u3008-\u3011]|,(?!\d)|[ _.]-|-[ _.]| _ /;

// A number, a word of an alphabetic script, or one Chinese or Japanese
// character, since those scripts put no spaces between words.
const TOKEN_PATTERN =
  /\d+(?:[.,]\d{1,2}(?!\d))?|[a-z\u00df-\u1fff]+|[\u3041-\u30fa\u30fc-\u9fff]/g;

/** Removes the differences of letter case, accents and Unicode normalization. */
function foldText(text: string): string {
  return NON_ASCII_PATTERN.test(text)
    ? text.normalize("NFKD").toLowerCase().replace(COMBINING_ACCENT_PATTERN, "")
    : text.toLowerCase();
}

/** Splits "Moon River (SW29)" into ["moon", "river", "sw", "29"]. */
export function splitTokens(text: string): string[] {
  return foldText(text).match(TOKEN_PATTERN) ?? [];
}

/** Splits "Moon River (SW29)" into [["moon", "river"], ["sw", "29"]]. */
export function splitFields(text: string): string[][] {
  return foldText(text)
    .split(FIELD_DELIMITER_PATTERN)
    .map((field): string[] => field.match(TOKEN_PATTERN) ?? [])
    .filter((tokens) => tokens.length > 0);
}
