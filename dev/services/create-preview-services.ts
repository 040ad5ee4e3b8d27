import { browserAudioDecoder } from "@/dev/services/audio-decoder";
import type { BlobStore } from "@/dev/services/blob-store";
import { createBrowserFilePicker } from "@/dev/services/file-picker";
import { createBrowserFileStore } from "@/dev/services/file-store";
import { browserSecureStore } from "@/dev/services/secure-store";
import {
  browserMailComposer,
  createBrowserShareSheet,
} from "@/dev/services/sharing";
import { openPreviewSqlDriver } from "@/dev/services/sql-driver";
import { createLoudnessMeter } from "@/lib/analysis/loudness-meter";
import { createDeviceAudioSystem } from "@/lib/device/audio-system";
import { deviceCrypto } from "@/lib/device/crypto";
import { deviceSpeech } from "@/lib/device/speech";
import { createTagReader } from "@/lib/library/import/tag-reader";
import type { AppServices } from "@/lib/services";
import { systemClock } from "@/lib/system-clock";
import { systemRandom } from "@/lib/system-random";

/** Uses the phone's adapter wherever its Expo module runs in a browser. */
export function createPreviewServices(blobStore: BlobStore): AppServices {
  const fileStore = createBrowserFileStore(blobStore);
  return {
    openSqlDriver: openPreviewSqlDriver,
    playableFormats: ["mp3", "m4a", "aac", "wav", "flac", "ogg", "opus"],
    audioSystem: createDeviceAudioSystem(),
    audioDecoder: browserAudioDecoder,
    loudnessMeter: createLoudnessMeter(systemClock),
    tagReader: createTagReader(fileStore),
    filePicker: createBrowserFilePicker(blobStore),
    fileStore,
    secureStore: browserSecureStore,
    mailComposer: browserMailComposer,
    shareSheet: createBrowserShareSheet(blobStore),
    speech: deviceSpeech,
    clock: systemClock,
    random: systemRandom,
    crypto: deviceCrypto,
    haptics: { playEffect: () => undefined },
    // Like an iPhone with Face ID, so that Playback shows its rotate control.
    display: {
      setKeepAwake: () => undefined,
      canRotateUpsideDown: async () => false,
    },
  };
}
