import type { ReactElement } from "react";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { SectionHeader } from "@/components/SectionHeader";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatLongDate, getMonthStart, type LocalDate } from "@/lib/time";
import { useRefreshControl } from "@/sync/useRefreshControl";
import { space } from "@/theme";

import { getMonthGrid, getPeriodStart } from "../../model/periods";
import type { CalendarSelection } from "../../model/selection";
import { DayAgenda } from "../DayAgenda";
import { PeriodPager } from "../PeriodPager";
import { getMonthPageHeight, MonthPage } from "./MonthPage";

interface MonthViewProps {
  offset: number;
  selectedDate: LocalDate;
  onOffsetChange: (offset: number) => void;
  onSelectDate: (date: LocalDate) => void;
  onSelect: (selection: CalendarSelection) => void;
}

export function MonthView({
  offset,
  selectedDate,
  onOffsetChange,
  onSelectDate,
  onSelect,
}: MonthViewProps): ReactElement {
  const settings = useTimeSettings();
  const refreshControl = useRefreshControl();
  const { weekCount } = getMonthGrid(getMonthStart(selectedDate), settings.firstWeekday);

  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <PeriodPager
        offset={offset}
        onOffsetChange={onOffsetChange}
        renderPage={(pageOffset) => (
          <MonthPage
            monthStart={getPeriodStart("month", pageOffset, settings)}
            selectedDate={selectedDate}
            onSelectDate={onSelectDate}
          />
        )}
        style={{
          flexGrow: 0,
          height: getMonthPageHeight(weekCount),
          marginHorizontal: -space.lg,
          marginBottom: -space.sm,
        }}
      />
      <SectionHeader title={formatLongDate(selectedDate, settings)} />
      <DayAgenda date={selectedDate} onSelect={onSelect} />
    </ScreenScrollView>
  );
}
