import { createContext, use } from "react";

import type { AppContext } from "@/lib/app-context";

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppReactContext);
  if (context === null) {
    throw new Error("useAppContext was called outside AppProviders.");
  }
  return context;
}
