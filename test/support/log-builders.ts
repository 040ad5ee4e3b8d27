import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import type { LogEntry, LogItem } from "@/lib/log/log-entry";

const ENTRY_DURATION_MS = 600_000;

let sequenceNumber = 0;

/** Builds a Waltz that was played for 100 s as the first dance. */
export function buildLogItem(overrides: Partial<LogItem> = {}): LogItem {
  const danceId = overrides.danceId ?? "standard-waltz";
  return {
    roundIndex: 0,
    danceIndex: 0,
    heatIndex: 0,
    danceId,
    danceName: DEFAULT_DANCES[danceId].name,
    trackId: "track",
    trackTitle: "Evening on the Lake",
    playedSec: 100,
    outcome: "played",
    ...overrides,
  };
}

/** Builds a completed entry of one dance that ends ten minutes after its start. */
export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  const startedAt = overrides.startedAt ?? "2027-01-04T10:00:00.000Z";
  return {
    id: `log-entry-${++sequenceNumber}`,
    templateName: "Standard final",
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + ENTRY_DURATION_MS).toISOString(),
    status: "completed",
    items: [buildLogItem()],
    ...overrides,
  };
}
