import { ActionCancelledError } from "@/lib/errors";
import { startImport } from "@/lib/library/import/import-job";
import {
  removeLock,
  setAreaProtection,
  setLockCode,
} from "@/lib/lock/lock-actions";
import { cancelUnlockRequest, lockedAreasAtom } from "@/lib/lock/lock-guard";
import { handleAppBackground } from "@/lib/lock/unlock-expiry";
import { roundViewAtom } from "@/lib/playback/round-atoms";
import { startRound } from "@/lib/playback/round-controls";
import {
  resetAllTargetTempi,
  setTargetBpm,
  updateSettings,
} from "@/lib/settings/settings-actions";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import { enableLock, unlockScope } from "@/test/support/lock";
import {
  createTestContext,
  relaunchContext,
  type TestContext,
} from "@/test/support/test-context";

const template = buildTemplate();

let context: TestContext;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext({
    tracks: [buildTrack()],
    templates: [template],
  });
  await setTargetBpm(context, "latin-jive", 160);
});

afterEach(() => jest.useRealTimers());

function readStoredState({ services }: TestContext) {
  return {
    database: services.sqliteConnection.serialize().toString("base64"),
    secureStore: new Map(services.secureStore.values),
  };
}

// Rounds, the library, the log and restore test their own actions.
it.each([
  [updateSettings, ["settings"], [{ normalizeLoudness: false }]],
  [setTargetBpm, ["settings"], ["latin-jive", 150]],
  [resetAllTargetTempi, ["settings"], []],
  [startImport, ["libraryEditing"], ["files"]],
  [startImport, ["libraryEditing"], ["directory"]],
  [setLockCode, [], ["99"]],
  [setAreaProtection, [], ["settings", true]],
  [removeLock, [], []],
])("refuses %p without the code", async (runAction, areas, args) => {
  await enableLock(context, areas);
  const expectedState = readStoredState(context);

  const action = runAction(context, ...args);
  cancelUnlockRequest(context.store);

  await expect(action).rejects.toThrow(ActionCancelledError);
  expect(readStoredState(context)).toEqual(expectedState);
});

it("keeps the library unlocked behind Android's file picker", async () => {
  await enableLock(context, ["libraryEditing"]);
  await unlockScope(context, "libraryEditing");
  jest
    .spyOn(context.services.filePicker, "pickAudioFiles")
    .mockImplementation(async () => {
      handleAppBackground(context.store);
      return [];
    });

  await startImport(context, "files");

  expect(context.store.get(lockedAreasAtom)).toEqual([]);
});

it("ends an unlock when a round starts", async () => {
  await enableLock(context, ["roundEditing"]);
  await unlockScope(context, "roundEditing");

  await startRound(context, template.id);

  expect(context.store.get(lockedAreasAtom)).toEqual(["roundEditing"]);
});

it("starts a round when the lock cannot be read", async () => {
  await enableLock(context);
  context.services.secureStore.isAccessible = false;
  const relaunched = await relaunchContext(context);

  await startRound(relaunched, template.id);

  expect(relaunched.store.get(roundViewAtom)?.template.id).toBe(template.id);
});
