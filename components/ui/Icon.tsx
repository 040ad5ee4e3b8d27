import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";

import { useColors } from "@/components/hooks/use-colors";
import type { ColorName } from "@/lib/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` on backgrounds that ignore the theme. */
  fixedColor?: string;
};

/** A decorative icon. The control around it carries the label. */
export default function Icon({
  name,
  size = 22,
  color = "textMuted",
  fixedColor,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={fixedColor ?? colors[color]}
    />
  );
}
