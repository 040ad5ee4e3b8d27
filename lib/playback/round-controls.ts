/** What the screens call. Each control does nothing when no round is running. */
import { atom } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import { ensureLibraryLoaded } from "@/lib/library/track-store";
import { endUnlock } from "@/lib/lock/lock-guard";
import { showError } from "@/lib/messages";
import { roundSummaryAtom, roundViewAtom } from "@/lib/playback/round-atoms";
import { createRoundObserver } from "@/lib/playback/round-observer";
import { createRoundPlan } from "@/lib/playback/round-plan";
import { SessionRunner } from "@/lib/playback/session/runner";
import type { SessionAction } from "@/lib/playback/session/state";
import { buildRoundSchedule } from "@/lib/rounds/schedule";
import { markTemplateUsed } from "@/lib/rounds/template-actions";
import { getExistingTemplate } from "@/lib/rounds/template-store";

const roundRunnerAtom = atom<SessionRunner | null>(null);

/**
 * Resolves once `roundViewAtom` is set. A round of the same template that is in
 * progress continues, so a double tap starts one round. Any other playback stops.
 */
export async function startRound(
  context: AppContext,
  templateId: string,
): Promise<void> {
  const { services, store } = context;
  await Promise.all([
    ensureLibraryLoaded(context),
    services.audioSystem.activateSession(),
  ]);
  if (store.get(roundViewAtom)?.template.id === templateId) {
    return;
  }
  const template = getExistingTemplate(store, templateId);
  const round = { template, schedule: buildRoundSchedule(template) };
  const runner = new SessionRunner(
    context,
    createRoundPlan(store, round),
    createRoundObserver(context, round),
  );
  store.set(roundRunnerAtom, runner);
  runner.start();
  dismissRoundSummary(context);
  endUnlock(store);
  markTemplateUsed(context, templateId).catch((error: unknown) =>
    showError(store, error),
  );
}

function dispatchAction({ store }: AppContext, action: SessionAction): void {
  store.get(roundRunnerAtom)?.dispatch(action);
}

/** The screen tap. Ignored for 500 ms after a button that starts the music. */
export function toggleRoundPause(context: AppContext): void {
  dispatchAction(context, { type: "togglePause" });
}

/** Another track in a dance, the next dance in a timed break, nothing in a wait. */
export function swipeRound(context: AppContext): void {
  dispatchAction(context, { type: "swipe" });
}

/** Ends a wait in competition mode, paused or not. */
export function startNextDance(context: AppContext): void {
  dispatchAction(context, { type: "startNextDance" });
}

/** Applies to a paused dance: plays it again from the start. */
export function restartDance(context: AppContext): void {
  dispatchAction(context, { type: "restartDance" });
}

/** Applies while paused with a `nextDance`: plays that dance at once. */
export function skipToNextDance(context: AppContext): void {
  dispatchAction(context, { type: "skipToNextDance" });
}

/** Adds 15 s to a lead-in, break or rest. */
export function extendBreak(context: AppContext): void {
  dispatchAction(context, { type: "extendBreak" });
}

/** Changes the rate by 1% for the rest of the dance. */
export function stepRoundTempo(context: AppContext, direction: 1 | -1): void {
  dispatchAction(context, { type: "stepTempo", direction });
}

/** Pauses while the stop confirmation is open. */
export function requestRoundStop(context: AppContext): void {
  dispatchAction(context, { type: "pause", reason: "stopConfirmation" });
}

/** Resumes, unless the round was paused before `requestRoundStop`. */
export function cancelRoundStop(context: AppContext): void {
  dispatchAction(context, { type: "cancelStop" });
}

/** Logs the round as aborted. A failed log write shows in the message bar. */
export function stopRound(context: AppContext): void {
  dispatchAction(context, { type: "stop" });
}

export function dismissRoundSummary({ store }: AppContext): void {
  store.set(roundSummaryAtom, null);
}
