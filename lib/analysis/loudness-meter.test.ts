import { createLoudnessMeter } from "@/lib/analysis/loudness-meter";
import { systemClock } from "@/lib/system-clock";
import {
  buildAudio,
  concatenateSamples,
  generateSilence,
  generateTone,
} from "@/test/support/signals";

const meter = createLoudnessMeter(systemClock);

async function expectLoudness(channels: Float32Array[], expectedDb: number) {
  const loudnessDb = await meter.measureLoudnessDb(buildAudio(...channels));
  expect(Math.abs(loudnessDb - expectedDb)).toBeLessThan(0.3);
}

describe("measureLoudnessDb", () => {
  it.each([-6, -23, -33])(
    "reads a stereo 1 kHz tone at %d dBFS as the same number of LUFS",
    async (peakDb) => {
      const tone = generateTone(5, peakDb);
      await expectLoudness([tone, tone], peakDb);
    },
  );

  it.each([
    [40, -26.3],
    [100, -21.8],
  ])("weights %d Hz at -20 dBFS to %d LUFS", async (frequencyHz, expected) => {
    await expectLoudness([generateTone(5, -20, frequencyHz)], expected);
  });

  it("weights 4 kHz at -20 dBFS to -16.7 LUFS at 44,100 Hz", async () => {
    // Four times the sample rate raises the tone from 1 kHz to 4 kHz.
    const audio = { sampleRate: 44_100, channels: [generateTone(5, -20)] };
    expect(await meter.measureLoudnessDb(audio)).toBeCloseTo(-16.7, 1);
  });

  it("adds an estimate of the treble that a low sample rate removes", async () => {
    const estimateDb = 10 * Math.log10(1.75);
    await expectLoudness([generateTone(5, -20, 5400)], -16.7 + estimateDb);
  });

  it("counts a mono file on two channels", async () => {
    await expectLoudness([generateTone(5, -23)], -23);
  });

  it("reads a tone on one of two channels 3 dB lower", async () => {
    await expectLoudness([generateTone(5, -23), generateSilence(5)], -26);
  });

  it("does not cancel channels of opposite polarity", async () => {
    const tone = generateTone(5, -23);
    await expectLoudness([tone, tone.map((sample) => -sample)], -23);
  });

  it("averages the power of passages above the relative gate", async () => {
    const passages = [generateTone(10, -20), generateTone(10, -26)];
    await expectLoudness([concatenateSamples(...passages)], -22);
  });

  it("excludes passages below the relative gate", async () => {
    const passages = [generateTone(20, -45), generateTone(20, -23)];
    await expectLoudness([concatenateSamples(...passages)], -23);
  });

  it.each([
    ["silence", [generateSilence(5)]],
    ["a tone below the absolute gate", [generateTone(5, -75)]],
    ["audio shorter than one block", [generateTone(0.3, -20)]],
    ["audio without channels", []],
    ["samples that are not numbers", [generateSilence(5).fill(NaN)]],
  ])("returns null for %s", async (_description, channels) => {
    expect(await meter.measureLoudnessDb(buildAudio(...channels))).toBeNull();
  });

  it("yields to the event loop whenever its time slice is used up", async () => {
    let nowMs = 0;
    const clock = {
      ...systemClock,
      getMonotonicMs: () => (nowMs += 20),
      yieldToEventLoop: jest.fn(async () => undefined),
    };
    const audio = buildAudio(generateTone(1.05, -20));

    await createLoudnessMeter(clock).measureLoudnessDb(audio);

    expect(clock.yieldToEventLoop).toHaveBeenCalledTimes(10);
  });
});
