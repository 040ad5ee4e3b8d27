import type { AppContext } from "@/lib/app-context";
import {
  claimAudioOutput,
  releaseAudioOutput,
  type AudioOwner,
} from "@/lib/playback/audio-ownership";
import { TrackPlayer } from "@/lib/playback/track-player";
import type { AppServices } from "@/lib/services";
import type { SignalSound } from "@/lib/settings/settings-store";

/**
 * Returns a player that rewinds after each signal. Rewinding before a signal
 * would not work: the seek is asynchronous and would follow the start.
 */
export function createSignalPlayer(
  services: AppServices,
  sound: SignalSound,
): TrackPlayer {
  const player = new TrackPlayer(services, {
    source: { kind: "signal", sound },
    onEvent(event) {
      if (event === "finished" || event === "interrupted") {
        player.seekTo(0);
      }
    },
  });
  return player;
}

export function playSignal(player: TrackPlayer): void {
  player.setOutput({ isPlaying: true, volume: 1, rate: 1 });
}

/** Plays `sound` once, and stops any other playback. */
export async function playSignalPreview(
  { services, store }: AppContext,
  sound: SignalSound,
): Promise<void> {
  await services.audioSystem.activateSession();
  const player = new TrackPlayer(services, {
    source: { kind: "signal", sound },
    onEvent(event) {
      if (event !== "ready" && event !== "progress") {
        owner.stop();
      }
    },
  });
  const owner: AudioOwner = {
    stop() {
      player.release();
      releaseAudioOutput(store, owner);
    },
  };
  claimAudioOutput(store, owner);
  playSignal(player);
}
