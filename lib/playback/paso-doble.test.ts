import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import { computeSecondHighlightSec } from "@/lib/playback/paso-doble";
import { stepRoundTempo, swipeRound } from "@/lib/playback/round-controls";
import type { DanceLength } from "@/lib/rounds/template";
import { buildTrack } from "@/test/support/builders";
import {
  advancePlayback,
  buildTracks,
  installFakeTimers,
  startTestRound,
} from "@/test/support/playback";

installFakeTimers();

const PASO_DOBLE: Partial<Track> = {
  danceId: "latin-paso-doble",
  bpm: 120,
  durationSec: 128,
};

function startPasoDoble(length: DanceLength, overrides: Partial<Track> = {}) {
  return startTestRound({
    tracks: buildTracks("paso", 2, { ...PASO_DOBLE, ...overrides }),
    template: {
      danceIds: ["latin-paso-doble", "latin-jive"],
      danceLengths: [length, null],
    },
  });
}

it.each([
  { overrides: {}, expectedSec: 79 },
  { overrides: { bpm: null }, expectedSec: 79 },
  { overrides: { bpm: 124 }, expectedSec: 76.45 },
  { overrides: { leadingSilenceSec: 1.5 }, expectedSec: 80.5 },
  {
    overrides: { secondHighlightSec: 70, leadingSilenceSec: 1.5 },
    expectedSec: 70,
  },
])(
  "puts the 2nd highlight at $expectedSec s with $overrides",
  ({ overrides, expectedSec }) => {
    const track = buildTrack({ ...PASO_DOBLE, ...overrides });

    expect(computeSecondHighlightSec(track, DEFAULT_DANCES)).toBeCloseTo(
      expectedSec,
    );
  },
);

it("divides the time to the highlight by the playback rate", async () => {
  const { getDisplayedSec } = await startPasoDoble("secondHighlight", {
    bpm: 125,
    secondHighlightSec: 48,
  });

  expect(getDisplayedSec()).toBe(50 + 3);
});

it("fades only after the highlight has sounded", async () => {
  const { audio } = await startPasoDoble("secondHighlight");

  await advancePlayback(80);
  const volumeAfterHighlight = audio.getSoundingPlayer()?.volume;
  await advancePlayback(1);

  expect([volumeAfterHighlight, audio.getSoundingPlayer()?.volume]).toEqual([
    1, 0.5,
  ]);
});

it("moves the end with a manual tempo change", async () => {
  const { context, getDisplayedSec } = await startPasoDoble("secondHighlight", {
    secondHighlightSec: 72,
  });

  for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
    stepRoundTempo(context, -1);
  }

  expect(getDisplayedSec()).toBe(80 + 3);
});

it("ends with a track that is too short for the highlight", async () => {
  const { getDisplayedSec } = await startPasoDoble("secondHighlight", {
    durationSec: 45,
  });

  expect(getDisplayedSec()).toBe(45);
});

it("plays the whole song without a fade", async () => {
  const { audio, getDisplayedSec } = await startPasoDoble("wholeSong");

  await advancePlayback(127.5);

  expect([getDisplayedSec(), audio.getSoundingPlayer()?.volume]).toEqual([
    1, 1,
  ]);
});

it("never chains, even when the file ends early", async () => {
  const { audio, getView } = await startPasoDoble("wholeSong");
  await audio.getSoundingPlayer()?.seekTo(120);

  await advancePlayback(9);

  expect(getView()?.phase.kind).toBe("break");
  expect(audio.getSoundingPlayer()).toBeNull();
});

it("restarts the dance on a swipe", async () => {
  const { context, getDisplayedSec } = await startPasoDoble("wholeSong");
  await advancePlayback(20);

  swipeRound(context);
  await advancePlayback(0);

  expect(getDisplayedSec()).toBe(128);
});
