import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import {
  getButtonContentColor,
  getButtonStyle,
  type ButtonVariant,
} from "@/components/ui/button-variants";
import Icon, { type IconName } from "@/components/ui/Icon";
import Spinner from "@/components/ui/Spinner";
import Touchable from "@/components/ui/Touchable";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Unlike Paper's own button, its label wraps at large text sizes. */
export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const contentColor = getButtonContentColor(variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        getButtonStyle(variant, colors, isDisabled),
        style,
      ]}
    >
      {isLoading && <Spinner size="small" color={contentColor} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <AppText variant="rowTitle" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
