import { memo, type ReactElement, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useScrollBottomPadding } from "@/components/layout/bottomInsets";
import { DAYS_PER_WEEK, type LocalDate } from "@/lib/time";
import { space } from "@/theme";

import { useCalendarDays } from "../../hooks/useCalendarDays";
import type { CalendarSelection } from "../../model/selection";
import { getInitialScrollOffset, HOUR_LABEL_WIDTH } from "../../model/timetable";
import { DayColumn } from "./DayColumn";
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

  // The content's size is fixed, so this runs once: when the page first becomes scrollable.
  function scrollToFirstClass(): void {
    scrollView.current?.scrollTo({ y: getInitialScrollOffset(days), animated: false });
  }

  return (
    <View style={styles.page}>
      <WeekHeader days={days} onSelect={onSelect} />
      <ScrollView
        ref={scrollView}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={scrollToFirstClass}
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
