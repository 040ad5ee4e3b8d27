import type { Track } from "@/lib/library/track";
import { readLatestLogEntry } from "@/lib/log/log-store";
import {
  endlessPositionAtom,
  endlessViewAtom,
  type EndlessSelection,
} from "@/lib/playback/endless-atoms";
import {
  startEndless,
  stepEndlessTempo,
  stopEndless,
  swipeEndless,
  toggleEndlessPause,
} from "@/lib/playback/endless-controls";
import {
  advancePlayback,
  buildTracks,
  installFakeTimers,
  WALTZ,
} from "@/test/support/playback";
import { createTestContext } from "@/test/support/test-context";

installFakeTimers();

const WALTZES: EndlessSelection = {
  kind: "dance",
  danceId: "standard-waltz",
  autoTempo: false,
};
const SINGLE_TRACK: EndlessSelection = {
  kind: "track",
  trackId: "waltz",
  autoTempo: false,
};

async function startTestSession(
  selection: EndlessSelection,
  tracks: Track[] = [{ ...WALTZ, durationSec: 20 }],
) {
  const context = await createTestContext({ tracks });
  await startEndless(context, selection);
  await advancePlayback(0);
  const getView = () => context.store.get(endlessViewAtom);
  return { context, getView, audio: context.services.audioSystem };
}

it("plays every track of a dance, then continues", async () => {
  const { audio } = await startTestSession(
    WALTZES,
    buildTracks("waltz", 3, { durationSec: 10 }),
  );
  const trackIds = [];

  for (let trackIndex = 0; trackIndex < 6; trackIndex++) {
    trackIds.push(audio.getSoundingTrackId());
    await advancePlayback(10);
  }

  const expectedIds = ["waltz-1", "waltz-2", "waltz-3"];
  expect([trackIds.slice(0, 3).sort(), trackIds.slice(3).sort()]).toEqual([
    expectedIds,
    expectedIds,
  ]);
});

it("plays a track whole, without a fade", async () => {
  const { audio } = await startTestSession(WALTZES);

  await advancePlayback(19.9);

  expect(audio.getSoundingPlayer()?.getPositionSec()).toBeCloseTo(19.9);
  expect(audio.getSoundingPlayer()?.volume).toBe(1);
});

it.each([
  [true, 87 / 84],
  [false, 1],
])("with autoTempo %s plays at rate %d", async (autoTempo, expectedRate) => {
  const { audio } = await startTestSession({ ...WALTZES, autoTempo }, [
    { ...WALTZ, bpm: 84 },
  ]);

  expect(audio.getSoundingPlayer()?.rate).toBe(expectedRate);
});

it("plays International tracks for an American dance", async () => {
  const { audio } = await startTestSession({
    ...WALTZES,
    danceId: "smooth-waltz",
  });

  expect(audio.getSoundingTrackId()).toBe("waltz");
});

it("publishes the position in whole seconds", async () => {
  const { context } = await startTestSession(WALTZES);

  await advancePlayback(5.5);

  expect(context.store.get(endlessPositionAtom)).toEqual({
    positionSec: 5,
    remainingSec: 15,
    trackProgress: 0.25,
  });
});

it("pauses on a tap", async () => {
  const { context, audio } = await startTestSession(WALTZES);
  await advancePlayback(1);

  toggleEndlessPause(context);

  expect(audio.getSoundingPlayer()).toBeNull();
});

it("plays another track on a swipe", async () => {
  const { context, audio } = await startTestSession(
    WALTZES,
    buildTracks("waltz", 2),
  );
  const firstId = audio.getSoundingTrackId();

  swipeEndless(context);
  await advancePlayback(0);

  expect([firstId, audio.getSoundingTrackId()].sort()).toEqual([
    "waltz-1",
    "waltz-2",
  ]);
});

it("keeps a tempo step for the following tracks", async () => {
  const { context, audio } = await startTestSession(WALTZES);

  stepEndlessTempo(context, -1);
  await advancePlayback(25);

  expect(audio.getSoundingPlayer()?.rate).toBeCloseTo(0.99);
});

it("stops a single track at its end", async () => {
  const { audio, getView } = await startTestSession(SINGLE_TRACK);

  await advancePlayback(21);

  expect(getView()).toMatchObject({ hasEnded: true, track: { id: "waltz" } });
  expect(audio.players.filter((player) => player.isPlaying)).toEqual([]);
});

it("plays an ended track again", async () => {
  const { context, audio } = await startTestSession(SINGLE_TRACK);
  await advancePlayback(21);

  await startEndless(context, SINGLE_TRACK);
  await advancePlayback(0);

  expect(audio.getSoundingTrackId()).toBe("waltz");
});

it("plays a single track that has no dance", async () => {
  const { audio } = await startTestSession(
    { ...SINGLE_TRACK, autoTempo: true },
    [{ ...WALTZ, danceId: null, bpm: 84 }],
  );

  expect(audio.getSoundingPlayer()?.rate).toBe(1);
});

it("continues when the same selection is started twice", async () => {
  const { context, audio } = await startTestSession(WALTZES);
  const player = audio.getSoundingPlayer();

  await startEndless(context, { ...WALTZES });

  expect(audio.getSoundingPlayer()).toBe(player);
});

it("rejects a dance without tracks", async () => {
  await expect(startTestSession(WALTZES, [])).rejects.toThrow(
    "No music for Waltz",
  );
});

it("ends with a notice when every file is missing", async () => {
  const { getView } = await startTestSession(WALTZES, [
    { ...WALTZ, isMissing: true },
  ]);

  expect(getView()).toMatchObject({
    hasEnded: true,
    notice: "noMusic",
    track: null,
  });
});

it("stops without a log entry", async () => {
  const { context, audio, getView } = await startTestSession(WALTZES);
  await advancePlayback(5);

  stopEndless(context);

  expect([
    getView(),
    audio.getSoundingPlayer(),
    await readLatestLogEntry(context),
  ]).toEqual([null, null, null]);
});
