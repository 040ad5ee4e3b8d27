import { endlessViewAtom } from "@/lib/playback/endless-atoms";
import {
  startEndless,
  stopEndless,
  toggleEndlessPause,
} from "@/lib/playback/endless-controls";
import { launchOnPhone } from "@/test/support/phone-playback";
import { buildTracks } from "@/test/support/playback";

async function startEndlessOnPhone(
  selection: object = { kind: "dance", danceId: "standard-waltz" },
) {
  const app = await launchOnPhone({
    tracks: buildTracks("waltz", 3, { durationSec: 70 }),
  });
  await startEndless(app.context, { autoTempo: false, ...selection });
  await app.phone.advanceSec(1);
  return { ...app, getView: () => app.context.store.get(endlessViewAtom) };
}

describe("the Endless Player", () => {
  it("plays track after track with the screen locked", async () => {
    const { phone, listSounds } = await startEndlessOnPhone();

    phone.lockScreen();
    await phone.advanceSec(215);

    const endTimesSec = listSounds().map(({ endMs }) => endMs / 1000);
    expect(endTimesSec.map(Math.round)).toEqual([70, 140, 210, 216]);
  });

  it("stops at the end of a single track", async () => {
    const { phone, getView } = await startEndlessOnPhone({
      kind: "track",
      trackId: "waltz-1",
    });

    await phone.advanceSec(71);

    expect(getView()).toMatchObject({ hasEnded: true, pauseReason: null });
    expect(phone.runningPlayers).toHaveLength(0);
  });

  it("shows the dance and the track on the lock screen", async () => {
    const { phone, getView } = await startEndlessOnPhone();
    expect(phone.lockScreenMetadata).toEqual({
      title: "Waltz",
      artist: getView().track.title,
    });
  });

  it("pauses from the lock screen", async () => {
    const { phone, getView } = await startEndlessOnPhone();
    phone.lockScreen();

    phone.pressLockScreenButton("pause");
    await phone.advanceSec(1);

    expect(getView().pauseReason).toBe("interruption");
    expect(phone.runningPlayers).toHaveLength(0);
  });

  it("resumes after a call on a tap only", async () => {
    const { context, phone } = await startEndlessOnPhone();
    await phone.simulateCall(5);
    expect(phone.sounds).toHaveLength(1);

    toggleEndlessPause(context);

    expect(phone.audiblePlayers[0].positionSec).toBeCloseTo(1, 0);
  });

  it("leaves only the paused keep-alive player when stopped", async () => {
    const { context, phone } = await startEndlessOnPhone();
    stopEndless(context);
    expect(phone.players).toMatchObject([{ loop: true, isRunning: false }]);
  });
});
