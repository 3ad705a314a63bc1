import { type ReactElement, useLayoutEffect, useRef, useState } from "react";
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { MAX_PERIOD_OFFSET } from "../model/periods";

const OFFSETS = Array.from(
  { length: 2 * MAX_PERIOD_OFFSET + 1 },
  (_, index) => index - MAX_PERIOD_OFFSET,
);

interface PeriodPagerProps {
  /** The visible page: 0 is the current week or month. */
  offset: number;
  onOffsetChange: (offset: number) => void;
  renderPage: (offset: number) => ReactElement;
  style?: StyleProp<ViewStyle>;
}

/** Pages through weeks or months by swipe. Only the visible page and its neighbours are mounted. */
export function PeriodPager(props: PeriodPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  // At another width, the same scroll position is a different page, so a resize remounts the list.
  return <PageList key={width} width={width} {...props} />;
}

function PageList({
  offset,
  onOffsetChange,
  renderPage,
  style,
  width,
}: PeriodPagerProps & { width: number }): ReactElement {
  const [height, setHeight] = useState(0);
  const [initialIndex] = useState(offset + MAX_PERIOD_OFFSET);
  const list = useRef<FlatList<number>>(null);
  const scrolledOffset = useRef(offset);

  // A passive effect could run after the next scroll event of a fast swipe, and scroll back.
  useLayoutEffect(() => {
    if (offset !== scrolledOffset.current) {
      scrolledOffset.current = offset;
      list.current?.scrollToIndex({ index: offset + MAX_PERIOD_OFFSET, animated: false });
    }
  }, [offset]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearestOffset = OFFSETS[Math.round(nativeEvent.contentOffset.x / width)];
    if (nearestOffset !== undefined && nearestOffset !== scrolledOffset.current) {
      scrolledOffset.current = nearestOffset;
      onOffsetChange(nearestOffset);
    }
  }

  return (
    <FlatList
      ref={list}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={OFFSETS}
      keyExtractor={String}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onScroll={handleScroll}
      renderItem={({ item }) => (
        <View aria-hidden={item !== offset} style={{ width, height }}>
          {renderPage(item)}
        </View>
      )}
      style={style}
    />
  );
}
