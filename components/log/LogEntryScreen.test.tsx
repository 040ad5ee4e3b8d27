import { screen } from "@testing-library/react-native";

import { buildLogEntry, buildLogItem } from "@/test/support/log-builders";
import { pressControl, renderApp } from "@/test/support/render-app";

function renderEntry(items) {
  return renderApp({
    initialUrl: "/log/entry",
    logEntries: [buildLogEntry({ id: "entry", items })],
  });
}

it("lists a skipped track and its replacement under one dance", async () => {
  await renderEntry([
    buildLogItem({ trackTitle: "First", playedSec: 12, outcome: "skipped" }),
    buildLogItem({ trackTitle: "Second", playedSec: 88 }),
  ]);

  expect(screen.getAllByText("Waltz")).toHaveLength(1);
  for (const text of ["First", "Skipped · 0:12", "Second", "1:28"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("notes a dance that had no music", async () => {
  await renderEntry([
    buildLogItem({ trackId: null, trackTitle: "", outcome: "noMusic" }),
  ]);

  expect(screen.getByText("No music")).toBeOnTheScreen();
});

it("names the round and the heat", async () => {
  await renderEntry([buildLogItem({ roundIndex: 2, heatIndex: 1 })]);

  expect(screen.getByText("Round 3")).toBeOnTheScreen();
  expect(screen.getByText("Waltz · Heat 2")).toBeOnTheScreen();
});

it("counts 600 dances and mounts only the first ones", async () => {
  await renderEntry(
    Array.from({ length: 600 }, (_, danceIndex) =>
      buildLogItem({ danceIndex }),
    ),
  );

  expect(screen.getByLabelText("600 dances")).toBeOnTheScreen();
  expect(screen.getAllByText("Waltz").length).toBeLessThan(50);
});

it("explains an entry without dances", async () => {
  await renderEntry([]);

  expect(screen.getByText(/ended before its first dance/)).toBeOnTheScreen();
});

it("leads from an unknown id to the log", async () => {
  await renderApp({ initialUrl: "/log/unknown" });
  expect(screen.getByText("Entry not found")).toBeOnTheScreen();

  await pressControl("Open the log");

  expect(screen.getByText("Nothing danced yet")).toBeOnTheScreen();
});
