import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakeServices } from "@/test/fakes/fake-services";
import { buildTrack } from "@/test/support/builders";
import {
  getCountdownText,
  getStageTitle,
  holdStopButton,
  startRoundFromHome,
  swipeScreen,
  tapScreen,
} from "@/test/support/playback-screen";
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  resizeWindow,
  TABLET_WINDOW,
} from "@/test/support/render-app";

const TWO_WALTZES = [buildTrack({ id: "first" }), buildTrack({ id: "second" })];

describe("during a dance", () => {
  it("shows the round, the heat and the next dance", async () => {
    await startRoundFromHome({ roundCount: 3, heatCount: 2 });

    expect(screen.getByText("Round 1/3 · Heat 1/2")).toBeOnTheScreen();
    expect(screen.getByText("Next Waltz, heat 2")).toBeOnTheScreen();
  });

  it("shows the title of the track", async () => {
    await startRoundFromHome();

    expect(screen.getByText("Lakeside")).toBeOnTheScreen();
  });

  it("counts down in silence for a dance without music", async () => {
    await startRoundFromHome({ danceIds: ["standard-tango"] }, { tracks: [] });

    await advanceTime(5500);

    expect(screen.getByText("No music for Tango")).toBeOnTheScreen();
    expect(getCountdownText()).toBe("0:55");
  });

  it("suggests no swipe for a dance without music", async () => {
    await startRoundFromHome({}, { tracks: [] });

    expect(screen.getByText("Tap to pause")).toBeOnTheScreen();
  });

  it("pauses on VoiceOver's double tap", async () => {
    await startRoundFromHome();
    await advanceTime(2000);

    fireEvent(
      screen.getByRole("button", { name: "Pause" }),
      "accessibilityTap",
    );
    await flushPendingWork();

    expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
  });

  it("limits the font scale to what a small window fits", async () => {
    await startRoundFromHome({}, { window: { width: 320, height: 568 } });

    expect(
      screen.getByText("Lakeside").props.maxFontSizeMultiplier,
    ).toBeLessThan(1.2);
  });

  it("ignores a swipe to the right", async () => {
    const { audioSystem } = await startRoundFromHome(
      {},
      { tracks: TWO_WALTZES },
    );
    const expectedTrackId = audioSystem.getSoundingTrackId();

    await swipeScreen("right");

    expect(audioSystem.getSoundingTrackId()).toBe(expectedTrackId);
  });

  it("says so when a swipe finds no other track", async () => {
    await startRoundFromHome();

    await swipeScreen("left");

    expect(
      screen.getByText("There is no other track to play"),
    ).toBeOnTheScreen();
  });

  it("offers the swipe as a screen reader action", async () => {
    const { audioSystem } = await startRoundFromHome(
      {},
      { tracks: TWO_WALTZES },
    );
    const expectedTrackId =
      audioSystem.getSoundingTrackId() === "first" ? "second" : "first";

    fireEvent(
      screen.getByRole("button", { name: "Pause" }),
      "accessibilityAction",
      { nativeEvent: { actionName: "swipe" } },
    );
    await flushPendingWork();

    expect(audioSystem.getSoundingTrackId()).toBe(expectedTrackId);
  });

  it("steps the tempo by 1%", async () => {
    const { audioSystem } = await startRoundFromHome();

    await pressControl("Slower");

    expect(audioSystem.getSoundingPlayer().rate).toBeCloseTo(0.99);
  });

  it("shows the reason when a call pauses the round", async () => {
    const { audioSystem } = await startRoundFromHome();
    await advanceTime(2000);

    await act(async () => audioSystem.beginCall());
    await advanceTime(1000);

    expect(screen.getByText(/Paused by a call/)).toBeOnTheScreen();
  });

  it("goes on when the window is rotated", async () => {
    await startRoundFromHome();
    await advanceTime(10_500);

    await resizeWindow(TABLET_WINDOW);
    await advanceTime(1000);

    expect(getCountdownText()).toBe("0:49");
  });
});

describe("while paused", () => {
  async function pauseFirstDance() {
    await startRoundFromHome();
    await advanceTime(10_500);
    await tapScreen();
  }

  it("restarts the dance", async () => {
    await pauseFirstDance();

    await pressControl("Restart dance");

    expect([getStageTitle(), getCountdownText()]).toEqual(["Waltz", "1:00"]);
  });

  it("skips to the next dance", async () => {
    await pauseFirstDance();

    await pressControl("Next dance");

    expect([getStageTitle(), getCountdownText()]).toEqual(["Tango", "1:00"]);
  });
});

describe("during a break", () => {
  it("adds 15 s", async () => {
    await startRoundFromHome();
    await advanceTime(60_500);

    await pressControl("15 s more");

    expect(getCountdownText()).toBe("0:35");
  });

  it("starts the next dance on a swipe", async () => {
    await startRoundFromHome();
    await advanceTime(60_500);

    await swipeScreen("left");

    expect(getStageTitle()).toBe("Tango");
  });
});

describe("stopping", () => {
  it.each(["accessibilityTap", "accessibilityAction"])(
    "needs no hold with a screen reader's %s",
    async (eventName) => {
      await startRoundFromHome();

      fireEvent(
        screen.getByRole("button", { name: "Hold to stop" }),
        eventName,
      );
      await flushPendingWork();

      expect(screen.getByText("Stop this round?")).toBeOnTheScreen();
    },
  );

  it("is silent while the confirmation is open", async () => {
    const { audioSystem } = await startRoundFromHome();

    await holdStopButton();

    expect(audioSystem.getSoundingTrackId()).toBeNull();
  });

  it("resumes when the confirmation is cancelled", async () => {
    const { audioSystem } = await startRoundFromHome();
    await holdStopButton();

    await pressControl("Keep dancing");

    expect(audioSystem.getSoundingTrackId()).toBe("waltz");
  });

  it("goes to Home when confirmed", async () => {
    await startRoundFromHome();
    await holdStopButton();

    await pressControl("Stop round");

    expect(
      screen.getByRole("heading", { name: "Final Six" }),
    ).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it("asks first when the user goes back", async () => {
    await startRoundFromHome();

    await act(async () => router.back());
    await flushPendingWork();

    expect(screen.getByText("Stop this round?")).toBeOnTheScreen();
  });
});

describe("on a device that cannot turn upside down", () => {
  async function startRotatedRound() {
    const services = createFakeServices();
    services.display.canRotateUpsideDown.mockResolvedValue(false);
    await startRoundFromHome({}, { services, tracks: TWO_WALTZES });
    await pressControl("Turn upside down");
    return services;
  }
  const ROTATED_STYLE = { transform: [{ rotate: "180deg" }] };

  it("rotates the view", async () => {
    await startRotatedRound();

    expect(screen.getByTestId("rotatable-view")).toHaveStyle(ROTATED_STYLE);
  });

  it("takes a swipe to the window's right as the user's swipe to the left", async () => {
    const { audioSystem } = await startRotatedRound();
    const expectedTrackId =
      audioSystem.getSoundingTrackId() === "first" ? "second" : "first";

    await swipeScreen("right");

    expect(audioSystem.getSoundingTrackId()).toBe(expectedTrackId);
  });

  it("undoes the rotation when the round is over", async () => {
    await startRotatedRound();

    await holdStopButton();
    await pressControl("Stop round");

    expect(screen.getByTestId("rotatable-view")).not.toHaveStyle(ROTATED_STYLE);
  });
});
