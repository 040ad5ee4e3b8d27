import type { ViewStyle } from "react-native";

import { DISABLED_OPACITY, type ColorName, type Colors } from "@/lib/theme";

type VariantColors = {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
};

const BUTTON_VARIANTS = {
  primary: { content: "onPrimary", background: "primary" },
  tonal: { content: "primary", background: "primaryContainer" },
  outlined: { content: "primary", background: "surface", border: "border" },
  text: { content: "primary" },
  plain: { content: "textMuted" },
  danger: { content: "errorContainer", background: "error" },
  dangerText: { content: "error" },
} satisfies Record<string, VariantColors>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export function getButtonContentColor(variant: ButtonVariant): ColorName {
  return BUTTON_VARIANTS[variant].content;
}

export function getButtonStyle(
  variant: ButtonVariant,
  colors: Colors,
  isDisabled: boolean,
): ViewStyle {
  const { background, border }: VariantColors = BUTTON_VARIANTS[variant];
  return {
    backgroundColor: background && colors[background],
    borderColor: border && colors[border],
    borderWidth: border ? 1 : 0,
    opacity: isDisabled ? DISABLED_OPACITY : 1,
  };
}
