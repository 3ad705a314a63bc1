import type { ClockTime, LocalDate } from "@/lib/time";

/** Props of a modal picker that is visible while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: "date" | "time";
  /** A `LocalDate` when `mode` is "date", otherwise a `ClockTime`. */
  value: LocalDate | ClockTime;
  onConfirm: (value: LocalDate | ClockTime) => void;
  onCancel: () => void;
}
