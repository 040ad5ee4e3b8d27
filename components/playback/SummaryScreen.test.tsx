import { screen } from "@testing-library/react-native";

import { tracksByIdAtom } from "@/lib/library/track-store";
import {
  getCountdownText,
  startRoundFromHome,
} from "@/test/support/playback-screen";
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  renderApp,
} from "@/test/support/render-app";
import { createTestContext } from "@/test/support/test-context";

async function completeOneDanceRound() {
  const services = await startRoundFromHome({
    danceIds: ["standard-waltz"],
    danceLengthSec: 30,
  });
  await advanceTime(30_100);
  await flushPendingWork();
  return services;
}

it("shows the dance count, the time danced and the total time", async () => {
  await startRoundFromHome();

  await advanceTime(140_100);

  expect(
    ["2", "2:00", "2:20"].filter((text) => screen.queryByText(text)),
  ).toEqual(["2", "2:00", "2:20"]);
});

it("stores a rating", async () => {
  const services = await completeOneDanceRound();

  await pressControl("4 stars", "radio");

  const { store } = await createTestContext({}, services);
  expect(store.get(tracksByIdAtom).get("waltz").rating).toBe(4);
});

it("plays the round again", async () => {
  await completeOneDanceRound();

  await pressControl("Again");

  expect(getCountdownText()).toBe("0:30");
});

it("goes to Home when done", async () => {
  await completeOneDanceRound();

  await pressControl("Done");

  expect(screen.getByRole("heading", { name: "Final Six" })).toBeOnTheScreen();
});

it("opens Home for a deep link to Playback without a round", async () => {
  await renderApp({ initialUrl: "/playback" });

  expect(screen.getByText("No final rounds yet")).toBeOnTheScreen();
});
