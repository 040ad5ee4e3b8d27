import { use, useEffect, useState } from "react";

import { AppLauncherContext } from "@/components/shell/app-launcher";
import type { AppContext } from "@/lib/app-context";

type LaunchStatus =
  | { state: "launching" }
  | { state: "ready"; context: AppContext }
  | { state: "failed"; error: unknown };

export function useAppLaunch(): { status: LaunchStatus; retryLaunch(): void } {
  const launchApp = use(AppLauncherContext);
  const [status, setStatus] = useState<LaunchStatus>({ state: "launching" });
  const isLaunching = status.state === "launching";

  useEffect(() => {
    if (isLaunching) {
      launchApp().then(
        (context) => setStatus({ state: "ready", context }),
        (error: unknown) => setStatus({ state: "failed", error }),
      );
    }
  }, [launchApp, isLaunching]);

  return { status, retryLaunch: () => setStatus({ state: "launching" }) };
}
