import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import type { Option } from "@/components/Option";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatDateAs, type LocalDate } from "@/lib/time";
import { useIsNarrowLayout } from "@/lib/useIsNarrowLayout";
import { FirstLoadContent } from "@/modules/courses/components/FirstLoadContent";

import { MonthView } from "../components/month/MonthView";
import { PeriodBar } from "../components/PeriodBar";
import { PeriodPager } from "../components/PeriodPager";
import { SelectionSheet } from "../components/SelectionSheet";
import { WeekPage } from "../components/week/WeekPage";
import { WeekSkeleton } from "../components/week/WeekSkeleton";
import {
  type CalendarMode,
  clampToPeriodRange,
  getPeriodOffset,
  getPeriodStart,
} from "../model/periods";
import type { CalendarSelection } from "../model/selection";

const MODE_OPTIONS: Option<CalendarMode>[] = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
];

export function CalendarScreen(): ReactElement {
  const settings = useTimeSettings();
  const isNarrow = useIsNarrowLayout();
  const [mode, setMode] = useState<CalendarMode>("week");
  const [selection, setSelection] = useState<CalendarSelection | null>(null);
  // While null, the calendar follows today, across midnight too.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);

  const date = clampToPeriodRange(mode, chosenDate ?? settings.today, settings);
  const offset = getPeriodOffset(mode, date, settings);

  function showPeriod(nextOffset: number): void {
    setChosenDate(nextOffset === 0 ? null : getPeriodStart(mode, nextOffset, settings));
  }

  function selectDate(nextDate: LocalDate): void {
    setChosenDate(nextDate === settings.today ? null : nextDate);
  }

  return (
    <Screen>
      <TabHeader title={formatDateAs(date, isNarrow ? "MMM" : "MMMM")}>
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <IconButton
          variant="filled"
          icon="add"
          label="Add event"
          onPress={() => setSelection({ type: "newEvent", date })}
        />
      </TabHeader>
      <FirstLoadContent skeleton={<WeekSkeleton />}>
        <PeriodBar mode={mode} offset={offset} onOffsetChange={showPeriod} />
        {mode === "week" ? (
          <PeriodPager
            offset={offset}
            onOffsetChange={showPeriod}
            renderPage={(pageOffset) => (
              <WeekPage
                weekStart={getPeriodStart("week", pageOffset, settings)}
                onSelect={setSelection}
              />
            )}
          />
        ) : (
          <MonthView
            offset={offset}
            selectedDate={date}
            onOffsetChange={showPeriod}
            onSelectDate={selectDate}
            onSelect={setSelection}
          />
        )}
      </FirstLoadContent>
      {selection && (
        <SelectionSheet
          selection={selection}
          onSelect={setSelection}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
