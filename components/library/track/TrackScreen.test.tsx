import { fireEvent, screen } from "@testing-library/react-native";

import { buildTrack } from "@/test/support/builders";
import { renderLockedApp, typeCode } from "@/test/support/keypad";
import { readStoredTracks, typeText } from "@/test/support/library-screens";
import { LOCK_CODE } from "@/test/support/lock";
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  renderApp,
} from "@/test/support/render-app";

/** Opens the track from the Library, as a user does. */
async function renderTrack(overrides = {}) {
  const tracks = [buildTrack({ id: "a", title: "Alba", ...overrides })];
  const services = await renderApp({ initialUrl: "/library", tracks });
  await pressControl(/^Alba/);
  return services;
}

async function expectStoredTrack(services, expectedFields) {
  expect(await readStoredTracks(services)).toMatchObject([expectedFields]);
}

async function submitTempo(text) {
  await pressControl("Type tempo");
  await typeText("Beats a minute", text);
  await pressControl("Save");
}

async function dragSlider(label, value, isReleased = true) {
  const slider = screen.getByLabelText(label);
  const offset = value - slider.props["aria-valuemin"];
  fireEvent(slider, "slidingStart", offset);
  fireEvent(slider, "valueChange", offset);
  if (isReleased) {
    fireEvent(slider, "slidingComplete", offset);
  }
  await flushPendingWork();
}

describe("dance and rating", () => {
  it("shows an edit in the list after going back", async () => {
    await renderTrack();

    await pressControl(/^Dance/);
    await pressControl("Jive", "radio");
    await pressControl("3 stars", "radio");
    await pressControl("Back");

    expect(screen.getByLabelText("Alba, Jive, 3 stars")).toBeOnTheScreen();
  });

  it("confirms a guessed dance", async () => {
    const services = await renderTrack({ needsDanceReview: true });

    await pressControl("Confirm dance");

    await expectStoredTrack(services, { needsDanceReview: false });
  });

  it("shows a failed save and keeps the stored rating", async () => {
    const services = await renderTrack({ rating: 2 });
    services.sqliteConnection.exec(`
      create trigger fail before update on tracks
      begin select raise(abort, 'database or disk is full'); end`);

    await pressControl("5 stars", "radio");

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "2 stars" })).toBeChecked();
  });
});

