import {
  formatLastUsed,
  formatNoMusicWarning,
  summarizeTemplate,
} from "@/lib/rounds/template-summary";
import { buildTemplate } from "@/test/support/builders";

it.each([
  ["5 dances · 1:40 each · 20 s breaks · 10 min", {}],
  ["5 dances · 1:40 each · competition mode", { competitionMode: true }],
  [
    "5 dances · 1:40 each · no breaks · 2 heats · 3 rounds · 50 min",
    { breakLengthSec: 0, heatCount: 2, roundCount: 3 },
  ],
  [
    "5 dances · mixed lengths · 20 s breaks · 9 min",
    { danceLengths: [60, null, null, null, null] },
  ],
  [
    "1 dance · whole song · 2 min",
    { danceIds: ["latin-paso-doble"], danceLengths: ["wholeSong"] },
  ],
])("summarizes a template as %j", (expectedSummary, overrides) => {
  expect(
    summarizeTemplate(buildTemplate(overrides)).replaceAll("\u00a0", " "),
  ).toBe(expectedSummary);
});

it.each([
  ["Not used yet", null],
  ["Today", new Date(2027, 0, 11, 0, 1)],
  ["Yesterday", new Date(2027, 0, 10, 23, 59)],
  ["4 Jan", new Date(2027, 0, 4)],
  ["24 Dec 2026", new Date(2026, 11, 24)],
])(
  "formats the last use as %j by local calendar days",
  (expectedText, lastUse) => {
    const nowMs = new Date(2027, 0, 11, 0, 5).getTime();
    expect(formatLastUsed(lastUse?.toISOString() ?? null, nowMs)).toBe(
      expectedText,
    );
  },
);

it.each([
  ["No music for Rumba", ["latin-rumba"]],
  [
    "No music for Samba, Rumba and Jive",
    ["latin-samba", "latin-rumba", "latin-jive"],
  ],
  [
    "No music for 4 dances",
    ["latin-samba", "latin-cha-cha", "latin-rumba", "latin-jive"],
  ],
])("words the warning as %j", (expectedText, danceIds) => {
  expect(formatNoMusicWarning(danceIds)).toBe(expectedText);
});
