import { act, fireEvent, screen } from "@testing-library/react-native";
import { getMockContext, renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import {
  AppLauncherContext,
  createAppLauncher,
} from "@/components/shell/app-launcher";
import {
  createFakeServices,
  type FakeServices,
} from "@/test/fakes/fake-services";
import {
  createTestContext,
  type StoredData,
} from "@/test/support/test-context";

const ROUTES_DIRECTORY = "./app";

// With a cold cache, Babel needs a minute or more for the routes. At import, no
// test's timeout counts that time.
const routes = getMockContext(ROUTES_DIRECTORY);
routes.keys().forEach(routes);

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

type RenderOptions = StoredData & {
  initialUrl?: string;
  services?: FakeServices;
  window?: typeof PHONE_WINDOW;
};

/**
 * Stores the data on a simulated device, then launches the real routes on it
 * with Jest's fake timers. Returns the device.
 */
export async function renderApp({
  initialUrl = "/",
  services = createFakeServices(),
  window = PHONE_WINDOW,
  ...data
}: RenderOptions = {}) {
  if (Object.keys(data).length > 0) {
    await createTestContext(data, services);
  }
  await resizeWindow(window);
  const launchApp = createAppLauncher(async () => services);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppLauncherContext value={launchApp}>{children}</AppLauncherContext>
    ),
  });
  await flushPendingWork();
  return services;
}

export async function resizeWindow(size: typeof PHONE_WINDOW) {
  const window = { scale: 2, fontScale: 1, ...size };
  await act(async () => Dimensions.set({ window, screen: window }));
}

/** Advances the fake clock and renders the result. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets promises, effects and the work that they start run to their end. */
export async function flushPendingWork() {
  for (let pass = 0; pass < 3; pass++) {
    await advanceTime(0);
  }
}

/** Presses the one visible control with this role and accessible name. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPendingWork();
}

export async function toggleSwitch(name: string) {
  const control = screen.getByRole("switch", { name });
  // The native switch has `value` on iOS and `on` on Android.
  fireEvent(control, "valueChange", !(control.props.value ?? control.props.on));
  await flushPendingWork();
}
