import { readRecentDays, summarizeLogEntry } from "@/lib/log/log-days";
import { buildLogEntry, buildLogItem } from "@/test/support/log-builders";
import { createTestContext } from "@/test/support/test-context";

function buildEntryAt(id, localTime) {
  return buildLogEntry({ id, startedAt: new Date(localTime).toISOString() });
}

function getIdsByDay({ days }) {
  return days.map((day) => day.summaries.map(({ id }) => id));
}

const ENTRIES = [
  buildEntryAt("monday-morning", "2027-01-04T00:00"),
  buildEntryAt("monday-night", "2027-01-04T23:59"),
  buildEntryAt("tuesday", "2027-01-05T00:00"),
  buildEntryAt("sunday", "2027-01-03T23:59"),
];

it("groups entries by local day, newest first", async () => {
  const context = await createTestContext({ logEntries: ENTRIES });

  expect(getIdsByDay(await readRecentDays(context, 50))).toEqual([
    ["tuesday"],
    ["monday-night", "monday-morning"],
    ["sunday"],
  ]);
});

it("reads the whole day of the last entry", async () => {
  const context = await createTestContext({ logEntries: ENTRIES });

  expect(getIdsByDay(await readRecentDays(context, 2))).toEqual([
    ["tuesday"],
    ["monday-night", "monday-morning"],
  ]);
});

it.each([
  [2, true],
  [5, false],
])(
  "reports whether more than %i of 4 entries can be read",
  async (count, expected) => {
    const context = await createTestContext({ logEntries: ENTRIES });

    expect((await readRecentDays(context, count)).hasMore).toBe(expected);
  },
);

it("reads each of 250 entries with the same start time once", async () => {
  const logEntries = Array.from({ length: 250 }, () => buildLogEntry());
  const context = await createTestContext({ logEntries });

  const [ids] = getIdsByDay(await readRecentDays(context, 1));

  expect(ids.sort()).toEqual(logEntries.map(({ id }) => id).sort());
});

it("lists each dance of a final once, whatever its rounds and heats", () => {
  const items = [0, 1].flatMap((roundIndex) => [
    buildLogItem({ roundIndex }),
    buildLogItem({ roundIndex, heatIndex: 1 }),
    buildLogItem({ roundIndex, danceIndex: 1, danceId: "standard-tango" }),
  ]);

  expect(summarizeLogEntry(buildLogEntry({ items })).danceIds).toEqual([
    "standard-waltz",
    "standard-tango",
  ]);
});
