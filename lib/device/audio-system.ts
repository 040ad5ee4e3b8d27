import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer as NativePlayer,
  type AudioSource as NativeSource,
  type AudioStatus,
} from "expo-audio";

import type {
  AudioPlayer,
  AudioPlayerEvent,
  AudioSource,
  AudioSystem,
} from "@/lib/audio-services";
import { UserFacingError } from "@/lib/errors";
import type { SignalSound } from "@/lib/settings/settings-store";

const STATUS_INTERVAL_MS = 100;
const END_OF_FILE_TOLERANCE_SEC = 0.25;

/** iOS refuses the activation while a call or Siri has the audio output. */
const OUTPUT_IN_USE_MESSAGE =
  "Music can't play during a call or while another app is using the sound. Try again afterwards.";

const SILENCE_ASSET: number = require("@/assets/sounds/silence.wav");
const SIGNAL_ASSETS: Record<SignalSound, number> = {
  beep: require("@/assets/sounds/beep.wav"),
  bell: require("@/assets/sounds/bell.wav"),
  woodblock: require("@/assets/sounds/woodblock.wav"),
};

export function createDeviceAudioSystem(): AudioSystem {
  return { activateSession, createPlayer };
}

async function activateSession(): Promise<void> {
  // Each call replaces the whole mode, and iOS defaults both flags to false.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
  await setIsAudioActiveAsync(true).catch((cause: unknown) => {
    throw new UserFacingError(OUTPUT_IN_USE_MESSAGE, { cause });
  });
}

/**
 * Each source gets its own native player, because after `replace()` a status
 * event does not tell which source it belongs to.
 */
function createPlayer(
  source: AudioSource,
  onEvent: (event: AudioPlayerEvent) => void,
): AudioPlayer {
  const player = createAudioPlayer(getNativeSource(source), {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS deactivates the session 100 ms after any player pauses.
    keepAudioSessionActive: true,
  });
  player.loop = source.kind === "silence";
  let hasLoaded = false;
  let isOnLockScreen = false;

  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    const event = classifyStatus(player, status, hasLoaded);
    hasLoaded ||= event === "loaded";
    if (event !== null) {
      onEvent(event);
    }
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // The default tolerance on iOS is unlimited.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    getPositionSec: () => player.currentTime,
    setVolume(volume) {
      player.volume = volume;
    },
    setRate: (rate) => player.setPlaybackRate(rate, "high"),
    setLockScreenMetadata({ title, subtitle }) {
      const metadata = { title, artist: subtitle };
      // A second activation can crash Android and duplicates handlers on iOS.
      if (isOnLockScreen) {
        player.updateLockScreenMetadata(metadata);
      } else {
        player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
        isOnLockScreen = true;
      }
    },
    release() {
      subscription.remove();
      // `remove()` alone does not stop the sound.
      player.pause();
      player.remove();
      player.release();
    },
  };
}

function getNativeSource(source: AudioSource): NativeSource {
  switch (source.kind) {
    case "file":
      return { uri: source.uri };
    case "signal":
      return SIGNAL_ASSETS[source.sound];
    case "silence":
      return SILENCE_ASSET;
  }
}

function classifyStatus(
  player: NativePlayer,
  status: AudioStatus,
  hasLoaded: boolean,
): AudioPlayerEvent | null {
  if (status.error) {
    return "failed";
  }
  if (!hasLoaded) {
    return status.isLoaded ? "loaded" : null;
  }
  if (status.didJustFinish) {
    return "finished";
  }
  if (status.playing) {
    return "playing";
  }
  // A status can predate the last `play()`, so the live state must confirm it.
  const isPaused = player.paused && !player.isBuffering;
  return isPaused && !isAtEndOfFile(status) ? "paused" : null;
}

/** iOS can report the stop at the end of a file before `didJustFinish`. */
function isAtEndOfFile({ loop, currentTime, duration }: AudioStatus): boolean {
  return (
    !loop && duration > 0 && duration - currentTime < END_OF_FILE_TOLERANCE_SEC
  );
}
