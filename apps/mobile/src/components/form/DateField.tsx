import { type ReactElement, useState } from "react";

import { useTimeSettings } from "@/lib/ClockProvider";
import { formatDate, type LocalDate } from "@/lib/time";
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
        text={value === null ? undefined : formatDate(value, settings)}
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
