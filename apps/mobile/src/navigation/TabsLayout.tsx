import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { HasTabBarContext } from "@/components/layout/bottomInsets";

import { TabBar } from "./TabBar";

export function TabsLayout(): ReactElement {
  return (
    <HasTabBarContext value>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />
    </HasTabBarContext>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
