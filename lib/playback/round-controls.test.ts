import { unlockedScopesAtom } from "@/lib/lock/lock-guard";
import { roundSummaryAtom } from "@/lib/playback/round-atoms";
import {
  cancelRoundStop,
  dismissRoundSummary,
  extendBreak,
  requestRoundStop,
  restartDance,
  skipToNextDance,
  startNextDance,
  startRound,
  stepRoundTempo,
  stopRound,
  swipeRound,
  toggleRoundPause,
} from "@/lib/playback/round-controls";
import { findTemplate } from "@/lib/rounds/template-store";
import { buildTemplate } from "@/test/support/builders";
import {
  advancePlayback,
  buildTracks,
  installFakeTimers,
  startTestRound,
  TANGO,
  WALTZ,
} from "@/test/support/playback";
import { createTestContext } from "@/test/support/test-context";

installFakeTimers();

describe("start", () => {
  it("starts one round on a double call", async () => {
    const template = buildTemplate({ danceIds: ["standard-waltz"] });
    const context = await createTestContext({
      tracks: [WALTZ],
      templates: [template],
    });

    await Promise.all([
      startRound(context, template.id),
      startRound(context, template.id),
    ]);
    await advancePlayback(0);

    const { players } = context.services.audioSystem;
    expect(players.filter((player) => player.uri !== null)).toHaveLength(1);
  });

  it("rejects a deleted template", async () => {
    await expect(
      startRound(await createTestContext(), "unknown"),
    ).rejects.toThrow("This round has been deleted.");
  });

  it("activates the audio session", async () => {
    const { audio } = await startTestRound();

    expect(audio.isSessionActive).toBe(true);
  });

  it("records the template's use", async () => {
    const { context, template } = await startTestRound();

    expect(findTemplate(context.store, template.id)?.lastUsedAt).toBe(
      new Date().toISOString(),
    );
  });

  it("ends an unlock", async () => {
    const { context } = await startTestRound({
      prepare: ({ store }) => store.set(unlockedScopesAtom, ["settings"]),
    });

    expect(context.store.get(unlockedScopesAtom)).toEqual([]);
  });

  it("replaces the summary when the round is started again", async () => {
    const { context, template, audio } = await startTestRound();
    await advancePlayback(70);

    await startRound(context, template.id);
    await advancePlayback(0);

    expect(context.store.get(roundSummaryAtom)).toBeNull();
    expect(audio.getSoundingTrackId()).toBe("waltz");
  });
});

describe("Start next dance", () => {
  async function startWaitingRound() {
    const round = await startTestRound({ template: { competitionMode: true } });
    await advancePlayback(32);
    return round;
  }

  it("ends the wait", async () => {
    const { context, audio } = await startWaitingRound();

    startNextDance(context);

    expect(audio.getSoundingTrackId()).toBe("tango");
  });

  it("acts once on a double tap, wherever the second tap lands", async () => {
    const { context, audio } = await startWaitingRound();

    startNextDance(context);
    await advancePlayback(0.2);
    startNextDance(context);
    toggleRoundPause(context);

    expect(audio.getSoundingTrackId()).toBe("tango");
  });
});

describe("while paused", () => {
  async function startPausedRound(timeSec: number) {
    const round = await startTestRound({ template: { roundCount: 2 } });
    await advancePlayback(timeSec);
    toggleRoundPause(round.context);
    return round;
  }

  it("Restart dance plays the same track from the start", async () => {
    const { context, audio, getDisplayedSec } = await startPausedRound(12);

    restartDance(context);
    await advancePlayback(1);

    expect([audio.getSoundingTrackId(), getDisplayedSec()]).toEqual([
      "waltz",
      29,
    ]);
    expect(audio.getSoundingPlayer()?.getPositionSec()).toBe(1);
  });

  it("Next dance plays the next dance without a break", async () => {
    const { context, audio } = await startPausedRound(12);

    skipToNextDance(context);

    expect(audio.getSoundingTrackId()).toBe("tango");
  });

  it("Next dance skips one dance on a double tap", async () => {
    const { context, getView } = await startPausedRound(12);

    skipToNextDance(context);
    skipToNextDance(context);

    expect(getView()?.phase.dance.danceId).toBe("standard-tango");
  });
});

describe("15 s more", () => {
  it("extends a break", async () => {
    const { context, getDisplayedSec } = await startTestRound();
    await advancePlayback(32);

    extendBreak(context);

    expect(getDisplayedSec()).toBe(23);
  });

  it("does not extend a dance", async () => {
    const { context, getDisplayedSec } = await startTestRound();

    extendBreak(context);

    expect(getDisplayedSec()).toBe(30);
  });
});

describe("manual tempo", () => {
  it("steps by 1% from the auto rate", async () => {
    const { context, audio } = await startTestRound({
      tracks: [{ ...WALTZ, bpm: 70 }],
    });

    stepRoundTempo(context, 1);

    expect(audio.getSoundingPlayer()?.rate).toBeCloseTo(1.09);
  });

  it.each([
    [1, 1.25],
    [-1, 0.75],
  ] as const)(
    "in direction %d stops at %d",
    async (direction, expectedRate) => {
      const { context, audio } = await startTestRound();

      for (let stepIndex = 0; stepIndex < 40; stepIndex++) {
        stepRoundTempo(context, direction);
      }

      expect(audio.getSoundingPlayer()?.rate).toBeCloseTo(expectedRate);
    },
  );

  it("carries over to a swiped-in track", async () => {
    const { context, audio } = await startTestRound({
      tracks: buildTracks("waltz", 2),
    });
    stepRoundTempo(context, -1);

    swipeRound(context);
    await advancePlayback(0);

    expect(audio.getSoundingPlayer()?.rate).toBeCloseTo(0.99);
  });

  it("ends with the dance", async () => {
    const { context, audio } = await startTestRound({ tracks: [WALTZ, TANGO] });
    stepRoundTempo(context, -1);

    await advancePlayback(41);

    expect(audio.getSoundingPlayer()?.rate).toBe(1);
  });
});

describe("stop", () => {
  it("pauses during the confirmation", async () => {
    const { context, audio, getView } = await startTestRound();

    requestRoundStop(context);

    expect([getView()?.pauseReason, audio.getSoundingPlayer()]).toEqual([
      "stopConfirmation",
      null,
    ]);
  });

  it("resumes when the confirmation is cancelled", async () => {
    const { context, audio } = await startTestRound();
    requestRoundStop(context);

    cancelRoundStop(context);

    expect(audio.getSoundingTrackId()).toBe("waltz");
  });

  it("keeps an earlier pause when the confirmation is cancelled", async () => {
    const { context, getView } = await startTestRound();
    await advancePlayback(1);
    toggleRoundPause(context);
    requestRoundStop(context);

    cancelRoundStop(context);

    expect(getView()?.pauseReason).toBe("user");
  });

  it("ends the round without a summary", async () => {
    const { context, audio, getView } = await startTestRound();

    stopRound(context);

    expect(getView()).toBeNull();
    expect(context.store.get(roundSummaryAtom)).toBeNull();
    expect(audio.getSoundingPlayer()).toBeNull();
  });
});

it("dismisses the summary", async () => {
  const { context } = await startTestRound();
  await advancePlayback(70);

  dismissRoundSummary(context);

  expect(context.store.get(roundSummaryAtom)).toBeNull();
});
