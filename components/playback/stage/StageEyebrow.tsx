import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import StageText from "@/components/playback/stage/StageText";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import { FONTS } from "@/lib/theme";

type StageEyebrowProps = { text: string; color: "accent" | "textMuted" };

/** The short line of capitals that introduces the title. */
export default function StageEyebrow({
  text,
  color,
}: StageEyebrowProps): ReactNode {
  const textAlign = useStageMetrics().isLandscape ? "right" : "center";
  return (
    <StageText
      aria-live="polite"
      variant="label"
      color={color}
      style={[styles.text, { textAlign }]}
    >
      {text}
    </StageText>
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    fontFamily: FONTS.extraBold,
    letterSpacing: 1.4,
    textTransform: "uppercase",
  },
});
