import { Provider as JotaiProvider } from "jotai";
import { useEffect, type ReactNode } from "react";
import { Portal } from "react-native-paper";

import { AppReactContext } from "@/components/hooks/use-app-context";
import ImportHost from "@/components/import/ImportHost";
import LockHost from "@/components/lock/LockHost";
import MessageBar from "@/components/shell/MessageBar";
import RotatableView from "@/components/shell/RotatableView";
import { startAnalysisQueue } from "@/lib/analysis/analysis-queue";
import type { AppContext } from "@/lib/app-context";
import { deleteOrphanFiles } from "@/lib/library/track-deletion";
import { ensureLibraryLoaded } from "@/lib/library/track-store";
import { showError } from "@/lib/messages";

type AppProvidersProps = { context: AppContext; children: ReactNode };

/** Provides `context`, starts background work and hosts app-wide sheets. */
export default function AppProviders({
  context,
  children,
}: AppProvidersProps): ReactNode {
  useEffect(() => {
    ensureLibraryLoaded(context)
      .then(() => deleteOrphanFiles(context))
      .catch((error: unknown) => showError(context.store, error));
  }, [context]);
  useEffect(() => startAnalysisQueue(context), [context]);

  return (
    <AppReactContext value={context}>
      <JotaiProvider store={context.store}>
        <RotatableView>
          <Portal.Host>
            {children}
            <ImportHost />
            <LockHost />
          </Portal.Host>
          <MessageBar />
        </RotatableView>
      </JotaiProvider>
    </AppReactContext>
  );
}
