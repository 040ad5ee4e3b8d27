import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import ColumnContent from "@/components/settings/ColumnContent";
import TargetTempoSheet from "@/components/settings/TargetTempoSheet";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import DanceTile from "@/components/ui/DanceTile";
import PressableRow from "@/components/ui/PressableRow";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import Section from "@/components/ui/Section";
import {
  DANCE_STYLES,
  DEFAULT_DANCES,
  getStyleDanceIds,
  isAmericanStyle,
  STYLE_NAMES,
  type Dance,
  type DanceId,
  type DanceStyle,
} from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { formatTempo } from "@/lib/dances/tempo";
import { formatCount } from "@/lib/format";
import { resetAllTargetTempi } from "@/lib/settings/settings-actions";
import { editedDanceIdsAtom } from "@/lib/settings/target-tempi";
import { SPACING } from "@/lib/theme";

export default function DancesScreen(): ReactNode {
  const dances = useAtomValue(dancesAtom);
  const editedCount = useAtomValue(editedDanceIdsAtom).length;
  const [selectedId, setSelectedId] = useState<DanceId | null>(null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const resetAll = useAction(async (context) => {
    await resetAllTargetTempi(context);
    setIsConfirmingReset(false);
  });

  function renderStyleSection(style: DanceStyle): ReactNode {
    return (
      <Section key={style} title={STYLE_NAMES[style].full}>
        {getStyleDanceIds(style).map((danceId) => (
          <DanceRow
            key={danceId}
            dance={dances[danceId]}
            onPress={() => setSelectedId(danceId)}
          />
        ))}
      </Section>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Dances" leading="back">
        {editedCount > 0 && (
          <Button
            label="Reset all"
            variant="text"
            onPress={() => setIsConfirmingReset(true)}
          />
        )}
      </ScreenHeader>
      <ColumnContent
        header={
          <AppText variant="secondary" style={styles.introduction}>
            Auto tempo and the tempo filter aim at these targets. Tap a dance to
            match your competition or to train slower.
          </AppText>
        }
        firstColumn={DANCE_STYLES.filter(
          (style) => !isAmericanStyle(style),
        ).map(renderStyleSection)}
        secondColumn={DANCE_STYLES.filter(isAmericanStyle).map(
          renderStyleSection,
        )}
      />
      {selectedId !== null && (
        <TargetTempoSheet
          dance={dances[selectedId]}
          onClose={() => setSelectedId(null)}
        />
      )}
      {isConfirmingReset && (
        <ConfirmSheet
          title="Reset all tempi?"
          message={`${formatCount(editedCount, "dance")} will go back to the default tempo.`}
          confirmLabel="Reset"
          isDestructive
          onConfirm={resetAll.run}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}

function DanceRow({
  dance,
  onPress,
}: {
  dance: Dance;
  onPress(): void;
}): ReactNode {
  const defaultBpm = DEFAULT_DANCES[dance.id].targetBpm;
  const isEdited = dance.targetBpm !== defaultBpm;
  return (
    <PressableRow
      leading={<DanceTile danceId={dance.id} />}
      title={dance.name}
      subtitle={isEdited ? `Default ${defaultBpm} BPM` : undefined}
      trailing={
        <View style={styles.tempo}>
          <AppText variant="rowTitle" color={isEdited ? "primary" : "text"}>
            {dance.targetBpm} BPM
          </AppText>
          <AppText variant="secondary">
            {formatTempo(dance.targetBpm, dance, "bars")}
          </AppText>
        </View>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  tempo: { alignItems: "flex-end" },
});
