import * as fc from "fast-check";

import {
  createSessionState,
  reduceSession,
} from "@/lib/playback/session/reducer";
import {
  getPhase,
  getRemainingMs,
  listCues,
  listPlays,
  type SessionAction,
  type SessionState,
} from "@/lib/playback/session/state";
import { buildTracks } from "@/test/support/playback";
import {
  buildSessionPhase,
  buildSessionPlan,
} from "@/test/support/session-plan";

const RUN_OPTIONS = { seed: 6, numRuns: 300 };

const planArbitrary = fc
  .record({
    waltzCount: fc.nat(5),
    pasoCount: fc.nat(3),
    breakKind: fc.constantFrom("break", "wait", null),
    lengthMode: fc.constantFrom("fixed", "secondHighlight", "wholeSong"),
  })
  .map(({ waltzCount, pasoCount, breakKind, lengthMode }) => {
    const waltz = buildSessionPhase({ durationSec: 30, signalSec: 10 });
    const paso = buildSessionPhase({
      durationSec: 30,
      lengthMode,
      danceId: "latin-paso-doble",
      poolId: "paso",
    });
    const breaks = breakKind
      ? [
          buildSessionPhase({
            kind: breakKind,
            durationSec: breakKind === "wait" ? Infinity : 5,
            danceId: null,
            poolId: "break",
            announcement: "Next.",
          }),
        ]
      : [];
    return buildSessionPlan({
      phases: [waltz, ...breaks, waltz, ...breaks, paso, ...breaks, waltz],
      tracksByPoolId: {
        waltz: buildTracks("waltz", waltzCount),
        paso: buildTracks("paso", pasoCount, {
          durationSec: 40,
          secondHighlightSec: 20,
        }),
        break: buildTracks("break", 2),
      },
    });
  });

type ActionFactory = (state: SessionState) => SessionAction;

const userActions: SessionAction[] = [
  { type: "togglePause" },
  { type: "pause", reason: "interruption" },
  { type: "pause", reason: "stopConfirmation" },
  { type: "cancelStop" },
  { type: "startNextDance" },
  { type: "skipToNextDance" },
  { type: "restartDance" },
  { type: "extendBreak" },
  { type: "stepTempo", direction: 1 },
  { type: "stepTempo", direction: -1 },
];

function createAction(...actions: SessionAction[]) {
  return fc.constantFrom(...actions).map(
    (action): ActionFactory =>
      () =>
        action,
  );
}

/** Addresses one of the latest cues, which may have been replaced already. */
function createCueAction(type: "cueLoaded" | "cueFinished" | "cueFailed") {
  return fc.nat(2).map((age): ActionFactory => (state) => ({
    type,
    cueId: state.cueCount - age,
  }));
}

const stepArbitrary = fc.record({
  delayMs: fc.integer({ min: 0, max: 5200 }),
  randomFraction: fc.nat(999).map((value) => value / 1000),
  getAction: fc.oneof(
    { weight: 40, arbitrary: createAction({ type: "tick" }) },
    { weight: 80, arbitrary: createAction(...userActions) },
    { weight: 20, arbitrary: createAction({ type: "swipe" }) },
    { weight: 1, arbitrary: createAction({ type: "stop" }) },
    { weight: 100, arbitrary: createCueAction("cueLoaded") },
    { weight: 10, arbitrary: createCueAction("cueFinished") },
    { weight: 3, arbitrary: createCueAction("cueFailed") },
  ),
});

/** Every state of a session under a random sequence of events. */
const statesArbitrary = fc
  .tuple(
    planArbitrary,
    fc.array(stepArbitrary, { maxLength: 200, size: "max" }),
  )
  .map(([plan, steps]) => {
    let nowMs = 0;
    let state = createSessionState(plan, { nowMs, randomFraction: 0.5 });
    return steps.map(({ delayMs, randomFraction, getAction }) => {
      nowMs += delayMs;
      state = reduceSession(state, {
        ...getAction(state),
        nowMs,
        randomFraction,
      });
      return state;
    });
  });

function assertForEachTransition(
  isValid: (state: SessionState, previous: SessionState) => boolean,
) {
  fc.assert(
    fc.property(statesArbitrary, (states) =>
      states.slice(1).every((state, index) => isValid(state, states[index])),
    ),
    RUN_OPTIONS,
  );
}

it("is tested with sequences that reach every status", () => {
  const statuses = fc
    .sample(statesArbitrary, RUN_OPTIONS)
    .map((states) => states.at(-1)?.status ?? "running");

  expect(new Set(statuses)).toEqual(
    new Set(["running", "completed", "aborted"]),
  );
});

it("never changes after its final status", () => {
  assertForEachTransition(
    (state, previous) => previous.status === "running" || state === previous,
  );
});

it("holds no cue and no open log item after its final status", () => {
  assertForEachTransition(
    (state) =>
      state.status === "running" ||
      (listCues(state).length === 0 && state.openPlay === null),
  );
});

it("never has a negative time", () => {
  assertForEachTransition(
    (state) =>
      state.elapsedMs >= 0 &&
      getRemainingMs(state) >= 0 &&
      listPlays(state).every(({ playedMs }) => playedMs >= 0),
  );
});

it("never goes back to an earlier phase", () => {
  assertForEachTransition(
    (state, previous) => state.phaseIndex >= previous.phaseIndex,
  );
});

it("never counts down while paused", () => {
  assertForEachTransition(
    (state, previous) =>
      previous.pauseReason === null ||
      state.phaseIndex !== previous.phaseIndex ||
      state.elapsedMs <= previous.elapsedMs,
  );
});

it("holds the countdown only while a load is pending", () => {
  assertForEachTransition(
    ({ status, isAwaitingMusic, cue }) =>
      status !== "running" || !isAwaitingMusic || cue?.isLoaded === false,
  );
});

it("plays only tracks of the phase's pool", () => {
  assertForEachTransition(
    (state) => state.cue?.track.id.startsWith(getPhase(state).poolId) ?? true,
  );
});

it("repeats no track before its pool is exhausted", () => {
  assertForEachTransition((state) =>
    Object.entries(state.tracksByPoolId).every(([poolId, tracks]) => {
      const playedIds = state.playedIdsByPoolId[poolId] ?? [];
      const playCounts = tracks.map(
        (track) => playedIds.filter((id) => id === track.id).length,
      );
      return Math.max(...playCounts) - Math.min(...playCounts) <= 1;
    }),
  );
});

it("never plays a track twice in a row when it has a choice", () => {
  assertForEachTransition((state) =>
    Object.entries(state.playedIdsByPoolId).every(
      ([poolId, ids]) =>
        state.tracksByPoolId[poolId].length <
          state.plan.tracksByPoolId[poolId].length ||
        state.tracksByPoolId[poolId].length === 1 ||
        ids.every((id, index) => id !== ids[index - 1]),
    ),
  );
});
