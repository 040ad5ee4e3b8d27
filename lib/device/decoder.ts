import { AudioManager, decodeAudioData } from "react-native-audio-api";

import { convertAudioBuffer } from "@/lib/device/decoded-audio";
import type { AudioDecoder } from "@/lib/services";

export function createDeviceAudioDecoder(): AudioDecoder {
  // expo-audio owns the iOS audio session, which this library would reconfigure.
  AudioManager.disableSessionManagement();
  return {
    decodeAudio: async (uri, sampleRate) =>
      convertAudioBuffer(await decodeAudioData(uri, sampleRate)),
  };
}
