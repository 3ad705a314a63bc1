import { type ReactElement, useCallback, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { applyOpacity, durationMs, makeStyles, radius, size, space, useTheme } from "@/theme";

import type { Option } from "./Option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  selectedColor?: string;
}

/** Tabs in a pill. They scroll horizontally when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  selectedColor,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const scrollView = useRef<ScrollView>(null);
  const [frames, setFrames] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedFrame = frames[value];

  const scrollToSelection = useCallback(() => {
    if (selectedFrame) {
      scrollView.current?.scrollTo({ x: Math.max(0, selectedFrame.x - 1.5 * selectedFrame.width) });
    }
  }, [selectedFrame]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <View style={styles.track}>
      <ScrollView
        ref={scrollView}
        role="tablist"
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onLayout={scrollToSelection}
        contentContainerStyle={styles.segments}
      >
        {selectedFrame && <Thumb frame={selectedFrame} />}
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setFrames((current) => ({ ...current, [option.value]: layout }))
            }
            style={[styles.segment, hasLargeText && styles.wideSegment]}
          >
            <Text
              variant="captionStrong"
              color="textSecondary"
              style={option.value === value && { color: selectedColor ?? colors.primary }}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

function Thumb({ frame: { x, width } }: { frame: LayoutRectangle }): ReactElement {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    left: withTiming(x, { duration: durationMs.short }),
    width: withTiming(width, { duration: durationMs.short }),
  }));
  return <Animated.View style={[styles.thumb, position]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.textSecondary, 0.13),
  },
  segments: { flexGrow: 1, paddingHorizontal: space.xs },
  segment: {
    minHeight: size.touchTarget,
    minWidth: 62,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
  },
  wideSegment: { paddingHorizontal: 10 },
  thumb: {
    position: "absolute",
    top: space.xs,
    bottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
