import { computeLogTotals } from "@/lib/log/log-totals";
import { buildLogItem } from "@/test/support/log-builders";

it("counts two tracks of one dance as one dance", () => {
  const items = [
    buildLogItem({ playedSec: 12, outcome: "skipped" }),
    buildLogItem({ playedSec: 88 }),
  ];

  expect(computeLogTotals(items)).toMatchObject({
    danceCount: 1,
    dancedSec: 100,
  });
});

it.each(["roundIndex", "danceIndex", "heatIndex"])(
  "counts another %s as another dance",
  (indexName) => {
    const items = [buildLogItem(), buildLogItem({ [indexName]: 1 })];

    expect(computeLogTotals(items)).toMatchObject({
      danceCount: 2,
      dancedSec: 200,
    });
  },
);

it("counts no dance for a round stopped before its first dance", () => {
  expect(computeLogTotals([])).toEqual({
    roundCount: 1,
    danceCount: 0,
    dancedSec: 0,
  });
});

it("counts the rounds that were started", () => {
  const items = [0, 0, 1].map((roundIndex) => buildLogItem({ roundIndex }));

  expect(computeLogTotals(items).roundCount).toBe(2);
});
