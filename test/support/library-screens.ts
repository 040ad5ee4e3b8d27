import { fireEvent, screen } from "@testing-library/react-native";

import { tracksAtom } from "@/lib/library/track-store";
import type { FakeServices } from "@/test/fakes/fake-services";
import { flushPendingWork } from "@/test/support/render-app";
import { createTestContext } from "@/test/support/test-context";

/** Returns the tracks that a relaunch on `services` would load, in id order. */
export async function readStoredTracks(services: FakeServices) {
  const { store } = await createTestContext({}, services);
  return store.get(tracksAtom);
}

/** Returns the titles of the visible track rows, in alphabetical order. */
export function getListedTitles(role = "button") {
  return screen
    .queryAllByRole(role, { name: /^[^,]+, (?!now )/ })
    .map((row) => row.props.accessibilityLabel.split(", ")[0])
    .sort();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}
