import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import type { LogEntry, LogItem } from "@/lib/log/log-entry";

export const STATUS_LABELS: Record<LogEntry["status"], string> = {
  completed: "Completed",
  aborted: "Aborted",
};

export const OUTCOME_LABELS: Record<LogItem["outcome"], string> = {
  played: "Played",
  skipped: "Skipped",
  noMusic: "No music",
};

// A formatter keeps the time zone it was created in, and creating one is slow
// on Hermes. This one only lays out a time in the user's 12 or 24 hour style.
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
  minute: "2-digit",
  timeZone: "UTC",
});

/** Formats the local time as "18:30" or "6:30 PM". */
export function formatTimeOfDay(isoTime: string): string {
  const time = new Date(isoTime);
  return timeFormat.format(
    Date.UTC(1970, 0, 1, time.getHours(), time.getMinutes()),
  );
}

/** Formats as "Monday 4 January 2027". */
export function formatFullDate(date: Date | string): string {
  return format(date, "EEEE d MMMM yyyy");
}

/** For text beside a date tile: "Today", "Monday", or another year's full date. */
export function formatDayName(date: Date, nowMs: number): string {
  switch (differenceInCalendarDays(nowMs, date)) {
    case 0:
      return "Today";
    case 1:
      return "Yesterday";
    default:
      return isSameYear(nowMs, date)
        ? format(date, "EEEE")
        : formatFullDate(date);
  }
}
