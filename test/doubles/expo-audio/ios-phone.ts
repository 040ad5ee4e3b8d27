import { NativePlayer, type PlayerOptions } from "./native-player";
import { SimulatedPhone } from "./simulated-phone";

const SESSION_DEACTIVATION_DELAY_MS = 100;
/** OS: a seek with unlimited tolerance lands on a convenient position. */
const INEXACT_SEEK_STEP_SEC = 5;

/** AudioPlayer.swift */
class IosPlayer extends NativePlayer<IosPhone> {
  play() {
    this.assertUsable();
    this.phone.setAudioActive(true);
    // OS: a player at the end of its item does not start.
    this.setPlayRequested(this.state !== "ended");
  }

  pause() {
    super.pause();
    if (!this.options.keepAudioSessionActive) {
      this.phone.scheduleSessionDeactivation();
    }
  }

  setPlaybackRate(rate: number, quality?: string) {
    this.assertUsable();
    this.rate = rate;
    this.isPitchCorrected = quality !== "low";
  }

  setPlayRequested(isRequested: boolean) {
    // OS: the periodic time observer also fires when playback starts or stops.
    if (this.isPlayRequested !== isRequested) {
      this.isPlayRequested = isRequested;
      this.emitStatus();
    }
  }

  failPlayback() {
    this.state = "failed";
    this.isPlayRequested = false;
    this.emitStatus({ error: "The operation could not be completed" });
  }

  protected finishLoading() {
    this.state = "ready";
    this.emitStatus();
  }

  protected finishPlayback() {
    this.state = "ended";
    this.setPlayRequested(false);
    this.emitStatus({ didJustFinish: true });
  }

  protected startSeek(positionSec: number, isExact: boolean) {
    // OS: an item that is not ready ignores the seek.
    if (this.state === "ready" || this.state === "ended") {
      const errorSec = isExact ? 0 : positionSec % INEXACT_SEEK_STEP_SEC;
      this.positionSec = positionSec - errorSec;
      this.state = "ready";
      this.emitStatus();
    }
  }
}

/** AudioModule.swift */
export class IosPhone extends SimulatedPhone {
  private isSessionActive = false;
  private interruptedPlayers: NativePlayer[] = [];

  createPlayer(options: PlayerOptions) {
    const player = new IosPlayer(this, options);
    this.createdPlayers.push(player);
    return player;
  }

  setAudioActive(isActive: boolean) {
    if (isActive && this.isInCall) {
      throw new Error("Session activation failed");
    }
    if (!isActive) {
      this.pauseRunningPlayers();
    }
    this.isSessionActive = isActive;
  }

  scheduleSessionDeactivation() {
    this.schedule(SESSION_DEACTIVATION_DELAY_MS, () => {
      this.isSessionActive &&= this.runningPlayers.length > 0;
    });
  }

  startCall() {
    this.isInCall = true;
    this.interruptedPlayers = this.isSessionActive
      ? this.pauseRunningPlayers()
      : [];
    this.isSessionActive = false;
  }

  /** A `pause()` during the call does not take a player off the list. */
  endCall() {
    this.isInCall = false;
    this.isSessionActive = true;
    for (const player of this.interruptedPlayers.splice(0)) {
      if (player.isRegistered) {
        // OS: `AVPlayer.play()` plays at the default rate.
        player.rate = 1;
        player.setPlayRequested(true);
      }
    }
  }

  startOtherMusicApp() {
    this.pauseRunningPlayers();
    this.isSessionActive = false;
  }

  unplugHeadphones() {
    this.pauseRunningPlayers();
  }

  /** OS: an app in the background is suspended while it plays nothing. */
  protected areTimersFrozen() {
    return this.isScreenLocked && this.runningPlayers.length === 0;
  }
}
