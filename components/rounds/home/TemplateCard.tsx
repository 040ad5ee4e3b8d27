import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Collapsible from "@/components/ui/Collapsible";
import DanceTileStrip from "@/components/ui/DanceTileStrip";
import SwipeToDelete from "@/components/ui/SwipeToDelete";
import Touchable from "@/components/ui/Touchable";
import { STYLE_NAMES, type DanceId } from "@/lib/dances/catalog";
import type { RoundTemplate } from "@/lib/rounds/template";
import {
  formatNoMusicWarning,
  summarizeTemplate,
} from "@/lib/rounds/template-summary";
import { RADIUS, SPACING } from "@/lib/theme";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

type TemplateCardProps = {
  template: RoundTemplate;
  lastUsedText: string;
  danceIdsWithoutMusic: readonly DanceId[];
  isSelected: boolean;
  /** Buttons that the card expands to show. */
  actions: ReactNode;
  onSelect(): void;
  onDelete(): void;
};

export default function TemplateCard({
  template,
  lastUsedText,
  danceIdsWithoutMusic,
  isSelected,
  actions,
  onSelect,
  onDelete,
}: TemplateCardProps): ReactNode {
  const colors = useColors();
  return (
    <SwipeToDelete onDelete={onDelete}>
      <Card isPadded={false}>
        <Touchable
          aria-expanded={isSelected}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && onDelete()
          }
          onPress={onSelect}
          style={styles.content}
        >
          <View style={styles.heading}>
            <View style={styles.overline}>
              <AppText variant="sectionLabel" style={styles.styleName}>
                {STYLE_NAMES[template.style].full}
              </AppText>
              <AppText variant="secondary">{lastUsedText}</AppText>
            </View>
            <AppText variant="cardTitle">{template.name}</AppText>
          </View>
          <DanceTileStrip danceIds={template.danceIds} />
          <AppText variant="secondary">{summarizeTemplate(template)}</AppText>
          {danceIdsWithoutMusic.length > 0 && (
            <Banner
              icon="music-note-off"
              text={formatNoMusicWarning(danceIdsWithoutMusic)}
            />
          )}
        </Touchable>
        <Collapsible>
          {actions && <View style={styles.actions}>{actions}</View>}
        </Collapsible>
      </Card>
      {isSelected && (
        <View style={[styles.outline, { borderColor: colors.primary }]} />
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  heading: { gap: SPACING.xs },
  overline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  styleName: { flexGrow: 1, flexShrink: 1 },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  // A thicker border on the card itself would shift its content.
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    pointerEvents: "none",
  },
});
