import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import StageText from "@/components/playback/stage/StageText";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable, { type TouchableProps } from "@/components/ui/Touchable";
import { FONTS, PLAYBACK_COLORS, RADIUS, SPACING } from "@/lib/theme";

const ICON_GAP = 6;

type StageButtonProps = Omit<TouchableProps, "children" | "style"> & {
  label: string;
  icon: IconName;
  /** Drawn behind the label. */
  children?: ReactNode;
};

export default function StageButton({
  label,
  icon,
  children,
  ...touchableProps
}: StageButtonProps): ReactNode {
  const { scale, controlSize } = useStageMetrics();
  return (
    <Touchable
      aria-label={label}
      style={[
        stageControlStyles.control,
        styles.button,
        {
          gap: ICON_GAP * scale,
          minHeight: controlSize,
          paddingHorizontal: SPACING.sm * scale,
        },
      ]}
      {...touchableProps}
    >
      {children}
      <Icon name={icon} size={20 * scale} fixedColor={PLAYBACK_COLORS.text} />
      <StageText variant="label" style={stageControlStyles.label}>
        {label}
      </StageText>
    </Touchable>
  );
}

export const stageControlStyles = StyleSheet.create({
  control: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    borderRadius: RADIUS.card,
    backgroundColor: PLAYBACK_COLORS.control,
  },
  label: {
    flexShrink: 1,
    paddingVertical: SPACING.xs,
    fontFamily: FONTS.bold,
    textAlign: "center",
  },
});

const styles = StyleSheet.create({
  // In a narrow row the label wraps, so that the controls stay on one line.
  button: { flexShrink: 1, justifyContent: "center" },
});
