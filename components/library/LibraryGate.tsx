import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { describeError } from "@/lib/errors";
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
      return <StateView artwork="spinner" title="Loading your music" />;
    case "failed":
      return (
        <StateView
          artwork="alert-circle-outline"
          tone="error"
          title="Your music didn't load"
          message={describeError(status.error)}
        >
          <Button label="Try again" onPress={reload.run} />
        </StateView>
      );
  }
}
