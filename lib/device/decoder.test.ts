import { createDeviceAudioDecoder } from "@/lib/device/decoder";
import { deviceFileStore } from "@/lib/device/file-store";
import { fakeDisk } from "@/test/doubles/expo-file-system";
import { AudioManager } from "@/test/doubles/react-native-audio-api";

jest.mock("expo-file-system", () =>
  jest.requireActual("@/test/doubles/expo-file-system"),
);
jest.mock("react-native-audio-api", () =>
  jest.requireActual("@/test/doubles/react-native-audio-api"),
);

beforeEach(() => fakeDisk.reset());

it("leaves the audio session to expo-audio", () => {
  createDeviceAudioDecoder();

  expect(AudioManager.disableSessionManagement).toHaveBeenCalled();
});

it("decodes every channel of a stored file at the requested rate", async () => {
  await deviceFileStore.writeText("music/a.mp3", "audio");
  const uri = await deviceFileStore.resolveUri("music/a.mp3");

  const audio = await createDeviceAudioDecoder().decodeAudio(uri, 11_025);

  expect(audio.sampleRate).toBe(11_025);
  expect(audio.channels.map((samples) => samples[0])).toEqual([0, 1]);
});

it("rejects a file that cannot be decoded", async () => {
  const uri = await deviceFileStore.resolveUri("music/absent.mp3");

  await expect(
    createDeviceAudioDecoder().decodeAudio(uri, 11_025),
  ).rejects.toThrow("Failed to decode");
});
