import { screen } from "@testing-library/react-native";

import { settingsAtom } from "@/lib/settings/settings-store";
import type { FakeServices } from "@/test/fakes/fake-services";
import { buildTrack } from "@/test/support/builders";
import { renderLockedApp, typeCode } from "@/test/support/keypad";
import { LOCK_CODE } from "@/test/support/lock";
import {
  pressControl,
  renderApp,
  toggleSwitch,
} from "@/test/support/render-app";
import { createTestContext } from "@/test/support/test-context";

const initialUrl = "/settings";

async function readStoredSettings(services: FakeServices) {
  const { store } = await createTestContext({}, services);
  return store.get(settingsAtom);
}

it("stores the loudness setting", async () => {
  const services = await renderApp({ initialUrl });

  await toggleSwitch("Normalize loudness");

  expect((await readStoredSettings(services)).normalizeLoudness).toBe(false);
});

it("shows its example in the chosen tempo unit", async () => {
  await renderApp({ initialUrl });

  await pressControl("Bars", "radio");

  expect(screen.getByText("Waltz: 29 bars")).toBeOnTheScreen();
});

it("stores the signal sound", async () => {
  const services = await renderApp({ initialUrl });

  await pressControl("Bell", "radio");

  expect((await readStoredSettings(services)).signalSound).toBe("bell");
});

it("previews a signal sound without the code", async () => {
  const { services } = await renderLockedApp({ initialUrl });

  await pressControl("Play Woodblock");

  expect(services.audioSystem.playedSignals).toMatchObject([
    { sound: "woodblock" },
  ]);
});

it("applies a locked change after the code", async () => {
  const { services } = await renderLockedApp({ initialUrl });

  await pressControl("Bars", "radio");
  await typeCode(LOCK_CODE);

  expect((await readStoredSettings(services)).tempoUnit).toBe("bars");
});

it("counts only the files on the device as storage", async () => {
  const tracks = [
    buildTrack({ sizeBytes: 700_000_000 }),
    buildTrack({ sizeBytes: 800_000_000 }),
    buildTrack({ sizeBytes: 900_000_000, isMissing: true }),
  ];

  await renderApp({ initialUrl, tracks });

  expect(screen.getByText("1.5 GB")).toBeOnTheScreen();
});
