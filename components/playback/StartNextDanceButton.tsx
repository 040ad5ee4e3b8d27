import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import StageText from "@/components/playback/stage/StageText";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { PLAYBACK_COLORS, RADIUS } from "@/lib/theme";

const LABEL = "Start next dance";

export default function StartNextDanceButton({
  onPress,
}: {
  onPress(): void;
}): ReactNode {
  const { scale, sizeRatio } = useStageMetrics();
  return (
    <Touchable
      aria-label={LABEL}
      onPress={onPress}
      style={[styles.button, { height: 190 * sizeRatio }]}
    >
      <Icon
        name="play"
        size={64 * scale}
        fixedColor={PLAYBACK_COLORS.onAccent}
      />
      <StageText
        variant="screenTitle"
        color="onAccent"
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 26 * scale, lineHeight: 34 * scale }}
      >
        {LABEL}
      </StageText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: PLAYBACK_COLORS.accent,
  },
});
