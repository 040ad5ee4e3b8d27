import {
  playPreview,
  previewStateAtom,
  seekPreview,
} from "@/lib/playback/preview-player";
import { startRound } from "@/lib/playback/round-controls";
import { launchOnPhone } from "@/test/support/phone-playback";

async function startPreviewOnPhone(startSec?: number) {
  const app = await launchOnPhone();
  await playPreview(app.context, "tango", startSec);
  await app.phone.advanceSec(1);
  return { ...app, getState: () => app.context.store.get(previewStateAtom) };
}

describe("the preview", () => {
  it("continues from a new position", async () => {
    const { context, phone } = await startPreviewOnPhone();

    seekPreview(context, "tango", 62);
    await phone.advanceSec(1);

    expect(phone.audiblePlayers[0].positionSec).toBeCloseTo(63, 0);
  });

  it("does not start again when it rewinds at its end", async () => {
    const { phone, getState } = await startPreviewOnPhone(178);
    await phone.advanceSec(3);
    expect(getState().isPlaying).toBe(false);
    expect(phone.sounds).toHaveLength(1);
  });

  it("stays paused after a call", async () => {
    const { phone, getState } = await startPreviewOnPhone();
    await phone.simulateCall(5);
    expect(getState().isPlaying).toBe(false);
    expect(phone.runningPlayers).toHaveLength(0);
  });

  it("pauses for a call that follows a seek", async () => {
    const { context, phone } = await startPreviewOnPhone();
    seekPreview(context, "tango", 62);
    await phone.advanceSec(1);

    phone.startCall();
    await phone.advanceSec(1);

    expect(phone.runningPlayers).toHaveLength(0);
  });

  it("is stopped by a round", async () => {
    const app = await startPreviewOnPhone();
    await startRound(app.context, app.template.id);
    await app.phone.advanceSec(1);
    expect(app.getAudibleIds()).toEqual(["waltz"]);
  });
});
