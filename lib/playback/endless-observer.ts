import type { AppStore } from "@/lib/app-context";
import type { LockScreenMetadata } from "@/lib/audio-services";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import {
  endlessPositionAtom,
  endlessViewAtom,
  type EndlessPosition,
  type EndlessSelection,
  type EndlessView,
} from "@/lib/playback/endless-atoms";
import { publishIfChanged } from "@/lib/playback/publish";
import { getRate } from "@/lib/playback/session/dance-length";
import type { SessionObserver } from "@/lib/playback/session/runner";
import {
  getNotice,
  getPhase,
  type SessionState,
} from "@/lib/playback/session/state";

/** Publishes an Endless session's state to its atoms. */
export function createEndlessObserver(
  store: AppStore,
  selection: EndlessSelection,
): SessionObserver {
  return {
    createLockScreenMetadata,
    onState(state) {
      const view =
        state.status === "aborted" ? null : createView(selection, state);
      publishIfChanged(store, endlessPositionAtom, createPosition(state));
      publishIfChanged(store, endlessViewAtom, view);
    },
  };
}

function createView(
  selection: EndlessSelection,
  state: SessionState,
): EndlessView {
  return {
    selection,
    danceId: getPhase(state).danceId,
    hasEnded: state.status === "completed",
    pauseReason: state.pauseReason,
    track: (state.cue ?? state.closedPlays.at(-1))?.track ?? null,
    rate: getRate(state),
    notice: getNotice(state),
  };
}

function createPosition(state: SessionState): EndlessPosition {
  if (state.cue === null) {
    const durationSec = state.closedPlays.at(-1)?.track?.durationSec ?? 0;
    const positionSec = Math.floor(durationSec);
    return { positionSec, remainingSec: 0, trackProgress: 1 };
  }
  const { durationSec } = state.cue.track;
  // The tolerance absorbs the rounding error of the summed ticks.
  const positionSec = Math.floor(
    Math.min(state.cue.positionSec + 1e-6, durationSec),
  );
  return {
    positionSec,
    remainingSec: Math.ceil((durationSec - positionSec) / getRate(state)),
    trackProgress: durationSec > 0 ? positionSec / durationSec : 0,
  };
}

function createLockScreenMetadata(state: SessionState): LockScreenMetadata {
  const { danceId } = getPhase(state);
  return {
    title: danceId === null ? "Endless Player" : DEFAULT_DANCES[danceId].name,
    subtitle: state.cue?.track.title ?? "",
  };
}
