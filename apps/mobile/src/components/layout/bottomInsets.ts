import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { size, space } from "@/theme";

/** True inside a screen that the floating tab bar overlays. */
export const HasTabBarContext = createContext(false);

/** Returns the distance from the window's bottom edge to bars, footers and sheet content. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);
}

/** Returns the bottom padding that lets scrolling content clear the tab bar and the home bar. */
export function useScrollBottomPadding(): number {
  const tabBarHeight = useContext(HasTabBarContext) ? size.tabBar : 0;
  return useBottomMargin() + tabBarHeight + space.xl;
}
