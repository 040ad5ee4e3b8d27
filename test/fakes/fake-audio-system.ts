import type {
  AudioPlayerEvent,
  AudioSource,
  AudioSystem,
} from "@/lib/audio-services";
import type { SignalSound } from "@/lib/settings/settings-store";
import { FakeAudioPlayer } from "@/test/fakes/fake-audio-player";

const DEFAULT_DURATIONS_SEC = { file: 180, signal: 0.3, silence: Infinity };

export class FakeAudioSystem implements AudioSystem {
  isSessionActive = false;
  isInCall = false;
  /** Every player ever created, oldest first. */
  players: FakeAudioPlayer[] = [];
  /** `startMs` is a `performance.now()` value. */
  playedSignals: { sound: SignalSound; startMs: number }[] = [];
  /** A file that is not listed lasts 180 s. */
  durationsSecByUri = new Map<string, number>();
  corruptUris = new Set<string>();
  /** The load time of a file. With 0, a load needs no timer. */
  loadDelayMs = 0;
  statusIntervalMs = 100;
  private interruptedPlayers: FakeAudioPlayer[] = [];

  async activateSession() {
    this.isSessionActive = true;
  }

  createPlayer(
    source: AudioSource,
    onEvent: (event: AudioPlayerEvent) => void,
  ) {
    const uri = source.kind === "file" ? source.uri : "";
    const durationSec =
      this.durationsSecByUri.get(uri) ?? DEFAULT_DURATIONS_SEC[source.kind];
    const player = new FakeAudioPlayer(this, source, durationSec, onEvent);
    this.players.push(player);
    const settleLoad = () =>
      this.corruptUris.has(uri) ? player.fail() : player.completeLoad();
    if (source.kind === "file" && this.loadDelayMs > 0) {
      setTimeout(settleLoad, this.loadDelayMs);
    } else {
      void Promise.resolve().then(settleLoad);
    }
    return player;
  }

  getUnreleasedPlayers() {
    return this.players.filter((player) => !player.isReleased);
  }

  /** Returns the player of the file that is playing. Throws if several are. */
  getSoundingPlayer() {
    const players = this.players.filter(
      (player) => player.isPlaying && player.source.kind === "file",
    );
    if (players.length > 1) {
      throw new Error(`${players.length} files are playing at once.`);
    }
    return players.at(0) ?? null;
  }

  /** Returns the file's name without extension, which `buildTrack` sets to the id. */
  getSoundingTrackId() {
    return this.getSoundingPlayer()?.uri?.match(/([^/]+)\.\w+$/)?.[1] ?? null;
  }

  getLockScreenPlayer() {
    return this.players.find((player) => player.lockScreenMetadata) ?? null;
  }

  beginCall() {
    this.isInCall = true;
    this.interruptedPlayers = this.players.filter(({ isPlaying }) => isPlaying);
    this.interruptedPlayers.forEach((player) => player.setPlaying(false));
  }

  /** Like expo-audio, resumes the interrupted players without being asked. */
  endCall() {
    this.isInCall = false;
    this.interruptedPlayers
      .filter((player) => !player.isReleased)
      .forEach((player) => player.setPlaying(true));
  }
}
