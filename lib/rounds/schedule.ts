import type { DanceId } from "@/lib/dances/catalog";
import type { RoundTemplate } from "@/lib/rounds/template";

/** The lengths of a typical Paso Doble, used until its track has loaded. */
const ESTIMATED_LENGTHS_SEC = { secondHighlight: 82, wholeSong: 125 } as const;

export type DanceLengthMode = "fixed" | keyof typeof ESTIMATED_LENGTHS_SEC;

/** One heat of one dance. The indexes are zero-based. */
export type ScheduledDance = {
  roundIndex: number;
  /** The index in the template's `danceIds`. */
  danceIndex: number;
  heatIndex: number;
  danceId: DanceId;
  lengthMode: DanceLengthMode;
  /** An estimate unless `lengthMode` is "fixed". */
  lengthSec: number;
};

/**
 * "rest" is the break between rounds. "wait" replaces every break and rest in
 * competition mode and lasts until the user starts the next dance.
 */
export type PhaseKind = "leadIn" | "dance" | "break" | "rest" | "wait";

export type Phase = {
  kind: PhaseKind;
  /** 0 for "wait". */
  durationSec: number;
  /** The dance of a "dance" phase, or the dance that follows any other phase. */
  dance: ScheduledDance;
};

/** Never empty, and always ends with a dance. */
export type RoundSchedule = readonly Phase[];

export function buildRoundSchedule(template: RoundTemplate): RoundSchedule {
  return listScheduledDances(template).flatMap((dance) => {
    const dancePhase: Phase = {
      kind: "dance",
      durationSec: dance.lengthSec,
      dance,
    };
    const precedingPhase = createPrecedingPhase(template, dance);
    const hasPrecedingPhase =
      precedingPhase.kind === "wait" || precedingPhase.durationSec > 0;
    return hasPrecedingPhase ? [precedingPhase, dancePhase] : [dancePhase];
  });
}

/** Waits in competition mode count as 0 s. */
export function computeScheduleDurationSec(schedule: RoundSchedule): number {
  return schedule.reduce((sumSec, phase) => sumSec + phase.durationSec, 0);
}

function listScheduledDances(template: RoundTemplate): ScheduledDance[] {
  const dances: ScheduledDance[] = [];
  for (let roundIndex = 0; roundIndex < template.roundCount; roundIndex++) {
    for (const [danceIndex, danceId] of template.danceIds.entries()) {
      const length = resolveDanceLength(template, danceIndex);
      for (let heatIndex = 0; heatIndex < template.heatCount; heatIndex++) {
        dances.push({ roundIndex, danceIndex, heatIndex, danceId, ...length });
      }
    }
  }
  return dances;
}

function resolveDanceLength(
  template: RoundTemplate,
  danceIndex: number,
): Pick<ScheduledDance, "lengthMode" | "lengthSec"> {
  const length = template.danceLengths[danceIndex] ?? template.danceLengthSec;
  return typeof length === "number"
    ? { lengthMode: "fixed", lengthSec: length }
    : { lengthMode: length, lengthSec: ESTIMATED_LENGTHS_SEC[length] };
}

function createPrecedingPhase(
  template: RoundTemplate,
  dance: ScheduledDance,
): Phase {
  const startsRound = dance.danceIndex === 0 && dance.heatIndex === 0;
  if (startsRound && dance.roundIndex === 0) {
    return { kind: "leadIn", durationSec: template.leadInSec, dance };
  }
  if (template.competitionMode) {
    return { kind: "wait", durationSec: 0, dance };
  }
  if (startsRound) {
    const durationSec = template.roundRestSec ?? template.breakLengthSec;
    return { kind: "rest", durationSec, dance };
  }
  return { kind: "break", durationSec: template.breakLengthSec, dance };
}
