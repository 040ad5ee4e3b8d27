/** Integrated, gated loudness as defined by ITU-R BS.1770. */
import { createKWeightingFilter } from "@/lib/analysis/k-weighting";
import { computeMean } from "@/lib/math";
import type { Clock, DecodedAudio, LoudnessMeter } from "@/lib/services";
import { createTimeSlicer } from "@/lib/time-slice";

// A gating block lasts 400 ms, and one starts every 100 ms.
const SEGMENT_DURATION_SEC = 0.1;
const SEGMENTS_PER_BLOCK = 4;

const LOUDNESS_OFFSET_DB = -0.691;
const ABSOLUTE_GATE_POWER = 10 ** ((-70 - LOUDNESS_OFFSET_DB) / 10);
/** Blocks 10 LU or more below the mean do not count. */
const RELATIVE_GATE_POWER_RATIO = 0.1;

export function createLoudnessMeter(clock: Clock): LoudnessMeter {
  return {
    async measureLoudnessDb(audio, yieldControl = createTimeSlicer(clock)) {
      const segmentPowers = await measureSegmentPowers(audio, yieldControl);
      return computeGatedLoudnessDb(computeBlockPowers(segmentPowers));
    },
  };
}

/** Returns the K-weighted mean square of each segment, summed over channels. */
async function measureSegmentPowers(
  { channels, sampleRate }: DecodedAudio,
  yieldControl: () => Promise<void>,
): Promise<Float64Array> {
  const segmentLength = Math.round(SEGMENT_DURATION_SEC * sampleRate);
  const segmentCount = Math.floor((channels[0]?.length ?? 0) / segmentLength);
  // A mono file is played on two channels.
  const channelWeight = channels.length === 1 ? 2 : 1;
  const powers = new Float64Array(segmentCount);
  for (const samples of channels) {
    const measureEnergy = createKWeightingFilter(sampleRate);
    for (let index = 0; index < segmentCount; index++) {
      const start = index * segmentLength;
      const energy = measureEnergy(
        samples.subarray(start, start + segmentLength),
      );
      powers[index]! += (channelWeight * energy) / segmentLength;
      await yieldControl();
    }
  }
  return powers;
}

function computeBlockPowers(segmentPowers: Float64Array): number[] {
  const blockPowers = [];
  for (let end = SEGMENTS_PER_BLOCK; end <= segmentPowers.length; end++) {
    blockPowers.push(computeMean(segmentPowers, end - SEGMENTS_PER_BLOCK, end));
  }
  return blockPowers;
}

function computeGatedLoudnessDb(blockPowers: number[]): number | null {
  const audiblePowers = blockPowers.filter(
    (power) => power > ABSOLUTE_GATE_POWER,
  );
  const gatePower = computeMean(audiblePowers) * RELATIVE_GATE_POWER_RATIO;
  const gatedPowers = audiblePowers.filter((power) => power > gatePower);
  return gatedPowers.length === 0
    ? null
    : LOUDNESS_OFFSET_DB + 10 * Math.log10(computeMean(gatedPowers));
}
