import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable, { type TouchableProps } from "@/components/ui/Touchable";
import { PLAYBACK_COLORS, RADIUS, TOUCH_TARGET_SIZE } from "@/lib/theme";

type StageIconButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  icon: IconName;
};

export default function StageIconButton({
  label,
  icon,
  style,
  ...touchableProps
}: StageIconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} fixedColor={PLAYBACK_COLORS.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.card,
  },
});
