import { atom } from "jotai/vanilla";
import { z } from "zod";

import type { AppContext, AppStore } from "@/lib/app-context";
import { TEMPO_UNITS } from "@/lib/dances/tempo";
import type { Transaction } from "@/lib/database/database";
import { readProperty, writeProperty } from "@/lib/database/properties";

export const SIGNAL_SOUNDS = ["beep", "bell", "woodblock"] as const;

export type SignalSound = (typeof SIGNAL_SOUNDS)[number];

const settingsSchema = z.object({
  normalizeLoudness: z.boolean(),
  signalSound: z.enum(SIGNAL_SOUNDS),
  tempoUnit: z.enum(TEMPO_UNITS),
});

export const editedSettingsSchema = settingsSchema.partial();

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  normalizeLoudness: true,
  signalSound: "beep",
  tempoUnit: "beats",
};

const SETTINGS_KEY = "settings";

/** Only the settings that the user set are stored. */
export const editedSettingsAtom = atom<Partial<Settings>>({});

export const settingsAtom = atom<Settings>((get) => ({
  ...DEFAULT_SETTINGS,
  ...get(editedSettingsAtom),
}));

export async function loadSettings({
  database,
  store,
}: AppContext): Promise<void> {
  const value = await database.runQuery((orm) =>
    readProperty(orm, SETTINGS_KEY),
  );
  store.set(editedSettingsAtom, editedSettingsSchema.parse(value ?? {}));
}

export async function writeSettings(
  store: AppStore,
  { orm, onCommit }: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const editedSettings = { ...store.get(editedSettingsAtom), ...changes };
  await writeProperty(orm, SETTINGS_KEY, editedSettings);
  onCommit(() => store.set(editedSettingsAtom, editedSettings));
}
