import { RHYTHMS } from "@/dev/sample-library/rhythms";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";

it.each(Object.values(DEFAULT_DANCES))(
  "gives every part of $id the same whole number of bars",
  ({ code, beatsPerBar }) => {
    const { bass, chords, melody, drums } = RHYTHMS[code];

    const barCounts = [bass, chords[1], melody[1], ...Object.values(drums)].map(
      (pattern) => pattern.split(" ").length / beatsPerBar,
    );

    expect([...new Set(barCounts)]).toEqual([Math.round(barCounts[0])]);
  },
);
