/** Helpers for tests that play on Jest's fake timers. */
import { setImmediate as waitForRealImmediate } from "node:timers/promises";

import type { Track } from "@/lib/library/track";
import { roundCountdownAtom, roundViewAtom } from "@/lib/playback/round-atoms";
import { startRound } from "@/lib/playback/round-controls";
import type { RoundTemplate } from "@/lib/rounds/template";
import type { FakeServices } from "@/test/fakes/fake-services";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import {
  createTestContext,
  type StoredData,
  type TestContext,
} from "@/test/support/test-context";

/** Runs each test of the calling file on fresh fake timers. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
}

/**
 * Advances the fake timers and lets loads and writes settle after each step.
 * Much faster than `advanceTimersByTimeAsync`, which waits after every timer.
 */
export async function advancePlayback(durationSec: number, stepMs = 250) {
  let remainingMs = Math.round(durationSec * 1000);
  await waitForRealImmediate();
  while (remainingMs > 0) {
    jest.advanceTimersByTime(Math.min(stepMs, remainingMs));
    remainingMs -= stepMs;
    await waitForRealImmediate();
  }
}

/** Builds `count` tracks whose ids are `${prefix}-1`, `${prefix}-2` and so on. */
export function buildTracks(
  prefix: string,
  count: number,
  overrides: Partial<Track> = {},
) {
  return Array.from({ length: count }, (_, index) =>
    buildTrack({ id: `${prefix}-${index + 1}`, ...overrides }),
  );
}

export const WALTZ = buildTrack({ id: "waltz" });
export const TANGO = buildTrack({ id: "tango", danceId: "standard-tango" });

/** Builds a 30 s Waltz, a 10 s break and a 30 s Tango. */
export function buildTestTemplate(overrides: Partial<RoundTemplate> = {}) {
  return buildTemplate({
    name: "Test final",
    danceIds: ["standard-waltz", "standard-tango"],
    danceLengthSec: 30,
    breakLengthSec: 10,
    ...overrides,
  });
}

type RoundSetup = Omit<StoredData, "templates"> & {
  template?: Partial<RoundTemplate>;
  services?: FakeServices;
  /** Runs between the launch and the start. */
  prepare?(context: TestContext): unknown;
};

/** Starts the round of `buildTestTemplate`. */
export async function startTestRound(setup: RoundSetup = {}) {
  const template = buildTestTemplate(setup.template);
  const context = await createTestContext(
    { tracks: [WALTZ, TANGO], ...setup, templates: [template] },
    setup.services,
  );
  await setup.prepare?.(context);
  await startRound(context, template.id);
  await advancePlayback(0);
  return {
    context,
    template,
    audio: context.services.audioSystem,
    getView: () => context.store.get(roundViewAtom),
    getDisplayedSec: () => context.store.get(roundCountdownAtom).displayedSec,
  };
}
