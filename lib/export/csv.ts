import { unparse, type UnparseConfig } from "papaparse";

const BYTE_ORDER_MARK = "\uFEFF";

/** Numbers are written as numbers, and `null` as an empty field. */
export type CsvRow = (string | number | null)[];

const LINE_BREAK = "\r\n";

const CSV_OPTIONS: UnparseConfig = {
  newline: LINE_BREAK,
  // A spreadsheet that splits at semicolons must not find a formula after one.
  quotes: (value: unknown) => typeof value === "string",
  // papaparse's default pattern does not match text that has a line break.
  escapeFormulae: /^\s*[=+\-@]/,
};

/**
 * Encodes `rows`, which must not be empty, as RFC 4180 records. Text that a
 * spreadsheet would evaluate as a formula gets a leading apostrophe.
 */
export function encodeCsvRows(rows: CsvRow[]): string {
  // Unlike `+`, `join` yields one flat string and frees the piece of each field.
  return [unparse(rows, CSV_OPTIONS), LINE_BREAK].join("");
}

/** Without the byte order mark, Excel does not read the file as UTF-8. */
export function assembleCsv(
  columnNames: string[],
  encodedRows: readonly string[],
): string {
  return BYTE_ORDER_MARK + encodeCsvRows([columnNames]) + encodedRows.join("");
}
