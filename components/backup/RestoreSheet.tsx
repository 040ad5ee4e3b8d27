import { router } from "expo-router";
import type { ReactNode } from "react";

import RestoreCountList from "@/components/backup/RestoreCountList";
import type { Restore } from "@/components/backup/use-restore";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Sheet from "@/components/ui/Sheet";
import { hasChanges, type RestoreCounts } from "@/lib/backup/restore";
import { formatCount } from "@/lib/format";
import { formatFullDate } from "@/lib/log/log-labels";

/** Shows the current step of `restore`, if there is one. */
export default function RestoreSheet({
  restore,
}: {
  restore: Restore;
}): ReactNode {
  const { step, close } = restore;
  if (step === null) {
    return null;
  }
  if (step.name === "done") {
    return <ResultSheet counts={step.counts} onClose={close} />;
  }
  if (step.name === "preview" && hasChanges(step.counts)) {
    return (
      <ConfirmSheet
        key="preview"
        title="Restore this backup?"
        message={`Made on ${formatFullDate(step.backup.createdAt)}. Nothing on this device is deleted.`}
        confirmLabel="Restore"
        isLoading={restore.isRunning}
        onConfirm={() => restore.confirm(step.backup)}
        onCancel={close}
      >
        <RestoreCountList counts={step.counts} />
      </ConfirmSheet>
    );
  }
  const isFailed = step.name === "failed";
  return (
    <ConfirmSheet
      title={isFailed ? "Nothing was restored" : "Nothing to restore"}
      message={
        isFailed
          ? step.message
          : "This device already has everything in that backup."
      }
      confirmLabel="Choose file"
      cancelLabel="Done"
      onConfirm={restore.chooseFile}
      onCancel={close}
    />
  );
}

function ResultSheet({
  counts,
  onClose,
}: {
  counts: RestoreCounts;
  onClose(): void;
}): ReactNode {
  const hasMissingTracks = counts.newTrackCount > 0;

  function openLibrary(): void {
    onClose();
    router.dismissTo("/library");
  }

  return (
    <Sheet title="Backup restored" onClose={onClose}>
      <RestoreCountList counts={counts} />
      {hasMissingTracks && (
        <Banner
          icon="music-note-off-outline"
          text={`Import your music to play the ${formatCount(counts.newTrackCount, "missing track")}. Ratings and tempi are kept.`}
        />
      )}
      <ButtonRow>
        <Button label="Done" variant="tonal" onPress={onClose} />
        {hasMissingTracks && (
          <Button label="Open Library" onPress={openLibrary} />
        )}
      </ButtonRow>
    </Sheet>
  );
}
