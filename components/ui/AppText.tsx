import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type ColorName,
  type TextVariant,
} from "@/lib/theme";

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
};

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  secondary: "textMuted",
  sectionLabel: "primary",
};

export default function AppText({
  variant = "body",
  color = DEFAULT_COLORS[variant] ?? "text",
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
