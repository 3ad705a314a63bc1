import type { ReactElement } from "react";
import type { ViewStyle } from "react-native";

import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { getCourseLabel } from "@/modules/courses/model/labels";
import { useRow } from "@/sync/hooks";
import { fontFamily, makeStyles, radius, useTheme } from "@/theme";

import type { TimedItem } from "../../model/calendarDays";
import type { Placement } from "../../model/dayLayout";
import { describeTimedItem } from "../../model/labels";
import { toTimetableOffset } from "../../model/timetable";
import { GRID_LINE_HEIGHT, GridText } from "./GridText";

const MAX_TITLE_LINE_COUNT = 3;
const VERTICAL_PADDING = 3;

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
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / GRID_LINE_HEIGHT);
  const isSession = item.type === "session";
  const title = isSession ? course && getCourseLabel(course) : item.event.title;
  // One word a line: wrapping in so narrow a column would break inside words.
  const titleLines = title?.split(" ").slice(0, Math.min(lineCount, MAX_TITLE_LINE_COUNT)) ?? [];
  const hasRoomForLocation = columnCount === 1 && lineCount > titleLines.length;

  return (
    <Touchable
      aria-label={describeTimedItem(item, course, settings)}
      onPress={() => onPress(item)}
      style={[
        styles.block,
        frame,
        isSession ? { backgroundColor: fill } : [styles.event, { borderColor: foreground }],
      ]}
    >
      {titleLines.map((word, index) => (
        <GridText
          key={index}
          ellipsizeMode={columnCount === 1 ? "tail" : "clip"}
          style={[styles.title, { color: foreground }]}
        >
          {word}
        </GridText>
      ))}
      {isSession && hasRoomForLocation && (
        <GridText style={[styles.location, { color: foreground }]}>
          {item.session.location}
        </GridText>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: {
    position: "absolute",
    overflow: "hidden",
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radius.block,
    borderWidth: 1,
    borderColor: colors.background,
  },
  event: { borderStyle: "dashed", backgroundColor: colors.surface },
  title: { fontFamily: fontFamily.bold },
  location: { fontFamily: fontFamily.medium, fontSize: 10 },
}));
