import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";
import TabBar from "@/components/shell/TabBar";

export default function TabsLayout(): ReactNode {
  const isWideLayout = useIsWideLayout();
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
