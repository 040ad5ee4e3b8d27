import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import {
  getButtonContentColor,
  getButtonStyle,
  type ButtonVariant,
} from "@/components/ui/button-variants";
import Icon, { type IconName } from "@/components/ui/Icon";
import SymbolIcon, { type SymbolName } from "@/components/ui/SymbolIcon";
import Touchable from "@/components/ui/Touchable";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/lib/theme";

/** Headers pass `symbol`; content passes `icon`. */
type IconButtonProps = ({ icon: IconName } | { symbol: SymbolName }) & {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function IconButton(props: IconButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = "outlined",
    isDisabled = false,
    style,
  } = props;
  const colors = useColors();
  const contentColor = getButtonContentColor(variant);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        getButtonStyle(variant, colors, isDisabled),
        style,
      ]}
    >
      {"symbol" in props ? (
        <SymbolIcon name={props.symbol} color={contentColor} />
      ) : (
        <Icon name={props.icon} size={24} color={contentColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.button,
  },
});
