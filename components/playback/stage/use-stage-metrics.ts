import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { clamp } from "@/lib/math";

const REFERENCE_SHORT_SIDE = 390;
const MAX_SCALE = 1.6;
const SIDE_PADDING = 20;
const VERTICAL_PADDING = 16;

export type StageMetrics = {
  isLandscape: boolean;
  /** The window's short side relative to a phone's. */
  sizeRatio: number;
  /** `sizeRatio`, limited to what suits small text. */
  scale: number;
  sidePadding: number;
  verticalPadding: number;
  contentWidth: number;
  windowHeight: number;
};

export function useStageMetrics(): StageMetrics {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sizeRatio = Math.min(width, height) / REFERENCE_SHORT_SIDE;
  const sidePadding = Math.max(
    SIDE_PADDING * sizeRatio,
    insets.left,
    insets.right,
  );
  return {
    isLandscape: width > height,
    sizeRatio,
    scale: clamp(sizeRatio, 1, MAX_SCALE),
    sidePadding,
    verticalPadding: VERTICAL_PADDING * sizeRatio,
    contentWidth: width - 2 * sidePadding,
    windowHeight: height,
  };
}
