import type { ReactNode } from "react";

import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import AppText, { type AppTextProps } from "@/components/ui/AppText";
import { PLAYBACK_COLORS, TEXT_VARIANTS } from "@/lib/theme";

type StageTextProps = Omit<AppTextProps, "color"> & {
  color?: keyof typeof PLAYBACK_COLORS;
};

/** Text on a playback gradient. It grows with the window. */
export default function StageText({
  variant = "body",
  color = "text",
  maxFontSizeMultiplier,
  style,
  ...textProps
}: StageTextProps): ReactNode {
  const { scale, maxFontScale } = useStageMetrics();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={Math.min(
        maxFontSizeMultiplier ?? maxFontScale,
        maxFontScale,
      )}
      style={[
        {
          color: PLAYBACK_COLORS[color],
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
        },
        style,
      ]}
      {...textProps}
    />
  );
}
