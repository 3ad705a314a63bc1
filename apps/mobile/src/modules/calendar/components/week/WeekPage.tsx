import { memo, type ReactElement, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";

import { useScrollBottomPadding } from "@/components/layout/bottomInsets";
import { DAYS_PER_WEEK, type LocalDate } from "@/lib/time";
import { space } from "@/theme";

import { useCalendarDays } from "../../hooks/useCalendarDays";
import type { CalendarSelection } from "../../model/selection";
import { getInitialScrollOffset, HOUR_LABEL_WIDTH } from "../../model/timetable";
import { DayColumn } from "./DayColumn";
import { EmptyWeekHint } from "./EmptyWeekHint";
import { HourLines } from "./HourLines";
import { WeekHeader } from "./WeekHeader";

interface WeekPageProps {
  weekStart: LocalDate;
  onSelect: (selection: CalendarSelection) => void;
}

export const WeekPage = memo(function WeekPage({
  weekStart,
  onSelect,
}: WeekPageProps): ReactElement {
  const days = useCalendarDays(weekStart, DAYS_PER_WEEK);
  const paddingBottom = useScrollBottomPadding();
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const isEmpty = days.every((day) => day.timedItems.length + day.assignments.length === 0);

  function scrollToFirstClass({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The height is zero until the pager has measured itself.
    if (layout.height > 0 && !hasScrolled.current) {
      hasScrolled.current = true;
      scrollView.current?.scrollTo({ y: getInitialScrollOffset(days), animated: false });
    }
  }

  return (
    <View style={styles.page}>
      <WeekHeader days={days} onSelect={onSelect} />
      <ScrollView
        ref={scrollView}
        showsVerticalScrollIndicator={false}
        onLayout={scrollToFirstClass}
        contentContainerStyle={{ paddingTop: space.md, paddingBottom }}
      >
        <View>
          <HourLines />
          <View style={styles.columns}>
            {days.map((day) => (
              <DayColumn key={day.date} day={day} onSelect={onSelect} />
            ))}
          </View>
        </View>
      </ScrollView>
      {isEmpty && <EmptyWeekHint />}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1, paddingRight: space.sm },
  columns: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: HOUR_LABEL_WIDTH,
    flexDirection: "row",
  },
});
