import type { ReactElement } from "react";
import { View } from "react-native";

import { SkeletonPulse } from "@/components/states/Skeleton";
import { makeStyles, radius, size, space } from "@/theme";

import { HOUR_HEIGHT, HOUR_LABEL_WIDTH } from "../../model/timetable";

/** For each day, the empty hours that precede each of its placeholder blocks. */
const GAP_HOURS_BY_DAY = [[2, 1], [1, 3], [2, 1], [1, 3], [3], [], []];

export function WeekSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonPulse>
      <View style={styles.week}>
        {GAP_HOURS_BY_DAY.map((gapHours, dayIndex) => (
          <View key={dayIndex} style={styles.day}>
            <View style={styles.date} />
            {gapHours.map((hourCount, index) => (
              <View key={index} style={[styles.block, { marginTop: hourCount * HOUR_HEIGHT }]} />
            ))}
          </View>
        ))}
      </View>
    </SkeletonPulse>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  week: { flexDirection: "row", gap: space.xs, paddingLeft: HOUR_LABEL_WIDTH - space.lg },
  day: { flex: 1 },
  date: { height: size.touchTarget, borderRadius: radius.tile, backgroundColor: colors.surface },
  block: { height: HOUR_HEIGHT, borderRadius: radius.block, backgroundColor: colors.outline },
}));
