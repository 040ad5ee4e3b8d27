import { clamp } from "@/lib/math";

import type { SimulatedPhone } from "./simulated-phone";

const BUNDLED_ASSET_DURATION_SEC = 0.5;
const SEEK_DELAY_MS = 10;

export type PlayerOptions = {
  /** `null` for a bundled asset, since Jest resolves them all to one number. */
  uri: string | null;
  updateInterval: number;
  keepAudioSessionActive: boolean;
};

/** What the players of both platforms have in common. */
export abstract class NativePlayer<
  Phone extends SimulatedPhone = SimulatedPhone,
> {
  state: "loading" | "ready" | "ended" | "failed" = "loading";
  isPlayRequested = false;
  /** Whether the module's interruption handling still knows this player. */
  isRegistered = true;
  isReleased = false;
  isPitchCorrected = true;
  positionSec = 0;
  rate = 1;
  outputVolume = 1;
  loop = false;
  private listeners = new Set<(status: object) => void>();

  constructor(
    protected phone: Phone,
    public options: PlayerOptions,
  ) {
    // A missing file does not throw, and fails like a corrupt one.
    phone.schedule(phone.loadDurationMs, () =>
      this.duration > 0 ? this.finishLoading() : this.failPlayback(),
    );
  }

  abstract play(): void;
  abstract setPlaybackRate(rate: number, quality?: string): void;
  /** Changes the state as native code does, without the checks of `play()`. */
  abstract setPlayRequested(isRequested: boolean): void;
  abstract failPlayback(): void;
  protected abstract finishLoading(): void;
  protected abstract finishPlayback(): void;
  protected abstract startSeek(positionSec: number, isExact: boolean): void;

  get duration() {
    const { uri } = this.options;
    return uri === null
      ? BUNDLED_ASSET_DURATION_SEC
      : (this.phone.durationsSecByUri.get(uri) ?? 0);
  }

  get isRunning() {
    return this.isPlayRequested && this.state === "ready" && !this.isReleased;
  }

  get playing() {
    this.assertUsable();
    return this.isRunning;
  }

  get paused() {
    return !this.playing;
  }

  get isBuffering() {
    this.assertUsable();
    return this.state === "loading";
  }

  get currentTime() {
    this.assertUsable();
    return this.positionSec;
  }

  /** Playable.kt */
  set volume(volume: number) {
    this.assertUsable();
    this.outputVolume = clamp(volume, 0, 1);
  }

  pause() {
    this.assertUsable();
    this.setPlayRequested(false);
  }

  /** An `AsyncFunction`: a `play()` that follows it at once runs before it. */
  async seekTo(positionSec: number, beforeMs?: number, afterMs?: number) {
    this.assertUsable();
    const isExact = beforeMs === 0 && afterMs === 0;
    await new Promise<void>((resolve) =>
      this.phone.schedule(SEEK_DELAY_MS, resolve),
    );
    this.startSeek(clamp(positionSec, 0, this.duration), isExact);
  }

  addListener(_eventName: string, listener: (status: object) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  setActiveForLockScreen(isActive: boolean, metadata?: object) {
    this.assertUsable();
    this.phone.lockScreenPlayer = isActive ? this : null;
    this.phone.lockScreenMetadata = metadata;
    this.phone.lockScreenActivationCount += Number(isActive);
  }

  updateLockScreenMetadata(metadata: object) {
    this.assertUsable();
    if (this.phone.lockScreenPlayer === this) {
      this.phone.lockScreenMetadata = metadata;
    }
  }

  /** AudioModule: only unregisters the player, which continues to sound. */
  remove() {
    this.assertUsable();
    this.isRegistered = false;
  }

  release() {
    this.isReleased = true;
    this.isRegistered = false;
    if (this.phone.lockScreenPlayer === this) {
      this.phone.lockScreenPlayer = null;
    }
  }

  advancePlayback(elapsedMs: number) {
    if (!this.isRunning) {
      return;
    }
    this.positionSec += (this.rate * elapsedMs) / 1000;
    if (this.loop) {
      this.positionSec %= this.duration;
    }
    if (this.positionSec >= this.duration) {
      this.positionSec = this.duration;
      this.finishPlayback();
    } else if (this.phone.nowMs % this.options.updateInterval < elapsedMs) {
      this.emitStatus();
    }
  }

  protected assertUsable() {
    if (this.isReleased) {
      throw new Error("Cannot use shared object that was already released");
    }
  }

  /**
   * `didJustFinish` and `error` are set in one event each. An event reaches
   * JavaScript later, so it can describe a state that is already over.
   */
  protected emitStatus(overrides: object = {}) {
    const isLoaded = this.state === "ready" || this.state === "ended";
    const status = {
      currentTime: this.positionSec,
      duration: isLoaded ? this.duration : 0,
      playing: this.isRunning,
      loop: this.loop,
      isLoaded,
      isBuffering: this.state === "loading",
      didJustFinish: false,
      error: null,
      ...overrides,
    };
    this.phone.schedule(this.phone.eventLatencyMs, () => {
      if (!this.isReleased) {
        this.listeners.forEach((listener) => listener(status));
      }
    });
  }
}
