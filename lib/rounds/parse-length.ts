import { z } from "zod";

import { formatDuration } from "@/lib/format";
import type { Range } from "@/lib/rounds/template";

export type ParsedLength =
  { isValid: true; lengthSec: number } | { isValid: false; message: string };

const MINUTE_UNIT = "(?:m|mins?|minutes?)";
const SECOND_UNIT = '(?:s|secs?|seconds?|")';

/** "100", "100 s" */
const SECONDS_PATTERN = new RegExp(`^(\\d+) ?${SECOND_UNIT}?$`);
/** "2 min", "1 min 5 s", "1m40" */
const UNITS_PATTERN = new RegExp(
  `^(\\d+) ?${MINUTE_UNIT}(?: ?(\\d+) ?${SECOND_UNIT}?)?$`,
);
/** "1:40", ":45", "1 40", and "1.40" or "1,40" from a keypad without a colon. */
const CLOCK_PATTERN = new RegExp(
  `^(\\d*) ?[:.,'’ ] ?(\\d+) ?(?:${MINUTE_UNIT}|${SECOND_UNIT})?$`,
);

/** Parses a typed length and checks it against `rangeSec`. */
export function parseLength(text: string, rangeSec: Range): ParsedLength {
  const input = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();

  const secondsMatch = SECONDS_PATTERN.exec(input);
  if (secondsMatch) {
    return checkRange(Number(secondsMatch[1]), rangeSec);
  }

  const clockMatch = CLOCK_PATTERN.exec(input);
  const match = clockMatch ?? UNITS_PATTERN.exec(input);
  if (!match) {
    return createFailure("Type a time such as 1:40, or seconds such as 100.");
  }
  const [, minutes, seconds = "0"] = match;
  // "1.5" could mean 1:05, 1:30 or 1:50.
  if (clockMatch && seconds.length !== 2) {
    return createFailure(
      "Type the seconds with two digits, such as 1:05 or 1:30.",
    );
  }
  if (Number(seconds) > 59) {
    return createFailure("The seconds after the minutes go up to 59.");
  }
  return checkRange(Number(minutes) * 60 + Number(seconds), rangeSec);
}

/** `parseLength` as a schema, for prompts. */
export function createLengthSchema(rangeSec: Range): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseLength(text, rangeSec);
    if (!result.isValid) {
      context.addIssue(result.message);
      return z.NEVER;
    }
    return result.lengthSec;
  });
}

function checkRange(lengthSec: number, { min, max }: Range): ParsedLength {
  return lengthSec >= min && lengthSec <= max
    ? { isValid: true, lengthSec }
    : createFailure(
        `Choose from ${formatDuration(min)} to ${formatDuration(max)}.`,
      );
}

function createFailure(message: string): ParsedLength {
  return { isValid: false, message };
}
