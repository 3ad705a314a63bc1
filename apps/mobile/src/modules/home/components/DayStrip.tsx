import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatDateAs, type LocalDate } from "@/lib/time";
import type { DueDay } from "@/modules/assignments/model/dueDays";
import { CourseDots } from "@/modules/calendar/components/CourseDots";
import { describeDueDay, formatWeekdayInitial } from "@/modules/calendar/model/labels";
import { COMPACT_FONT_SCALE, makeStyles, radius, space } from "@/theme";

interface DayStripProps {
  days: DueDay[];
  selectedDate: LocalDate | null;
  /** Receives null when the selected day is pressed again. */
  onSelect: (date: LocalDate | null) => void;
}

export function DayStrip({ days, selectedDate, onSelect }: DayStripProps): ReactElement {
  const styles = useStyles();
  const settings = useTimeSettings();

  return (
    <View style={styles.strip}>
      {days.map(({ date, assignments }) => {
        const isToday = date === settings.today;
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            aria-label={describeDueDay(date, assignments.length, settings)}
            aria-selected={isSelected}
            onPress={() => onSelect(isSelected ? null : date)}
            style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isToday ? "primary" : "textSecondary"}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatWeekdayInitial(date)}
            </Text>
            <Text
              variant="rowTitle"
              color={isToday ? "primary" : "text"}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatDateAs(date, "D")}
            </Text>
            <CourseDots items={assignments} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexDirection: "row", paddingHorizontal: 6, paddingVertical: space.sm },
  day: {
    flex: 1,
    alignItems: "center",
    gap: 1,
    paddingVertical: 5,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { borderColor: colors.primary },
}));
