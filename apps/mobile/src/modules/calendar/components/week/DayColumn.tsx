import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";

import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { type ClockTime, formatLongDate } from "@/lib/time";
import { makeStyles, radius } from "@/theme";

import { type CalendarDay, toLocalMinute } from "../../model/calendarDays";
import { layOutDay } from "../../model/dayLayout";
import type { CalendarSelection } from "../../model/selection";
import { getSlotTime, toTimetableOffset } from "../../model/timetable";
import { TimedBlock } from "./TimedBlock";

interface DayColumnProps {
  day: CalendarDay;
  onSelect: (selection: CalendarSelection) => void;
}

export function DayColumn({ day: { date, timedItems }, onSelect }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const settings = useTimeSettings();
  const pressedTime = useRef<ClockTime>(undefined);

  // An activation by screen reader or keyboard has no position.
  function recordPressedTime({ nativeEvent: { locationY } }: GestureResponderEvent): void {
    pressedTime.current = locationY ? getSlotTime(locationY) : undefined;
  }

  return (
    <View style={styles.column}>
      <Pressable
        role="button"
        aria-label={`Add an event on ${formatLongDate(date, settings)}`}
        onPressIn={recordPressedTime}
        onPress={() => onSelect({ type: "newEvent", date, time: pressedTime.current })}
        style={StyleSheet.absoluteFill}
      />
      {layOutDay(timedItems).map((placement) => (
        <TimedBlock key={placement.item.id} placement={placement} onPress={onSelect} />
      ))}
      {date === settings.today && <CurrentTimeLine />}
    </View>
  );
}

function CurrentTimeLine(): ReactElement {
  const styles = useStyles();
  const { timeZone } = useTimeSettings();
  const top = toTimetableOffset(toLocalMinute(useNowMs(), timeZone));

  return (
    <View style={[styles.timeLine, { top }]}>
      <View style={styles.timeDot} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  column: { flex: 1 },
  timeLine: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 2,
    justifyContent: "center",
    pointerEvents: "none",
    backgroundColor: colors.sunsetMark,
  },
  timeDot: {
    width: 8,
    height: 8,
    marginLeft: -4,
    borderRadius: radius.pill,
    backgroundColor: colors.sunsetMark,
  },
}));
