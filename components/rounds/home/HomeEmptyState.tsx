import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useImport } from "@/components/import/use-import";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { isLibraryEmptyAtom } from "@/lib/library/track-store";

export default function HomeEmptyState({
  onCreate,
}: {
  onCreate(): void;
}): ReactNode {
  const isLibraryEmpty = useAtomValue(isLibraryEmptyAtom);
  const openImport = useImport();
  return (
    <StateView
      artwork="logo"
      title="No final rounds yet"
      message="Choose your dances once. After that, a final with fresh music starts in two taps."
    >
      <Button label="Create round" onPress={onCreate} />
      {isLibraryEmpty && (
        <Button label="Set up music" variant="text" onPress={openImport.run} />
      )}
    </StateView>
  );
}
