import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";

import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useRow } from "@/sync/hooks";
import { makeStyles, radius, useTheme } from "@/theme";

import type { TimedItem } from "../../model/calendarDays";
import type { Placement } from "../../model/dayLayout";
import { describeTimedItem, getBlockLabel } from "../../model/labels";
import { toTimetableOffset } from "../../model/timetable";
import { RotatedBlockLabel, StackedBlockLabel } from "./BlockLabel";

interface TimedBlockProps {
  placement: Placement<TimedItem>;
  onPress: (item: TimedItem) => void;
}

/** A class as a filled block, or an event as a dashed one. */
export function TimedBlock({ placement, onPress }: TimedBlockProps): ReactElement {
  const styles = useStyles();
  const settings = useTimeSettings();
  const { item, startMinute, endMinute, columnIndex, columnCount } = placement;
  const course = useRow("courses", item.courseId);
  const { foreground, fill } = useTheme().getCourseTone(course?.color);

  const height = toTimetableOffset(endMinute - startMinute);
  const frame: ViewStyle = {
    top: toTimetableOffset(startMinute),
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
    height,
  };
  const surface =
    item.type === "session"
      ? { backgroundColor: fill }
      : [styles.event, { borderColor: foreground }];
  const Label = columnCount === 1 ? StackedBlockLabel : RotatedBlockLabel;

  return (
    <Touchable
      aria-label={describeTimedItem(item, course, settings)}
      onPress={() => onPress(item)}
      style={[styles.block, frame, surface]}
    >
      <Label {...getBlockLabel(item, course)} color={foreground} blockHeight={height} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: radius.block,
    borderWidth: 1,
    borderColor: colors.background,
  },
  event: { borderStyle: "dashed", backgroundColor: colors.surface },
}));
