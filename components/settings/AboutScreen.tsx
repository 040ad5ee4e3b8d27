import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import LinkRow from "@/components/settings/LinkRow";
import PackageNoticesSheet from "@/components/settings/PackageNoticesSheet";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Logo from "@/components/ui/Logo";
import PressableRow from "@/components/ui/PressableRow";
import Screen from "@/components/ui/Screen";
import ScreenContent from "@/components/ui/ScreenContent";
import ScreenHeader from "@/components/ui/ScreenHeader";
import Section from "@/components/ui/Section";
import { formatCount } from "@/lib/format";
import { getLicenseUrl, PACKAGE_NOTICES } from "@/lib/settings/notices";
import { SPACING } from "@/lib/theme";
import packageJson from "@/package.json";

export default function AboutScreen(): ReactNode {
  const [isShowingPackages, setIsShowingPackages] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="About" leading="back" />
      <ScreenContent>
        <Card style={styles.identity}>
          <Logo size={72} />
          <AppText role="heading" variant="screenTitle">
            Final Six
          </AppText>
          <AppText variant="secondary">Version {packageJson.version}</AppText>
          <AppText color="textMuted" style={styles.description}>
            Practice finals from your own music. It works offline, has no
            account, and sends nothing unless you export it.
          </AppText>
        </Card>
        <Section title="Open-source notices">
          <PressableRow
            title="Libraries"
            subtitle={`The licenses of ${formatCount(PACKAGE_NOTICES.length, "package")}`}
            onPress={() => setIsShowingPackages(true)}
          />
          <LinkRow
            title="Inter and Barlow Condensed"
            subtitle="Fonts by the Inter and Barlow Project Authors, under the SIL Open Font License 1.1"
            url={getLicenseUrl("OFL-1.1")}
          />
          <LinkRow
            title="Material Symbols"
            subtitle="Icons under the Apache License 2.0"
            url={getLicenseUrl("Apache-2.0")}
          />
          <LinkRow
            title="FFmpeg"
            subtitle="This app decodes audio with FFmpeg's libraries, linked dynamically and licensed under the GNU Lesser General Public License (LGPL), version 2.1 or later"
            url={getLicenseUrl("LGPL-2.1-or-later")}
          />
          <LinkRow
            title="FFmpeg source code"
            subtitle="ffmpeg.org"
            url="https://ffmpeg.org/download.html"
          />
        </Section>
      </ScreenContent>
      {isShowingPackages && (
        <PackageNoticesSheet onClose={() => setIsShowingPackages(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACING.sm, padding: SPACING.xl },
  description: { maxWidth: 420, textAlign: "center" },
});
