import { tracksByIdAtom, updateTracks } from "@/lib/library/track-store";
import { messageAtom } from "@/lib/messages";
import { isAudioPlayingAtom } from "@/lib/playback/audio-ownership";
import { endlessViewAtom } from "@/lib/playback/endless-atoms";
import { startEndless } from "@/lib/playback/endless-controls";
import {
  pausePreview,
  playPreview,
  previewPositionSecAtom,
  previewStateAtom,
  seekPreview,
  setPreviewGainCorrection,
  stopPreview,
} from "@/lib/playback/preview-player";
import { playSignalPreview } from "@/lib/playback/signal-player";
import {
  advancePlayback,
  installFakeTimers,
  TANGO,
  WALTZ,
} from "@/test/support/playback";
import { createTestContext } from "@/test/support/test-context";

installFakeTimers();

async function launchApp() {
  const context = await createTestContext({ tracks: [WALTZ, TANGO] });
  return { context, store: context.store, audio: context.services.audioSystem };
}

async function startPreview(startSec?: number) {
  const app = await launchApp();
  await playPreview(app.context, "waltz", startSec);
  await advancePlayback(0);
  return app;
}

it("plays with 6 dB of headroom", async () => {
  const { audio } = await startPreview();

  expect(audio.getSoundingPlayer()?.volume).toBeCloseTo(0.501, 3);
});

it("publishes the position", async () => {
  const { store } = await startPreview(30);

  await advancePlayback(2);

  expect(store.get(previewPositionSecAtom)).toBe(32);
});

it("resumes where it was paused", async () => {
  const { context, audio } = await startPreview();
  await advancePlayback(3);
  pausePreview(context);
  await advancePlayback(10);

  await playPreview(context, "waltz");

  expect(audio.getSoundingPlayer()?.getPositionSec()).toBe(3);
});

it("seeks while playing", async () => {
  const { context, audio } = await startPreview();

  seekPreview(context, "waltz", 90);

  expect(audio.getSoundingPlayer()?.getPositionSec()).toBe(90);
});

it("plays from a position that was set before the first play", async () => {
  const { context, audio } = await launchApp();
  seekPreview(context, "waltz", 90);

  await playPreview(context, "waltz");
  await advancePlayback(0);

  expect(audio.getSoundingPlayer()?.getPositionSec()).toBe(90);
});

it("makes an unsaved gain correction audible", async () => {
  const { context, audio } = await startPreview();

  setPreviewGainCorrection(context, 6);

  expect(audio.getSoundingPlayer()?.volume).toBe(1);
});

it("lets a saved gain correction replace an unsaved one", async () => {
  const { context, audio } = await startPreview();
  setPreviewGainCorrection(context, 6);

  await updateTracks(context, ["waltz"], (track) => ({
    ...track,
    gainCorrectionDb: -6,
  }));

  expect(audio.getSoundingPlayer()?.volume).toBeCloseTo(0.251, 3);
});

it("rewinds and pauses at the end of the track", async () => {
  const { store } = await startPreview(178);

  await advancePlayback(3);

  expect([
    store.get(previewStateAtom)?.isPlaying,
    store.get(previewPositionSecAtom),
  ]).toEqual([false, 0]);
});

it("stays paused after a call", async () => {
  const { store, audio } = await startPreview();
  audio.beginCall();
  await advancePlayback(1);

  audio.endCall();
  await advancePlayback(0);

  expect([
    store.get(previewStateAtom)?.isPlaying,
    audio.getSoundingPlayer(),
  ]).toEqual([false, null]);
});

it("marks an absent file missing and says so", async () => {
  const { context, store } = await launchApp();
  context.services.fileStore.files.clear();

  await playPreview(context, "waltz");
  await advancePlayback(0);

  expect(store.get(tracksByIdAtom).get("waltz")?.isMissing).toBe(true);
  expect(store.get(messageAtom)?.text).toContain("missing");
});

describe("a load that times out", () => {
  async function exceedLoadTimeout() {
    const app = await launchApp();
    app.audio.loadDelayMs = 60_000;
    await playPreview(app.context, "waltz");
    await advancePlayback(8);
    return app;
  }

  it("stops the preview and says so", async () => {
    const { store } = await exceedLoadTimeout();

    expect(store.get(previewStateAtom)).toBeNull();
    expect(store.get(messageAtom)?.text).toContain("too long to load");
  });

  it("does not mark the track missing", async () => {
    const { store } = await exceedLoadTimeout();

    expect(store.get(tracksByIdAtom).get("waltz")?.isMissing).toBe(false);
  });
});

it("continues past the load timeout once it has loaded", async () => {
  const { audio } = await startPreview();

  await advancePlayback(20);

  expect(audio.getSoundingTrackId()).toBe("waltz");
});

it("stops when its track is deleted", async () => {
  const { store, audio } = await startPreview();

  store.set(tracksByIdAtom, new Map());

  expect(audio.getUnreleasedPlayers()).toEqual([]);
});

it("stays silent when it is stopped during its start", async () => {
  const { context, store, audio } = await launchApp();

  const start = playPreview(context, "waltz");
  stopPreview(context);
  await start;
  await advancePlayback(1);

  expect([audio.getUnreleasedPlayers(), store.get(isAudioPlayingAtom)]).toEqual(
    [[], false],
  );
});

it("replaces the preview of another track", async () => {
  const { context, audio } = await startPreview();

  await playPreview(context, "tango");
  await advancePlayback(0);

  expect(audio.getSoundingTrackId()).toBe("tango");
});

it("is stopped by the Endless Player", async () => {
  const { context, store, audio } = await startPreview();

  await startEndless(context, {
    kind: "track",
    trackId: "tango",
    autoTempo: false,
  });
  await advancePlayback(0);

  expect([store.get(previewStateAtom), audio.getSoundingTrackId()]).toEqual([
    null,
    "tango",
  ]);
});

it("stops the Endless Player", async () => {
  const { context, store, audio } = await launchApp();
  await startEndless(context, {
    kind: "track",
    trackId: "tango",
    autoTempo: false,
  });
  await advancePlayback(1);

  await playPreview(context, "waltz");
  await advancePlayback(0);

  expect([store.get(endlessViewAtom), audio.getSoundingTrackId()]).toEqual([
    null,
    "waltz",
  ]);
});

it("plays a signal preview once and releases its player", async () => {
  const { context, audio } = await launchApp();

  await playSignalPreview(context, "woodblock");
  await advancePlayback(1);

  expect(audio.playedSignals).toMatchObject([{ sound: "woodblock" }]);
  expect(audio.getUnreleasedPlayers()).toEqual([]);
});
