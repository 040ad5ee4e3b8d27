import { swipeRound, toggleRoundPause } from "@/lib/playback/round-controls";
import {
  advancePlayback,
  buildTracks,
  installFakeTimers,
  startTestRound,
} from "@/test/support/playback";

installFakeTimers();

describe("tap", () => {
  it("pauses the music and the countdown", async () => {
    const { context, audio, getDisplayedSec } = await startTestRound();
    await advancePlayback(5);

    toggleRoundPause(context);
    await advancePlayback(60);

    expect([audio.getSoundingPlayer(), getDisplayedSec()]).toEqual([null, 25]);
  });

  it("resumes where the round was paused", async () => {
    const { context, audio, getDisplayedSec } = await startTestRound();
    await advancePlayback(5);
    toggleRoundPause(context);
    await advancePlayback(60);

    toggleRoundPause(context);
    await advancePlayback(1);

    expect(getDisplayedSec()).toBe(24);
    expect(audio.getSoundingPlayer()?.getPositionSec()).toBe(6);
  });

  it("is ignored in the first 500 ms", async () => {
    const { context, getView } = await startTestRound();
    await advancePlayback(0.45);

    toggleRoundPause(context);

    expect(getView()?.pauseReason).toBeNull();
  });
});

describe("swipe", () => {
  const tracks = buildTracks("waltz", 4);

  it("plays another track with the timer unchanged", async () => {
    const { context, audio, getDisplayedSec } = await startTestRound({
      tracks,
    });
    await advancePlayback(5);
    const skippedId = audio.getSoundingTrackId();

    swipeRound(context);
    await advancePlayback(0);

    expect(audio.getSoundingTrackId()).toMatch(/^waltz-/);
    expect(audio.getSoundingTrackId()).not.toBe(skippedId);
    expect(getDisplayedSec()).toBe(25);
  });

  it("changes the track of a paused dance without resuming", async () => {
    const { context, audio, getView } = await startTestRound({ tracks });
    await advancePlayback(1);
    toggleRoundPause(context);
    const skippedTrack = getView()?.track;

    swipeRound(context);
    await advancePlayback(1);

    expect(getView()?.track).not.toBe(skippedTrack);
    expect(audio.getSoundingPlayer()).toBeNull();
  });

  it("plays only the last load after quick swipes", async () => {
    const { context, audio, getView } = await startTestRound({ tracks });
    audio.loadDelayMs = 200;

    swipeRound(context);
    await advancePlayback(0.1);
    swipeRound(context);
    await advancePlayback(0.15);
    const soundingIdBetweenLoads = audio.getSoundingTrackId();
    await advancePlayback(0.1);

    expect(soundingIdBetweenLoads).toBeNull();
    expect(audio.getSoundingTrackId()).toBe(getView()?.track?.id);
  });

  it("says so and continues with one candidate", async () => {
    const { context, audio, getView } = await startTestRound();
    const player = audio.getSoundingPlayer();

    swipeRound(context);

    expect(getView()?.notice).toBe("onlyTrack");
    expect(audio.getSoundingPlayer()).toBe(player);
  });

  it("clears that notice after 3 s", async () => {
    const { context, getView } = await startTestRound();

    swipeRound(context);
    await advancePlayback(3);

    expect(getView()?.notice).toBeNull();
  });

  it("starts the next dance in a timed break", async () => {
    const { context, audio, getDisplayedSec } = await startTestRound();
    await advancePlayback(32);

    swipeRound(context);

    expect([audio.getSoundingTrackId(), getDisplayedSec()]).toEqual([
      "tango",
      30,
    ]);
  });

  it("does nothing while waiting in competition mode", async () => {
    const { context, getView } = await startTestRound({
      template: { competitionMode: true },
    });
    await advancePlayback(32);

    swipeRound(context);

    expect(getView()?.phase.kind).toBe("wait");
  });
});
