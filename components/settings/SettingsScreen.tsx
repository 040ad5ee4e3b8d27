import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import ExportSection from "@/components/export/ExportSection";
import LockedBanner from "@/components/lock/LockedBanner";
import ColumnContent from "@/components/settings/ColumnContent";
import MusicSection from "@/components/settings/MusicSection";
import SignalSoundSection from "@/components/settings/SignalSoundSection";
import StorageRow from "@/components/settings/StorageRow";
import PressableRow from "@/components/ui/PressableRow";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import Section from "@/components/ui/Section";
import { lockStateAtom } from "@/lib/lock/lock-store";

/** Readable while locked. Each change asks for the code. */
export default function SettingsScreen(): ReactNode {
  const hasLock = useAtomValue(lockStateAtom).status !== "off";

  return (
    <Screen isTab>
      <ScreenHeader title="Settings" leading="logo" />
      <ColumnContent
        header={<LockedBanner area="settings" />}
        firstColumn={
          <>
            <MusicSection />
            <SignalSoundSection />
            <Section title="For coaches">
              <PressableRow
                icon={hasLock ? "lock-outline" : "lock-open-variant-outline"}
                title="Settings Lock"
                subtitle="A code for making changes"
                value={hasLock ? "On" : "Off"}
                onPress={() => router.navigate("/settings/lock")}
              />
            </Section>
          </>
        }
        secondColumn={
          <>
            <ExportSection />
            <Section title="Your data">
              <PressableRow
                icon="backup-restore"
                title="Backup and restore"
                subtitle="Keep your ratings and rounds safe"
                onPress={() => router.navigate("/settings/backup")}
              />
              <StorageRow />
            </Section>
            <Section title="App">
              <PressableRow
                icon="information-outline"
                title="About Final Six"
                subtitle="Version and open-source notices"
                onPress={() => router.navigate("/settings/about")}
              />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
