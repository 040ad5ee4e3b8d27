import { atom } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import type { LockScreenMetadata } from "@/lib/audio-services";
import { haveEqualFields } from "@/lib/playback/publish";
import type { SessionAction } from "@/lib/playback/session/state";
import {
  SILENT_OUTPUT,
  TrackPlayer,
  type TrackPlayerEvent,
} from "@/lib/playback/track-player";

const FOREGROUND_TICK_INTERVAL_MS = 25;

/** One player for the life of the app, since the lock screen binds only once. */
const keepAlivePlayerAtom = atom<TrackPlayer | null>(null);

const runningTickSourceAtom = atom<TickSource | null>(null);

/**
 * Ticks a session. Android freezes JavaScript timers in the background and iOS
 * suspends a silent app, so a keep-alive player loops a silent file and its
 * status events tick beside the timer. That player also holds the audio focus
 * in silent breaks and receives the lock screen's buttons.
 */
export class TickSource {
  private stopTimer: (() => void) | null = null;
  private metadata: LockScreenMetadata | null = null;

  constructor(
    private context: AppContext,
    readonly dispatch: (action: SessionAction) => void,
  ) {}

  setRunning(isRunning: boolean): void {
    if (isRunning === (this.stopTimer !== null)) {
      return;
    }
    const { services, store } = this.context;
    this.stopTimer?.();
    this.stopTimer = isRunning
      ? services.clock.startInterval(
          () => this.dispatch({ type: "tick" }),
          FOREGROUND_TICK_INTERVAL_MS,
        )
      : null;
    store.set(runningTickSourceAtom, isRunning ? this : null);
    ensureKeepAlivePlayer(this.context).setOutput(
      isRunning ? { isPlaying: true, volume: 1, rate: 1 } : SILENT_OUTPUT,
    );
  }

  setLockScreenMetadata(metadata: LockScreenMetadata): void {
    if (!haveEqualFields(this.metadata, metadata)) {
      this.metadata = metadata;
      ensureKeepAlivePlayer(this.context).setLockScreenMetadata(metadata);
    }
  }
}

function ensureKeepAlivePlayer(context: AppContext): TrackPlayer {
  const player =
    context.store.get(keepAlivePlayerAtom) ??
    new TrackPlayer(context.services, {
      source: { kind: "silence" },
      onEvent: (event) => handleKeepAliveEvent(context, event),
    });
  context.store.set(keepAlivePlayerAtom, player);
  return player;
}

function handleKeepAliveEvent(
  { store }: AppContext,
  event: TrackPlayerEvent,
): void {
  const tickSource = store.get(runningTickSourceAtom);
  if (event === "progress") {
    tickSource?.dispatch({ type: "tick" });
  } else if (event === "interrupted") {
    tickSource?.dispatch({ type: "pause", reason: "interruption" });
  } else if (event === "failed") {
    // The music continues with the timer alone; the next resume gets a new player.
    store.get(keepAlivePlayerAtom)?.release();
    store.set(keepAlivePlayerAtom, null);
  }
}
