import { computeLogTotals } from "@/lib/log/log-totals";
import { buildLogItem } from "@/test/support/log-builders";

it("counts two tracks of one dance as one dance", () => {
  const items = [
    buildLogItem({ playedSec: 12, outcome: "skipped" }),
    buildLogItem({ playedSec: 88 }),
  ];

  expect(computeLogTotals(items)).toEqual({ danceCount: 1, dancedSec: 100 });
});

it.each(["roundIndex", "danceIndex", "heatIndex"])(
  "counts another %s as another dance",
  (indexName) => {
    const items = [buildLogItem(), buildLogItem({ [indexName]: 1 })];

    expect(computeLogTotals(items)).toEqual({ danceCount: 2, dancedSec: 200 });
  },
);

it("returns zeros for a round stopped before its first dance", () => {
  expect(computeLogTotals([])).toEqual({ danceCount: 0, dancedSec: 0 });
});
