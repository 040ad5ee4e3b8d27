import { type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/components/hooks/use-is-large-text";
import AppText from "@/components/ui/AppText";
import DanceTile from "@/components/ui/DanceTile";
import PressableRow from "@/components/ui/PressableRow";
import { DEFAULT_DANCES, type Dance } from "@/lib/dances/catalog";
import { formatTempo } from "@/lib/dances/tempo";

export default function TargetTempoRow({
  dance,
  onPress,
}: {
  dance: Dance;
  onPress(): void;
}): ReactNode {
  const isLargeText = useIsLargeText();
  const defaultBpm = DEFAULT_DANCES[dance.id].targetBpm;
  const isEdited = dance.targetBpm !== defaultBpm;
  const beatsText = `${dance.targetBpm} BPM`;
  const barsText = formatTempo(dance.targetBpm, dance, "bars");
  const subtitleLines = [
    isLargeText && `${beatsText} · ${barsText}`,
    isEdited && `Default ${defaultBpm} BPM`,
  ];
  return (
    <PressableRow
      leading={<DanceTile danceId={dance.id} />}
      title={dance.name}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      trailing={
        !isLargeText && (
          <View style={styles.tempo}>
            <AppText variant="rowTitle" color={isEdited ? "primary" : "text"}>
              {beatsText}
            </AppText>
            <AppText variant="secondary">{barsText}</AppText>
          </View>
        )
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tempo: { alignItems: "flex-end" },
});
