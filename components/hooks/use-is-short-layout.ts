import { useWindowDimensions } from "react-native";

import { SHORT_LAYOUT_MAX_HEIGHT } from "@/lib/theme";

/** True for a phone in landscape. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height <= SHORT_LAYOUT_MAX_HEIGHT;
}
