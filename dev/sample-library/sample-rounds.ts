import { subDays } from "date-fns/subDays";

import { PASO_DOBLE_ID, type DanceStyle } from "@/lib/dances/catalog";
import { createDefaultTemplate } from "@/lib/rounds/default-template";
import type { RoundTemplate } from "@/lib/rounds/template";

/** The ids are fixed, so that a URL such as /rounds/sample-latin opens one. */
export function createSampleRounds(
  now: Date,
  breakTrackIds: string[],
): RoundTemplate[] {
  function createRound(style: DanceStyle, ageDays: number): RoundTemplate {
    return createDefaultTemplate(style, {
      id: `sample-${style}`,
      createdAt: subDays(now, ageDays).toISOString(),
    });
  }

  const latinRound = createRound("latin", 45);
  return [
    {
      ...latinRound,
      name: "Saturday Latin final",
      danceLengths: latinRound.danceIds.map((danceId) =>
        danceId === PASO_DOBLE_ID ? "secondHighlight" : null,
      ),
      roundCount: 3,
      breakTrackIds,
      signals: { danceWarnSec: 10, breakWarnSec: 5 },
    },
    {
      ...createRound("standard", 50),
      name: "Stamina, full length",
      danceLengthSec: 120,
      competitionMode: true,
    },
    {
      ...createRound("rhythm", 55),
      name: "Rhythm, two heats",
      danceLengthSec: 90,
      heatCount: 2,
      leadInSec: 5,
      announceDances: true,
    },
    {
      ...createRound("smooth", 60),
      name: "Smooth warm-up",
      danceLengthSec: 75,
      breakLengthSec: 30,
    },
  ];
}
