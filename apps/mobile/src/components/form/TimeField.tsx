import { type ReactElement, useState } from "react";

import { useTimeSettings } from "@/lib/ClockProvider";
import { type ClockTime, formatTime } from "@/lib/time";
import { useServices } from "@/services/Services";

import type { FieldProps } from "./Field";
import { PickerField } from "./PickerField";
import type { FieldBinding } from "./useForm";

export function TimeField({
  value,
  onChange,
  ...field
}: FieldProps & FieldBinding<ClockTime>): ReactElement {
  const { DateTimePicker } = useServices();
  const settings = useTimeSettings();
  const [isOpen, setIsOpen] = useState(false);

  function confirmTime(time: ClockTime): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField
        {...field}
        text={formatTime(value, settings)}
        icon="time"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          mode="time"
          value={value}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
