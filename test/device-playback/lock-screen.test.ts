import { roundSummaryAtom } from "@/lib/playback/round-atoms";
import {
  startRound,
  stopRound,
  toggleRoundPause,
} from "@/lib/playback/round-controls";
import { startRoundOnPhone } from "@/test/support/phone-playback";

const MAX_TIMING_ERROR_MS = 150;

async function startLockedRound(template = {}) {
  const app = await startRoundOnPhone({ template }, 0);
  app.phone.lockScreen();
  await app.phone.advanceSec(1);
  return app;
}

describe("with the screen locked", () => {
  it("starts and ends each dance and signal on time", async () => {
    const { phone, listSounds } = await startLockedRound({
      signals: { danceWarnSec: null, breakWarnSec: 3 },
    });

    await phone.advanceSec(70);

    const [waltz, signal, tango] = listSounds();
    const errorsMs = [
      waltz.endMs - 30_000,
      signal.startMs - 37_000,
      tango.startMs - 40_000,
      tango.endMs - 70_000,
    ].map((errorMs) => Math.abs(errorMs - waltz.startMs));
    expect(Math.max(...errorsMs)).toBeLessThan(MAX_TIMING_ERROR_MS);
  });

  it("fades a dance out", async () => {
    const { phone } = await startLockedRound();
    await phone.advanceSec(28.7);
    expect(phone.audiblePlayers[0].outputVolume).toBeLessThan(0.4);
  });

  it("completes a round of over three minutes with a long break", async () => {
    const { context, phone } = await startLockedRound({
      danceLengthSec: 45,
      breakLengthSec: 120,
    });
    await phone.advanceSec(210);
    expect(context.store.get(roundSummaryAtom).dancedSec).toBeCloseTo(90);
  });

  it("shows the current dance, and the next one in a break", async () => {
    const { phone } = await startLockedRound();
    const titles = [];
    for (const durationSec of [0, 30, 10]) {
      await phone.advanceSec(durationSec);
      titles.push(phone.lockScreenMetadata.title);
    }
    expect(titles).toEqual(["Waltz", "Next: Tango", "Tango"]);
  });
});

describe("the lock screen's controls", () => {
  it("are activated once for any number of rounds", async () => {
    const { context, phone, template } = await startRoundOnPhone();

    stopRound(context);
    await startRound(context, template.id);
    await phone.advanceSec(1);

    expect(phone.lockScreenActivationCount).toBe(1);
    expect(phone.lockScreenMetadata.title).toBe("Waltz");
  });

  it("pause the music and the countdown", async () => {
    const app = await startLockedRound();

    app.phone.pressLockScreenButton("pause");
    await app.phone.advanceSec(20);

    expect(app.phone.runningPlayers).toHaveLength(0);
    expect(app.getView().pauseReason).toBe("interruption");
    expect(app.getDisplayedSec()).toBe(30);
  });

  it("do not resume", async () => {
    const { phone, getView } = await startLockedRound();
    phone.pressLockScreenButton("pause");
    await phone.advanceSec(1);

    phone.pressLockScreenButton("play");
    await phone.advanceSec(1);

    expect(phone.runningPlayers).toHaveLength(0);
    expect(getView().pauseReason).toBe("interruption");
  });

  it("leave a pause that a tap in the app ends", async () => {
    const { context, phone, getAudibleIds } = await startLockedRound();
    phone.pressLockScreenButton("pause");
    await phone.advanceSec(60);

    phone.unlockScreen();
    toggleRoundPause(context);
    await phone.advanceSec(1);

    expect(getAudibleIds()).toEqual(["waltz"]);
  });

  it("start nothing after the round has stopped", async () => {
    const { context, phone } = await startRoundOnPhone();
    stopRound(context);

    phone.pressLockScreenButton("play");
    await phone.advanceSec(1);

    expect(phone.runningPlayers).toHaveLength(0);
  });
});
