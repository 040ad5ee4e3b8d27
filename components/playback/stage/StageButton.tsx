import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable, { type TouchableProps } from "@/components/ui/Touchable";
import {
  FONTS,
  PLAYBACK_COLORS,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from "@/lib/theme";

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
  return (
    <Touchable
      aria-label={label}
      style={[stageControlStyles.control, styles.button]}
      {...touchableProps}
    >
      {children}
      <Icon name={icon} size={20} fixedColor={PLAYBACK_COLORS.text} />
      <AppText style={stageControlStyles.label}>{label}</AppText>
    </Touchable>
  );
}

export const stageControlStyles = StyleSheet.create({
  control: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: PLAYBACK_COLORS.control,
  },
  label: {
    flexShrink: 1,
    color: PLAYBACK_COLORS.text,
    fontFamily: FONTS.bold,
    fontSize: 14,
    textAlign: "center",
  },
});

const styles = StyleSheet.create({
  button: { gap: SPACING.xs + 2, paddingHorizontal: SPACING.md },
});
