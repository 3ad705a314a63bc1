import { type ReactElement, useEffect } from "react";
import { useWindowDimensions } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { Text } from "@/components/Text";
import { makeStyles, radius, space } from "@/theme";

import { formatAmount } from "../model/ledger";
import { SunsetSymbol } from "./SunsetSymbol";

const WIDTH = 76;
const HEIGHT = 34;
const RISE_DISTANCE = 56;
export const RISE_DURATION_MS = 900;

export interface RisingAmountProps {
  amount: number;
  /** The window coordinates at which the animation starts. */
  origin: { x: number; y: number };
}

/** Rises and fades once. With Reduce Motion it ends at once, and so stays invisible. */
export function RisingAmount({ amount, origin }: RisingAmountProps): ReactElement {
  const styles = useStyles();
  const maxLeft = useWindowDimensions().width - WIDTH - space.sm;
  const left = Math.max(space.sm, Math.min(origin.x - WIDTH / 2, maxLeft));
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: RISE_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);
  const motion = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 0.85, 1], [0, 1, 1, 0]),
    transform: [{ translateY: -RISE_DISTANCE * progress.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.pill, { left, top: origin.y - HEIGHT }, motion]}>
      <SunsetSymbol size={18} />
      <Text variant="heading" color="sunset" allowFontScaling={false}>
        {formatAmount(amount)}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  pill: {
    position: "absolute",
    width: WIDTH,
    height: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.sunsetContainer,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
}));
