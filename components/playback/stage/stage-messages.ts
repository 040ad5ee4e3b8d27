import type { Caption } from "@/components/playback/stage/StageCaption";
import { DEFAULT_DANCES, type DanceId } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import type {
  PauseReason,
  PlaybackNotice,
} from "@/lib/playback/playback-status";

// The no-break spaces keep the instruction on one line.
const RESUME_HINT = "Tap\u00a0to\u00a0resume";

export const PAUSE_MESSAGES: Record<PauseReason, string> = {
  user: `Paused · ${RESUME_HINT}`,
  stopConfirmation: "Paused",
  interruption: `Paused by a call or an audio change · ${RESUME_HINT}`,
  playerError: `The track stopped playing · ${RESUME_HINT}`,
  suspension: `Paused while the app was asleep · ${RESUME_HINT}`,
};

export function createTrackCaption(
  track: Track | null,
  notice: PlaybackNotice | null,
  danceId: DanceId | null,
): Caption | null {
  const danceName = danceId && DEFAULT_DANCES[danceId].name;
  if (notice === "noMusic") {
    return {
      title: danceName
        ? `No music for ${danceName}`
        : "This track can't be played",
      subtitle: "Import or assign tracks in the Library",
      isWarning: true,
    };
  }
  if (track === null) {
    return null;
  }
  return notice === "onlyTrack"
    ? {
        title: "There is no other track to play",
        subtitle: track.title,
        isWarning: true,
      }
    : { title: track.title, subtitle: track.artist };
}

/** What a swipe does, as a hint on screen and as a screen reader action. */
export type SwipeText = { hint: string; actionLabel: string };

export const TRACK_SWIPE_TEXT: SwipeText = {
  hint: "Swipe left for another track",
  actionLabel: "Another track",
};

export function formatGestureHint(swipeText: SwipeText | null): string {
  return swipeText ? `Tap to pause · ${swipeText.hint}` : "Tap to pause";
}
