import { router, useFocusEffect, type Href } from "expo-router";
import { useCallback, type ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** Closes a player screen that has nothing to play. `Redirect` would stack a second set of tabs. */
export default function ExitToTab({ href }: { href: Href }): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return <Screen>{null}</Screen>;
}
