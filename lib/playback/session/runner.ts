import type { AppContext } from "@/lib/app-context";
import type { LockScreenMetadata } from "@/lib/audio-services";
import {
  claimAudioOutput,
  isAudioPlayingAtom,
  releaseAudioOutput,
} from "@/lib/playback/audio-ownership";
import { setTracksMissing } from "@/lib/playback/missing-tracks";
import { CuePlayers } from "@/lib/playback/session/cue-players";
import type { SessionPlan } from "@/lib/playback/session/plan";
import {
  createSessionState,
  reduceSession,
} from "@/lib/playback/session/reducer";
import {
  getPhase,
  isLoading,
  isPlaying,
  type EventStamp,
  type SessionAction,
  type SessionState,
} from "@/lib/playback/session/state";
import { TickSource } from "@/lib/playback/session/tick-source";
import { createSignalPlayer, playSignal } from "@/lib/playback/signal-player";
import type { TrackPlayer } from "@/lib/playback/track-player";
import { settingsAtom } from "@/lib/settings/settings-store";

const IDLE_METADATA = { title: "Final Six", subtitle: "Not playing" };

export type SessionObserver = {
  /** Called with the first state and after each event, the final one included. */
  onState(state: SessionState): void;
  createLockScreenMetadata(state: SessionState): LockScreenMetadata;
};

/** Feeds the reducer its events in order and makes the device follow the state. */
export class SessionRunner {
  private state: SessionState;
  /** The state that the device follows. `null` before the start. */
  private appliedState: SessionState | null = null;
  private pendingActions: SessionAction[] = [];
  private isApplyingState = false;
  private cuePlayers: CuePlayers;
  private tickSource: TickSource;
  private signalPlayer: TrackPlayer | null = null;
  private storedFailureCount = 0;

  constructor(
    private context: AppContext,
    plan: SessionPlan,
    private observer: SessionObserver,
  ) {
    this.state = createSessionState(plan, this.createStamp());
    const dispatch = this.dispatch.bind(this);
    this.cuePlayers = new CuePlayers(context, plan, dispatch);
    this.tickSource = new TickSource(context, dispatch);
  }

  /** Takes over the audio output. `activateSession` must have resolved. */
  start(): void {
    const { services, store } = this.context;
    claimAudioOutput(store, this);
    services.display.setKeepAwake(true);
    this.dispatch({ type: "tick" });
    if (this.state.plan.phases.some(({ signalSec }) => signalSec !== null)) {
      const { signalSound } = store.get(settingsAtom);
      this.signalPlayer = createSignalPlayer(services, signalSound);
    }
  }

  stop(): void {
    this.dispatch({ type: "stop" });
  }

  /** An action that arrives while a state is being applied is queued. */
  dispatch(action: SessionAction): void {
    this.pendingActions.push(action);
    if (!this.isApplyingState) {
      this.processActions();
    }
  }

  private processActions(): void {
    this.isApplyingState = true;
    try {
      let action: SessionAction | undefined;
      while ((action = this.pendingActions.shift())) {
        this.reduceAction(action);
      }
    } finally {
      this.isApplyingState = false;
    }
  }

  private reduceAction(action: SessionAction): void {
    const previous = this.appliedState;
    if (previous === null || previous.status === "running") {
      const event = { ...action, ...this.createStamp() };
      this.state = reduceSession(this.state, event);
      this.appliedState = this.state;
      this.applyState(previous);
    }
  }

  private createStamp(): EventStamp {
    const { clock, random } = this.context.services;
    return {
      nowMs: clock.getMonotonicMs(),
      randomFraction: random.getFraction(),
    };
  }

  /** Sound comes first, because rendering and storage can take a while. */
  private applyState(previous: SessionState | null): void {
    const { state } = this;
    this.stopStaleSpeech(previous);
    this.cuePlayers.applyState(state);
    this.playPrompts(previous);
    this.tickSource.setRunning(isPlaying(state));
    this.context.store.set(isAudioPlayingAtom, isPlaying(state));
    this.storeFailedTracks();
    if (state.status === "running") {
      const metadata = this.observer.createLockScreenMetadata(state);
      this.tickSource.setLockScreenMetadata(metadata);
    } else {
      this.releaseDevice();
    }
    this.observer.onState(state);
  }

  private stopStaleSpeech(previous: SessionState | null): void {
    const { state } = this;
    const wasSpeaking = previous?.hasAnnounced && isPlaying(previous);
    if (wasSpeaking && !(state.hasAnnounced && isPlaying(state))) {
      this.context.services.speech.stopSpeech();
    }
  }

  private playPrompts(previous: SessionState | null): void {
    const { state, signalPlayer } = this;
    const before = previous?.phaseIndex === state.phaseIndex ? previous : null;
    const { announcement } = getPhase(state);
    if (signalPlayer && state.hasSignaled && !before?.hasSignaled) {
      playSignal(signalPlayer);
    }
    if (announcement !== null && state.hasAnnounced && !before?.hasAnnounced) {
      this.context.services.speech.speakText(announcement);
    }
  }

  /** Waits until no load is pending, so that a run of failures is one write. */
  private storeFailedTracks(): void {
    const { failedTrackIds } = this.state;
    const hasNewFailures = failedTrackIds.length > this.storedFailureCount;
    if (hasNewFailures && !isLoading(this.state)) {
      const trackIds = failedTrackIds.slice(this.storedFailureCount);
      this.storedFailureCount = failedTrackIds.length;
      setTracksMissing(this.context, trackIds, true);
    }
  }

  private releaseDevice(): void {
    this.signalPlayer?.release();
    this.tickSource.setLockScreenMetadata(IDLE_METADATA);
    this.context.services.display.setKeepAwake(false);
    releaseAudioOutput(this.context.store, this);
  }
}
