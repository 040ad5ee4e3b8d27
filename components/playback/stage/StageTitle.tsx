import type { ReactNode } from "react";

import DisplayText from "@/components/playback/stage/DisplayText";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import { DISPLAY_FONT_METRICS } from "@/lib/theme";

type StageTitleProps = {
  text: string;
  /** The font size on a phone, when the text fits. */
  baseFontSize: number;
  /** The share of the content width that the text may take. */
  widthFraction?: number;
};

export default function StageTitle({
  text,
  baseFontSize,
  widthFraction = 1,
}: StageTitleProps): ReactNode {
  const { sizeRatio, contentWidth } = useStageMetrics();
  const widthEm = text.length * DISPLAY_FONT_METRICS.averageCapitalWidth;
  const fontSize = Math.min(
    baseFontSize * sizeRatio,
    (contentWidth * widthFraction) / widthEm,
  );
  return <DisplayText role="heading" text={text} fontSize={fontSize} />;
}
