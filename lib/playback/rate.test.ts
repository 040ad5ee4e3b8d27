import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import { computeAutoRate } from "@/lib/playback/rate";
import { buildTrack } from "@/test/support/builders";

it.each<[string, Partial<Track>, number]>([
  ["divides the target by the track's tempo", { bpm: 192 }, 200 / 192],
  ["caps the rate at 1.08", { bpm: 168 }, 1.08],
  ["caps the rate at 0.92", { bpm: 240 }, 0.92],
  ["plays an unknown tempo at rate 1", { bpm: null }, 1],
  [
    "plays a doubtful detected tempo at rate 1",
    { bpm: 168, bpmSource: "detected" },
    1,
  ],
  [
    "uses a detected tempo once it is confirmed",
    { bpm: 168, bpmSource: "detected", editedFields: ["bpm"] },
    1.08,
  ],
])("%s", (_, overrides, expectedRate) => {
  const track = buildTrack({ danceId: "standard-quickstep", ...overrides });

  expect(computeAutoRate(track, "standard-quickstep", DEFAULT_DANCES)).toBe(
    expectedRate,
  );
});