describe("tempo", () => {
  it("shows bars, the source and the distance from the target", async () => {
    await renderTrack({ danceId: "latin-rumba", bpm: 102 });

    for (const text of [
      "25.5 bars a minute",
      "From the file",
      "2% faster than your target of 100 BPM",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("measures from touch-down times, whenever the finger lifts", async () => {
    await renderTrack();

    for (const holdMs of [50, 200, 100, 400]) {
      fireEvent(screen.getByLabelText("Tap tempo"), "pressIn");
      await advanceTime(holdMs);
      await pressControl("Tap tempo");
      await advanceTime(600 - holdMs);
    }

    expect(screen.getByText("100 BPM")).toBeOnTheScreen();
  });

  it("stores a typed tempo with a decimal comma", async () => {
    const services = await renderTrack();

    await submitTempo("88,5");

    await expectStoredTrack(services, { bpm: 88.5, bpmSource: "manual" });
  });

  it("names the range beside a tempo outside it", async () => {
    await renderTrack();

    await submitTempo("880");

    expect(screen.getByRole("alert")).toHaveTextContent(/from 20 to 300/);
  });

  it.each([
    ["Use 87 BPM", 87],
    ["Keep 29 BPM", 29],
  ])("offers %j for a value that looks like bars", async (choice, bpm) => {
    const services = await renderTrack();

    await submitTempo("29");
    await pressControl(choice);

    await expectStoredTrack(services, { bpm });
  });

  it.each([
    ["Half tempo", 45],
    ["Double tempo", 180],
  ])("applies %j", async (buttonName, bpm) => {
    const services = await renderTrack({ bpm: 90 });

    await pressControl(buttonName);

    await expectStoredTrack(services, { bpm });
  });

  it("does not double beyond 300 BPM", async () => {
    await renderTrack({ bpm: 151 });

    expect(screen.getByRole("button", { name: "Double tempo" })).toBeDisabled();
  });

  it("confirms a detected tempo far from the target", async () => {
    const services = await renderTrack({ bpm: 100, bpmSource: "detected" });

    await pressControl("Confirm tempo");

    await expectStoredTrack(services, { bpm: 100, editedFields: ["bpm"] });
  });
});

describe("preview", () => {
  it("plays from the chosen position", async () => {
    const { audioSystem } = await renderTrack();

    await dragSlider("Position", 60);
    await pressControl("Play preview");

    expect(audioSystem.getSoundingPlayer().getPositionSec()).toBe(60);
  });

  it("makes a volume correction audible during the drag", async () => {
    const { audioSystem } = await renderTrack();
    await pressControl("Play preview");
    const { volume } = audioSystem.getSoundingPlayer();

    await dragSlider("Volume correction", -6, false);

    expect(audioSystem.getSoundingPlayer().volume).toBeCloseTo(volume / 2);
  });

  it("stops when the screen is left", async () => {
    const { audioSystem } = await renderTrack();
    await pressControl("Play preview");
    expect(audioSystem.getSoundingTrackId()).toBe("a");

    await pressControl("Back");

    expect(audioSystem.getUnreleasedPlayers()).toEqual([]);
  });

  it("marks a Paso Doble's 2nd highlight where it plays", async () => {
    const services = await renderTrack({ danceId: "latin-paso-doble" });
    expect(screen.getByText("1:19.0")).toBeOnTheScreen();

    await pressControl("Listen");
    await advanceTime(4500);
    await pressControl("Mark now");

    await expectStoredTrack(services, { secondHighlightSec: 77.5 });
  });
});

it("stores the volume correction when the slider is released", async () => {
  const services = await renderTrack();

  await dragSlider("Volume correction", 1.5);

  await expectStoredTrack(services, { gainCorrectionDb: 1.5 });
});

it("stores a volume correction from a screen reader", async () => {
  const services = await renderTrack();

  fireEvent(screen.getByLabelText("Volume correction"), "valueChange", 6.5);
  await flushPendingWork();

  await expectStoredTrack(services, { gainCorrectionDb: 0.5 });
});

it("stores the skip start", async () => {
  const services = await renderTrack();

  await pressControl("Increase skip the start");

  await expectStoredTrack(services, { skipStartSec: 9 });
});

it("adds the track to a new playlist", async () => {
  await renderTrack();

  await pressControl("Add to playlist");
  await typeText("Name", "Show");
  await pressControl("Create");

  expect(screen.getByText("In Show")).toBeOnTheScreen();
});

it("returns to the Library after deleting the track", async () => {
  await renderTrack();

  await pressControl("Delete track");
  await pressControl("Delete");

  expect(screen.getByText("Your library is empty")).toBeOnTheScreen();
});

it("names the file to import for a missing track", async () => {
  await renderTrack({ isMissing: true, sourcePath: "Waltz/Alba.mp3" });

  expect(screen.getByText(/^The file is missing/)).toBeOnTheScreen();
  expect(screen.getByText("Imported from Waltz/Alba.mp3")).toBeOnTheScreen();
});

it("leads to the Library from an unknown id", async () => {
  await renderApp({ initialUrl: "/tracks/unknown" });

  await pressControl("Show library");

  expect(screen.getByText("Your library is empty")).toBeOnTheScreen();
});

describe("while the library is locked", () => {
  function renderLockedTrack() {
    const tracks = [buildTrack({ id: "a" })];
    return renderLockedApp({ initialUrl: "/tracks/a", tracks });
  }

  it("applies an edit after the code", async () => {
    const { services } = await renderLockedTrack();

    await pressControl("5 stars", "radio");
    await expectStoredTrack(services, { rating: 0 });
    await typeCode(LOCK_CODE);

    await expectStoredTrack(services, { rating: 5 });
  });

  it("returns the slider to its stored value without the code", async () => {
    await renderLockedTrack();

    await dragSlider("Volume correction", 3);
    await pressControl("Close");

    expect(screen.getByText("0.0 dB")).toBeOnTheScreen();
  });
});
