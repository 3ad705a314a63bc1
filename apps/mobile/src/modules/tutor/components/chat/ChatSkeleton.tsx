import type { ReactElement } from "react";
import { View } from "react-native";

import { SkeletonPulse } from "@/components/states/Skeleton";
import { makeStyles, radius, size, space } from "@/theme";

const BUBBLE_WIDTHS = ["65%", "35%"] as const;
const LINE_WIDTHS = ["95%", "88%", "55%"] as const;

export function ChatSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonPulse>
      {BUBBLE_WIDTHS.map((bubbleWidth) => (
        <View key={bubbleWidth} style={styles.exchange}>
          <View style={[styles.bar, styles.bubble, { width: bubbleWidth }]} />
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
        </View>
      ))}
    </SkeletonPulse>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  exchange: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  bar: { height: 12, borderRadius: radius.pill, backgroundColor: colors.outline },
  bubble: { height: size.touchTarget, alignSelf: "flex-end", marginBottom: space.sm },
}));
