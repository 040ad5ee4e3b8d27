import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import StageText from "@/components/playback/stage/StageText";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import { FONTS, PLAYBACK_COLORS } from "@/lib/theme";

type StageFootnoteProps = { label: string; value?: string };

/** A line such as "Next Paso Doble", with the value emphasized. */
export default function StageFootnote({
  label,
  value,
}: StageFootnoteProps): ReactNode {
  const textAlign = useStageMetrics().isLandscape ? "right" : "center";
  return (
    <StageText
      variant="screenTitle"
      color="textMuted"
      maxFontSizeMultiplier={1.5}
      style={[styles.label, { textAlign }]}
    >
      {label}
      {value !== undefined && <Text style={styles.value}>{` ${value}`}</Text>}
    </StageText>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semiBold },
  value: { fontFamily: FONTS.extraBold, color: PLAYBACK_COLORS.text },
});
