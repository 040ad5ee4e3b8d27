import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import {
  resetAllTargetTempi,
  setTargetBpm,
  updateSettings,
} from "@/lib/settings/settings-actions";
import { settingsAtom } from "@/lib/settings/settings-store";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

it("stores both of two concurrent setting changes", async () => {
  const context = await createTestContext();

  await Promise.all([
    updateSettings(context, { signalSound: "bell" }),
    updateSettings(context, { tempoUnit: "bars" }),
  ]);

  const { store } = await relaunchContext(context);
  expect(store.get(settingsAtom)).toEqual({
    normalizeLoudness: true,
    signalSound: "bell",
    tempoUnit: "bars",
  });
});

it("stores a target tempo", async () => {
  const context = await createTestContext();

  await setTargetBpm(context, "standard-waltz", 85.5);

  const { store } = await relaunchContext(context);
  expect(store.get(dancesAtom)["standard-waltz"].targetBpm).toBe(85.5);
});

it.each([19, 301, NaN])("rejects a target tempo of %d", async (bpm) => {
  const context = await createTestContext();

  await expect(setTargetBpm(context, "latin-jive", bpm)).rejects.toThrow(
    "Enter a tempo from 20 to 300 BPM.",
  );
});

it("resets every target tempo", async () => {
  const context = await createTestContext();
  await setTargetBpm(context, "standard-waltz", 84);
  await setTargetBpm(context, "rhythm-mambo", 180);

  await resetAllTargetTempi(context);

  const { store } = await relaunchContext(context);
  expect(store.get(dancesAtom)).toEqual(DEFAULT_DANCES);
});
