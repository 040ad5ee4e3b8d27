/** The interface to audio output. See `lib/services.ts`. */
import type { SignalSound } from "@/lib/settings/settings-store";

export type AudioSource =
  | { kind: "file"; uri: string }
  | { kind: "signal"; sound: SignalSound }
  /** A silent file that loops. */
  | { kind: "silence" };

/**
 * "playing" repeats several times a second, also while JavaScript timers are
 * frozen. "playing" and "paused" report the player's state whatever caused it:
 * the system pauses and resumes players by itself around a call.
 */
export type AudioPlayerEvent =
  "loaded" | "playing" | "paused" | "finished" | "failed";

export type LockScreenMetadata = { title: string; subtitle: string };

/** Plays one source. Call only `release` before the "loaded" event. */
export type AudioPlayer = {
  /** Throws when the system refuses, as iOS does during a call. */
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  getPositionSec(): number;
  /** `volume` is an amplitude factor from 0 to 1. */
  setVolume(volume: number): void;
  /** Keeps the pitch. */
  setRate(rate: number): void;
  /**
   * Connects the lock screen's buttons to this player, and may be called before
   * it has loaded. Use it on one player only, for the life of the app.
   */
  setLockScreenMetadata(metadata: LockScreenMetadata): void;
  /** Stops the sound and the events. The player is unusable afterwards. */
  release(): void;
};

export type AudioSystem = {
  /**
   * Configures background playback. Call it before each playback session.
   * Rejects when the system refuses, as iOS does during a call.
   */
  activateSession(): Promise<void>;
  /** Starts loading `source`, paused. `onEvent` is never called synchronously. */
  createPlayer(
    source: AudioSource,
    onEvent: (event: AudioPlayerEvent) => void,
  ): AudioPlayer;
};
