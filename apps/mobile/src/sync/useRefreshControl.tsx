import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "@/theme";

import { useSyncEngine } from "./hooks";

/** Returns a `refreshControl` that synchronizes, and runs the screen's own `refetch` as well. */
export function useRefreshControl(
  refetch?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const engine = useSyncEngine();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await Promise.allSettled([engine.synchronize(), refetch?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshData()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
