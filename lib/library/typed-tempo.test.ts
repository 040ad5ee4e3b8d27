import * as fc from "fast-check";

import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { createTypedTempoSchema } from "@/lib/library/typed-tempo";

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };
const waltz = DEFAULT_DANCES["standard-waltz"];
const anyDance = fc.constantFrom(null, ...Object.values(DEFAULT_DANCES));

function parseTypedTempo(text, dance) {
  const { data, error } = createTypedTempoSchema(dance).safeParse(text);
  return data ?? { message: error.issues[0].message };
}

it.each([
  ["87", 87],
  ["87.5", 87.5],
  ["87,5", 87.5],
  ["87,", 87],
  [" 087 BPM ", 87],
  ["８７．５", 87.5],
  ["29 bars", 87],
  ["29,5mpm", 88.5],
])("reads %j as %d BPM", (text, bpm) => {
  expect(parseTypedTempo(text, waltz)).toEqual({
    bpm,
    bpmIfBars: null,
  });
});

it.each(["", "fast", "1e2", "-90", "8 7", "87.5.1", "0x50"])(
  "asks for a number instead of %j",
  (text) => {
    expect(parseTypedTempo(text, waltz).message).toMatch(/Enter a number/);
  },
);

it.each(["19.9", "300.1", "0", "101 bars"])(
  "names the range for %j",
  (text) => {
    expect(parseTypedTempo(text, waltz).message).toMatch(/from 20 to 300/);
  },
);

it("asks for a dance before it converts bars", () => {
  expect(parseTypedTempo("29 bars", null).message).toMatch(/Choose a dance/);
});

it.each(Object.values(DEFAULT_DANCES))(
  "offers the conversion for the bars of $id, and not for its beats",
  (dance) => {
    const bars = String(dance.targetBpm / dance.beatsPerBar);

    expect(parseTypedTempo(bars, dance).bpmIfBars).toBe(dance.targetBpm);
    expect(parseTypedTempo(`${dance.targetBpm}`, dance).bpmIfBars).toBeNull();
  },
);

it("reads every valid tempo the same however it is typed", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 200, max: 3000 }),
      fc.constantFrom(".", ","),
      fc.constantFrom("", " ", "bpm", " BPM "),
      anyDance,
      (tenths, separator, suffix, dance) => {
        const text = (tenths / 10).toFixed(1).replace(".", separator) + suffix;

        expect(parseTypedTempo(text, dance).bpm).toBe(tenths / 10);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it("answers any text with a message or with tempi from 20 to 300", () => {
  const anyText = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.stringMatching(/^\d{1,4}[.,]?\d{0,3} ?(bars|bpm)?$/),
  );
  fc.assert(
    fc.property(anyText, anyDance, (text, dance) => {
      const result = parseTypedTempo(text, dance);

      return "bpm" in result
        ? [result.bpm, result.bpmIfBars ?? result.bpm].every(
            (bpm) => bpm >= 20 && bpm <= 300,
          )
        : result.message.length > 0;
    }),
    PROPERTY_OPTIONS,
  );
});
