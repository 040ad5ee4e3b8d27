import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import type { DanceId } from "@/lib/dances/catalog";
import type { RoundTemplate } from "@/lib/rounds/template";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import {
  flushPendingWork,
  pressControl,
  renderApp,
} from "@/test/support/render-app";

const WALTZ_AND_TANGO: DanceId[] = ["standard-waltz", "standard-tango"];

/**
 * Starts a round from Home in two taps. By default it has a Waltz and a Tango
 * of 60 s, a break of 20 s, and the tracks "waltz" and "tango".
 */
export async function startRoundFromHome(
  templateOverrides: Partial<RoundTemplate> = {},
  renderOptions: Parameters<typeof renderApp>[0] = {},
) {
  const template = buildTemplate({
    name: "Practice",
    danceIds: WALTZ_AND_TANGO,
    danceLengthSec: 60,
    ...templateOverrides,
  });
  const services = await renderApp({
    templates: [template],
    tracks: [
      buildTrack({ id: "waltz", title: "Lakeside" }),
      buildTrack({ id: "tango", title: "Sombra", danceId: "standard-tango" }),
    ],
    ...renderOptions,
  });
  await pressControl(/Practice/);
  await pressControl("Start");
  return services;
}

export function getCountdownText() {
  return screen.getByRole("timer").props.children;
}

export function getStageTitle() {
  return screen.getByRole("heading").props.children;
}

export async function tapScreen() {
  await act(async () => fireGestureHandler(getByGestureTestId("playback-tap")));
  await flushPendingWork();
}

export async function swipeScreen(direction: "left" | "right") {
  const translation = {
    translationX: direction === "left" ? -150 : 150,
    translationY: 0,
  };
  await act(async () =>
    fireGestureHandler(getByGestureTestId("playback-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
  await flushPendingWork();
}

export async function holdStopButton() {
  fireEvent(screen.getByRole("button", { name: "Hold to stop" }), "longPress");
  await flushPendingWork();
}
