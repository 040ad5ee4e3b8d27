import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { clamp } from "@/lib/math";
import { MAX_FONT_SCALE, TOUCH_TARGET_SIZE } from "@/lib/theme";

const REFERENCE_SHORT_SIDE = 390;
const MAX_SCALE = 1.5;
/** The window height that the stage needs for text at a scale of 1. */
const MIN_HEIGHTS = { portrait: 480, landscape: 280 };
const MIN_REGULAR_SIZE_RATIO = 0.95;
const SIDE_PADDING = 20;
const VERTICAL_PADDING = 16;

type StageMetrics = {
  isLandscape: boolean;
  /** The window's short side relative to a phone's. */
  sizeRatio: number;
  /** `sizeRatio`, limited to what suits small text. */
  scale: number;
  /** The stage cannot scroll, so the window limits the system's font scale. */
  maxFontScale: number;
  /** The window is small for its text. */
  isCompact: boolean;
  controlSize: number;
  sidePadding: number;
  verticalPadding: number;
  contentWidth: number;
  windowHeight: number;
};

export function useStageMetrics(): StageMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sizeRatio = Math.min(width, height) / REFERENCE_SHORT_SIDE;
  const scale = clamp(sizeRatio, 1, MAX_SCALE);
  const isLandscape = width > height;
  const minHeight = MIN_HEIGHTS[isLandscape ? "landscape" : "portrait"] * scale;
  const sidePadding = Math.max(
    SIDE_PADDING * sizeRatio,
    insets.left,
    insets.right,
  );
  return {
    isLandscape,
    sizeRatio,
    scale,
    maxFontScale: clamp(height / minHeight, 1, MAX_FONT_SCALE),
    isCompact: sizeRatio / fontScale < MIN_REGULAR_SIZE_RATIO,
    controlSize: TOUCH_TARGET_SIZE * scale,
    sidePadding,
    verticalPadding: VERTICAL_PADDING * sizeRatio,
    contentWidth: width - 2 * sidePadding,
    windowHeight: height,
  };
}
