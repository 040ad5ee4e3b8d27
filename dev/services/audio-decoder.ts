import { convertAudioBuffer } from "@/lib/device/decoded-audio";
import type { AudioDecoder } from "@/lib/services";

export const browserAudioDecoder: AudioDecoder = {
  async decodeAudio(uri, sampleRate) {
    const bytes = await (await fetch(uri)).arrayBuffer();
    // The context resamples what it decodes to its own rate.
    const audioContext = new OfflineAudioContext({ length: 1, sampleRate });
    return convertAudioBuffer(await audioContext.decodeAudioData(bytes));
  },
};
