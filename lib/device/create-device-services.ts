import { createLoudnessMeter } from "@/lib/analysis/loudness-meter";
import { createDeviceAudioSystem } from "@/lib/device/audio-system";
import { deviceCrypto } from "@/lib/device/crypto";
import { createDeviceAudioDecoder } from "@/lib/device/decoder";
import { allowAllOrientations, deviceDisplay } from "@/lib/device/display";
import {
  createDeviceFilePicker,
  deletePickerCache,
} from "@/lib/device/file-picker";
import { deviceFileStore } from "@/lib/device/file-store";
import { deviceHaptics } from "@/lib/device/haptics";
import { createDeviceMailComposer } from "@/lib/device/mail-composer";
import { getPlayableFormats } from "@/lib/device/playable-formats";
import { deviceSecureStore } from "@/lib/device/secure-store";
import { createDeviceShareSheet } from "@/lib/device/share-sheet";
import { deviceSpeech } from "@/lib/device/speech";
import { openDeviceSqlDriver } from "@/lib/device/sql-driver";
import { createTagReader } from "@/lib/library/import/tag-reader";
import type { AppServices } from "@/lib/services";
import { systemClock } from "@/lib/system-clock";
import { systemRandom } from "@/lib/system-random";

/** Prepares the phone for a launch and returns its services. */
export async function createDeviceServices(): Promise<AppServices> {
  deletePickerCache();
  await allowAllOrientations();
  return {
    openSqlDriver: openDeviceSqlDriver,
    playableFormats: getPlayableFormats(),
    audioSystem: createDeviceAudioSystem(),
    audioDecoder: createDeviceAudioDecoder(),
    loudnessMeter: createLoudnessMeter(systemClock),
    tagReader: createTagReader(deviceFileStore),
    filePicker: createDeviceFilePicker(),
    fileStore: deviceFileStore,
    secureStore: deviceSecureStore,
    mailComposer: createDeviceMailComposer(),
    shareSheet: createDeviceShareSheet(),
    speech: deviceSpeech,
    clock: systemClock,
    random: systemRandom,
    crypto: deviceCrypto,
    haptics: deviceHaptics,
    display: deviceDisplay,
  };
}
