const ASCII_PATTERN = /^[ -~]*$/;
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'’‘`]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join("")}]`,
  "g",
);

const LEADING_PUNCTUATION_PATTERN = /^[\s"“„«¡¿([.…-]+/;
const SORT_KEY_DIGIT_COUNT = 6;

/** Removes letter case, accents and apostrophes from `text`. */
export function foldText(text: string): string {
  // On Hermes `normalize` calls into the platform, so ASCII text bypasses it.
  const decomposedText = ASCII_PATTERN.test(text)
    ? text
    : text.normalize("NFKD");
  return decomposedText
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, "")
    .replace(
      REPLACED_LETTER_PATTERN,
      (letter) => LETTER_REPLACEMENTS[letter] ?? letter,
    );
}

export function splitSearchWords(searchText: string): string[] {
  return foldText(searchText).split(/\s+/).filter(Boolean);
}

export function hasEveryWord(
  foldedText: string,
  words: readonly string[],
): boolean {
  return words.every((word) => foldedText.includes(word));
}

/**
 * Returns a key for `compareKeys` that orders "Track 2" before "Track 10".
 * `localeCompare` would do the same, but is too slow on Hermes for long lists.
 */
export function createSortKey(foldedText: string): string {
  return foldedText
    .replace(LEADING_PUNCTUATION_PATTERN, "")
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, "0"));
}

export function compareKeys<Key extends string | number>(
  first: Key,
  second: Key,
): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Returns a copy of `items` in alphabetical order. */
export function sortByName<Item extends { name: string }>(
  items: readonly Item[],
): Item[] {
  return items
    .map((item) => ({ item, sortKey: createSortKey(foldText(item.name)) }))
    .sort((first, second) => compareKeys(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}
