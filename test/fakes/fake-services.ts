import SqliteConnection from "better-sqlite3";

import { createSeededRandom } from "@/dev/seeded-random";
import type { AppServices } from "@/lib/services";
import { systemClock } from "@/lib/system-clock";
import { nodeCrypto } from "@/scripts/node-services/crypto";
import { createNodeSqlDriver } from "@/scripts/node-services/sql-driver";
import { FakeAudioSystem } from "@/test/fakes/fake-audio-system";
import { FakeFilePicker } from "@/test/fakes/fake-file-picker";
import { FakeFileStore } from "@/test/fakes/fake-file-store";
import { FakeMailComposer } from "@/test/fakes/fake-mail-composer";
import { FakeSecureStore } from "@/test/fakes/fake-secure-store";
import { FakeTagReader } from "@/test/fakes/fake-tag-reader";

export const FAKE_LOUDNESS_DB = -14;

/**
 * Creates one simulated device. Its SQLite database, files and secure store
 * outlive an app context, so a second context on it is a relaunch.
 */
export function createFakeServices(
  sqliteConnection = new SqliteConnection(":memory:"),
) {
  const fileStore = new FakeFileStore();
  const services = {
    openSqlDriver: async () => ({
      ...createNodeSqlDriver(sqliteConnection),
      close: async () => undefined,
    }),
    playableFormats: ["mp3", "m4a", "wav", "flac"],
    audioSystem: new FakeAudioSystem(),
    audioDecoder: {
      decodeAudio: jest.fn(async (_uri: string, sampleRate: number) => ({
        sampleRate,
        channels: [new Float32Array(sampleRate)],
      })),
    },
    loudnessMeter: { measureLoudnessDb: jest.fn(async () => FAKE_LOUDNESS_DB) },
    tagReader: new FakeTagReader(fileStore),
    filePicker: new FakeFilePicker(fileStore),
    fileStore,
    secureStore: new FakeSecureStore(),
    mailComposer: new FakeMailComposer(),
    shareSheet: { shareFile: jest.fn(async () => undefined) },
    speech: { speakText: jest.fn(), stopSpeech: jest.fn() },
    // Jest's fake timers drive this clock. Yielding needs no timer.
    clock: { ...systemClock, yieldToEventLoop: async () => undefined },
    random: createSeededRandom(1),
    crypto: nodeCrypto,
    haptics: { playEffect: jest.fn() },
    display: {
      setKeepAwake: jest.fn(),
      canRotateUpsideDown: jest.fn(async () => true),
    },
  } satisfies AppServices;
  return { ...services, sqliteConnection };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
