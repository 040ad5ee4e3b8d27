import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import PressableRow from "@/components/ui/PressableRow";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";
import type { SourceKind } from "@/lib/library/import/import-job";

type ImportSourceSheetProps = {
  isPicking: boolean;
  onChoose(kind: SourceKind): void;
  onClose(): void;
};

export default function ImportSourceSheet({
  isPicking,
  onChoose,
  onClose,
}: ImportSourceSheetProps): ReactNode {
  return (
    <Sheet title="Import music" onClose={onClose}>
      <AppText color="textMuted">
        Final Six copies your tracks and sorts them by dance, using their names,
        folders and tags. Your originals stay as they are.
      </AppText>
      <RowGroup>
        <PressableRow
          icon="folder-music-outline"
          title="Choose a music folder"
          subtitle="Everything in it, subfolders included"
          isDisabled={isPicking}
          onPress={() => onChoose("directory")}
        />
        <PressableRow
          icon="file-music-outline"
          title="Choose files"
          subtitle="MP3, M4A, FLAC or WAV"
          isDisabled={isPicking}
          onPress={() => onChoose("files")}
        />
      </RowGroup>
      <Banner
        tone="neutral"
        icon="information-outline"
        text="Tracks from streaming services such as Spotify or Apple Music can't be used, even when downloaded."
      />
    </Sheet>
  );
}
