import type { DecodedAudio } from "@/lib/services";

/** -50 dBFS: above dither and encoder noise, below a soft first note. */
const SILENCE_AMPLITUDE = 10 ** (-50 / 20);
const CHUNK_LENGTH = 4096;

function isAudible(sample: number): boolean {
  return Math.abs(sample) > SILENCE_AMPLITUDE;
}

/** Returns the time of the first audible sample, or 0 when there is none. */
export async function measureLeadingSilenceSec(
  { channels, sampleRate }: DecodedAudio,
  yieldControl: () => Promise<void>,
): Promise<number> {
  const sampleCount = channels[0]?.length ?? 0;
  for (let start = 0; start < sampleCount; start += CHUNK_LENGTH) {
    const audibleOffsets = channels
      .map((samples) => samples.subarray(start, start + CHUNK_LENGTH))
      .map((chunk) => chunk.findIndex(isAudible))
      .filter((offset) => offset >= 0);
    if (audibleOffsets.length > 0) {
      return (start + Math.min(...audibleOffsets)) / sampleRate;
    }
    await yieldControl();
  }
  return 0;
}
