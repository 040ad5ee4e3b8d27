import { setImmediate as flushPromises } from "node:timers/promises";

import type { NativePlayer, PlayerOptions } from "./native-player";

const STEP_MS = 10;

export type AudioMode = {
  playsInSilentMode?: boolean;
  shouldPlayInBackground?: boolean;
  interruptionMode?: string;
};

type Sound = { uri: string | null; startMs: number; endMs: number };

/**
 * The native side: its own time, the players and what the user does to the
 * phone. It drives Jest's fake timers, unless the platform would freeze them.
 */
export abstract class SimulatedPhone {
  nowMs = 0;
  loadDurationMs = 60;
  eventLatencyMs = STEP_MS;
  /** The files that the players can decode. */
  durationsSecByUri = new Map<string, number>();
  audioMode: AudioMode = {};
  isInCall = false;
  isScreenLocked = false;
  isRingerSilenced = false;
  lockScreenPlayer: NativePlayer | null = null;
  lockScreenMetadata: object | undefined;
  lockScreenActivationCount = 0;
  /** Each unbroken period in which a player was audible, in starting order. */
  sounds: Sound[] = [];
  protected createdPlayers: NativePlayer[] = [];
  private latestSounds = new Map<NativePlayer, Sound>();
  private tasks: { dueMs: number; run: () => void }[] = [];

  abstract createPlayer(options: PlayerOptions): NativePlayer;
  abstract setAudioActive(isActive: boolean): void;
  abstract startCall(): void;
  abstract endCall(): void;
  /** Another app takes the output permanently. */
  abstract startOtherMusicApp(): void;
  abstract unplugHeadphones(): void;
  protected abstract areTimersFrozen(): boolean;

  /** The players that have not been released. */
  get players() {
    return this.createdPlayers.filter((player) => !player.isReleased);
  }

  get runningPlayers() {
    return this.players.filter((player) => player.isRunning);
  }

  /** The only looping source is the silent file. */
  get audiblePlayers() {
    const isMuted = this.isRingerSilenced && !this.audioMode.playsInSilentMode;
    return this.runningPlayers.filter(
      (player) => !isMuted && !player.loop && player.outputVolume > 0,
    );
  }

  lockScreen() {
    this.isScreenLocked = true;
    if (!this.audioMode.shouldPlayInBackground) {
      this.pauseRunningPlayers();
    }
  }

  unlockScreen() {
    this.isScreenLocked = false;
  }

  /** The buttons act on one player and send no command to JavaScript. */
  pressLockScreenButton(button: "play" | "pause") {
    this.lockScreenPlayer.setPlayRequested(button === "play");
  }

  /** Resolves one second after the call has ended. */
  async simulateCall(durationSec: number) {
    this.startCall();
    await this.advanceSec(durationSec);
    this.endCall();
    await this.advanceSec(1);
  }

  schedule(delayMs: number, run: () => void) {
    this.tasks.push({ dueMs: this.nowMs + delayMs, run });
  }

  async advanceSec(durationSec: number) {
    const durationMs = Math.round(durationSec * 1000);
    await flushPromises();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      this.advanceNativeTime();
      if (!this.areTimersFrozen()) {
        jest.advanceTimersByTime(STEP_MS);
      }
      const dueTasks = this.tasks.filter(({ dueMs }) => dueMs <= this.nowMs);
      this.tasks = this.tasks.filter(({ dueMs }) => dueMs > this.nowMs);
      for (const { run } of dueTasks) {
        run();
        await flushPromises();
      }
      await flushPromises();
    }
  }

  protected advanceNativeTime() {
    this.audiblePlayers.forEach((player) => this.recordSound(player));
    this.nowMs += STEP_MS;
    this.players.forEach((player) => player.advancePlayback(STEP_MS));
  }

  private recordSound(player: NativePlayer) {
    const endMs = this.nowMs + STEP_MS;
    const latestSound = this.latestSounds.get(player);
    if (latestSound?.endMs === this.nowMs) {
      latestSound.endMs = endMs;
    } else {
      const sound = { uri: player.options.uri, startMs: this.nowMs, endMs };
      this.sounds.push(sound);
      this.latestSounds.set(player, sound);
    }
  }

  /** Pauses the registered players that are running, and returns them. */
  protected pauseRunningPlayers() {
    const players = this.runningPlayers.filter((player) => player.isRegistered);
    players.forEach((player) => player.setPlayRequested(false));
    return players;
  }
}
