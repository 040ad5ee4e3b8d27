import { readRecentWeeks } from "@/lib/log/log-weeks";
import { buildLogEntry } from "@/test/support/log-builders";
import { createTestContext } from "@/test/support/test-context";

/** Reads the weeks on Wednesday, 31 March 2027, after a change to summer time. */
async function readWeeks(localStartTimes) {
  const context = await createTestContext({
    logEntries: localStartTimes.map((localTime) =>
      buildLogEntry({ startedAt: new Date(localTime).toISOString() }),
    ),
  });
  context.services.clock.getEpochMs = () => Date.parse("2027-03-31T12:00");
  return readRecentWeeks(context);
}

it("starts a week on Monday at local midnight", async () => {
  const weeks = await readWeeks([
    "2027-03-28T23:59",
    "2027-03-29T00:00",
    "2027-03-31T09:00",
  ]);

  expect(weeks.slice(-2)).toEqual([
    {
      startDate: new Date("2027-03-22T00:00"),
      roundCount: 1,
      dancedMinutes: 2,
    },
    {
      startDate: new Date("2027-03-29T00:00"),
      roundCount: 2,
      dancedMinutes: 3,
    },
  ]);
});

it("counts no entry outside the eight weeks", async () => {
  const weeks = await readWeeks([
    "2027-02-07T23:59",
    "2027-02-08T00:00",
    "2027-04-05T00:00",
  ]);

  expect(weeks.map(({ roundCount }) => roundCount)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 0,
  ]);
});
