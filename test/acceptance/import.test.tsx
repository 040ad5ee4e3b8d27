import { screen } from "@testing-library/react-native";

import { createTagReader } from "@/lib/library/import/tag-reader";
import { readAudioFixture } from "@/test/support/audio-fixtures";
import { pressControl, renderApp } from "@/test/support/render-app";

function getTrackRow(title: string) {
  return screen.getByRole("button", { name: new RegExp(`^${title},`) });
}

async function expectFilterOptions(filterName: string, optionNames: string[]) {
  await pressControl(filterName);
  for (const name of optionNames) {
    expect(
      screen.getByRole("checkbox", { name: new RegExp(`^${name}`) }),
    ).toBeOnTheScreen();
  }
  await pressControl("Close");
}

it("check 2: three imported files appear with the album and genre of their tags", async () => {
  const services = await renderApp({ initialUrl: "/library" });
  const { filePicker, fileStore } = services;
  Object.assign(services, { tagReader: createTagReader(fileStore) });
  filePicker.audioFiles = ["waltz.mp3", "tango.m4a", "rumba.flac"].map(
    (fileName, index) =>
      filePicker.createFile(`track-${index}`, readAudioFixture(fileName)),
  );

  await pressControl("Import");
  await pressControl(/Choose files/);
  await pressControl("Done");

  for (const title of ["Harbor Lights", "Red Carnation", "Slow Tide"]) {
    expect(getTrackRow(title)).toBeOnTheScreen();
  }
  await expectFilterOptions("Album", ["Evening Ballroom", "Latin Nights"]);
  await expectFilterOptions("Genre", ["Rumba", "Tango", "Waltz"]);
});
