import { buildLogCsv } from "@/lib/export/log-csv";
import { parseCsv } from "@/test/support/csv";
import { buildLogEntry, buildLogItem } from "@/test/support/log-builders";
import { createTestContext } from "@/test/support/test-context";

async function exportRows(logEntries) {
  return parseCsv(await buildLogCsv(await createTestContext({ logEntries })));
}

it("writes a row for a track, with its round and heat counted from 1", async () => {
  const item = buildLogItem({
    roundIndex: 1,
    heatIndex: 2,
    playedSec: 12.4,
    outcome: "skipped",
  });

  expect(await exportRows([buildLogEntry({ items: [item] })])).toMatchObject([
    {
      Final: "Standard final",
      Status: "completed",
      Round: "2",
      Heat: "3",
      Dance: "Waltz",
      Style: "International Standard",
      Track: "Evening on the Lake",
      "Seconds played": "12",
      Outcome: "skipped",
    },
  ]);
});

it("writes the local time with an offset that gives the same instant", async () => {
  const startTime = new Date("2027-07-04T23:30:15");

  const [row] = await exportRows([
    buildLogEntry({ startedAt: startTime.toISOString() }),
  ]);

  expect(row.Started).toMatch(/^2027-07-04T23:30:15(Z|[+-]\d\d:\d\d)$/);
  expect(new Date(row.Started)).toEqual(startTime);
});

it("lists the oldest entry first", async () => {
  const rows = await exportRows([
    buildLogEntry({ templateName: "New", startedAt: "2027-02-01T10:00:00Z" }),
    buildLogEntry({ templateName: "Old", startedAt: "2027-01-01T10:00:00Z" }),
  ]);

  expect(rows.map((row) => row.Final)).toEqual(["Old", "New"]);
});

it("writes a row for a round stopped before its first dance", async () => {
  const rows = await exportRows([
    buildLogEntry({ status: "aborted", items: [] }),
  ]);

  expect(rows).toMatchObject([{ Status: "aborted", Dance: "", Outcome: "" }]);
});
