import { createContext, use } from "react";

import { LIGHT_COLORS, type Colors } from "@/lib/theme";

export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}
