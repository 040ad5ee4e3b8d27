/**
 * Older taggers wrote ID3 text in the system's encoding and labeled it Latin-1,
 * so that "Вальс" arrives as "Âàëüñ".
 */
const BEYOND_LATIN_1_PATTERN = /[^\u0000-\u00ff]/;
const HIGH_BYTE_PATTERN = /[\u0080-\u00ff]/g;

/** Real accents stand among unaccented letters; misread text has whole words of them. */
const HIGH_BYTE_WORD_PATTERN =
  /(?:^|[^a-z\u0080-\u00ff])[\u00a1-\u00ff]{3,}(?![a-z\u0080-\u00ff])/i;

/** Windows-1251 holds the Russian alphabet in order from 0xC0, and Ё and ё apart. */
const NON_CYRILLIC_BYTE_PATTERN = /[\u0080-\u00a7\u00a9-\u00b7\u00b9-\u00bf]/;
const CYRILLIC_OFFSET = 0x410 - 0xc0;
const CYRILLIC_EXCEPTIONS: Record<string, string> = { "¨": "Ё", "¸": "ё" };

function decodeUtf8(text: string): string | null {
  try {
    return decodeURIComponent(
      text
        .replaceAll("%", "%25")
        .replace(
          HIGH_BYTE_PATTERN,
          (byte) => `%${byte.charCodeAt(0).toString(16)}`,
        ),
    );
  } catch {
    // The bytes are not UTF-8.
    return null;
  }
}

function decodeWindows1251(text: string): string {
  return text.replace(
    HIGH_BYTE_PATTERN,
    (byte) =>
      CYRILLIC_EXCEPTIONS[byte] ??
      String.fromCharCode(byte.charCodeAt(0) + CYRILLIC_OFFSET),
  );
}

/**
 * Repairs mislabeled UTF-8 and Windows-1251. Returns "" for text in another
 * encoding, such as GBK, so that the file name takes the place of a garbled title.
 */
export function repairLegacyEncoding(text: string): string {
  if (BEYOND_LATIN_1_PATTERN.test(text)) {
    return text;
  }
  const utf8Text = decodeUtf8(text);
  if (utf8Text !== null || !HIGH_BYTE_WORD_PATTERN.test(text)) {
    return utf8Text ?? text;
  }
  return NON_CYRILLIC_BYTE_PATTERN.test(text) ? "" : decodeWindows1251(text);
}
