import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, { useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { makeStyles, radius, size, space } from "@/theme";

import { Card } from "../Card";
import { RowGroup } from "../RowGroup";

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** The shape of the content that is loading: rows of one card, or separate cards. */
  shape: "rows" | "cards";
  count?: number;
}

export function Skeleton({ shape, count = 4 }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const indexes = Array.from({ length: count }, (_, index) => index);

  return (
    <SkeletonPulse>
      {shape === "rows" ? (
        <RowGroup>
          {indexes.map((index) => (
            <View key={index} style={styles.row}>
              <SkeletonTitle />
            </View>
          ))}
        </RowGroup>
      ) : (
        indexes.map((index) => (
          <Card key={index} style={styles.container}>
            <SkeletonTitle />
            <View style={styles.line} />
          </Card>
        ))
      )}
    </SkeletonPulse>
  );
}

/** Pulses placeholder shapes, and announces them as one loading indicator. */
export function SkeletonPulse({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonTitle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        <View style={[styles.line, { width: "65%" }]} />
        <View style={[styles.line, { width: "40%" }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { gap: space.md },
  row: { padding: space.md },
  title: { flexDirection: "row", alignItems: "center", gap: space.md },
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.tile,
    backgroundColor: colors.outline,
  },
  lines: { flex: 1, gap: space.sm },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
