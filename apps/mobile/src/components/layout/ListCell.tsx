import { type ComponentPropsWithRef, type ReactElement, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * The `CellRendererComponent` of every FlashList. Layout events are asynchronous, and FlashList's
 * handler throws for an index that has since been removed, so only the current handler is called.
 * See https://github.com/Shopify/flash-list/issues/2291, which 2.3.3 does not fix.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>): ReactElement {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
