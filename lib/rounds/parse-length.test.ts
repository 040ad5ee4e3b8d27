import * as fc from "fast-check";

import { parseLength } from "@/lib/rounds/parse-length";

const RANGE_SEC = { min: 30, max: 240 };
const OPTIONS = { seed: 6, numRuns: 1000 };

describe("parseLength", () => {
  it.each([
    ["1:40", 100],
    ["01:40", 100],
    ["100", 100],
    ["1.40", 100],
    ["1,40", 100],
    ["1 40", 100],
    [" 1 : 40 ", 100],
    ["1'40\"", 100],
    ["１：４０", 100],
    ["1:40 min", 100],
    ["100 s", 100],
    ["1m40s", 100],
    ["1 Min 5 sec", 65],
    ["2 minutes", 120],
    [":45", 45],
  ])("reads %j as %d seconds", (text, lengthSec) => {
    expect(parseLength(text, RANGE_SEC)).toEqual({ isValid: true, lengthSec });
  });

  it.each([
    ["", "Type a time such as 1:40"],
    ["long", "Type a time such as 1:40"],
    ["-60", "Type a time such as 1:40"],
    ["1e2", "Type a time such as 1:40"],
    ["1:00:00", "Type a time such as 1:40"],
    ["1.5", "two digits"],
    ["1.5 min", "two digits"],
    ["1:400", "two digits"],
    ["1:75", "up to 59"],
    ["29", "Choose from 0:30 to 4:00."],
    ["4:01", "Choose from 0:30 to 4:00."],
  ])("rejects %j with %j", (text, expectedMessage) => {
    expect(parseLength(text, RANGE_SEC)).toEqual({
      isValid: false,
      message: expect.stringContaining(expectedMessage),
    });
  });

  it("reads every length with any separator and padding", () => {
    const padding = fc.constantFrom("", " ", "  ", "\t", "\u00a0");
    fc.assert(
      fc.property(
        fc.integer(RANGE_SEC),
        fc.constantFrom(":", ".", ",", " "),
        fc.tuple(padding, padding, padding, padding),
        (lengthSec, separator, [first, second, third, fourth]) => {
          const minutes = Math.floor(lengthSec / 60);
          const seconds = String(lengthSec % 60).padStart(2, "0");
          const text = [
            first,
            minutes,
            second,
            separator,
            third,
            seconds,
            fourth,
          ].join("");
          expect(parseLength(text, RANGE_SEC)).toEqual({
            isValid: true,
            lengthSec,
          });
        },
      ),
      OPTIONS,
    );
  });

  it("answers any text with a whole length in range or a message", () => {
    const keypadText = fc.string({
      unit: fc.constantFrom(..."0123456789:., ms"),
    });
    fc.assert(
      fc.property(
        fc.oneof(keypadText, fc.string({ unit: "binary" })),
        (text) => {
          const result = parseLength(text, RANGE_SEC);
          const isWellFormed = result.isValid
            ? Number.isInteger(result.lengthSec) &&
              result.lengthSec >= RANGE_SEC.min &&
              result.lengthSec <= RANGE_SEC.max
            : result.message.length > 0;
          expect(isWellFormed).toBe(true);
        },
      ),
      OPTIONS,
    );
  });
});
