import {
  createTrackCaption,
  TRACK_SWIPE_TEXT,
  type SwipeText,
} from "@/components/playback/stage/stage-messages";
import type { Caption } from "@/components/playback/stage/StageCaption";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import type { RoundView } from "@/lib/playback/round-atoms";
import type {
  DanceLengthMode,
  PhaseKind,
  ScheduledDance,
} from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";

/** A phase without a title is named after its dance. */
const PHASE_TITLES: Partial<Record<PhaseKind, string>> = {
  leadIn: "Get ready",
  break: "Break",
  rest: "Rest",
};

const NEXT_TRACK_SUBTITLES: Record<DanceLengthMode, string> = {
  fixed: "Up next",
  secondHighlight: "Up next · to the 2nd highlight",
  wholeSong: "Up next · the whole song",
};

export function formatPhaseTitle({ phase }: RoundView): string {
  return PHASE_TITLES[phase.kind] ?? DEFAULT_DANCES[phase.dance.danceId].name;
}

/** Formats as "Round 1/3" or "Round 1/3 · Heat 2/3". */
export function formatRoundStatus({ template, phase }: RoundView): string {
  const round = `Round ${phase.dance.roundIndex + 1}/${template.roundCount}`;
  return template.heatCount > 1
    ? `${round} · Heat ${phase.dance.heatIndex + 1}/${template.heatCount}`
    : round;
}

/** Formats as "Rumba" or "Rumba, heat 3". */
export function formatScheduledDance(
  dance: ScheduledDance,
  template: RoundTemplate,
): string {
  const { name } = DEFAULT_DANCES[dance.danceId];
  return template.heatCount > 1
    ? `${name}, heat\u00a0${dance.heatIndex + 1}`
    : name;
}

export function createRoundCaption({
  phase,
  track,
  nextTrack,
  notice,
}: RoundView): Caption | null {
  if (phase.kind === "dance") {
    return createTrackCaption(track, notice, phase.dance.danceId);
  }
  if (phase.kind === "wait") {
    // The eyebrow already says "Up next".
    return createTrackCaption(nextTrack, null, null);
  }
  return (
    nextTrack && {
      title: nextTrack.title,
      subtitle: NEXT_TRACK_SUBTITLES[phase.dance.lengthMode],
    }
  );
}

export function getSwipeText({
  phase: { kind },
  notice,
}: RoundView): SwipeText | null {
  if (kind === "wait" || (kind === "dance" && notice === "noMusic")) {
    return null;
  }
  return kind === "dance"
    ? TRACK_SWIPE_TEXT
    : { hint: "Swipe left to start now", actionLabel: "Start next dance" };
}
