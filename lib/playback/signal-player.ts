import type { AppContext } from "@/lib/app-context";
import {
  claimAudioOutput,
  releaseAudioOutput,
  type AudioOwner,
} from "@/lib/playback/audio-ownership";
import { TrackPlayer } from "@/lib/playback/track-player";
import type { SignalSound } from "@/lib/settings/settings-store";

/** Plays `player` from its start at full volume. */
export function playSignal(player: TrackPlayer): void {
  player.seekTo(0);
  player.setOutput({ isPlaying: true, volume: 1, rate: 1 });
}

/** Plays `sound` once, in place of anything else that sounds. */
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
