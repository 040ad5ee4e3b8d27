import { atom } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import { UserFacingError } from "@/lib/errors";
import type { Track } from "@/lib/library/track";
import { tracksByIdAtom } from "@/lib/library/track-store";
import { clamp } from "@/lib/math";
import { showError } from "@/lib/messages";
import {
  claimAudioOutput,
  isAudioPlayingAtom,
  releaseAudioOutput,
} from "@/lib/playback/audio-ownership";
import {
  computeGainDb,
  computeVolume,
  MAX_HEADROOM_DB,
} from "@/lib/playback/gain";
import { setTracksMissing } from "@/lib/playback/missing-tracks";
import { publishIfChanged } from "@/lib/playback/publish";
import {
  LOAD_TIMEOUT_MS,
  TrackPlayer,
  type TrackPlayerEvent,
} from "@/lib/playback/track-player";
import { settingsAtom } from "@/lib/settings/settings-store";

const UNPLAYABLE_MESSAGE =
  "This track's file is missing or can't be played. Import it again.";
const LOAD_TIMEOUT_MESSAGE = "This track took too long to load. Try again.";

export type PreviewState = { trackId: string; isPlaying: boolean };

/** `null` when no track is being previewed. */
export const previewStateAtom = atom<PreviewState | null>(null);

/** The position in the file, updated several times a second. */
export const previewPositionSecAtom = atom(0);

/** The preview of one track. It owns the audio output until it is stopped. */
export class TrackPreview {
  readonly trackId: string;
  private player: TrackPlayer;
  private unsubscribe: () => void;
  private stopLoadTimer: () => void;
  private isPlaying = false;
  private isStartPending = false;
  private hasLoaded = false;
  private draftGainCorrectionDb: number | null = null;

  constructor(
    private context: AppContext,
    private track: Track,
    private onStop: () => void,
  ) {
    const { services, store } = context;
    this.trackId = track.id;
    claimAudioOutput(store, this);
    this.player = new TrackPlayer(services, {
      source: { kind: "file", path: track.fileUri },
      onEvent: (event) => this.handleEvent(event),
    });
    this.stopLoadTimer = services.clock.startInterval(
      () => this.stopWithError(LOAD_TIMEOUT_MESSAGE),
      LOAD_TIMEOUT_MS,
    );
    this.unsubscribe = store.sub(tracksByIdAtom, () => this.reloadTrack());
    this.pause();
  }

  /** A `pause` or `stop` during the activation cancels the start. */
  async play(): Promise<void> {
    this.isStartPending = true;
    await this.context.services.audioSystem.activateSession();
    if (this.isStartPending) {
      this.setPlaying(true);
    }
  }

  pause(): void {
    this.setPlaying(false);
  }

  seekTo(positionSec: number): void {
    const validPositionSec = clamp(positionSec, 0, this.track.durationSec);
    this.player.seekTo(validPositionSec);
    this.context.store.set(previewPositionSecAtom, validPositionSec);
  }

  setDraftGainCorrection(gainCorrectionDb: number | null): void {
    this.draftGainCorrectionDb = gainCorrectionDb;
    this.updateOutput();
  }

  stop(): void {
    const { store } = this.context;
    this.isStartPending = false;
    this.stopLoadTimer();
    this.unsubscribe();
    this.player.release();
    releaseAudioOutput(store, this);
    this.onStop();
    store.set(previewStateAtom, null);
    store.set(previewPositionSecAtom, 0);
  }

  private stopWithError(message: string): void {
    this.stop();
    showError(this.context.store, new UserFacingError(message));
  }

  private setPlaying(isPlaying: boolean): void {
    const { store } = this.context;
    this.isPlaying = isPlaying;
    this.isStartPending = false;
    publishIfChanged(store, previewStateAtom, {
      trackId: this.trackId,
      isPlaying,
    });
    store.set(isAudioPlayingAtom, isPlaying);
    this.updateOutput();
  }

  private updateOutput(): void {
    const { measuredLoudnessDb, gainCorrectionDb } = this.track;
    const gainDb = computeGainDb(
      {
        measuredLoudnessDb,
        gainCorrectionDb: this.draftGainCorrectionDb ?? gainCorrectionDb,
      },
      this.context.store.get(settingsAtom).normalizeLoudness,
    );
    const volume = computeVolume(gainDb, MAX_HEADROOM_DB);
    this.player.setOutput({ isPlaying: this.isPlaying, volume, rate: 1 });
  }

  private reloadTrack(): void {
    const track = this.context.store.get(tracksByIdAtom).get(this.trackId);
    if (!track) {
      this.stop();
      return;
    }
    if (track.gainCorrectionDb !== this.track.gainCorrectionDb) {
      this.draftGainCorrectionDb = null;
    }
    this.track = track;
    this.updateOutput();
  }

  private handleEvent(event: TrackPlayerEvent): void {
    const { store } = this.context;
    switch (event) {
      case "ready":
        this.hasLoaded = true;
        this.stopLoadTimer();
        return setTracksMissing(this.context, [this.trackId], false);
      case "progress":
        return store.set(previewPositionSecAtom, this.player.getPositionSec());
      case "interrupted":
        return this.pause();
      case "finished":
        this.pause();
        return this.seekTo(0);
      case "failed":
        this.stopWithError(UNPLAYABLE_MESSAGE);
        return setTracksMissing(this.context, [this.trackId], !this.hasLoaded);
    }
  }
}
