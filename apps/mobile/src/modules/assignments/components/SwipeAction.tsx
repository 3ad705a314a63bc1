import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon, type IconName } from "@/components/Icon";
import { durationMs, makeStyles, space, useTheme } from "@/theme";

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 88;

interface SwipeActionProps extends PropsWithChildren {
  /** Revealed behind `children`, which must be opaque. */
  icon: IconName;
  onSwipe: () => void;
}

/** Calls `onSwipe` when its content is released far enough to either side, and slides it back. */
export function SwipeAction({ icon, onSwipe, children }: SwipeActionProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      offset.set(withTiming(0, { duration: durationMs.short }));
      if (isCompleted && Math.abs(translationX) >= TRIGGER_DISTANCE) {
        scheduleOnRN(onSwipe);
      }
    });
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const fade = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.abs(offset.get()) / TRIGGER_DISTANCE),
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fade]}>
          <Icon name={icon} size={26} color={colors.onPrimary} />
          <Icon name={icon} size={26} color={colors.onPrimary} />
        </Animated.View>
        <Animated.View style={position}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.xl,
    backgroundColor: colors.primary,
  },
}));
