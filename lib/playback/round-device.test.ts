import { isAudioPlayingAtom } from "@/lib/playback/audio-ownership";
import { roundSummaryAtom } from "@/lib/playback/round-atoms";
import {
  startRound,
  stopRound,
  toggleRoundPause,
} from "@/lib/playback/round-controls";
import { getStyleDanceIds } from "@/lib/dances/catalog";
import {
  buildRoundSchedule,
  computeScheduleDurationSec,
} from "@/lib/rounds/schedule";
import {
  advancePlayback,
  buildTracks,
  installFakeTimers,
  startTestRound,
} from "@/test/support/playback";
import type { TestContext } from "@/test/support/test-context";

installFakeTimers();

/** Like Android in the background: only status events arrive. */
function freezeTimers({ services }: TestContext) {
  services.clock.startInterval = () => () => undefined;
}

describe("in the background", () => {
  it("continues through a silent break without JavaScript timers", async () => {
    const { audio } = await startTestRound({ prepare: freezeTimers });

    await advancePlayback(40);

    expect(audio.getSoundingTrackId()).toBe("tango");
  });

  it("pauses where it was after a gap of over 5 s between ticks", async () => {
    const { getView, getDisplayedSec } = await startTestRound({
      prepare(context) {
        freezeTimers(context);
        context.services.audioSystem.statusIntervalMs = 5100;
      },
    });

    await advancePlayback(6);

    expect([getView()?.pauseReason, getDisplayedSec()]).toEqual([
      "suspension",
      30,
    ]);
  });

  it("stops the keep-alive player on pause", async () => {
    const { context, audio } = await startTestRound();
    await advancePlayback(1);

    toggleRoundPause(context);

    expect(audio.players.filter((player) => player.isPlaying)).toEqual([]);
  });
});

it("continues with the timer alone when the keep-alive player fails", async () => {
  const { audio } = await startTestRound();

  audio.getLockScreenPlayer()?.fail();
  await advancePlayback(40);

  expect(audio.getSoundingTrackId()).toBe("tango");
});

describe("the lock screen", () => {
  it.each([
    [1, { title: "Waltz", subtitle: "waltz" }],
    [31, { title: "Next: Tango", subtitle: "Test final" }],
    [71, { title: "Final Six", subtitle: "Not playing" }],
  ])("at %d s shows %j", async (timeSec, expectedMetadata) => {
    const { audio } = await startTestRound();

    await advancePlayback(timeSec);

    expect(audio.getLockScreenPlayer()?.lockScreenMetadata).toEqual(
      expectedMetadata,
    );
  });

  it("stays with one player across rounds", async () => {
    const { context, audio, template } = await startTestRound();
    stopRound(context);

    await startRound(context, template.id);
    await advancePlayback(0);

    expect(
      audio.players.filter((player) => player.lockScreenMetadata),
    ).toHaveLength(1);
  });

  it("pauses the round with its pause button", async () => {
    const { audio } = await startTestRound();

    audio.getLockScreenPlayer()?.setPlaying(false);
    await advancePlayback(0);

    expect(audio.getSoundingPlayer()).toBeNull();
  });

  it("does not resume with its play button", async () => {
    const { audio } = await startTestRound();
    audio.getLockScreenPlayer()?.setPlaying(false);
    await advancePlayback(1);

    audio.getLockScreenPlayer()?.setPlaying(true);
    await advancePlayback(0);

    expect(audio.players.filter((player) => player.isPlaying)).toEqual([]);
  });
});

describe("a call", () => {
  async function startInterruptedRound(timeSec: number) {
    const round = await startTestRound();
    await advancePlayback(timeSec);
    round.audio.beginCall();
    await advancePlayback(20);
    return round;
  }

  it.each([
    ["a dance", 5, 25],
    ["a silent break", 33, 7],
  ])("pauses %s", async (_, timeSec, expectedSec) => {
    const { getView, getDisplayedSec } = await startInterruptedRound(timeSec);

    expect([getView()?.pauseReason, getDisplayedSec()]).toEqual([
      "interruption",
      expectedSec,
    ]);
  });

  it("keeps the system's own resume inaudible", async () => {
    const { audio } = await startInterruptedRound(5);

    audio.endCall();

    expect(audio.getSoundingPlayer()?.volume).toBe(0);
  });

  it("undoes the system's own resume", async () => {
    const { audio } = await startInterruptedRound(5);

    audio.endCall();
    await advancePlayback(0);

    expect(audio.players.filter((player) => player.isPlaying)).toEqual([]);
  });

  it("stays paused on a tap while the call lasts", async () => {
    const { context, getView } = await startInterruptedRound(5);

    toggleRoundPause(context);

    expect(getView()?.pauseReason).toBe("interruption");
  });

  it("resumes at full volume on a tap after the call", async () => {
    const { context, audio } = await startInterruptedRound(5);
    audio.endCall();
    await advancePlayback(1);

    toggleRoundPause(context);
    await advancePlayback(1);

    expect(audio.getSoundingPlayer()?.volume).toBe(1);
  });
});

it("keeps the screen awake until the round ends", async () => {
  const { context } = await startTestRound();

  await advancePlayback(70);

  expect(context.services.display.setKeepAwake.mock.calls).toEqual([
    [true],
    [false],
  ]);
});

it("reports audio as playing until the round ends, breaks included", async () => {
  const { context } = await startTestRound();

  await advancePlayback(35);
  const isPlayingInBreak = context.store.get(isAudioPlayingAtom);
  await advancePlayback(35);

  expect([isPlayingInBreak, context.store.get(isAudioPlayingAtom)]).toEqual([
    true,
    false,
  ]);
});

it("ends the longest schedule without drift or a leaked player", async () => {
  // Far coarser than real ticks, and no divisor of any phase's length.
  const tickIntervalMs = 4703;
  const danceIds = [
    ...getStyleDanceIds("standard"),
    ...getStyleDanceIds("latin"),
  ];
  const breakTracks = buildTracks("break", 2);
  const { context, audio, template } = await startTestRound({
    tracks: [
      ...breakTracks,
      ...danceIds.flatMap((danceId) =>
        buildTracks(danceId, 3, { danceId, durationSec: 300 }),
      ),
    ],
    template: {
      danceIds,
      danceLengthSec: 240,
      breakLengthSec: 120,
      roundCount: 10,
      heatCount: 6,
      roundRestSec: 600,
      leadInSec: 30,
      breakTrackIds: breakTracks.map(({ id }) => id),
      signals: { danceWarnSec: 10, breakWarnSec: 10 },
    },
    prepare(testContext) {
      freezeTimers(testContext);
      testContext.services.audioSystem.statusIntervalMs = tickIntervalMs;
      // Writing 62 hours of log checkpoints would take most of the test's time.
      testContext.database.runTransaction = async () => undefined;
    },
  });
  const durationSec = computeScheduleDurationSec(buildRoundSchedule(template));

  await advancePlayback(durationSec + 5, tickIntervalMs);

  const tickCount = Math.ceil((durationSec * 1000) / tickIntervalMs);
  expect(context.store.get(roundSummaryAtom)).toMatchObject({
    danceCount: 600,
    dancedSec: 600 * 240,
    totalSec: (tickCount * tickIntervalMs) / 1000,
  });
  expect(audio.getUnreleasedPlayers()).toMatchObject([
    { source: { kind: "silence" }, isPlaying: false },
  ]);
  expect(jest.getTimerCount()).toBe(0);
});
