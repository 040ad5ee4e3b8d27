import { tracksByIdAtom } from "@/lib/library/track-store";
import { roundSummaryAtom } from "@/lib/playback/round-atoms";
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
import { buildTracks, TANGO, WALTZ } from "@/test/support/playback";

describe("a round", () => {
  it("sounds with the ringer switched off", async () => {
    const { phone, getAudibleIds } = await startRoundOnPhone();
    phone.isRingerSilenced = true;
    expect(getAudibleIds()).toEqual(["waltz"]);
  });

  it("starts exactly at the skip position", async () => {
    const { phone } = await startRoundOnPhone({
      template: { skipStart: true },
    });
    expect(phone.audiblePlayers[0].positionSec).toBeCloseTo(9, 0);
  });

  it("changes the rate and keeps the pitch", async () => {
    const { phone } = await startRoundOnPhone({
      tracks: [{ ...WALTZ, bpm: 75, bpmSource: "tag" }],
    });
    expect(phone.audiblePlayers).toMatchObject([
      { rate: 1.08, isPitchCorrected: true },
    ]);
  });

  it("evens out two tracks although volume is limited to 1", async () => {
    const { phone } = await startRoundOnPhone({
      tracks: [
        { ...WALTZ, measuredLoudnessDb: -19 },
        { ...TANGO, measuredLoudnessDb: -9 },
      ],
    });
    const quietTrackVolume = phone.audiblePlayers[0].outputVolume;

    await phone.advanceSec(40);

    const volumeRatio = phone.audiblePlayers[0].outputVolume / quietTrackVolume;
    expect(20 * Math.log10(volumeRatio)).toBeCloseTo(-10);
  });

  it("plays every signal in full, from one player", async () => {
    const { listSounds } = await startRoundOnPhone(
      { template: { signals: { danceWarnSec: 5, breakWarnSec: 3 } } },
      71,
    );
    const signals = listSounds().filter(({ id }) => id === "signal");

    const startTimesSec = signals.map(({ startMs }) => startMs / 1000);
    expect(startTimesSec.map(Math.round)).toEqual([25, 37, 65]);
    for (const { startMs, endMs } of signals) {
      expect(endMs - startMs).toBeCloseTo(500, -2);
    }
  });

  it("plays a signal in full after one that a call cut off", async () => {
    const { context, phone } = await startRoundOnPhone(
      { template: { signals: { danceWarnSec: 5, breakWarnSec: 3 } } },
      25.4,
    );
    await phone.simulateCall(5);

    toggleRoundPause(context);
    await phone.advanceSec(13);

    const { startMs, endMs } = phone.sounds.at(-1);
    expect(endMs - startMs).toBeCloseTo(500, -2);
  });

  it("chains on the one finish event of a short track", async () => {
    const tracks = buildTracks("short", 2, { durationSec: 20 });
    const { getView, listSounds } = await startRoundOnPhone({ tracks }, 22);

    const playedIds = listSounds().map(({ id }) => id);
    expect(playedIds.sort()).toEqual(["short-1", "short-2"]);
    expect(getView().pauseReason).toBeNull();
  });

  it("skips a corrupt file and marks it missing", async () => {
    const app = await launchOnPhone({ tracks: buildTracks("waltz", 2) });
    app.corruptFile("waltz-1");

    await startRound(app.context, app.template.id);
    await app.phone.advanceSec(1);
    swipeRound(app.context);
    await app.phone.advanceSec(1);

    const tracksById = app.context.store.get(tracksByIdAtom);
    expect(app.getAudibleIds()).toEqual(["waltz-2"]);
    expect(tracksById.get("waltz-1").isMissing).toBe(true);
  });

  it("pauses on an error in mid-play and resumes at that position", async () => {
    const { context, phone, getView } = await startRoundOnPhone({}, 10);
    phone.audiblePlayers[0].failPlayback();
    await phone.advanceSec(3);
    expect(getView().pauseReason).toBe("playerError");

    toggleRoundPause(context);
    await phone.advanceSec(1);

    expect(phone.audiblePlayers[0].positionSec).toBeCloseTo(11, 0);
  });

  it("does not take a late status of its own pause for a call", async () => {
    const { context, phone, getView } = await startRoundOnPhone();
    phone.eventLatencyMs = 300;

    toggleRoundPause(context);
    await phone.advanceSec(0.1);
    toggleRoundPause(context);
    await phone.advanceSec(1);

    expect(getView().pauseReason).toBeNull();
  });

  it("plays only the last track after quick swipes", async () => {
    const app = await startRoundOnPhone({ tracks: buildTracks("waltz", 6) });

    for (let count = 0; count < 4; count++) {
      swipeRound(app.context);
      await app.phone.advanceSec(0.03);
    }
    await app.phone.advanceSec(1);

    expect(app.listSounds()).toHaveLength(2);
    expect(app.getAudibleIds()).toEqual([app.getView().track.id]);
  });

  it("is silent after a stop during a load", async () => {
    const { context, phone } = await startRoundOnPhone({}, 0.02);

    stopRound(context);
    await phone.advanceSec(1);

    expect(phone.sounds).toEqual([]);
    expect(phone.runningPlayers).toHaveLength(0);
  });

  it("leaves only the paused keep-alive player at its end", async () => {
    const { context, phone } = await startRoundOnPhone(
      { template: { signals: { danceWarnSec: 5, breakWarnSec: null } } },
      71,
    );
    expect(context.store.get(roundSummaryAtom).danceCount).toBe(2);
    expect(phone.players).toMatchObject([{ loop: true, isRunning: false }]);
  });
});
