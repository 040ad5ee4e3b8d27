import type { ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { useColors } from "@/components/hooks/use-colors";

export type TouchableProps = Omit<
  PressableProps,
  | "children"
  | "style"
  | "disabled"
  | "onPress"
  | "onLongPress"
  | "onPressIn"
  | "onPressOut"
> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
};

/** The base of every control: a pressable area with press feedback. */
export default function Touchable({
  children,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      // Drops the event, so that `onPress={action.run}` passes no argument.
      onPress={onPress && (() => onPress())}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
