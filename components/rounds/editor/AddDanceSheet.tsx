import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useMusicAssessment } from "@/components/rounds/use-music-assessment";
import DanceTile from "@/components/ui/DanceTile";
import Icon from "@/components/ui/Icon";
import PressableRow from "@/components/ui/PressableRow";
import SectionLabel from "@/components/ui/SectionLabel";
import Sheet from "@/components/ui/Sheet";
import {
  DANCE_IDS,
  DANCE_STYLES,
  DEFAULT_DANCES,
  getStyleDanceIds,
  STYLE_NAMES,
  type DanceId,
} from "@/lib/dances/catalog";
import { describeDanceMusic } from "@/lib/rounds/dance-summary";
import type { RoundTemplate } from "@/lib/rounds/template";
import { joinSummaryParts } from "@/lib/rounds/template-summary";
import { SPACING } from "@/lib/theme";

type AddDanceSheetProps = {
  template: RoundTemplate;
  onPick(danceId: DanceId): void;
  onClose(): void;
};

/** Offers every style, the round's own first, so that a Ten Dance is possible. */
export default function AddDanceSheet({
  template,
  onPick,
  onClose,
}: AddDanceSheetProps): ReactNode {
  const assessment = useMusicAssessment({ ...template, danceIds: DANCE_IDS });
  const danceStyles = [
    template.style,
    ...DANCE_STYLES.filter((style) => style !== template.style),
  ];
  return (
    <Sheet title="Add dance" layout="rows" onClose={onClose}>
      {danceStyles.map((style) => (
        <View key={style} role="group" aria-label={STYLE_NAMES[style].full}>
          <View style={styles.label}>
            <SectionLabel title={STYLE_NAMES[style].full} />
          </View>
          {getStyleDanceIds(style).map((danceId) => (
            <PressableRow
              key={danceId}
              title={DEFAULT_DANCES[danceId].name}
              subtitle={joinSummaryParts([
                describeDanceMusic(
                  assessment?.find((music) => music.danceId === danceId),
                ),
                template.danceIds.includes(danceId) && "in this round",
              ])}
              leading={<DanceTile danceId={danceId} />}
              trailing={<Icon name="plus" color="primary" />}
              hasChevron={false}
              onPress={() => onPick(danceId)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
