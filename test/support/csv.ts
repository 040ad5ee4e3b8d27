import { parse } from "papaparse";

/** Returns one object for each record, keyed by the header's column names. */
export function parseCsv(text: string) {
  return parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}
