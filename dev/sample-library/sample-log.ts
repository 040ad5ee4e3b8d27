import { addHours } from "date-fns/addHours";
import { addSeconds } from "date-fns/addSeconds";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { AppContext } from "@/lib/app-context";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import type { LogEntry, LogItem } from "@/lib/log/log-entry";
import { selectCandidateTracks } from "@/lib/rounds/candidates";
import { libraryIndexAtom } from "@/lib/rounds/library-index";
import {
  buildRoundSchedule,
  computeScheduleDurationSec,
  type ScheduledDance,
} from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";

type PastSession = {
  templateId: string;
  ageDays: number;
  /** The local time of day; 18.5 is 18:30. */
  startHour: number;
  /** The number of phases played before the round was stopped. */
  stoppedAfterPhaseCount?: number;
};

/** Newest first. The Smooth round has never been used. */
const PAST_SESSIONS: PastSession[] = [
  { templateId: "sample-latin", ageDays: 1, startHour: 19.25 },
  { templateId: "sample-standard", ageDays: 3, startHour: 18.75 },
  {
    templateId: "sample-latin",
    ageDays: 3,
    startHour: 18,
    stoppedAfterPhaseCount: 5,
  },
  { templateId: "sample-standard", ageDays: 7, startHour: 18.5 },
  { templateId: "sample-latin", ageDays: 8, startHour: 10.25 },
  { templateId: "sample-rhythm", ageDays: 11, startHour: 20 },
  { templateId: "sample-latin", ageDays: 15, startHour: 10.5 },
  {
    templateId: "sample-standard",
    ageDays: 17,
    startHour: 19,
    stoppedAfterPhaseCount: 7,
  },
  { templateId: "sample-latin", ageDays: 22, startHour: 11 },
  { templateId: "sample-standard", ageDays: 28, startHour: 18.25 },
  { templateId: "sample-rhythm", ageDays: 32, startHour: 19.5 },
  { templateId: "sample-latin", ageDays: 36, startHour: 10.75 },
];

function selectSampleTrack(
  { store }: AppContext,
  template: RoundTemplate,
  { roundIndex, heatIndex, danceId }: ScheduledDance,
  trackOffset: number,
): Track {
  const tracks = selectCandidateTracks(
    store.get(libraryIndexAtom),
    template,
    DEFAULT_DANCES[danceId],
  );
  const track = tracks[(trackOffset + roundIndex + heatIndex) % tracks.length];
  if (!track) {
    throw new Error(`The sample library has no track for "${danceId}".`);
  }
  return track;
}

export function createLogItem(
  { roundIndex, danceIndex, heatIndex, danceId, lengthSec }: ScheduledDance,
  track: Track,
): LogItem {
  return {
    roundIndex,
    danceIndex,
    heatIndex,
    danceId,
    danceName: DEFAULT_DANCES[danceId].name,
    trackId: track.id,
    trackTitle: track.title,
    playedSec: lengthSec,
    outcome: "played",
  };
}

/** Returns the log entries of the past sessions of `template`, newest first. */
export function createSampleLog(
  context: AppContext,
  template: RoundTemplate,
  now: Date,
): LogEntry[] {
  return PAST_SESSIONS.filter(
    ({ templateId }) => templateId === template.id,
  ).map(({ ageDays, startHour, stoppedAfterPhaseCount }, index) => {
    const phases = buildRoundSchedule(template).slice(
      0,
      stoppedAfterPhaseCount,
    );
    const start = addHours(startOfDay(subDays(now, ageDays)), startHour);
    const end = addSeconds(start, computeScheduleDurationSec(phases));
    return {
      id: `${template.id}-${index + 1}`,
      templateName: template.name,
      startedAt: start.toISOString(),
      endedAt: end.toISOString(),
      status: stoppedAfterPhaseCount === undefined ? "completed" : "aborted",
      items: phases
        .filter(({ kind }) => kind === "dance")
        .map(({ dance }) =>
          createLogItem(
            dance,
            selectSampleTrack(context, template, dance, index),
          ),
        ),
    };
  });
}
