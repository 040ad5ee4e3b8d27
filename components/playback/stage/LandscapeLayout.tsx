import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { StageSlots } from "@/components/playback/stage/stage-slots";
import StageText from "@/components/playback/stage/StageText";
import StageTitle from "@/components/playback/stage/StageTitle";
import { touchStyles } from "@/components/playback/stage/touch-styles";
import { SPACING } from "@/lib/theme";

const TITLE_FONT_SIZE = 54;

export default function LandscapeLayout(slots: StageSlots): ReactNode {
  return (
    <>
      <View style={[styles.row, touchStyles.container]}>
        <View style={[styles.row, styles.fill, touchStyles.passive]}>
          <View style={styles.fill}>{slots.progress}</View>
          <StageText variant="rowTitle" maxFontSizeMultiplier={1.3}>
            {slots.status}
          </StageText>
        </View>
        {slots.rotateControl}
      </View>
      <View style={[styles.row, styles.titleRow, touchStyles.passive]}>
        <StageTitle
          text={slots.title}
          baseFontSize={TITLE_FONT_SIZE}
          widthFraction={0.55}
        />
        <View style={styles.titleAside}>
          {slots.eyebrow}
          {slots.footnote}
        </View>
      </View>
      <View style={[styles.center, touchStyles.container]}>{slots.center}</View>
      <View style={[styles.footer, touchStyles.container]}>
        <View style={styles.sideControl}>{slots.stopControl}</View>
        {slots.pauseControls ?? (
          <View style={[styles.caption, touchStyles.passive]}>
            {slots.caption}
          </View>
        )}
        <View style={styles.sideControl}>{slots.secondaryControl}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  titleRow: { minHeight: "17%" },
  titleAside: { flex: 1, alignItems: "flex-end" },
  center: {
    flex: 1,
    justifyContent: "center",
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  footer: {
    flexDirection: "row",
    gap: SPACING.sm,
  },
  caption: { flex: 1, justifyContent: "center" },
  sideControl: { minWidth: "22%" },
});
