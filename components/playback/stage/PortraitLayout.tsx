import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { StageSlots } from "@/components/playback/stage/stage-slots";
import StageText from "@/components/playback/stage/StageText";
import StageTitle from "@/components/playback/stage/StageTitle";
import { touchStyles } from "@/components/playback/stage/touch-styles";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import { CENTERED_COLUMN, SPACING, TEXT_VARIANTS } from "@/lib/theme";

const TITLE_FONT_SIZE = 64;
const CENTER_GAP_FRACTION = 0.028;

export default function PortraitLayout(slots: StageSlots): ReactNode {
  const { windowHeight, controlSize } = useStageMetrics();
  const gap = windowHeight * CENTER_GAP_FRACTION;
  return (
    <>
      <View
        style={[
          styles.header,
          touchStyles.container,
          { minHeight: controlSize },
        ]}
      >
        <View style={[styles.headerText, touchStyles.passive]}>
          <StageText
            variant="label"
            color="textMuted"
            numberOfLines={1}
            style={styles.name}
          >
            {slots.name}
          </StageText>
          <StageText variant="label" maxFontSizeMultiplier={1.3}>
            {slots.status}
          </StageText>
        </View>
        {slots.rotateControl}
      </View>
      <View style={touchStyles.passive}>{slots.progress}</View>
      <View style={[styles.center, touchStyles.container, { gap }]}>
        <View style={[styles.heading, touchStyles.passive, { gap }]}>
          <View style={styles.eyebrow}>{slots.eyebrow}</View>
          <StageTitle text={slots.title} baseFontSize={TITLE_FONT_SIZE} />
        </View>
        {slots.center}
        <View style={touchStyles.passive}>{slots.footnote}</View>
      </View>
      <View style={[styles.footer, touchStyles.container]}>
        <View style={[touchStyles.passive, { minHeight: controlSize }]}>
          {slots.caption}
        </View>
        <View
          style={[
            styles.controls,
            { minHeight: controlSize },
            !slots.pauseControls && touchStyles.passive,
          ]}
        >
          {slots.pauseControls ?? (
            <StageText
              variant="secondary"
              color="textMuted"
              style={styles.hint}
            >
              {slots.hint}
            </StageText>
          )}
        </View>
        <View style={styles.controls}>
          {slots.stopControl}
          {slots.secondaryControl}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -SPACING.md,
  },
  headerText: {
    flex: 1,
    flexDirection: "row",
    alignItems: "baseline",
    gap: SPACING.md,
  },
  name: { flex: 1 },
  center: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACING.sm,
  },
  heading: { alignItems: "center" },
  // Empty slots keep their height, so that the countdown does not jump.
  eyebrow: { minHeight: TEXT_VARIANTS.label.lineHeight },
  footer: {
    ...CENTERED_COLUMN,
    gap: SPACING.sm,
  },
  controls: { flexDirection: "row", gap: SPACING.sm },
  hint: { flex: 1, alignSelf: "center", textAlign: "center" },
});
