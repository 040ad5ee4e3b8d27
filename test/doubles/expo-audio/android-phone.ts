import { NativePlayer, type PlayerOptions } from "./native-player";
import { SimulatedPhone } from "./simulated-phone";

const BACKGROUND_LIMIT_MS = 180_000;
const REBUFFER_DURATION_MS = 30;

/** AudioPlayer.kt and BaseAudioPlayer.kt */
class AndroidPlayer extends NativePlayer<AndroidPhone> {
  /** `isPaused` in Playable.kt. Only a focus gain clears it. */
  isInterrupted = false;
  /** What `playing` reports while the player is buffering. */
  private isIntendedToPlay = false;

  play() {
    this.assertUsable();
    if (this.phone.isAudioEnabled) {
      this.phone.requestFocus();
      this.setPlayRequested(true);
    }
  }

  setPlaybackRate(rate: number) {
    this.assertUsable();
    this.rate = rate;
  }

  setPlayRequested(isRequested: boolean) {
    this.changeState(this.state, isRequested);
  }

  failPlayback() {
    this.changeState("failed", this.isPlayRequested, { error: "Source error" });
  }

  protected finishLoading() {
    this.changeState("ready", this.isPlayRequested);
  }

  /** OS: the play request outlasts the end, so a later seek plays at once. */
  protected finishPlayback() {
    this.isIntendedToPlay = false;
    this.changeState("ended", this.isPlayRequested, { didJustFinish: true });
  }

  /** OS: ExoPlayer buffers after every seek. */
  protected startSeek(positionSec: number) {
    this.positionSec = positionSec;
    if (this.state === "ready" || this.state === "ended") {
      this.changeState("loading", this.isPlayRequested);
      this.phone.schedule(REBUFFER_DURATION_MS, () => this.finishLoading());
    }
  }

  private changeState(
    state: NativePlayer["state"],
    isPlayRequested: boolean,
    overrides: object = {},
  ) {
    const wasRunning = this.isRunning;
    const hasNewState = state !== this.state;
    this.state = state;
    this.isPlayRequested = isPlayRequested;
    if (hasNewState) {
      const playing =
        state === "loading" ? this.isIntendedToPlay : this.isRunning;
      this.emitStatus({ playing, ...overrides });
    }
    if (wasRunning !== this.isRunning) {
      this.phone.releaseFocusIfSilent();
      // A stop to buffer or at the end of the file sends no event of its own.
      if (state !== "loading" && state !== "ended") {
        this.isIntendedToPlay = this.isRunning;
        this.emitStatus();
      }
    }
  }
}

/** AudioModule.kt */
export class AndroidPhone extends SimulatedPhone {
  isAudioEnabled = true;
  /** "waiting": the request is in the system's stack, behind a call. */
  private focus: "none" | "held" | "waiting" = "none";
  private backgroundDurationMs = 0;

  createPlayer(options: PlayerOptions) {
    const player = new AndroidPlayer(this, options);
    this.createdPlayers.push(player);
    return player;
  }

  setAudioActive(isActive: boolean) {
    this.isAudioEnabled = isActive;
    if (!isActive) {
      this.pauseRunningPlayers();
    }
  }

  /** The player starts even when the focus is not granted. */
  requestFocus() {
    if (this.audioMode.interruptionMode !== "mixWithOthers") {
      this.focus = this.isInCall ? "waiting" : "held";
    }
  }

  releaseFocusIfSilent() {
    const isSilent = !this.runningPlayers.some((player) => player.isRegistered);
    if (this.focus === "held" && isSilent) {
      this.focus = "none";
    }
  }

  /** An app without the focus does not learn of the call. */
  startCall() {
    this.isInCall = true;
    if (this.focus === "held") {
      this.focus = "waiting";
      for (const player of this.pauseRunningPlayers() as AndroidPlayer[]) {
        player.isInterrupted = true;
      }
    }
  }

  endCall() {
    this.isInCall = false;
    if (this.focus !== "waiting") {
      return;
    }
    this.focus = "held";
    for (const player of this.players as AndroidPlayer[]) {
      if (player.isRegistered && player.isInterrupted) {
        player.isInterrupted = false;
        player.setPlayRequested(true);
      }
    }
  }

  startOtherMusicApp() {
    if (this.focus === "held") {
      this.focus = "none";
      this.pauseRunningPlayers();
    }
  }

  /** The module does not handle this, so the music moves to the speaker. */
  unplugHeadphones() {}

  /** JavaTimerManager.kt in React Native. Status events still arrive. */
  protected areTimersFrozen() {
    return this.isScreenLocked;
  }

  /** Audio.types.ts: background audio ends without lock-screen controls. */
  protected advanceNativeTime() {
    const startMs = this.nowMs;
    super.advanceNativeTime();
    const isUnprotected = this.isScreenLocked && !this.lockScreenPlayer;
    this.backgroundDurationMs = isUnprotected
      ? this.backgroundDurationMs + this.nowMs - startMs
      : 0;
    if (this.backgroundDurationMs >= BACKGROUND_LIMIT_MS) {
      this.pauseRunningPlayers();
    }
  }
}
