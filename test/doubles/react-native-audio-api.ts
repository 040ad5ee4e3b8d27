/** A double of react-native-audio-api 0.13 that decodes one second of stereo. */
import { File } from "@/test/doubles/expo-file-system";

export const AudioManager = { disableSessionManagement: jest.fn() };

export async function decodeAudioData(uri: string, sampleRate = 44_100) {
  if (!uri.startsWith("file://") || !new File(uri).exists) {
    throw new Error("Failed to decode audio data.");
  }
  return {
    sampleRate,
    numberOfChannels: 2,
    getChannelData: (index: number) => new Float32Array(sampleRate).fill(index),
  };
}
