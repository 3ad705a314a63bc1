import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type Ref, useEffect, useRef, useState } from "react";
import type { NativeScrollEvent } from "react-native";

const END_TOLERANCE = 24;

interface ScrollToEnd<Item> {
  listProps: Pick<FlashListProps<Item>, "onScroll" | "onLayout" | "onContentSizeChange"> & {
    ref: Ref<FlashListRef<Item>>;
  };
  isAtEnd: boolean;
  scrollToEnd: () => void;
}

/**
 * Keeps a list at its end while its content grows or the keyboard shrinks it. Scrolling up stops
 * that, until the student scrolls back or `lastItemKey` changes.
 */
export function useScrollToEnd<Item>(lastItemKey: string | undefined): ScrollToEnd<Item> {
  const list = useRef<FlashListRef<Item>>(null);
  const previousScroll = useRef({ offset: 0, contentHeight: 0 });
  const [scrolledUpAtKey, setScrolledUpAtKey] = useState<string | undefined | null>(null);
  const isAtEnd = scrolledUpAtKey !== lastItemKey;

  useEffect(() => {
    if (isAtEnd) {
      list.current?.scrollToEnd({ animated: false });
    }
  }, [isAtEnd, lastItemKey]);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const { offset, contentHeight } = previousScroll.current;
    previousScroll.current = { offset: contentOffset.y, contentHeight: contentSize.height };
    // Measuring rows also moves the offset, but it changes the content's height too.
    const isScrollingUp = contentOffset.y < offset && contentSize.height === contentHeight;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= END_TOLERANCE) {
      setScrolledUpAtKey(null);
    } else if (isScrollingUp) {
      setScrolledUpAtKey(lastItemKey);
    }
  }

  function handleResize(): void {
    if (isAtEnd) {
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return {
    listProps: {
      ref: list,
      onScroll: (event) => handleScroll(event.nativeEvent),
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
    isAtEnd,
    scrollToEnd: () => setScrolledUpAtKey(null),
  };
}
