import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { SUN_GRADIENT, useTheme } from "@/theme";

import { SunsetSymbol } from "./SunsetSymbol";

const SIZE = 148;
const RAY_COUNT = 18;
const RAY_INDEXES = Array.from({ length: RAY_COUNT }, (_, index) => index);
const DURATION_MS = 700;

/** The sunset symbol inside rays that spread outwards once. */
export function Sunburst(): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);
  const motion = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [0.5, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-40, 0])}deg` },
    ],
  }));

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, motion]}>
        <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
          <Circle r={32} fill={colors.sunsetContainer} />
          {RAY_INDEXES.map((index) => (
            <Path
              key={index}
              d={index % 2 === 0 ? "M0 -38v-9" : "M0 -38v-3"}
              transform={`rotate(${(360 * index) / RAY_COUNT})`}
              stroke={SUN_GRADIENT[index % SUN_GRADIENT.length]}
              strokeWidth={3}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </Animated.View>
      <View>
        <SunsetSymbol size={60} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
});
