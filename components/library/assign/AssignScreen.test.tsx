import { screen } from "@testing-library/react-native";

import { buildTrack } from "@/test/support/builders";
import { renderLockedApp } from "@/test/support/keypad";
import { readStoredTracks } from "@/test/support/library-screens";
import {
  advanceTime,
  pressControl,
  renderApp,
  TABLET_WINDOW,
} from "@/test/support/render-app";

const tracks = [
  buildTrack({ id: "a", danceId: null }),
  buildTrack({ id: "b", needsDanceReview: true }),
  buildTrack({ id: "c" }),
];

async function renderQueue() {
  const services = await renderApp({ initialUrl: "/library", tracks });
  await pressControl("Assign");
  return services;
}

async function listenAndPress(name, role = "button") {
  await advanceTime(1000);
  await pressControl(name, role);
}

it("plays each track in turn", async () => {
  const { audioSystem } = await renderQueue();
  expect(audioSystem.getSoundingTrackId()).toBe("a");

  await listenAndPress("Samba", "radio");

  expect(audioSystem.getSoundingTrackId()).toBe("b");
});

it("plays the track that the Library's pane shows on a tablet", async () => {
  const { audioSystem } = await renderApp({
    initialUrl: "/library",
    tracks,
    window: TABLET_WINDOW,
  });
  expect(screen.getByRole("heading", { name: "a" })).toBeOnTheScreen();

  await pressControl("Assign");

  expect(audioSystem.getSoundingTrackId()).toBe("a");
});

it("stores the chosen and the confirmed dance", async () => {
  const services = await renderQueue();

  await listenAndPress("Samba", "radio");
  await listenAndPress("That's right");

  expect(await readStoredTracks(services)).toMatchObject([
    { danceId: "latin-samba" },
    { danceId: "standard-waltz", needsDanceReview: false },
    { editedFields: [] },
  ]);
  expect(screen.getByText("All sorted")).toBeOnTheScreen();
});

it("assigns one track for a double tap", async () => {
  await renderQueue();

  await listenAndPress("Samba", "radio");
  await pressControl("Samba", "radio");

  expect(screen.getByText("Track 2 of 2")).toBeOnTheScreen();
});

it("counts the skipped tracks at the end, in silence", async () => {
  const { audioSystem } = await renderQueue();

  await pressControl("Skip");
  await pressControl("Skip");

  expect(screen.getByText(/^2 tracks will wait/)).toBeOnTheScreen();
  expect(audioSystem.getSoundingTrackId()).toBeNull();
});

it("returns to the previous track with its choice", async () => {
  await renderQueue();
  await listenAndPress("Samba", "radio");

  await pressControl("Previous track");

  expect(screen.getByRole("radio", { name: "Samba" })).toBeChecked();
});

it("stops asking about a track that is not dance music", async () => {
  await renderQueue();

  await listenAndPress("Not dance music");
  await pressControl("Back");

  expect(screen.getByText("Is the dance right for 1 track?")).toBeOnTheScreen();
});

it("asks for the code before it shows a track", async () => {
  await renderLockedApp({ initialUrl: "/tracks/assign", tracks });

  await pressControl("Close");

  expect(screen.queryByText("Track 1 of 2")).toBeNull();
  expect(screen.getByRole("button", { name: "Enter code" })).toBeOnTheScreen();
});
