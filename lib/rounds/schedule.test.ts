import {
  buildRoundSchedule,
  computeScheduleDurationSec,
} from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";
import { buildTemplate } from "@/test/support/builders";

function buildSchedule(overrides: Partial<RoundTemplate> = {}) {
  return buildRoundSchedule(
    buildTemplate({
      danceIds: ["standard-waltz", "standard-tango"],
      danceLengthSec: 60,
      breakLengthSec: 20,
      ...overrides,
    }),
  );
}

function listPhases(overrides: Partial<RoundTemplate> = {}) {
  return buildSchedule(overrides).map(
    ({ kind, durationSec }) => `${kind} ${durationSec}`,
  );
}

it("puts a break between dances and none after the last", () => {
  expect(listPhases()).toEqual(["dance 60", "break 20", "dance 60"]);
});

it("has no break phase for a break of 0 s", () => {
  expect(listPhases({ breakLengthSec: 0 })).toEqual(["dance 60", "dance 60"]);
});

it("waits in competition mode, even with a break of 0 s", () => {
  expect(listPhases({ competitionMode: true, breakLengthSec: 0 })).toEqual([
    "dance 60",
    "wait 0",
    "dance 60",
  ]);
});

it("starts with the lead-in, once", () => {
  const phases = listPhases({ leadInSec: 10, roundCount: 2 });

  expect(phases.lastIndexOf("leadIn 10")).toBe(0);
});

it("rests between rounds", () => {
  expect(listPhases({ roundCount: 2, roundRestSec: 90 })[3]).toBe("rest 90");
});

it("rests for the break length by default", () => {
  expect(listPhases({ roundCount: 2 })[3]).toBe("rest 20");
});

it("waits between rounds in competition mode", () => {
  const overrides = { roundCount: 2, roundRestSec: 90, competitionMode: true };

  expect(listPhases(overrides)[3]).toBe("wait 0");
});

it("runs all heats of a dance before the next dance", () => {
  const heats = buildSchedule({ heatCount: 2, breakLengthSec: 0 }).map(
    ({ dance }) => [dance.danceId, dance.heatIndex],
  );

  expect(heats).toEqual([
    ["standard-waltz", 0],
    ["standard-waltz", 1],
    ["standard-tango", 0],
    ["standard-tango", 1],
  ]);
});

it("gives a break the dance that follows it", () => {
  expect(buildSchedule()[1].dance.danceId).toBe("standard-tango");
});

it("uses a dance's own length", () => {
  expect(listPhases({ danceLengths: [null, 45] })[2]).toBe("dance 45");
});

it.each([
  ["secondHighlight", 82],
  ["wholeSong", 125],
] as const)(
  "estimates a Paso Doble in mode %s as %d s",
  (mode, expectedSec) => {
    const [phase] = buildSchedule({
      danceIds: ["latin-paso-doble"],
      danceLengths: [mode],
    });

    expect(phase).toMatchObject({
      durationSec: expectedSec,
      dance: { lengthMode: mode },
    });
  },
);

it("sums the durations of all phases", () => {
  const schedule = buildSchedule({
    leadInSec: 5,
    roundCount: 2,
    roundRestSec: 90,
  });

  expect(computeScheduleDurationSec(schedule)).toBe(5 + 140 + 90 + 140);
});
