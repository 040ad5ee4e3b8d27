import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import { useImport } from "@/components/import/use-import";
import Banner from "@/components/ui/Banner";
import {
  ensureLibraryLoaded,
  isLibraryEmptyAtom,
  libraryStatusAtom,
} from "@/lib/library/track-store";

/** Goes below the cards, so that it moves none when it appears after launch. */
export default function LibraryNotice(): ReactNode {
  const hasFailed = useAtomValue(libraryStatusAtom).state === "failed";
  const isLibraryEmpty = useAtomValue(isLibraryEmptyAtom);
  const reload = useAction(ensureLibraryLoaded);
  const openImport = useImport();
  if (hasFailed) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        text="Your music could not be loaded."
        action={{ label: "Try again", onPress: reload.run }}
      />
    );
  }
  return (
    isLibraryEmpty && (
      <Banner
        tone="info"
        icon="music-note-plus"
        text="Your rounds need music."
        action={{
          label: "Set up music",
          onPress: openImport.run,
        }}
      />
    )
  );
}
