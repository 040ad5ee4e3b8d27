import {
  computeGainDb,
  computeHeadroomDb,
  computeVolume,
} from "@/lib/playback/gain";
import { buildTrack } from "@/test/support/builders";

it.each([
  ["normalizes to -14 dB", -9, 0, -5],
  ["adds the correction", -9, 2, -3],
  ["caps the gain at 12 dB", -40, 0, 12],
  ["caps the gain at -12 dB", -4, -6, -12],
  ["uses the correction alone without a measurement", null, 3, 3],
])("%s", (_, measuredLoudnessDb, gainCorrectionDb, expectedDb) => {
  expect(computeGainDb({ measuredLoudnessDb, gainCorrectionDb }, true)).toBe(
    expectedDb,
  );
});

it("uses the correction alone with normalization off", () => {
  expect(
    computeGainDb({ measuredLoudnessDb: -9, gainCorrectionDb: 2 }, false),
  ).toBe(2);
});

it.each([
  ["is the largest gain", [-10, -18, -16], 4],
  ["is 0 when no gain is positive", [-8, -10], 0],
  ["is at most 6 dB", [-25], 6],
])("the headroom %s", (_, loudnessesDb, expectedDb) => {
  const tracks = loudnessesDb.map((measuredLoudnessDb) =>
    buildTrack({ measuredLoudnessDb }),
  );

  expect(computeHeadroomDb(tracks, true)).toBe(expectedDb);
});

it("converts the gain less the headroom to an amplitude", () => {
  expect(computeVolume(-14, 6)).toBeCloseTo(0.1);
});

it("caps the volume at 1", () => {
  expect(computeVolume(12, 6)).toBe(1);
});
