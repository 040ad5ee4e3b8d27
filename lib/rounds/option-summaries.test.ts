import { OPTION_GROUPS } from "@/lib/rounds/option-summaries";
import { buildTemplate } from "@/test/support/builders";

const PLAYLISTS = [{ id: "best", name: "Best", trackIds: [] }];
const BOTH_SIGNALS = { danceWarnSec: 10, breakWarnSec: 5 };

it.each([
  [
    "heats",
    "1 heat · no lead-in",
    { sameTrackForHeats: true, roundRestSec: 60 },
  ],
  [
    "heats",
    "1 heat · 1:00 rest · no lead-in",
    { roundCount: 2, roundRestSec: 60 },
  ],
  ["sources", "Whole library", {}],
  [
    "sources",
    "1 playlist · 1 deleted playlist · 2 albums",
    {
      sources: {
        playlists: ["best", "deleted"],
        albums: ["A", "B"],
        genres: [],
      },
    },
  ],
  [
    "filters",
    "Tempo ±3% · at least 4 stars",
    { tempoTolerancePct: 3, minRating: 4 },
  ],
  [
    "tracks",
    "Original tempo · skip the start",
    { autoTempo: false, skipStart: true },
  ],
  [
    "sounds",
    "2 signals · announcements",
    { signals: BOTH_SIGNALS, announceDances: true },
  ],
  ["sounds", "1 signal", { signals: BOTH_SIGNALS, competitionMode: true }],
])("summarizes the %s in effect as %j", (name, expectedSummary, overrides) => {
  expect(
    OPTION_GROUPS[name].summarizeOptions(buildTemplate(overrides), PLAYLISTS),
  ).toBe(expectedSummary);
});
