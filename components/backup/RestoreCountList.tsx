import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import type { RestoreCounts } from "@/lib/backup/restore";
import { formatInteger } from "@/lib/format";
import { SPACING } from "@/lib/theme";

const COUNT_LINES: {
  key: keyof RestoreCounts;
  label: string;
  icon: IconName;
}[] = [
  { key: "newTrackCount", label: "New tracks", icon: "music-note-plus" },
  { key: "updatedTrackCount", label: "Updated tracks", icon: "music-note" },
  { key: "playlistCount", label: "Playlists", icon: "playlist-music" },
  { key: "templateCount", label: "Saved rounds", icon: "trophy-outline" },
  { key: "logEntryCount", label: "Log entries", icon: "history" },
  { key: "settingCount", label: "Settings", icon: "cog-outline" },
];

/** Lists the counts that are not zero. */
export default function RestoreCountList({
  counts,
}: {
  counts: RestoreCounts;
}): ReactNode {
  return COUNT_LINES.filter(({ key }) => counts[key] > 0).map(
    ({ key, label, icon }) => (
      <View
        key={key}
        accessible
        role="group"
        aria-label={`${label}: ${formatInteger(counts[key])}`}
        style={styles.line}
      >
        <Icon name={icon} color="primary" />
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="rowTitle">{formatInteger(counts[key])}</AppText>
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});
