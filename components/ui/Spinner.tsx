import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import type { ColorName } from "@/lib/theme";

type SpinnerProps = { size?: "small" | "large"; color?: ColorName };

export default function Spinner({
  size = "large",
  color = "primary",
}: SpinnerProps): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator aria-label="Working" size={size} color={colors[color]} />
  );
}
