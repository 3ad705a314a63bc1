import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { create } from "zustand";

/** Returns the height of the focused screen's footer, or 0 when it has none. */
export const useFooterHeight = create(() => 0);

/** Returns the `onLayout` handler that publishes a footer's height while its screen is focused. */
export function useFooterLayout(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      // Adding and subtracting is independent of the order of one screen's blur and the next's focus.
      useFooterHeight.setState((total) => total + height);
      return () => useFooterHeight.setState((total) => total - height);
    }, [height]),
  );

  return (event) => setHeight(Math.round(event.nativeEvent.layout.height));
}
