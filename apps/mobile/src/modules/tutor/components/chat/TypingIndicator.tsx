import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { durationMs, makeStyles, radius, typography } from "@/theme";

const DOT_DELAYS_MS = [0, 140, 280];

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="The tutor is replying" style={styles.dots}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);

  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: durationMs.long }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, { opacity }]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  dots: { height: typography.chat.lineHeight, flexDirection: "row", alignItems: "center", gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
