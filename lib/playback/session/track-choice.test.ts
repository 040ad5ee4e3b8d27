import type { Track } from "@/lib/library/track";
import { chooseTrack } from "@/lib/playback/session/track-choice";
import { buildTrack } from "@/test/support/builders";
import { buildTracks } from "@/test/support/playback";
import {
  buildSessionPhase,
  buildSessionPlan,
} from "@/test/support/session-plan";

const SHORT = buildTrack({ id: "short", durationSec: 59 });
const UNANALYZED = buildTrack({ id: "unanalyzed", analysisStatus: "pending" });
const RECENT = buildTrack({ id: "recent" });
const IDEAL = buildTrack({ id: "ideal" });

/** Returns every id that some random number leads to. */
function listPossibleIds(tracks: Track[], playedIds: string[] = []) {
  const plan = buildSessionPlan({ recentTrackIds: new Set(["recent"]) });
  const phase = buildSessionPhase();
  const ids = [0, 0.25, 0.5, 0.75, 0.999].map(
    (randomFraction) =>
      chooseTrack({ plan, phase, tracks, playedIds, randomFraction })?.id,
  );
  return [...new Set(ids)];
}

it("can choose any unplayed track", () => {
  expect(listPossibleIds(buildTracks("t", 4), ["t-2"])).toEqual([
    "t-1",
    "t-3",
    "t-4",
  ]);
});

it("does not open a new cycle with the latest track", () => {
  expect(listPossibleIds(buildTracks("t", 3), ["t-1", "t-3", "t-2"])).toEqual([
    "t-1",
    "t-3",
  ]);
});

it("repeats the only track", () => {
  expect(listPossibleIds([IDEAL], ["ideal"])).toEqual(["ideal"]);
});

it("prefers an unplayed track to a long one", () => {
  expect(listPossibleIds([SHORT, IDEAL, RECENT], ["ideal", "recent"])).toEqual([
    "short",
  ]);
});

it("prefers a long track to an analyzed one", () => {
  expect(listPossibleIds([SHORT, UNANALYZED])).toEqual(["unanalyzed"]);
});

it("prefers an analyzed track to one that was not played last time", () => {
  expect(listPossibleIds([UNANALYZED, RECENT])).toEqual(["recent"]);
});

it("prefers a track that was not played last time", () => {
  expect(listPossibleIds([RECENT, IDEAL])).toEqual(["ideal"]);
});

it("judges a track's length at its playback rate", () => {
  const spedUpTrack = buildTrack({ durationSec: 62, bpm: 80 });

  expect(listPossibleIds([spedUpTrack, IDEAL])).toEqual(["ideal"]);
});
