import { screen } from "@testing-library/react-native";

import { createAudioFile } from "@/test/support/import-sources";
import { pressControl, renderApp } from "@/test/support/render-app";

it("leads from a fresh install to a playing final in seven taps", async () => {
  const services = await renderApp();
  services.filePicker.directory = services.filePicker.createDirectory(
    "Music",
    ["SB", "CC", "RB", "PD", "JV"].map((code) =>
      createAudioFile(services, `Song (${code}).mp3`),
    ),
  );

  await pressControl("Set up music");
  await pressControl(/Choose a music folder/);
  await pressControl("Create round");
  await pressControl("Latin", "radio");
  await pressControl("Save");
  await pressControl(/^Latin final/);
  await pressControl(/^Start/);

  expect(screen).toHavePathname("/playback");
  expect(screen.getByText(/Song \(SB\)/)).toBeOnTheScreen();
});
