import { useWindowDimensions } from "react-native";

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

/** Whether text is too large for a phone's width to hold two columns of it. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}
