import * as fc from "fast-check";

import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { DANCE_ALIASES } from "@/lib/dances/recognition/aliases";
import { deriveTempo } from "@/lib/dances/recognition/derive-tempo";
import { recognizeDance } from "@/lib/dances/recognition/recognize-dance";
import { MAX_BPM, MIN_BPM } from "@/lib/dances/tempo";

const PARAMETERS = { seed: 6, numRuns: 500 };

const ALIASES = Object.entries(DANCE_ALIASES).flatMap(([target, lists]) =>
  Object.values(lists)
    .flatMap((list) => list.split(","))
    .map((alias) => ({ target, alias: alias.trim() })),
);

function parseName(
  sourcePath: string,
  tag = "",
  taggedTempo: number | null = null,
) {
  const track = {
    sourcePath,
    title: tag,
    artist: "",
    album: tag,
    genre: tag,
    taggedTempo,
  };
  const { danceId, needsDanceReview } = recognizeDance(track);
  const bpm = deriveTempo(track, danceId && DEFAULT_DANCES[danceId]);
  return { danceId, needsDanceReview, bpm };
}

/** Paths with a dance in the title, a marker or a directory, and spaces between words. */
const realisticPath = fc
  .record({
    alias: fc.constantFrom(...ALIASES.map(({ alias }) => alias)),
    title: fc.constantFrom("Harbor Lights", "Été à Paris", "Ночной поезд"),
    tempo: fc.constantFrom("", " 29", " 50 BPM", " 124 bpm"),
    pattern: fc.constantFrom("T (A)", "T - A", "A/T", "T A", "07 A - T"),
  })
  .map(({ alias, title, tempo, pattern }) =>
    pattern.replace(/[TA]/g, (slot) => (slot === "T" ? title : alias + tempo)),
  );

function assertInvariance(transform: (path: string) => string) {
  fc.assert(
    fc.property(realisticPath, (path) => {
      expect(parseName(`${transform(path)}.mp3`)).toEqual(
        parseName(`${path}.mp3`),
      );
    }),
    PARAMETERS,
  );
}

it("maps each alias to its own dance", () => {
  const misreadAliases = ALIASES.filter(({ target, alias }) => {
    const { danceId } = parseName(`${alias}/01.mp3`);
    return (danceId ? DEFAULT_DANCES[danceId].code : "other") !== target;
  });
  expect(misreadAliases).toEqual([]);
});

it("ignores letter case", () => assertInvariance((path) => path.toUpperCase()));

it.each(["NFD", "NFKC", "NFKD"])("ignores the normalization form %s", (form) =>
  assertInvariance((path) => path.normalize(form)),
);

it.each(["_", ".", "  ", "\u00a0"])(
  "reads the separator %j as a space",
  (separator) => assertInvariance((path) => path.replaceAll(" ", separator)),
);

it("gives a storable tempo or none for any text", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string(),
    realisticPath,
  );
  fc.assert(
    fc.property(
      text,
      text,
      fc.option(fc.double()),
      (path, tag, taggedTempo) => {
        const { bpm } = parseName(path, tag, taggedTempo);
        expect(bpm === null || (bpm >= MIN_BPM && bpm <= MAX_BPM)).toBe(true);
      },
    ),
    PARAMETERS,
  );
});

it.each(["(", "- ", "1,", "cha ", "am", "rumba 25 ", "ワ"])(
  "finishes on %j repeated far beyond the length of any name",
  (fragment) => {
    const text = fragment.repeat(2000);
    expect(parseName(`${text} (Jive 43).mp3`).danceId).toBe("latin-jive");
  },
);
