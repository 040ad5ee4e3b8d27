import type { DecodedAudio } from "@/lib/services";

type DecodedBuffer = Pick<
  AudioBuffer,
  "sampleRate" | "numberOfChannels" | "getChannelData"
>;

/** Converts a Web Audio buffer without copying its samples. */
export function convertAudioBuffer(buffer: DecodedBuffer): DecodedAudio {
  return {
    sampleRate: buffer.sampleRate,
    channels: Array.from({ length: buffer.numberOfChannels }, (_, index) =>
      buffer.getChannelData(index),
    ),
  };
}
