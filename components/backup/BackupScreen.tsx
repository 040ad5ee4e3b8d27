import type { ReactNode } from "react";

import RestoreSheet from "@/components/backup/RestoreSheet";
import { useRestore } from "@/components/backup/use-restore";
import { useAction } from "@/components/hooks/use-action";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import ScreenContent from "@/components/ui/ScreenContent";
import ScreenHeader from "@/components/ui/ScreenHeader";
import { shareBackup } from "@/lib/backup/backup-file";

export default function BackupScreen(): ReactNode {
  const backup = useAction(shareBackup);
  const restore = useRestore();
  return (
    <Screen>
      <ScreenHeader title="Backup and restore" leading="back" />
      <ScreenContent>
        <Card>
          <AppText role="heading" variant="cardTitle">
            Keep your work safe
          </AppText>
          <AppText color="textMuted">
            One file holds your ratings, tempi, playlists, rounds, log and
            settings. Save it somewhere other than this device.
          </AppText>
          <Banner
            tone="info"
            icon="information-outline"
            text="Your music files and the lock are not in the backup, so keep the original music."
          />
          <Button
            label="Back up"
            icon="export-variant"
            isLoading={backup.isRunning}
            isDisabled={restore.isRunning}
            onPress={backup.run}
          />
        </Card>
        <Card>
          <AppText role="heading" variant="cardTitle">
            Restore a backup
          </AppText>
          <AppText color="textMuted">
            Restoring adds what this device lacks. It deletes nothing, and what
            you have set here stays as it is. Import your music before or after:
            each track is recognized, even under another name.
          </AppText>
          <Button
            label="Choose backup file"
            icon="backup-restore"
            variant="tonal"
            isLoading={restore.isRunning}
            isDisabled={backup.isRunning}
            onPress={restore.chooseFile}
          />
        </Card>
      </ScreenContent>
      <RestoreSheet restore={restore} />
    </Screen>
  );
}
