const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

const OPENING_BRACKET_PATTERN = /[([{\u3008\u300a\u300c\u300e\u3010]/g;

// Brackets and punctuation end a field. A hyphen does so only beside a space or
// in Chinese and Japanese, so that "Cha-Cha" stays whole. A decimal comma does
// not, nor does the slash of a unit such as "T/M".
const FIELD_DELIMITER_PATTERN =
  /[)\]}\\|:;~\u2013\u2014\u3001\u3008-\u3011]|\/(?!m(?:in)?\b)|,(?!\d)|[ _.]-|-(?=[ _.\u3041-\u9fff])| _ /;

// A year such as '98, a number, a word of an alphabetic script, a percent sign, or
// one Chinese or Japanese character, since those scripts put no spaces between words.
const TOKEN_PATTERN =
  /['\u2019]\d\d\b|\d+(?:[.,]\d{1,2}(?!\d))?|[a-z\u00df-\u1fff]+|[%\u3041-\u30fa\u30fc-\u9fff]/g;

export type TokenField = { tokens: string[]; isBracketed: boolean };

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

/** Splits "Moon River (SW29)" into the fields "moon river" and "sw 29". */
export function splitFields(text: string): TokenField[] {
  return foldText(text)
    .replace(OPENING_BRACKET_PATTERN, "|(")
    .split(FIELD_DELIMITER_PATTERN)
    .map((field) => ({
      tokens: field.match(TOKEN_PATTERN) ?? [],
      isBracketed: field.startsWith("("),
    }))
    .filter(({ tokens }) => tokens.length > 0);
}
