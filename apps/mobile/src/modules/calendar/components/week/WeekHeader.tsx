import type { ReactElement } from "react";
import { View } from "react-native";

import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { makeStyles, size } from "@/theme";

import type { CalendarDay } from "../../model/calendarDays";
import { describeDueDay, formatWeekdayInitial } from "../../model/labels";
import type { CalendarSelection } from "../../model/selection";
import { HOUR_LABEL_WIDTH } from "../../model/timetable";
import { DayNumber } from "../DayNumber";
import { DueMarker } from "./DueMarker";
import { GridText } from "./GridText";

interface WeekHeaderProps {
  days: CalendarDay[];
  onSelect: (selection: CalendarSelection) => void;
}

export function WeekHeader({ days, onSelect }: WeekHeaderProps): ReactElement {
  const styles = useStyles();
  const settings = useTimeSettings();

  return (
    <View style={styles.header}>
      <GridText aria-hidden style={styles.dueLabel}>
        Due
      </GridText>
      {days.map(({ date, assignments }) => (
        <View key={date} style={styles.day}>
          <Touchable
            aria-label={describeDueDay(date, assignments.length, settings)}
            onPress={() => onSelect({ type: "day", date })}
            style={styles.date}
          >
            <GridText>{formatWeekdayInitial(date)}</GridText>
            <DayNumber date={date} variant={date === settings.today ? "filled" : "plain"} />
          </Touchable>
          <DueMarker assignments={assignments} onOpenDay={() => onSelect({ type: "day", date })} />
        </View>
      ))}
    </View>
  );
}

const DATE_HEIGHT = 48;

const useStyles = makeStyles(({ colors }) => ({
  header: {
    height: DATE_HEIGHT + size.touchTarget + 1,
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  dueLabel: { width: HOUR_LABEL_WIDTH, marginTop: DATE_HEIGHT + 9 },
  day: { flex: 1, minWidth: 0 },
  date: { height: DATE_HEIGHT, alignItems: "center", justifyContent: "space-between" },
}));
