import type { ReactElement } from "react";

import { DateField } from "@/components/form/DateField";
import { SwitchField } from "@/components/form/SwitchField";
import type { FieldBinding } from "@/components/form/useForm";
import { formatCount } from "@/lib/text";
import { addDays, DAYS_PER_WEEK, formatDateAs, type LocalDate } from "@/lib/time";

import { findRepeatError, listWeeklyDates } from "../model/weeklyRepeats";

const DEFAULT_REPEAT_DAY_COUNT = 4 * DAYS_PER_WEEK;

/** The value is the last day of the series, or null for a single item. */
interface WeeklyRepeatFieldProps extends FieldBinding<LocalDate | null> {
  firstDate: LocalDate;
  /** A noun for the hint, such as "assignment". */
  itemName: string;
  /** The last day to propose when it is valid, such as the course's end date. */
  suggestedDate?: LocalDate | null;
}

export function WeeklyRepeatField({
  firstDate,
  itemName,
  suggestedDate,
  value,
  onChange,
  error,
}: WeeklyRepeatFieldProps): ReactElement {
  const defaultDate =
    suggestedDate && !findRepeatError(firstDate, suggestedDate)
      ? suggestedDate
      : addDays(firstDate, DEFAULT_REPEAT_DAY_COUNT);

  function describeSeries(): string {
    const itemCount = formatCount(listWeeklyDates(firstDate, value).length, itemName);
    return `Adds ${itemCount}, one each ${formatDateAs(firstDate, "dddd")}.`;
  }

  return (
    <>
      <SwitchField
        label="Repeat weekly"
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? defaultDate : null)}
      />
      {value !== null && (
        <DateField
          label="Repeat until"
          value={value}
          onChange={onChange}
          error={error}
          hint={findRepeatError(firstDate, value) ?? describeSeries()}
        />
      )}
    </>
  );
}
