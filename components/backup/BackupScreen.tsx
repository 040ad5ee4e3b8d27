import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import RestoreSheet from "@/components/backup/RestoreSheet";
import { useRestore } from "@/components/backup/use-restore";
import { useAction } from "@/components/hooks/use-action";
import Button from "@/components/ui/Button";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import Screen from "@/components/ui/Screen";
import ScreenContent from "@/components/ui/ScreenContent";
import ScreenHeader from "@/components/ui/ScreenHeader";
import Section from "@/components/ui/Section";
import { shareBackup } from "@/lib/backup/backup-file";
import { SPACING } from "@/lib/theme";

export default function BackupScreen(): ReactNode {
  const backup = useAction(shareBackup);
  const restore = useRestore();
  return (
    <Screen>
      <ScreenHeader title="Backup and restore" leading="back" />
      <ScreenContent>
        <Section
          title="Keep your work safe"
          footnote="Save the file somewhere other than this device."
        >
          <Row
            leading={
              <Icon name="check-circle-outline" size={24} color="success" />
            }
            title="In the backup"
            subtitle="Ratings, tempi, playlists, rounds, the log and your settings, all in one file."
          />
          <Row
            leading={<Icon name="minus-circle-outline" size={24} />}
            title="Not in the backup"
            subtitle="The music itself and the lock. Keep your original music files."
          />
          <Button
            label="Back up"
            icon="export-variant"
            isLoading={backup.isRunning}
            isDisabled={restore.isRunning}
            onPress={backup.run}
            style={styles.button}
          />
        </Section>
        <Section title="Restore a backup">
          <Row
            leading={
              <Icon name="shield-check-outline" size={24} color="primary" />
            }
            title="Nothing is deleted"
            subtitle="What you have set on this device stays. The backup fills in the rest."
          />
          <Row
            leading={
              <Icon name="folder-music-outline" size={24} color="primary" />
            }
            title="Import music before or after"
            subtitle="Each file finds its rating and tempo again, even under another name."
          />
          <Button
            label="Choose backup file"
            icon="backup-restore"
            variant="tonal"
            isLoading={restore.isRunning}
            isDisabled={backup.isRunning}
            onPress={restore.chooseFile}
            style={styles.button}
          />
        </Section>
      </ScreenContent>
      <RestoreSheet restore={restore} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { margin: SPACING.lg },
});
