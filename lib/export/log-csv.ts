import { formatISO } from "date-fns/formatISO";

import type { AppContext } from "@/lib/app-context";
import { DEFAULT_DANCES, STYLE_NAMES } from "@/lib/dances/catalog";
import { UserFacingError } from "@/lib/errors";
import { assembleCsv, encodeCsvRows, type CsvRow } from "@/lib/export/csv";
import type { LogEntry, LogItem } from "@/lib/log/log-entry";
import { OUTCOME_LABELS } from "@/lib/log/log-labels";
import { mapLogEntries } from "@/lib/log/log-queries";
import { roundToDecimals } from "@/lib/math";

const ENTRY_COLUMNS = ["Started", "Ended", "Final", "Status"];

const ITEM_COLUMNS = [
  "Round",
  "Heat",
  "Dance",
  "Style",
  "Track",
  "Seconds played",
  "Outcome",
];

/** Builds one row for each track played, oldest first. */
export async function buildLogCsv(context: AppContext): Promise<string> {
  const encodedEntries = await mapLogEntries(context, {}, (entry) =>
    encodeCsvRows(buildEntryRows(entry)),
  );
  if (encodedEntries.length === 0) {
    throw new UserFacingError("Nothing to export yet. Dance a round first.");
  }
  return assembleCsv(
    [...ENTRY_COLUMNS, ...ITEM_COLUMNS],
    encodedEntries.reverse(),
  );
}

/** An entry without items still gets a row. */
function buildEntryRows(entry: LogEntry): CsvRow[] {
  const entryFields = [
    formatISO(new Date(entry.startedAt)),
    formatISO(new Date(entry.endedAt)),
    entry.templateName,
    entry.status,
  ];
  if (entry.items.length === 0) {
    return [[...entryFields, ...ITEM_COLUMNS.map(() => null)]];
  }
  return entry.items.map((item) => [...entryFields, ...buildItemFields(item)]);
}

function buildItemFields(item: LogItem): CsvRow {
  return [
    item.roundIndex + 1,
    item.heatIndex + 1,
    item.danceName,
    STYLE_NAMES[DEFAULT_DANCES[item.danceId].style].full,
    item.trackTitle,
    roundToDecimals(item.playedSec, 0),
    OUTCOME_LABELS[item.outcome].toLowerCase(),
  ];
}
