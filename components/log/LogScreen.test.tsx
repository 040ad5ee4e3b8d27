import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test/fakes/fake-services";
import { queryKeypad, renderLockedApp } from "@/test/support/keypad";
import { buildLogEntry, buildLogItem } from "@/test/support/log-builders";
import {
  flushPendingWork,
  pressControl,
  renderApp,
  TABLET_WINDOW,
} from "@/test/support/render-app";
import { createTestContext } from "@/test/support/test-context";

const NOW = "2027-01-13T20:00";

const LATIN_ENTRY = buildLogEntry({
  templateName: "Latin final",
  startedAt: new Date("2027-01-12T18:00").toISOString(),
  items: [
    buildLogItem({ danceId: "latin-samba", trackTitle: "Carnaval" }),
    buildLogItem({ danceId: "latin-jive", danceIndex: 1, playedSec: 80 }),
  ],
});

const STANDARD_ENTRY = buildLogEntry({
  startedAt: new Date("2027-01-08T18:00").toISOString(),
  status: "aborted",
  items: [buildLogItem({ trackTitle: "Moon River", playedSec: 45 })],
});

function renderLog(options = {}) {
  const services = createFakeServices();
  services.clock.getEpochMs = () => Date.parse(NOW);
  return renderApp({
    initialUrl: "/log",
    services,
    logEntries: [LATIN_ENTRY, STANDARD_ENTRY],
    ...options,
  });
}

it("shows the empty state without export or delete controls", async () => {
  await renderLog({ logEntries: [] });

  expect(screen.getByText("Nothing danced yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Export|Delete/ })).toBeNull();
});

it("shows this week's rounds and minutes", async () => {
  await renderLog();

  expect(screen.getByLabelText("1 round")).toBeOnTheScreen();
  expect(screen.getByLabelText("3 minutes danced")).toBeOnTheScreen();
});

it("names each day", async () => {
  await renderLog();

  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
  expect(screen.getByText("Friday")).toBeOnTheScreen();
});

it("totals each day", async () => {
  await renderLog();

  expect(screen.getByText("1 round · 3 min danced")).toBeOnTheScreen();
});

it("shows an entry's status, dances and time danced", async () => {
  await renderLog();

  expect(
    screen.getByRole("button", {
      name: /^Standard final.*Aborted, 1 dance · 45 s$/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Samba, Jive")).toBeOnTheScreen();
});

it("loads older entries when the list is scrolled to its end", async () => {
  const logEntries = Array.from({ length: 60 }, (_, index) =>
    buildLogEntry({
      templateName: `Final ${index}`,
      startedAt: new Date(2026, 11, 31 - index).toISOString(),
    }),
  );
  await renderLog({ logEntries });

  for (const offset of [4000, 6000]) {
    fireEvent.scroll(screen.getByText("This week"), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: 390, height: offset + 1200 },
        layoutMeasurement: { width: 390, height: 1200 },
      },
    });
    await flushPendingWork();
  }

  expect(screen.getByText("Final 55")).toBeOnTheScreen();
});

it("shows the cause of a failed read, and the log after a retry", async () => {
  const services = createFakeServices();
  await createTestContext({ logEntries: [LATIN_ENTRY] }, services);
  services.sqliteConnection.exec("alter table log_entries rename to hidden");
  await renderApp({ initialUrl: "/log", services });
  expect(screen.getByText(/no such table/)).toBeOnTheScreen();
  services.sqliteConnection.exec("alter table hidden rename to log_entries");

  await pressControl("Try again");

  expect(screen.getByText("Latin final")).toBeOnTheScreen();
});

it("opens one mail draft on a double tap", async () => {
  const { mailComposer } = await renderLog();
  const button = screen.getByRole("button", { name: "Export by email" });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushPendingWork();

  expect(mailComposer.messages).toHaveLength(1);
});

it("offers the share sheet when no mail is set up", async () => {
  const { mailComposer, shareSheet } = await renderLog();
  mailComposer.hasAccount = false;

  await pressControl("Export by email");
  expect(screen.getByText("No mail set up")).toBeOnTheScreen();
  await pressControl("Share");

  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
});

it("shares although mail is set up", async () => {
  const { shareSheet } = await renderLog();

  await pressControl("Share");

  expect(shareSheet.shareFile).toHaveBeenCalledWith(
    expect.stringContaining("final-six-log-2027-01-13.csv"),
    "text/csv",
  );
});

it("deletes all entries after the confirmation", async () => {
  await renderLog();

  await pressControl("Delete all entries");
  await pressControl("Delete");

  expect(screen.getByText("Nothing danced yet")).toBeOnTheScreen();
});

it("keeps the entries when the confirmation is cancelled", async () => {
  await renderLog();

  await pressControl("Delete all entries");
  await pressControl("Cancel");

  expect(screen.getByText("Latin final")).toBeOnTheScreen();
});

it("asks for the code instead of deleting while the settings are locked", async () => {
  const { services } = await renderLockedApp({
    initialUrl: "/log",
    areas: ["settings"],
    logEntries: [LATIN_ENTRY, STANDARD_ENTRY],
  });

  await pressControl("Delete all entries");
  await pressControl("Delete");

  expect(queryKeypad()).toBeOnTheScreen();
  expect(
    services.sqliteConnection.prepare("select id from log_entries").all(),
  ).toHaveLength(2);
});

it("returns to a list without the entry after deleting it on its screen", async () => {
  await renderLog();
  await pressControl(/^Latin final/);

  await pressControl("Delete this entry");
  await pressControl("Delete");

  expect(screen.getByText("Standard final")).toBeOnTheScreen();
  expect(screen.queryByText("Latin final")).toBeNull();
});

describe("on a tablet", () => {
  it("shows the chosen entry beside the list", async () => {
    await renderLog({ window: TABLET_WINDOW });

    await pressControl(/^Standard final/);

    expect(screen.getByText("Moon River")).toBeOnTheScreen();
    expect(screen.getByText("Latin final")).toBeOnTheScreen();
  });

  it("shows the newest remaining entry after a deletion", async () => {
    await renderLog({ window: TABLET_WINDOW });

    await pressControl("Delete this entry");
    await pressControl("Delete");

    expect(screen.getByText("Moon River")).toBeOnTheScreen();
    expect(screen.queryByText("Carnaval")).toBeNull();
  });
});
