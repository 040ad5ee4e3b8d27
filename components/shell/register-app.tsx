import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import {
  AppLauncherContext,
  createAppLauncher,
  type ServicesFactory,
} from "@/components/shell/app-launcher";

/** Starts the app on the services of an entry point. */
export function registerApp(createServices: ServicesFactory): void {
  void preventAutoHideAsync();
  const launchApp = createAppLauncher(createServices);
  const routes = require.context("../../app");
  registerRootComponent(() => (
    <AppLauncherContext value={launchApp}>
      <ExpoRoot context={routes} />
    </AppLauncherContext>
  ));
}
