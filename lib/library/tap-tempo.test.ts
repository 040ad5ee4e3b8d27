import { appendTap, computeTappedBpm } from "@/lib/library/tap-tempo";

function measureBpm(tapTimesMs) {
  return computeTappedBpm(tapTimesMs.reduce(appendTap, []));
}

it("gives no tempo before the fourth tap", () => {
  expect(measureBpm([0, 500, 1000])).toBeNull();
});

it("measures the tempo from the fourth tap on", () => {
  expect(measureBpm([0, 500, 1000, 1500])).toBe(120);
});

it("averages uneven taps", () => {
  expect(measureBpm([0, 520, 990, 1510, 2000])).toBe(120);
});

it.each([
  ["missed", [0, 500, 1000, 2000, 2500, 3000]],
  ["doubled", [0, 500, 750, 1000, 1500, 2000]],
  ["late", [0, 500, 1200, 1500, 2000, 2500]],
])("ignores a %s tap", (_kind, tapTimesMs) => {
  expect(measureBpm(tapTimesMs)).toBe(120);
});

it("restarts after a gap of more than 2.5 s", () => {
  expect(appendTap([0, 500, 1000, 1500], 4001)).toEqual([4001]);
});

it("continues after a gap of 2.5 s", () => {
  expect(appendTap([0], 2500)).toEqual([0, 2500]);
});

it.each([[[0, 100, 200, 300]], [[0, 0, 0, 0]]])(
  "gives no tempo above 300 BPM for %j",
  (tapTimesMs) => {
    expect(measureBpm(tapTimesMs)).toBeNull();
  },
);
