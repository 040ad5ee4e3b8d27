/** Plays rounds in real time and measures what reaches the sound server. */
import { expect } from "@playwright/test";

import { startSampleRound, swipeStageLeft } from "@/test/e2e/playback-controls";

import {
  findLongestSilence,
  findToneOnsetSec,
  measureLevelDb,
  measurePitchHz,
} from "./measurements";
import { prepareRound, test } from "./recorded-round";

const ROUND_NAME = /Standard final/;
const LOW_HZ = 400;
const MIDDLE_HZ = 600;
const BEEP_HZ = 1000;
const HIGH_HZ = 1400;

const ON_TIME = { unit: "ms", min: -150, max: 150 };

/** Prints the figure. A failure does not hide the figures that follow. */
function checkFigure(
  name: string,
  value: number,
  { unit, min = -Infinity, max },
) {
  const limits = min === -Infinity ? `at most ${max}` : `${min} to ${max}`;
  const text = `${name}: ${value.toFixed(1)} ${unit} (${limits})`;
  console.log(`    ${text}`);
  expect.soft(value >= min && value <= max, text).toBe(true);
}

test("a round with signals, a break and tracks 10 dB apart", async ({
  page,
  pulseServer,
}) => {
  // One frequency for both, since loudness depends on it.
  await prepareRound(
    page,
    [
      { name: "Loud (SW 29)", peakDb: -8, frequencyHz: LOW_HZ },
      { name: "Quiet (TG 32)", peakDb: -18, frequencyHz: LOW_HZ },
    ],
    { breakLengthSec: 6, signals: { danceWarnSec: 10, breakWarnSec: 2 } },
  );

  const samples = await pulseServer.recordOutput(async () => {
    await startSampleRound(page, ROUND_NAME);
    await page.waitForTimeout(43_000);
  });

  const startSec = findToneOnsetSec(samples, LOW_HZ);
  const measureDelayMs = (frequencyHz: number, expectedSec: number) => {
    const dueSec = startSec + expectedSec;
    return 1000 * (findToneOnsetSec(samples, frequencyHz, dueSec - 1) - dueSec);
  };
  const measureDb = (fromSec: number, toSec: number) =>
    measureLevelDb(samples, startSec + fromSec, startSec + toSec);
  const waltzDb = measureDb(2, 18);
  const silence = findLongestSilence(samples, startSec + 27, startSec + 33);
  const fadeDelayMs = 1000 * (silence.startSec - startSec - 30);

  checkFigure("dance signal delay", measureDelayMs(BEEP_HZ, 20), ON_TIME);
  checkFigure("level before the fade", measureDb(27.3, 27.8) - waltzDb, {
    unit: "dB",
    min: -1,
    max: 1,
  });
  checkFigure("level at mid-fade", measureDb(28.9, 29.1) - waltzDb, {
    unit: "dB",
    min: -9,
    max: -4,
  });
  checkFigure("fade end (break start) delay", fadeDelayMs, ON_TIME);
  checkFigure("level in the break", measureDb(30.2, 33.8), {
    unit: "dBFS",
    max: -80,
  });
  checkFigure("break signal delay", measureDelayMs(BEEP_HZ, 34), ON_TIME);
  checkFigure("second dance delay", measureDelayMs(LOW_HZ, 36), ON_TIME);
  checkFigure("quiet track against loud", measureDb(37, 40) - waltzDb, {
    unit: "dB",
    min: -1,
    max: 1,
  });
});

test("a round at rate 1.08 with a swipe and no break", async ({
  page,
  pulseServer,
}) => {
  // The tone changes at a known position, whose time gives the actual rate.
  const changeSec = 10.8;
  const frequencyHz = `if(lt(t,${changeSec}),${LOW_HZ},${MIDDLE_HZ})`;
  await prepareRound(
    page,
    [
      { name: "Slow one (SW 26)", peakDb: -18, frequencyHz },
      { name: "Slow two (SW 26)", peakDb: -18, frequencyHz },
      { name: "Next (TG 32)", peakDb: -18, frequencyHz: HIGH_HZ },
    ],
    { breakLengthSec: 0 },
  );

  const samples = await pulseServer.recordOutput(async () => {
    await startSampleRound(page, ROUND_NAME);
    await page.waitForTimeout(14_000);
    await swipeStageLeft(page);
    await page.waitForTimeout(20_000);
  });

  const startSec = findToneOnsetSec(samples, LOW_HZ);
  const heardChangeSec = findToneOnsetSec(samples, MIDDLE_HZ, startSec + 1);
  const swipeSec = findToneOnsetSec(samples, LOW_HZ, heardChangeSec + 1);
  const tangoSec = findToneOnsetSec(samples, HIGH_HZ, startSec + 28);
  const measureGapMs = (onsetSec: number) =>
    1000 * findLongestSilence(samples, onsetSec - 2, onsetSec + 1).durationSec;

  checkFigure("rate", (100 * changeSec) / (heardChangeSec - startSec), {
    unit: "%",
    min: 107,
    max: 109,
  });
  checkFigure("pitch", measurePitchHz(samples, startSec + 3, LOW_HZ), {
    unit: "Hz",
    min: LOW_HZ - 2,
    max: LOW_HZ + 2,
  });
  checkFigure("gap on a swipe", measureGapMs(swipeSec), {
    unit: "ms",
    max: 300,
  });
  checkFigure("second dance delay", 1000 * (tangoSec - startSec - 30), ON_TIME);
  checkFigure("gap with a 0 s break", measureGapMs(tangoSec), {
    unit: "ms",
    max: 150,
  });
});
