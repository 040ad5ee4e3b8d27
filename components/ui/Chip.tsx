import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** A "button" chip opens a menu; the others hold a state of their own. */
  role?: "button" | "radio" | "checkbox";
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
};

/** The pill is smaller than its touch target. */
export default function Chip({
  label,
  isSelected,
  onPress,
  role = "button",
  trailingIcon,
  style,
}: ChipProps): ReactNode {
  const colors = useColors();
  const contentColor = isSelected ? "primary" : "text";
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            trailingIcon && styles.pillWithIcon,
            {
              backgroundColor: pressed ? colors.border : backgroundColor,
              borderColor: isSelected ? colors.primary : colors.border,
            },
          ]}
        >
          <AppText
            variant="label"
            color={contentColor}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </AppText>
          {trailingIcon && (
            <Icon name={trailingIcon} size={18} color={contentColor} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: "100%",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: 38,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  pillWithIcon: { gap: 0, paddingRight: SPACING.sm },
  label: { flexShrink: 1 },
});
