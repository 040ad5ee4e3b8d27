import type {
  AudioPlayer,
  AudioPlayerEvent,
  AudioSource,
  LockScreenMetadata,
} from "@/lib/audio-services";
import type { FakeAudioSystem } from "@/test/fakes/fake-audio-system";

/** A player whose position and events follow Jest's fake timers. */
export class FakeAudioPlayer implements AudioPlayer {
  volume = 1;
  rate = 1;
  isPlaying = false;
  isReleased = false;
  lockScreenMetadata: LockScreenMetadata | null = null;
  private isLoaded = false;
  /** The position at `anchorMs`, the time of the last change of state. */
  private anchorPositionSec = 0;
  private anchorMs = 0;
  private statusTimer?: ReturnType<typeof setInterval>;
  private finishTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private system: FakeAudioSystem,
    readonly source: AudioSource,
    private durationSec: number,
    private onEvent: (event: AudioPlayerEvent) => void,
  ) {}

  get uri() {
    return this.source.kind === "file" ? this.source.uri : null;
  }

  play() {
    this.assertUsable();
    if (this.system.isInCall) {
      throw new Error("The audio session cannot be activated during a call.");
    }
    if (this.source.kind === "signal" && this.getPositionSec() === 0) {
      const { sound } = this.source;
      this.system.playedSignals.push({ sound, startMs: performance.now() });
    }
    this.setPlaying(true);
  }

  pause() {
    this.assertUsable();
    this.setPlaying(false);
  }

  async seekTo(positionSec: number) {
    this.assertUsable();
    this.applyChange(() => (this.anchorPositionSec = positionSec));
  }

  getPositionSec() {
    const playedMs = this.isPlaying ? performance.now() - this.anchorMs : 0;
    const positionSec = this.anchorPositionSec + (playedMs / 1000) * this.rate;
    return Math.min(positionSec, this.durationSec);
  }

  setVolume(volume: number) {
    this.assertUsable();
    if (!(volume >= 0 && volume <= 1)) {
      throw new RangeError(`volume ${volume} is outside 0..1.`);
    }
    this.volume = volume;
  }

  setRate(rate: number) {
    this.assertUsable();
    this.applyChange(() => (this.rate = rate));
  }

  setLockScreenMetadata(metadata: LockScreenMetadata) {
    this.lockScreenMetadata = metadata;
  }

  release() {
    this.isReleased = true;
    this.setPlaying(false);
  }

  completeLoad() {
    this.isLoaded = true;
    this.emitEvent("loaded");
  }

  /** Simulates a decoder error, during the load or in mid-play. */
  fail() {
    this.applyChange(() => (this.isPlaying = false));
    this.emitEvent("failed");
  }

  /** Also simulates a pause or a resume by the system. */
  setPlaying(isPlaying: boolean) {
    if (isPlaying !== this.isPlaying) {
      this.applyChange(() => (this.isPlaying = isPlaying));
      void Promise.resolve().then(() => this.emitState());
    }
  }

  private applyChange(change: () => void) {
    this.anchorPositionSec = this.getPositionSec();
    this.anchorMs = performance.now();
    change();
    clearInterval(this.statusTimer);
    clearTimeout(this.finishTimer);
    if (!this.isPlaying) {
      return;
    }
    this.statusTimer = setInterval(
      () => this.emitState(),
      this.system.statusIntervalMs,
    );
    if (Number.isFinite(this.durationSec)) {
      const remainingSec = this.durationSec - this.anchorPositionSec;
      this.finishTimer = setTimeout(
        () => this.finish(),
        (remainingSec / this.rate) * 1000,
      );
    }
  }

  private finish() {
    this.applyChange(() => (this.isPlaying = false));
    this.emitEvent("finished");
  }

  private emitState() {
    this.emitEvent(this.isPlaying ? "playing" : "paused");
  }

  private emitEvent(event: AudioPlayerEvent) {
    if (!this.isReleased) {
      this.onEvent(event);
    }
  }

  private assertUsable() {
    if (!this.isLoaded || this.isReleased) {
      throw new Error("The player is not loaded or has been released.");
    }
  }
}
