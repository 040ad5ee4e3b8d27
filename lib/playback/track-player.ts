import type {
  AudioPlayer,
  AudioPlayerEvent,
  AudioSource,
  LockScreenMetadata,
} from "@/lib/audio-services";
import type { AppServices } from "@/lib/services";

export type TrackSource =
  { kind: "file"; path: string } | Exclude<AudioSource, { kind: "file" }>;

export type PlayerOutput = { isPlaying: boolean; volume: number; rate: number };

/**
 * "ready": loaded and at the start position. "progress": repeats while playing.
 * "interrupted": the system paused the player or refused to start it.
 */
export type TrackPlayerEvent =
  "ready" | "progress" | "finished" | "interrupted" | "failed";

type TrackPlayerOptions = {
  source: TrackSource;
  startSec?: number;
  onEvent(event: TrackPlayerEvent): void;
};

/** The owner of a player checks it, since Android freezes background timers. */
export const LOAD_TIMEOUT_MS = 8000;

export const SILENT_OUTPUT: PlayerOutput = {
  isPlaying: false,
  volume: 0,
  rate: 1,
};

/**
 * Loads one source and keeps its player in the requested state. Requests made
 * during the load take effect after it. After "finished", "interrupted" or
 * "failed" it stays paused until the next `setOutput`, even when the system
 * resumes it.
 */
export class TrackPlayer {
  private player: AudioPlayer | null = null;
  private status: "loading" | "ready" | "finished" | "failed" | "released" =
    "loading";
  private startSec: number;
  private requestedOutput = SILENT_OUTPUT;
  private appliedOutput = SILENT_OUTPUT;
  private metadata: LockScreenMetadata | null = null;

  constructor(
    private services: Pick<AppServices, "audioSystem" | "fileStore">,
    private options: TrackPlayerOptions,
  ) {
    this.startSec = options.startSec ?? 0;
    this.load().catch(() => this.handleFailure());
  }

  setOutput(output: PlayerOutput): void {
    this.requestedOutput = output;
    if (this.player && this.status === "ready") {
      this.applyOutput(this.player, output.isPlaying ? output : SILENT_OUTPUT);
    }
  }

  seekTo(positionSec: number): void {
    if (this.status === "loading") {
      this.startSec = positionSec;
    } else if (this.status === "ready" || this.status === "finished") {
      this.status = "ready";
      this.seekLoadedPlayer(positionSec).catch(() => this.handleFailure());
    }
  }

  getPositionSec(): number {
    return this.player?.getPositionSec() ?? this.startSec;
  }

  setLockScreenMetadata(metadata: LockScreenMetadata): void {
    this.metadata = metadata;
    this.player?.setLockScreenMetadata(metadata);
  }

  release(): void {
    this.status = "released";
    this.player?.release();
    this.player = null;
  }

  private async load(): Promise<void> {
    const source = await this.resolveSource(this.options.source);
    if (this.status === "released") {
      return;
    }
    this.player = this.services.audioSystem.createPlayer(source, (event) =>
      this.handleEvent(event),
    );
    if (this.metadata) {
      this.player.setLockScreenMetadata(this.metadata);
    }
  }

  private async resolveSource(source: TrackSource): Promise<AudioSource> {
    if (source.kind !== "file") {
      return source;
    }
    const { fileStore } = this.services;
    if (!(await fileStore.hasFile(source.path))) {
      throw new Error(`The file "${source.path}" does not exist.`);
    }
    return { kind: "file", uri: await fileStore.resolveUri(source.path) };
  }

  private async prepare(): Promise<void> {
    let positionSec = 0;
    // `seekTo` can change `startSec` while a seek is pending.
    while (this.status === "loading" && positionSec !== this.startSec) {
      positionSec = this.startSec;
      await this.player?.seekTo(positionSec);
    }
    if (this.status === "loading") {
      this.status = "ready";
      this.setOutput(this.requestedOutput);
      this.options.onEvent("ready");
    }
  }

  private async seekLoadedPlayer(positionSec: number): Promise<void> {
    await this.player?.seekTo(positionSec);
    // Android drops the audio focus while it buffers, and would miss a call.
    if (this.player && this.appliedOutput.isPlaying) {
      this.startPlayer(this.player);
    }
  }

  private applyOutput(player: AudioPlayer, output: PlayerOutput): void {
    const previous = this.appliedOutput;
    const isStarting = output.isPlaying && !previous.isPlaying;
    this.appliedOutput = output;
    if (previous.isPlaying && !output.isPlaying) {
      player.pause();
    }
    // iOS resumes at rate 1 after a call, so every start sets the rate again.
    if (isStarting || (output.isPlaying && output.rate !== previous.rate)) {
      player.setRate(output.rate);
    }
    if (isStarting || output.volume !== previous.volume) {
      player.setVolume(output.volume);
    }
    if (isStarting) {
      this.startPlayer(player);
    }
  }

  private startPlayer(player: AudioPlayer): void {
    try {
      player.play();
    } catch {
      this.handleInterruption();
    }
  }

  private handleEvent(event: AudioPlayerEvent): void {
    const { isPlaying } = this.appliedOutput;
    if (event === "loaded") {
      this.prepare().catch(() => this.handleFailure());
    } else if (event === "failed") {
      this.handleFailure();
    } else if (event === "finished" && this.status === "ready") {
      this.setOutput(SILENT_OUTPUT);
      this.status = "finished";
      this.options.onEvent("finished");
    } else if (event === "playing" && isPlaying) {
      this.options.onEvent("progress");
    } else if (event === "playing") {
      // The system resumes by itself after a call; the volume is 0 meanwhile.
      this.player?.pause();
    } else if (event === "paused" && isPlaying) {
      this.handleInterruption();
    }
  }

  private handleInterruption(): void {
    this.setOutput(SILENT_OUTPUT);
    this.options.onEvent("interrupted");
  }

  private handleFailure(): void {
    if (this.status !== "failed" && this.status !== "released") {
      this.setOutput(SILENT_OUTPUT);
      this.status = "failed";
      this.options.onEvent("failed");
    }
  }
}
