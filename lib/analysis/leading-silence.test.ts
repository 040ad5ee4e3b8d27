import { measureLeadingSilenceSec } from "@/lib/analysis/leading-silence";
import {
  buildAudio,
  concatenateSamples,
  generateNoise,
  generateSilence,
  generateTone,
} from "@/test/support/signals";

function measureSilence(...channels: Float32Array[]) {
  return measureLeadingSilenceSec(buildAudio(...channels), async () => {});
}

function appendTone(leader: Float32Array) {
  return concatenateSamples(leader, generateTone(3, -30));
}

describe("measureLeadingSilenceSec", () => {
  it.each([0, 0.2, 2.5])("measures %d s of silence", async (silenceSec) => {
    const samples = appendTone(generateSilence(silenceSec));
    expect(await measureSilence(samples)).toBeCloseTo(silenceSec);
  });

  it("counts noise at -60 dBFS as silence", async () => {
    const samples = appendTone(generateNoise(1.5, -60));
    expect(await measureSilence(samples)).toBeCloseTo(1.5);
  });

  it("ends the silence with the channel that starts first", async () => {
    const left = appendTone(generateSilence(1.1));
    const right = appendTone(generateSilence(1));
    expect(await measureSilence(left, right)).toBeCloseTo(1);
  });

  it("returns 0 for a silent file", async () => {
    expect(await measureSilence(generateSilence(2))).toBe(0);
  });
});
