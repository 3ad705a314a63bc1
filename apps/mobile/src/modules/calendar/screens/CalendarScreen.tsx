import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { TabHeader } from "@/components/layout/TabHeader";
import type { Option } from "@/components/Option";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton } from "@/components/states/Skeleton";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatDateAs, type LocalDate } from "@/lib/time";
import { FirstLoadBoundary } from "@/sync/FirstLoadBoundary";

import { MonthView } from "../components/month/MonthView";
import { PeriodBar } from "../components/PeriodBar";
import { PeriodPager } from "../components/PeriodPager";
import { SelectionSheet } from "../components/SelectionSheet";
import { WeekPage } from "../components/week/WeekPage";
import { DEFAULT_EVENT_TIME } from "../model/eventForm";
import { type CalendarMode, getPeriodOffset, getPeriodStart } from "../model/periods";
import type { CalendarSelection } from "../model/selection";

// The narrowest window in which "September" fits beside the header's controls.
const FULL_MONTH_NAME_MIN_WIDTH = 370;

const MODE_OPTIONS: Option<CalendarMode>[] = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
];

export function CalendarScreen(): ReactElement {
  const settings = useTimeSettings();
  const { width, fontScale } = useWindowDimensions();
  const [mode, setMode] = useState<CalendarMode>("week");
  const [selection, setSelection] = useState<CalendarSelection | null>(null);
  // While null, the calendar follows today, across midnight too.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);

  const date = chosenDate ?? settings.today;
  const offset = getPeriodOffset(mode, date, settings);
  const monthTemplate = width / fontScale < FULL_MONTH_NAME_MIN_WIDTH ? "MMM" : "MMMM";

  function showPeriod(nextOffset: number): void {
    setChosenDate(nextOffset === 0 ? null : getPeriodStart(mode, nextOffset, settings));
  }

  return (
    <Screen>
      <TabHeader title={formatDateAs(date, monthTemplate)}>
        <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <IconButton
          variant="filled"
          icon="add"
          label="Add event"
          onPress={() => setSelection({ type: "slot", start: { date, time: DEFAULT_EVENT_TIME } })}
        />
      </TabHeader>
      <FirstLoadBoundary
        skeleton={
          <ScreenScrollView>
            <Skeleton shape="rows" count={7} />
          </ScreenScrollView>
        }
      >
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
            onSelectDate={setChosenDate}
            onSelect={setSelection}
          />
        )}
      </FirstLoadBoundary>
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
