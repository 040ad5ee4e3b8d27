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
