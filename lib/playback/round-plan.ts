import type { AppStore } from "@/lib/app-context";
import { dancesAtom } from "@/lib/dances/dance-store";
import type { Track } from "@/lib/library/track";
import { tracksByIdAtom } from "@/lib/library/track-store";
import { formatAnnouncement } from "@/lib/playback/announcement";
import { recentTrackIdsAtom } from "@/lib/playback/recent-tracks";
import { ANNOUNCEMENT_DURATION_MS } from "@/lib/playback/session/phases";
import {
  createSessionPlan,
  type SessionPhase,
  type SessionPlan,
} from "@/lib/playback/session/plan";
import { selectCandidateTracks } from "@/lib/rounds/candidates";
import { libraryIndexAtom } from "@/lib/rounds/library-index";
import type { Phase, RoundSchedule } from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";
import { settingsAtom } from "@/lib/settings/settings-store";

const BREAK_POOL_ID = "break";
const SILENT_POOL_ID = "silent";

/** A session's `phaseIndex` is also an index of `schedule`. */
export type Round = { template: RoundTemplate; schedule: RoundSchedule };

export function createRoundPlan(
  store: AppStore,
  { template, schedule }: Round,
): SessionPlan {
  return createSessionPlan({
    phases: schedule.map((phase) =>
      phase.kind === "dance"
        ? planDance(template, phase)
        : planBreak(template, phase),
    ),
    tracksByPoolId: selectPools(store, template),
    recentTrackIds: store.get(recentTrackIdsAtom),
    dances: store.get(dancesAtom),
    autoTempo: template.autoTempo,
    skipStart: template.skipStart,
    normalizeLoudness: store.get(settingsAtom).normalizeLoudness,
  });
}

function selectPools(
  store: AppStore,
  template: RoundTemplate,
): SessionPlan["tracksByPoolId"] {
  const library = store.get(libraryIndexAtom);
  const dances = store.get(dancesAtom);
  const tracksById = store.get(tracksByIdAtom);
  const pools: Record<string, readonly Track[]> = {
    [BREAK_POOL_ID]: template.breakTrackIds.flatMap(
      (trackId) => tracksById.get(trackId) ?? [],
    ),
  };
  for (const danceId of template.danceIds) {
    pools[danceId] ??= selectCandidateTracks(
      library,
      template,
      dances[danceId],
    );
  }
  return pools;
}

function planDance(template: RoundTemplate, { dance }: Phase): SessionPhase {
  return {
    kind: "dance",
    durationSec: dance.lengthSec,
    lengthMode: dance.lengthMode,
    danceId: dance.danceId,
    poolId: dance.danceId,
    repeatsTrack: template.sameTrackForHeats && dance.heatIndex > 0,
    signalSec: template.signals.danceWarnSec,
    announcement: null,
  };
}

/** Plans a lead-in, a break, a rest or a wait. */
function planBreak(template: RoundTemplate, phase: Phase): SessionPhase {
  const { kind, dance } = phase;
  const durationSec = kind === "wait" ? Infinity : phase.durationSec;
  const hasSignal = kind === "break" || kind === "rest";
  const isAnnounced =
    template.announceDances && durationSec * 1000 >= ANNOUNCEMENT_DURATION_MS;
  return {
    kind,
    durationSec,
    lengthMode: "fixed",
    danceId: null,
    poolId: kind === "leadIn" ? SILENT_POOL_ID : BREAK_POOL_ID,
    repeatsTrack: false,
    signalSec: hasSignal ? template.signals.breakWarnSec : null,
    announcement: isAnnounced ? formatAnnouncement(template, dance) : null,
  };
}

export function getScheduledPhase(
  { schedule }: Round,
  phaseIndex: number,
): Phase {
  const phase = schedule[phaseIndex];
  if (!phase) {
    throw new RangeError(`phaseIndex ${phaseIndex} is outside the schedule.`);
  }
  return phase;
}
