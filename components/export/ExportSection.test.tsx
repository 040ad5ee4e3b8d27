import { screen } from "@testing-library/react-native";

import { buildTrack } from "@/test/support/builders";
import { buildLogEntry } from "@/test/support/log-builders";
import { pressControl, renderApp } from "@/test/support/render-app";

function renderSettings() {
  return renderApp({
    initialUrl: "/settings",
    tracks: [buildTrack()],
    logEntries: [buildLogEntry()],
  });
}

async function exportByEmail(rowName) {
  await pressControl(rowName);
  await pressControl("Export by email");
}

it.each([
  [/^Tempo and ratings/, "Final Six: tempo and ratings"],
  [/^Log/, "Final Six: log of final rounds"],
])("opens a mail draft from the row %s", async (rowName, subject) => {
  const { mailComposer } = await renderSettings();

  await exportByEmail(rowName);

  expect(mailComposer.messages).toMatchObject([{ subject, recipients: [] }]);
});

it("says when no mail is set up", async () => {
  const { mailComposer } = await renderSettings();
  mailComposer.hasAccount = false;

  await exportByEmail(/^Tempo and ratings/);

  expect(screen.getByText("No mail set up")).toBeOnTheScreen();
});

it("says when there is nothing to export", async () => {
  await renderApp({ initialUrl: "/settings" });

  await exportByEmail(/^Tempo and ratings/);

  expect(screen.getByText(/Nothing to export yet/)).toBeOnTheScreen();
});
