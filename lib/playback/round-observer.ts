import type { AppContext, AppStore } from "@/lib/app-context";
import { UserFacingError } from "@/lib/errors";
import { showError } from "@/lib/messages";
import { publishIfChanged } from "@/lib/playback/publish";
import {
  roundCountdownAtom,
  roundSummaryAtom,
  roundViewAtom,
  type RoundSummary,
} from "@/lib/playback/round-atoms";
import { RoundLog } from "@/lib/playback/round-log";
import type { Round } from "@/lib/playback/round-plan";
import {
  createRoundCountdown,
  createRoundMetadata,
  createRoundSummary,
  createRoundView,
} from "@/lib/playback/round-view";
import type { SessionObserver } from "@/lib/playback/session/runner";

/** Publishes a round's state to its atoms and to the log. */
export function createRoundObserver(
  context: AppContext,
  round: Round,
): SessionObserver {
  const { store } = context;
  const log = new RoundLog(context, round);
  return {
    createLockScreenMetadata: (state) => createRoundMetadata(round, state),
    onState(state) {
      log.recordState(state);
      if (state.status === "running") {
        const countdown = createRoundCountdown(state);
        publishIfChanged(store, roundCountdownAtom, countdown);
        publishIfChanged(store, roundViewAtom, createRoundView(round, state));
        return;
      }
      const summary =
        state.status === "completed" ? createRoundSummary(round, state) : null;
      // The summary comes first, so that a screen never finds both atoms empty.
      store.set(roundSummaryAtom, summary);
      store.set(roundViewAtom, null);
      void reportLogError(store, log, summary);
    },
  };
}

async function reportLogError(
  store: AppStore,
  log: RoundLog,
  summary: RoundSummary | null,
): Promise<void> {
  const logErrorMessage = await log.waitForErrorMessage();
  if (logErrorMessage === null) {
    return;
  }
  if (summary !== null && store.get(roundSummaryAtom) === summary) {
    store.set(roundSummaryAtom, { ...summary, logErrorMessage });
  } else {
    showError(store, new UserFacingError(logErrorMessage));
  }
}
