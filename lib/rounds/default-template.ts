import {
  getStyleDanceIds,
  isAmericanStyle,
  STYLE_NAMES,
  type DanceStyle,
} from "@/lib/dances/catalog";
import type { RoundTemplate } from "@/lib/rounds/template";

export function getDefaultName(style: DanceStyle): string {
  return `${STYLE_NAMES[style].short} final`;
}

export function createDefaultTemplate(
  style: DanceStyle,
  identity: Pick<RoundTemplate, "id" | "createdAt">,
): RoundTemplate {
  const danceIds = getStyleDanceIds(style);
  return {
    ...identity,
    name: getDefaultName(style),
    style,
    danceIds,
    danceLengths: danceIds.map(() => null),
    danceLengthSec: 100,
    breakLengthSec: 20,
    competitionMode: false,
    roundCount: 1,
    heatCount: 1,
    sameTrackForHeats: false,
    roundRestSec: null,
    leadInSec: 0,
    sources: { playlists: [], albums: [], genres: [] },
    // Import cannot tell a Smooth waltz from a Standard one and chooses the latter.
    includeOtherStyle: isAmericanStyle(style),
    tempoTolerancePct: null,
    minRating: 0,
    breakTrackIds: [],
    signals: { danceWarnSec: null, breakWarnSec: null },
    announceDances: false,
    skipStart: false,
    autoTempo: true,
    lastUsedAt: null,
  };
}
