import { use, useEffect, useState } from "react";

import { ServicesFactoryContext } from "@/components/shell/services-factory";
import type { AppContext } from "@/lib/app-context";
import { createAppContext } from "@/lib/create-app-context";

export type LaunchStatus =
  | { state: "launching" }
  | { state: "ready"; context: AppContext }
  | { state: "failed"; error: unknown };

export function useAppLaunch(): { status: LaunchStatus; retryLaunch(): void } {
  const createServices = use(ServicesFactoryContext);
  const [status, setStatus] = useState<LaunchStatus>({ state: "launching" });
  const isLaunching = status.state === "launching";

  useEffect(() => {
    if (isLaunching) {
      createServices()
        .then(createAppContext)
        .then(
          (context) => setStatus({ state: "ready", context }),
          (error: unknown) => setStatus({ state: "failed", error }),
        );
    }
  }, [createServices, isLaunching]);

  return { status, retryLaunch: () => setStatus({ state: "launching" }) };
}
