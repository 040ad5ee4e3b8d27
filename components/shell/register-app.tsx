import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import {
  ServicesFactoryContext,
  type ServicesFactory,
} from "@/components/shell/services-factory";

/** Starts the app on the services of an entry point. */
export function registerApp(createServices: ServicesFactory): void {
  void preventAutoHideAsync();
  const routes = require.context("../../app");
  registerRootComponent(() => (
    <ServicesFactoryContext value={createServices}>
      <ExpoRoot context={routes} />
    </ServicesFactoryContext>
  ));
}
