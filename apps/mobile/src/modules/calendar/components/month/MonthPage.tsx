import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { DAYS_PER_WEEK, getMonthStart, listDates, type LocalDate } from "@/lib/time";
import { COMPACT_FONT_SCALE, space } from "@/theme";

import { useCalendarDays } from "../../hooks/useCalendarDays";
import { describeDueDay, formatWeekdayInitial } from "../../model/labels";
import { getMonthGrid } from "../../model/periods";
import { CourseDots } from "../CourseDots";
import { DayNumber, type DayNumberVariant } from "../DayNumber";

const WEEK_HEIGHT = 52;
// The weekday initials, the card's padding, and the margin that holds its shadow.
const FRAME_HEIGHT = 48;

interface MonthPageProps {
  monthStart: LocalDate;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function getMonthPageHeight(weekCount: number): number {
  return weekCount * WEEK_HEIGHT + FRAME_HEIGHT;
}

export function MonthPage({
  monthStart,
  selectedDate,
  onSelectDate,
}: MonthPageProps): ReactElement {
  const settings = useTimeSettings();
  const { firstDate, weekCount } = getMonthGrid(monthStart, settings.firstWeekday);
  const days = useCalendarDays(firstDate, weekCount * DAYS_PER_WEEK);
  const weeks = Array.from({ length: weekCount }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );

  function getVariant(date: LocalDate): DayNumberVariant {
    if (date === selectedDate) {
      return "filled";
    }
    if (date === settings.today) {
      return "tonal";
    }
    return getMonthStart(date) === monthStart ? "plain" : "muted";
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.weekdays}>
        {listDates(firstDate, DAYS_PER_WEEK).map((date) => (
          <Text
            key={date}
            variant="label"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(({ date, assignments, timedItems }) => (
            <Touchable
              key={date}
              aria-label={describeDueDay(date, assignments.length, settings)}
              aria-selected={date === selectedDate}
              onPress={() => onSelectDate(date)}
              style={styles.day}
            >
              <DayNumber date={date} variant={getVariant(date)} />
              {assignments.length > 0 ? (
                <CourseDots items={assignments} />
              ) : (
                <CourseDots items={timedItems} isFaint />
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  weekdays: { flexDirection: "row", paddingVertical: 2 },
  weekday: { flex: 1 },
  week: { flex: 1, flexDirection: "row" },
  day: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
});
