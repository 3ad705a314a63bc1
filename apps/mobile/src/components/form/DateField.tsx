import { type ReactElement, useState } from "react";

import { useTimeSettings } from "@/lib/ClockProvider";
import {
  formatDate,
  formatShortDate,
  isSameYear,
  type LocalDate,
  type TimeSettings,
} from "@/lib/time";
import { useServices } from "@/services/Services";

import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";

interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  /** Adds a Clear button, for an optional date. */
  onClear?: () => void;
  placeholder?: string;
}

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const settings = useTimeSettings();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...field}
        text={value === null ? undefined : formatFieldDate(value, settings)}
        icon="calendar-clear"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          mode="date"
          value={value ?? settings.today}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A half-width field fits the weekday or the year, not both. */
function formatFieldDate(date: LocalDate, settings: TimeSettings): string {
  return isSameYear(date, settings.today)
    ? formatDate(date, settings)
    : formatShortDate(date, settings);
}
