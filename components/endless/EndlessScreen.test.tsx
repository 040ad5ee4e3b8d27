import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildTrack } from "@/test/support/builders";
import {
  holdStopButton,
  swipeScreen,
  tapScreen,
} from "@/test/support/playback-screen";
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  renderApp,
  toggleSwitch,
} from "@/test/support/render-app";

const JIVES = ["first", "second"].map((id) =>
  buildTrack({ id, danceId: "latin-jive", bpm: 168 }),
);

function openEndlessTab(tracks = JIVES) {
  return renderApp({ initialUrl: "/endless", tracks });
}

async function playJives() {
  const { audioSystem } = await openEndlessTab();
  await pressControl("Jive, 2 tracks");
  const otherTrackId =
    audioSystem.getSoundingTrackId() === "first" ? "second" : "first";
  return { audioSystem, otherTrackId };
}

async function playSingleTrackToItsEnd() {
  const { audioSystem } = await openEndlessTab();
  await pressControl(/Play one track/);
  await pressControl(/second/);
  await advanceTime(181_000);
  return audioSystem;
}

it("offers the import when there is no music", async () => {
  await openEndlessTab([]);

  expect(
    screen.getByRole("button", { name: "Set up music" }),
  ).toBeOnTheScreen();
});

it("says so when the chosen dance has no music", async () => {
  await openEndlessTab();

  await pressControl("Samba, No music");

  expect(screen.getByText("No music for Samba")).toBeOnTheScreen();
});

it("goes on with another track when one ends", async () => {
  const { audioSystem, otherTrackId } = await playJives();

  await advanceTime(181_000);

  expect(audioSystem.getSoundingTrackId()).toBe(otherTrackId);
});

it("plays another track on a swipe", async () => {
  const { audioSystem, otherTrackId } = await playJives();

  await swipeScreen("left");

  expect(audioSystem.getSoundingTrackId()).toBe(otherTrackId);
});

it("pauses on a tap", async () => {
  const { audioSystem } = await playJives();
  await advanceTime(1000);

  await tapScreen();

  expect(audioSystem.getSoundingTrackId()).toBeNull();
});

it("plays at the recording's tempo with auto tempo off", async () => {
  const { audioSystem } = await openEndlessTab();
  await toggleSwitch("Auto tempo");

  await pressControl("Jive, 2 tracks");

  expect(audioSystem.getSoundingPlayer().rate).toBe(1);
});

it("returns to the grid when stopped", async () => {
  await playJives();

  await holdStopButton();

  expect(
    screen.getByRole("button", { name: "Jive, 2 tracks" }),
  ).toBeOnTheScreen();
});

it("stops the music when the user goes back", async () => {
  const { audioSystem } = await playJives();

  await act(async () => router.back());
  await flushPendingWork();

  expect(audioSystem.getSoundingTrackId()).toBeNull();
});

it("stops a single track at its end", async () => {
  const audioSystem = await playSingleTrackToItsEnd();

  expect(audioSystem.getSoundingTrackId()).toBeNull();
});

it("plays an ended single track again on a tap", async () => {
  const audioSystem = await playSingleTrackToItsEnd();

  await tapScreen();

  expect(audioSystem.getSoundingTrackId()).toBe("second");
});
