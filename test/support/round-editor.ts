import { act, fireEvent, screen } from "@testing-library/react-native";

import { getStyleDanceIds, type DanceStyle } from "@/lib/dances/catalog";
import type { Track } from "@/lib/library/track";
import type { RoundTemplate } from "@/lib/rounds/template";
import { templatesAtom } from "@/lib/rounds/template-store";
import type { FakeServices } from "@/test/fakes/fake-services";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import {
  flushPendingWork,
  pressControl,
  renderApp,
} from "@/test/support/render-app";
import {
  createTestContext,
  type StoredData,
} from "@/test/support/test-context";

/** Builds one track for each dance of `style`. */
export function buildStyleTracks(
  style: DanceStyle,
  overrides: Partial<Track> = {},
) {
  return getStyleDanceIds(style).map((danceId) =>
    buildTrack({ danceId, ...overrides }),
  );
}

/** Opens a saved Latin round, which has music unless `data` says otherwise. */
export function renderEditor(
  overrides: Partial<RoundTemplate> = {},
  data: StoredData = {},
) {
  const template = buildTemplate({ style: "latin", ...overrides });
  return renderApp({
    tracks: buildStyleTracks("latin"),
    templates: [template],
    initialUrl: `/rounds/${template.id}`,
    ...data,
  });
}

export async function readStoredTemplates(services: FakeServices) {
  return (await createTestContext({}, services)).store.get(templatesAtom);
}

/** Presses Save and returns the one template that the database then holds. */
export async function saveRound(services: FakeServices) {
  await pressControl("Save");
  const [template] = await readStoredTemplates(services);
  return template;
}

export async function changeFieldText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}

export async function performAccessibilityAction(
  buttonName: RegExp,
  actionName: string,
) {
  fireEvent(
    screen.getByRole("button", { name: buttonName }),
    "accessibilityAction",
    { nativeEvent: { actionName } },
  );
  await flushPendingWork();
}

/** Presses a button twice within one render. */
export async function pressTwice(name: string) {
  const button = screen.getByRole("button", { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushPendingWork();
}
