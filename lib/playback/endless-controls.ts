/** What the screens call. Each control does nothing when nothing is playing. */
import { atom } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import { ensureLibraryLoaded } from "@/lib/library/track-store";
import {
  endlessViewAtom,
  type EndlessSelection,
} from "@/lib/playback/endless-atoms";
import { createEndlessObserver } from "@/lib/playback/endless-observer";
import { createEndlessPlan } from "@/lib/playback/endless-plan";
import { haveEqualFields } from "@/lib/playback/publish";
import { SessionRunner } from "@/lib/playback/session/runner";

const endlessRunnerAtom = atom<SessionRunner | null>(null);

/**
 * Resolves once `endlessViewAtom` is set, and rejects with "No music for Tango"
 * for a dance without tracks. The same selection continues if it has not ended, so
 * a double tap starts once; if it has ended, it plays again.
 */
export async function startEndless(
  context: AppContext,
  selection: EndlessSelection,
): Promise<void> {
  const { services, store } = context;
  await Promise.all([
    ensureLibraryLoaded(context),
    services.audioSystem.activateSession(),
  ]);
  const view = store.get(endlessViewAtom);
  if (view && !view.hasEnded && haveEqualFields(view.selection, selection)) {
    return;
  }
  const runner = new SessionRunner(
    context,
    createEndlessPlan(store, selection),
    createEndlessObserver(store, selection),
  );
  store.set(endlessRunnerAtom, runner);
  runner.start();
}

/** The screen tap. Ignored for 500 ms after the start. */
export function toggleEndlessPause({ store }: AppContext): void {
  store.get(endlessRunnerAtom)?.dispatch({ type: "togglePause" });
}

/** Plays another track of the dance, or shows the notice "onlyTrack". */
export function swipeEndless({ store }: AppContext): void {
  store.get(endlessRunnerAtom)?.dispatch({ type: "swipe" });
}

/** Changes the rate by 1%, for later tracks too. */
export function stepEndlessTempo(
  { store }: AppContext,
  direction: 1 | -1,
): void {
  store.get(endlessRunnerAtom)?.dispatch({ type: "stepTempo", direction });
}

/** Also clears the view of a session that has ended. */
export function stopEndless({ store }: AppContext): void {
  store.get(endlessRunnerAtom)?.stop();
  store.set(endlessRunnerAtom, null);
  store.set(endlessViewAtom, null);
}
