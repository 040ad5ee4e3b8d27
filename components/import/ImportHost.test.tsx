import { screen } from "@testing-library/react-native";

import type { SourceEntry } from "@/lib/services";
import type { FakeServices } from "@/test/fakes/fake-services";
import { buildTemplate } from "@/test/support/builders";
import { createAudioFile } from "@/test/support/import-sources";
import { queryKeypad, renderLockedApp } from "@/test/support/keypad";
import {
  flushPendingWork,
  pressControl,
  renderApp,
} from "@/test/support/render-app";

let services: FakeServices;

const createFile = (name: string) => createAudioFile(services, name);
const createEmptyFile = (name: string) =>
  services.filePicker.createFile(name, new Uint8Array());
const queryHeading = (name: string) => screen.queryByRole("heading", { name });

async function importDirectory(entries: SourceEntry[]) {
  services.filePicker.directory = services.filePicker.createDirectory(
    "Music",
    entries,
  );
  await pressControl("Import");
  await pressControl(/Choose a music folder/);
}

describe("in an empty library", () => {
  beforeEach(async () => {
    services = await renderApp({ initialUrl: "/library" });
  });

  it("says that streaming tracks cannot be used", async () => {
    await pressControl("Import");

    expect(screen.getByText(/streaming services/)).toBeOnTheScreen();
  });

  it("counts imported files and duplicates", async () => {
    await importDirectory(["a.mp3", "b.mp3", "b.mp3"].map(createFile));

    expect(screen.getByLabelText("2 imported")).toBeOnTheScreen();
    expect(screen.getByLabelText("1 already in the library")).toBeOnTheScreen();
  });

  it("counts the tracks of each dance", async () => {
    await importDirectory(
      ["a (JV).mp3", "b (JV).mp3", "c (SW).mp3"].map(createFile),
    );

    expect(screen.getByLabelText("Jive, 2 tracks")).toBeOnTheScreen();
    expect(screen.getByLabelText("Waltz, 1 track")).toBeOnTheScreen();
  });

  it("names a rejected file and its cause", async () => {
    await importDirectory([createEmptyFile("bad.mp3")]);

    expect(screen.getByText("bad.mp3")).toBeOnTheScreen();
    expect(screen.getByText("The file is empty.")).toBeOnTheScreen();
  });

  it("mounts only the visible rows of thousands of rejected files", async () => {
    await importDirectory(Array(2000).fill(createEmptyFile("bad.mp3")));

    await pressControl(/2,000 files not imported/);

    expect(screen.getAllByText("The file is empty.").length).toBeLessThan(100);
  });

  it("says so when the folder holds no music", async () => {
    await importDirectory([createEmptyFile("cover.jpg")]);

    expect(queryHeading("No music found")).toBeOnTheScreen();
  });

  it("offers to choose again when nothing was imported", async () => {
    await importDirectory([createEmptyFile("bad.mp3")]);

    await pressControl("Choose again");

    expect(queryHeading("Import music")).toBeOnTheScreen();
  });

  it("gives a full disk as the cause of a stop", async () => {
    services.fileStore.capacityBytes = 0;

    await importDirectory([createFile("a.mp3")]);

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it("leads to the tracks without a dance", async () => {
    await importDirectory([createFile("a.mp3")]);

    await pressControl("Assign");

    expect(screen).toHavePathname("/tracks/assign");
  });

  it("leads to the first round", async () => {
    await importDirectory([createFile("a (SW).mp3")]);

    await pressControl("Create round");

    expect(screen).toHavePathname("/rounds/new");
  });
});

describe("while an import runs", () => {
  let finishCopy: () => void;

  beforeEach(async () => {
    services = await renderApp({ initialUrl: "/library" });
    const slowFile = createFile("a.mp3");
    const { copyTo } = slowFile;
    const copyDelay = new Promise<void>((resolve) => (finishCopy = resolve));
    slowFile.copyTo = (path) => copyDelay.then(() => copyTo(path));
    await importDirectory([slowFile, createFile("b.mp3")]);
  });

  async function finishImport() {
    finishCopy();
    await flushPendingWork();
  }

  it("shows the current file and the total", () => {
    expect(screen.getByText("a.mp3")).toBeOnTheScreen();
    expect(screen.getByText("of 2 files")).toBeOnTheScreen();
  });

  it("reports what a cancel left", async () => {
    await pressControl("Cancel");
    await finishImport();

    expect(queryHeading("Import stopped")).toBeOnTheScreen();
    expect(screen.getByText(/^1 file left/)).toBeOnTheScreen();
  });

  it("goes on behind another screen and reports on return", async () => {
    await pressControl("Hide");
    await pressControl("Log", "tab");
    await finishImport();
    expect(queryHeading("Import complete")).toBeNull();

    await pressControl("Library", "tab");

    expect(screen.getByLabelText("2 imported")).toBeOnTheScreen();
  });
});

it("does not offer a first round when one exists", async () => {
  services = await renderApp({
    initialUrl: "/library",
    templates: [buildTemplate()],
  });

  await importDirectory([createFile("a (SW).mp3")]);

  expect(screen.queryByRole("button", { name: "Create round" })).toBeNull();
});

it("asks for the code when the library is locked", async () => {
  await renderLockedApp({ initialUrl: "/library" });

  await pressControl("Import");

  expect(queryKeypad()).toBeOnTheScreen();
});
