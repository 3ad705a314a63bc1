import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatTime, toClockTime } from "@/lib/time";
import { useRow } from "@/sync/hooks";
import { radius, size, space, useTheme } from "@/theme";

import { isAllDay, type TimedItem } from "../model/calendarDays";
import { describeTimedItem, formatItemTitle, getItemDetail } from "../model/labels";

interface TimedItemRowProps {
  item: TimedItem;
  onPress: (item: TimedItem) => void;
}

export function TimedItemRow({ item, onPress }: TimedItemRowProps): ReactElement {
  const settings = useTimeSettings();
  const course = useRow("courses", item.courseId);
  const { foreground } = useTheme().getCourseTone(course?.color);
  const detail = getItemDetail(item);

  return (
    <Touchable
      aria-label={describeTimedItem(item, course, settings)}
      onPress={() => onPress(item)}
      style={styles.row}
    >
      <View style={styles.times}>
        <Text variant="captionStrong">
          {isAllDay(item) ? "All day" : formatTime(toClockTime(item.startMinute), settings)}
        </Text>
        {!isAllDay(item) && (
          <Text variant="caption" color="textSecondary">
            {formatTime(toClockTime(item.endMinute), settings)}
          </Text>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: foreground }]} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {formatItemTitle(item, course)}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  times: { minWidth: 60, alignItems: "flex-end" },
  bar: { width: 4, alignSelf: "stretch", borderRadius: radius.pill },
  texts: { flex: 1 },
});
