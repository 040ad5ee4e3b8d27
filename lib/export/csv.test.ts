import * as fc from "fast-check";
import { parse } from "papaparse";

import { assembleCsv, encodeCsvRows } from "@/lib/export/csv";

it("writes a byte order mark and ends each record with CRLF", () => {
  expect(assembleCsv(["A", "B"], [encodeCsvRows([[1, null]])])).toBe(
    '\uFEFF"A","B"\r\n1,\r\n',
  );
});

it.each([
  ["Sway, Sway", '"Sway, Sway"'],
  ['The "Blue" Danube', '"The ""Blue"" Danube"'],
  ["Two\nlines", '"Two\nlines"'],
  ["Очи чёрные 舞曲", '"Очи чёрные 舞曲"'],
  ["a;=1+1", '"a;=1+1"'],
])("quotes %j", (text, expectedField) => {
  expect(encodeCsvRows([[text]])).toBe(`${expectedField}\r\n`);
});

it.each(["=SUM(A1)", "+1", "-5", "@home", "=1+1\nsecond line", "\t=1+1"])(
  "marks %j as text",
  (text) => {
    expect(encodeCsvRows([[text]])).toBe(`"'${text}"\r\n`);
  },
);

it("keeps a negative number a number", () => {
  expect(encodeCsvRows([[-1.5]])).toBe("-1.5\r\n");
});

it("keeps any text that does not start like a formula", () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(..."ab,;\"'\r\n\t =ž舞") })
    .map((text) => `x${text}`);
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (first, second) => {
      const csv = encodeCsvRows([[first, second]]);

      const { data } = parse(csv, { delimiter: ",", newline: "\r\n" });
      expect(data[0]).toEqual([first, second]);
    }),
    { seed: 1 },
  );
});
