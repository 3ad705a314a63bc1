import { type ReactElement, useMemo, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SectionHeader } from "@/components/SectionHeader";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { SelectionSheet } from "@/modules/calendar/components/SelectionSheet";
import { buildCalendarDays, toLocalMinute } from "@/modules/calendar/model/calendarDays";
import type { CalendarSelection } from "@/modules/calendar/model/selection";
import { useRows } from "@/sync/hooks";
import { space } from "@/theme";

import { buildTodaysSchedule, formatItemStatus, SCHEDULE_DAY_COUNT } from "../model/todaysSchedule";
import { TimedItemCard } from "./TimedItemCard";

/** Today's classes and events, the next one first. When none is left, it is on a later day. */
export function TodaysSchedule(): ReactElement {
  const sessions = useRows("sessions");
  const events = useRows("events");
  const settings = useTimeSettings();
  const { today, timeZone } = settings;
  const nowMinute = toLocalMinute(useNowMs(), timeZone);
  const [selection, setSelection] = useState<CalendarSelection | null>(null);

  // Unlike useCalendarDays, this omits the assignments, so a completion does not render it again.
  const days = useMemo(
    () =>
      buildCalendarDays({ sessions, events, assignments: [] }, today, SCHEDULE_DAY_COUNT, timeZone),
    [sessions, events, today, timeZone],
  );
  const { title, items, currentItem } = buildTodaysSchedule(days, nowMinute);

  return (
    <>
      {items.length > 0 && (
        <>
          <SectionHeader title={title} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.carousel}
            contentContainerStyle={styles.cards}
          >
            {items.map((item) => (
              <TimedItemCard
                key={`${item.id} ${item.date}`}
                item={item}
                status={formatItemStatus(item, nowMinute, settings)}
                isHighlighted={item === currentItem}
                onPress={() => setSelection(item)}
              />
            ))}
          </ScrollView>
        </>
      )}
      {selection && (
        <SelectionSheet
          selection={selection}
          onSelect={setSelection}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

// The negative margins let the cards scroll to the screen's edges and leave room for their shadow.
const styles = StyleSheet.create({
  carousel: { marginHorizontal: -space.lg, marginBottom: -space.md },
  cards: { gap: 10, paddingHorizontal: space.lg, paddingBottom: space.md },
});
