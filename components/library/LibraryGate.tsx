import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import LoadErrorView from "@/components/ui/LoadErrorView";
import LoadingView from "@/components/ui/LoadingView";
import {
  ensureLibraryLoaded,
  libraryStatusAtom,
} from "@/lib/library/track-store";

/** Renders `children` once the tracks are in memory. */
export default function LibraryGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const status = useAtomValue(libraryStatusAtom);
  const reload = useAction(ensureLibraryLoaded);
  switch (status.state) {
    case "ready":
      return children;
    case "loading":
      return <LoadingView title="Loading your music" />;
    case "failed":
      return (
        <LoadErrorView
          title="Your music didn't load"
          error={status.error}
          onRetry={reload.run}
        />
      );
  }
}
