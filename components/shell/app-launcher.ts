import { createContext } from "react";

import type { AppContext } from "@/lib/app-context";
import { createAppContext } from "@/lib/create-app-context";
import type { AppServices } from "@/lib/services";

export type ServicesFactory = () => Promise<AppServices>;
type AppLauncher = () => Promise<AppContext>;

/** How an entry point, or a test, hands its services to the routes. */
export const AppLauncherContext = createContext<AppLauncher>(() =>
  Promise.reject(new Error("AppLauncherContext has no provider.")),
);

/**
 * Returns a function that launches once, or again after a failure. The context
 * must outlive React: Android can recreate the activity while a round plays.
 */
export function createAppLauncher(
  createServices: ServicesFactory,
): AppLauncher {
  let launch: Promise<AppContext> | null = null;
  return function launchApp() {
    launch ??= createServices()
      .then(createAppContext)
      .catch((error: unknown) => {
        launch = null;
        throw error;
      });
    return launch;
  };
}
