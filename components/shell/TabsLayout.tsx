import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import TabBar from "@/components/shell/TabBar";
import { useReopenPlayer } from "@/components/shell/use-reopen-player";

export default function TabsLayout(): ReactNode {
  const isWideLayout = useIsWideLayout();
  useReopenPlayer();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} isRail={isWideLayout} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWideLayout ? "left" : "bottom",
      }}
    />
  );
}
