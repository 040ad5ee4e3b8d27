import { Platform } from "react-native";

import { describeError } from "@/lib/errors";
import {
  startRound,
  stopRound,
  swipeRound,
  toggleRoundPause,
} from "@/lib/playback/round-controls";
import {
  launchOnPhone,
  startRoundOnPhone,
} from "@/test/support/phone-playback";
import { buildTracks, WALTZ } from "@/test/support/playback";

describe.each([
  ["a dance", 10, 21, ["waltz"]],
  ["a silent break", 33, 8, []],
])("a call in %s", (_phaseName, callSec, remainingSec, expectedIds) => {
  it("pauses the round with its reason", async () => {
    const app = await startRoundOnPhone({}, callSec);

    app.phone.startCall();
    await app.phone.advanceSec(20);

    expect(app.getView().pauseReason).toBe("interruption");
    expect(app.getDisplayedSec()).toBe(remainingSec);
  });

  it("pauses the round with the screen locked", async () => {
    const { phone, getView } = await startRoundOnPhone();
    phone.lockScreen();
    await phone.advanceSec(callSec - 1);

    phone.startCall();
    await phone.advanceSec(20);

    expect(getView().pauseReason).toBe("interruption");
  });

  it("is followed by no sound although the players resume", async () => {
    const { phone, getView } = await startRoundOnPhone({}, callSec);

    await phone.simulateCall(5);
    await phone.advanceSec(20);

    expect(phone.sounds).toHaveLength(1);
    expect(phone.runningPlayers).toHaveLength(0);
    expect(getView().pauseReason).toBe("interruption");
  });

  it("leaves a pause that a tap ends", async () => {
    const app = await startRoundOnPhone({}, callSec);
    await app.phone.simulateCall(5);

    toggleRoundPause(app.context);
    await app.phone.advanceSec(2);

    expect(app.getDisplayedSec()).toBe(remainingSec - 2);
    expect(app.getAudibleIds()).toEqual(expectedIds);
  });
});

describe("a call", () => {
  it("does not reset the playback rate", async () => {
    const { context, phone } = await startRoundOnPhone({
      tracks: [{ ...WALTZ, bpm: 75, bpmSource: "tag" }],
    });
    await phone.simulateCall(5);

    toggleRoundPause(context);

    expect(phone.audiblePlayers).toMatchObject([{ rate: 1.08 }]);
  });

  it("pauses the round a second time", async () => {
    const { context, phone, getView } = await startRoundOnPhone();
    await phone.simulateCall(5);
    toggleRoundPause(context);
    await phone.advanceSec(1);

    await phone.simulateCall(5);

    expect(getView().pauseReason).toBe("interruption");
  });

  it("keeps a track that is still loading silent", async () => {
    const app = await startRoundOnPhone({ tracks: buildTracks("waltz", 2) });

    swipeRound(app.context);
    await app.phone.simulateCall(5);

    expect(app.listSounds()).toHaveLength(1);
    expect(app.getView().pauseReason).toBe("interruption");
  });

  it("stops a signal permanently", async () => {
    const { phone, listSounds } = await startRoundOnPhone(
      { template: { signals: { danceWarnSec: 5, breakWarnSec: null } } },
      25.3,
    );
    await phone.simulateCall(5);
    expect(listSounds().map(({ id }) => id)).toEqual(["waltz", "signal"]);
  });

  it("does not resume a round that was stopped during it", async () => {
    const { context, phone } = await startRoundOnPhone();
    phone.startCall();
    await phone.advanceSec(1);

    stopRound(context);
    phone.endCall();
    await phone.advanceSec(1);

    expect(phone.runningPlayers).toHaveLength(0);
  });
});

it("pauses when another app starts its music", async () => {
  const { phone, getView } = await startRoundOnPhone();
  phone.startOtherMusicApp();
  await phone.advanceSec(1);
  expect(getView().pauseReason).toBe("interruption");
});

if (Platform.OS === "ios") {
  describe("on iOS", () => {
    it("stays paused on a tap during a call, when play() throws", async () => {
      const { context, phone, getView } = await startRoundOnPhone();
      phone.startCall();
      await phone.advanceSec(1);

      toggleRoundPause(context);
      await phone.advanceSec(1);

      expect(getView().pauseReason).toBe("interruption");
    });

    it("starts no round during a call", async () => {
      const { context, phone, template, getView } = await launchOnPhone();
      phone.startCall();

      await expect(startRound(context, template.id)).rejects.toThrow();

      expect(getView()).toBeNull();
    });

    it("names the call as the cause of a refused start", async () => {
      const { context, phone, template } = await launchOnPhone();
      phone.startCall();

      const text = await startRound(context, template.id).catch(describeError);

      expect(text).toMatch(/^Music can't play during a call/);
    });

    it.each([10, 33])(
      "pauses when headphones are unplugged at %d s",
      async (timeSec) => {
        const { phone, getView } = await startRoundOnPhone({}, timeSec);
        phone.unplugHeadphones();
        await phone.advanceSec(1);
        expect(getView().pauseReason).toBe("interruption");
      },
    );
  });
} else {
  describe("on Android", () => {
    it("resumes on a tap during a call and continues after it", async () => {
      const { context, phone, getAudibleIds } = await startRoundOnPhone();
      phone.startCall();
      await phone.advanceSec(1);

      toggleRoundPause(context);
      await phone.advanceSec(1);
      phone.endCall();
      await phone.advanceSec(1);

      expect(getAudibleIds()).toEqual(["waltz"]);
    });

    it("keeps the countdown with the music when headphones are unplugged", async () => {
      const app = await startRoundOnPhone();

      app.phone.unplugHeadphones();
      await app.phone.advanceSec(10);

      expect(app.getAudibleIds()).toEqual(["waltz"]);
      expect(app.getDisplayedSec()).toBe(20);
    });
  });
}
