import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { formatDanceName, type DanceId } from "@/lib/dances/catalog";
import { formatApproximateDuration, formatCount } from "@/lib/format";
import { formatDanceLength } from "@/lib/rounds/dance-summary";
import {
  buildRoundSchedule,
  computeScheduleDurationSec,
} from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";

const MAX_NAMED_DANCE_COUNT = 3;

/** Joins the parts that are text with a middle dot. */
export function joinSummaryParts(
  parts: readonly (string | false | null)[],
): string {
  return parts.filter(Boolean).join(" · ");
}

/**
 * Formats as "5 dances · 1:40 each · 20 s breaks · 3 rounds · 30 min", with
 * no-break spaces so that a line wraps only after a dot.
 */
export function summarizeTemplate(template: RoundTemplate): string {
  const { danceIds, heatCount, roundCount, competitionMode } = template;
  return joinSummaryParts([
    formatCount(danceIds.length, "dance"),
    describeDanceLengths(template),
    describeBreaks(template),
    heatCount > 1 && formatCount(heatCount, "heat"),
    roundCount > 1 && formatCount(roundCount, "round"),
    !competitionMode && formatTotalTime(template),
  ]).replace(/([^·]) /g, "$1\u00a0");
}

/** In competition mode the user times the breaks, so only the music counts. */
export function describeTotalTimeScope(template: RoundTemplate): string {
  return template.competitionMode ? "of dancing" : "in all";
}

export function formatTotalTime(template: RoundTemplate): string {
  return formatApproximateDuration(
    computeScheduleDurationSec(buildRoundSchedule(template)),
  );
}

/** Formats as "Today", "Yesterday", "4 Jan" or "4 Jan 2026". */
export function formatLastUsed(
  lastUsedAt: string | null,
  nowMs: number,
): string {
  if (lastUsedAt === null) {
    return "Not used yet";
  }
  switch (differenceInCalendarDays(nowMs, lastUsedAt)) {
    case 0:
      return "Today";
    case 1:
      return "Yesterday";
    default:
      return format(
        lastUsedAt,
        isSameYear(nowMs, lastUsedAt) ? "d MMM" : "d MMM yyyy",
      );
  }
}

/** Formats as "No music for Waltz and Tango". `danceIds` must not be empty. */
export function formatNoMusicWarning(danceIds: readonly DanceId[]): string {
  if (danceIds.length > MAX_NAMED_DANCE_COUNT) {
    return `No music for ${danceIds.length} dances`;
  }
  const names = danceIds.map(formatDanceName);
  const leadingNames = names.slice(0, -1).join(", ");
  return `No music for ${leadingNames && `${leadingNames} and `}${names.at(-1)}`;
}

function describeDanceLengths({
  danceLengths,
  danceLengthSec,
}: RoundTemplate): string {
  const lengths = new Set(
    danceLengths.map((length) => length ?? danceLengthSec),
  );
  const [length] = lengths;
  if (length === undefined || lengths.size > 1) {
    return "mixed lengths";
  }
  const isRepeated = danceLengths.length > 1 && typeof length === "number";
  return `${formatDanceLength(length)}${isRepeated ? " each" : ""}`;
}

function describeBreaks(template: RoundTemplate): string | null {
  const { competitionMode, breakLengthSec, danceIds, heatCount } = template;
  if (competitionMode) {
    return "competition mode";
  }
  if (danceIds.length * heatCount === 1) {
    return null;
  }
  return breakLengthSec === 0 ? "no breaks" : `${breakLengthSec} s breaks`;
}
