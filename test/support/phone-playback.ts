/**
 * Runs the real audio adapter and playback code on a simulated phone. Importing
 * this file replaces expo-audio and turns on fake timers.
 */
import { createDeviceAudioSystem } from "@/lib/device/audio-system";
import type { Track } from "@/lib/library/track";
import { roundCountdownAtom, roundViewAtom } from "@/lib/playback/round-atoms";
import { startRound } from "@/lib/playback/round-controls";
import type { RoundTemplate } from "@/lib/rounds/template";
import { systemClock } from "@/lib/system-clock";
import { createSimulatedPhone } from "@/test/doubles/expo-audio";
import { buildTestTemplate, TANGO, WALTZ } from "@/test/support/playback";
import { createTestContext } from "@/test/support/test-context";

jest.mock("expo-audio", () => jest.requireActual("@/test/doubles/expo-audio"));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

type PhoneSetup = { tracks?: Track[]; template?: Partial<RoundTemplate> };

/** Launches with the round of `buildTestTemplate`. */
export async function launchOnPhone(setup: PhoneSetup = {}) {
  const { tracks = [WALTZ, TANGO] } = setup;
  const template = buildTestTemplate(setup.template);
  const phone = createSimulatedPhone();
  const { database, services, store } = await createTestContext({
    tracks,
    templates: [template],
  });
  const context = {
    database,
    store,
    services: {
      ...services,
      audioSystem: createDeviceAudioSystem(),
      clock: { ...systemClock, getMonotonicMs: () => phone.nowMs },
    },
  };

  const urisById = new Map<string, string>();
  for (const { id, fileUri, durationSec } of tracks) {
    urisById.set(id, await services.fileStore.resolveUri(fileUri));
    phone.durationsSecByUri.set(urisById.get(id), durationSec);
  }
  const getSourceId = (uri: string | null) =>
    tracks.find(({ id }) => urisById.get(id) === uri)?.id ?? "signal";

  return {
    context,
    phone,
    template,
    getView: () => store.get(roundViewAtom),
    getDisplayedSec: () => store.get(roundCountdownAtom).displayedSec,
    corruptFile: (id: string) =>
      phone.durationsSecByUri.delete(urisById.get(id)),
    /** Returns the ids of the tracks that sound now, or "signal". */
    getAudibleIds: () =>
      phone.audiblePlayers.map(({ options }) => getSourceId(options.uri)),
    /** Returns each unbroken period in which a source has sounded. */
    listSounds: () =>
      phone.sounds.map(({ uri, startMs, endMs }) => ({
        id: getSourceId(uri),
        startMs,
        endMs,
      })),
  };
}

/** Resolves `elapsedSec` after the start, by default once taps are accepted. */
export async function startRoundOnPhone(setup?: PhoneSetup, elapsedSec = 1) {
  const app = await launchOnPhone(setup);
  await startRound(app.context, app.template.id);
  await app.phone.advanceSec(elapsedSec);
  return app;
}
