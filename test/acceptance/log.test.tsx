import { screen } from "@testing-library/react-native";

import { parseCsv } from "@/test/support/csv";
import { startRoundFromHome } from "@/test/support/playback-screen";
import { advanceTime, pressControl } from "@/test/support/render-app";

async function finishRoundAndOpenLog() {
  const services = await startRoundFromHome();
  await advanceTime(141_000);
  await pressControl("Done");
  await pressControl("Log", "tab");
  return services;
}

it('check 11: a finished round is a "completed" entry that lists each dance and track', async () => {
  await finishRoundAndOpenLog();

  await pressControl(/^Practice.*Completed, 2 dances · 2 min$/);

  for (const text of ["Completed", "Waltz", "Lakeside", "Tango", "Sombra"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("check 11: Export opens an email with the log attached as CSV", async () => {
  const { fileStore, mailComposer } = await finishRoundAndOpenLog();

  await pressControl("Export by email");

  const [{ attachmentPath }] = mailComposer.messages;
  expect(attachmentPath).toMatch(/\.csv$/);
  expect(parseCsv(await fileStore.readText(attachmentPath))).toMatchObject([
    { Status: "completed", Dance: "Waltz", Track: "Lakeside" },
    { Status: "completed", Dance: "Tango", Track: "Sombra" },
  ]);
});
