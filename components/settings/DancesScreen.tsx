import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import ColumnContent from "@/components/settings/ColumnContent";
import TargetTempoRow from "@/components/settings/TargetTempoRow";
import TargetTempoSheet from "@/components/settings/TargetTempoSheet";
import AppText from "@/components/ui/AppText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import Section from "@/components/ui/Section";
import ToolbarButton from "@/components/ui/ToolbarButton";
import {
  DANCE_STYLES,
  getStyleDanceIds,
  isAmericanStyle,
  STYLE_NAMES,
  type DanceId,
  type DanceStyle,
} from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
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
          <TargetTempoRow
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
          <ToolbarButton
            compactIcon="restore"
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

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
});
