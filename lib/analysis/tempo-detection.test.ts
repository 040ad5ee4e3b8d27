import { detectTempo } from "@/lib/analysis/tempo-detection";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { generateRhythm } from "@/test/support/rhythm-patterns";
import {
  buildAudio,
  concatenateSamples,
  generateNoise,
  generateSilence,
} from "@/test/support/signals";

function detectIn(channels: Float32Array[], targetBpm: number) {
  return detectTempo(buildAudio(...channels), targetBpm, async () => undefined);
}

function expectTempo(detectedBpm: number | null, expectedBpm: number) {
  expect(Math.abs(detectedBpm / expectedBpm - 1)).toBeLessThan(0.02);
}

describe.each(Object.values(DEFAULT_DANCES))("$id", ({ code, targetBpm }) => {
  it("finds a tempo 7% above the target", async () => {
    const bpm = targetBpm * 1.07;
    expectTempo(
      await detectIn([generateRhythm({ code, bpm })], targetBpm),
      bpm,
    );
  });

  it("finds a tempo 5% below the target from soft onsets", async () => {
    const bpm = targetBpm * 0.95;
    const samples = generateRhythm({ code, bpm, attackSec: 0.08 });
    expectTempo(await detectIn([samples], targetBpm), bpm);
  });

  it("finds the tempo after a 45 s intro without a beat", async () => {
    const bpm = targetBpm * 1.03;
    const samples = concatenateSamples(
      generateNoise(45, -20),
      generateRhythm({ code, bpm }),
    );
    expectTempo(await detectIn([samples], targetBpm), bpm);
  });
});

describe("detectTempo", () => {
  it.each([85, 118])("finds %d BPM near the edge of the range", async (bpm) => {
    expectTempo(await detectIn([generateRhythm({ code: "T", bpm })], 100), bpm);
  });

  it("ignores an intro in another tempo", async () => {
    const samples = concatenateSamples(
      generateRhythm({ code: "T", bpm: 110, durationSec: 45 }),
      generateRhythm({ code: "T", bpm: 130, durationSec: 60, attackSec: 0.08 }),
    );
    expectTempo(await detectIn([samples], 128), 130);
  });

  it("finds a rhythm that is on the right channel only", async () => {
    const right = generateRhythm({ code: "CC", bpm: 124 });
    expectTempo(await detectIn([generateSilence(30), right], 120), 124);
  });

  it("returns no tempo above the highest that a track can store", async () => {
    const samples = generateRhythm({ code: "T", bpm: 320 });
    expect((await detectIn([samples], 290)) ?? 0).toBeLessThanOrEqual(300);
  });

  it.each([7, 15, 30, 60])("returns null for %d s of noise", async (sec) => {
    for (const targetBpm of [87, 120, 200]) {
      const noise = generateNoise(sec, -12, targetBpm);
      expect(await detectIn([noise], targetBpm)).toBeNull();
    }
  });

  it.each([
    ["silence", [generateSilence(30)]],
    ["a 3 s clip", [generateRhythm({ code: "T", bpm: 120, durationSec: 3 })]],
    ["audio without channels", []],
  ])("returns null for %s", async (_description, channels) => {
    expect(await detectIn(channels, 120)).toBeNull();
  });
});
