import type { AudioDecoder } from "@/lib/services";

export const browserAudioDecoder: AudioDecoder = {
  async decodeAudio(uri, sampleRate) {
    const response = await fetch(uri);
    // The context resamples what it decodes to its own rate.
    const audioContext = new OfflineAudioContext({ length: 1, sampleRate });
    const buffer = await audioContext.decodeAudioData(
      await response.arrayBuffer(),
    );
    return {
      sampleRate: buffer.sampleRate,
      channels: Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index),
      ),
    };
  },
};
