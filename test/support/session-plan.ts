import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import {
  createSessionPlan,
  type SessionPhase,
  type SessionPlan,
} from "@/lib/playback/session/plan";

/** Builds a 60 s Waltz that plays from the pool "waltz". */
export function buildSessionPhase(
  overrides: Partial<SessionPhase> = {},
): SessionPhase {
  return {
    kind: "dance",
    durationSec: 60,
    lengthMode: "fixed",
    danceId: "standard-waltz",
    poolId: "waltz",
    repeatsTrack: false,
    signalSec: null,
    announcement: null,
    ...overrides,
  };
}

export function buildSessionPlan(overrides: Partial<SessionPlan> = {}) {
  return createSessionPlan({
    phases: [buildSessionPhase()],
    tracksByPoolId: {},
    recentTrackIds: new Set(),
    dances: DEFAULT_DANCES,
    autoTempo: true,
    skipStart: false,
    normalizeLoudness: true,
    ...overrides,
  });
}
