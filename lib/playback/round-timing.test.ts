import {
  roundCountdownAtom,
  roundSummaryAtom,
  roundViewAtom,
} from "@/lib/playback/round-atoms";
import {
  advancePlayback,
  installFakeTimers,
  startTestRound,
  WALTZ,
} from "@/test/support/playback";

installFakeTimers();

it("plays the first dance at once with its full time", async () => {
  const { audio, getDisplayedSec } = await startTestRound();

  expect(audio.getSoundingTrackId()).toBe("waltz");
  expect(getDisplayedSec()).toBe(30);
});

it("rounds the countdown up", async () => {
  const { getDisplayedSec } = await startTestRound();

  await advancePlayback(1.9);

  expect(getDisplayedSec()).toBe(29);
});

it("counts real seconds at any rate", async () => {
  const { getDisplayedSec } = await startTestRound({
    tracks: [{ ...WALTZ, bpm: 70 }],
  });

  await advancePlayback(25);

  expect(getDisplayedSec()).toBe(5);
});

it("holds the countdown until the music starts", async () => {
  const { getDisplayedSec } = await startTestRound({
    prepare: ({ services }) => (services.audioSystem.loadDelayMs = 3000),
  });

  await advancePlayback(5);

  expect(getDisplayedSec()).toBe(28);
});

it("shows 0:00 at the end of a dance", async () => {
  const { getView, getDisplayedSec } = await startTestRound();

  await advancePlayback(29.9);

  expect([getView()?.phase.kind, getDisplayedSec()]).toEqual(["dance", 0]);
});

it("starts a silent break on time", async () => {
  const { audio, getView, getDisplayedSec } = await startTestRound();

  await advancePlayback(30);

  expect([getView()?.phase.kind, getDisplayedSec()]).toEqual(["break", 10]);
  expect(audio.getSoundingPlayer()).toBeNull();
});

it("starts the next dance without a gap, because it is loaded ahead", async () => {
  const { audio } = await startTestRound({ template: { breakLengthSec: 0 } });
  audio.loadDelayMs = 2000;

  await advancePlayback(30);

  expect(audio.getSoundingTrackId()).toBe("tango");
});

it("is silent during the lead-in", async () => {
  const { audio, getView } = await startTestRound({
    template: { leadInSec: 5 },
  });

  await advancePlayback(4.9);

  expect(getView()?.phase.kind).toBe("leadIn");
  expect(audio.getSoundingPlayer()).toBeNull();
});

it.each([
  [28, 1],
  [29, 0.5],
  [29.9, 0.05],
])("fades so that at %d s the volume is %d", async (timeSec, volume) => {
  const { audio } = await startTestRound();

  await advancePlayback(timeSec);

  expect(audio.getSoundingPlayer()?.volume).toBeCloseTo(volume);
});

it("ends with a summary directly after the last dance", async () => {
  const { context, getView, template } = await startTestRound();

  await advancePlayback(70);

  expect(getView()).toBeNull();
  expect(context.store.get(roundSummaryAtom)).toMatchObject({
    templateId: template.id,
    danceCount: 2,
    dancedSec: 60,
    totalSec: 70,
    playedTracks: [{ track: { id: "waltz" } }, { track: { id: "tango" } }],
    logErrorMessage: null,
  });
});

it("counts up while waiting in competition mode", async () => {
  const { getView, getDisplayedSec } = await startTestRound({
    template: { competitionMode: true },
  });

  await advancePlayback(30 + 45);

  expect([getView()?.phase.kind, getDisplayedSec()]).toEqual(["wait", 45]);
});

it("changes only the countdown on a tick, once a second", async () => {
  const { context } = await startTestRound();
  const onViewChange = jest.fn();
  const onCountdownChange = jest.fn();
  context.store.sub(roundViewAtom, onViewChange);
  context.store.sub(roundCountdownAtom, onCountdownChange);

  await advancePlayback(15);

  expect(onViewChange).not.toHaveBeenCalled();
  expect(onCountdownChange).toHaveBeenCalledTimes(15);
});

it("reports the phase's progress", async () => {
  const { context } = await startTestRound();

  await advancePlayback(15);

  expect(context.store.get(roundCountdownAtom).phaseProgress).toBe(0.5);
});

it.each([3_600_000, -3_600_000])(
  "ignores a change of the wall clock by %d ms",
  async (offsetMs) => {
    const { getView, getDisplayedSec } = await startTestRound();

    jest.setSystemTime(Date.now() + offsetMs);
    await advancePlayback(10);

    expect([getView()?.pauseReason, getDisplayedSec()]).toEqual([null, 20]);
  },
);
