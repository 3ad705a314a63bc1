import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import type { DateTimePickerProps } from "@/services/DateTimePicker";

import { advanceTime } from "./timers";

const PICKER_LABEL = "Date and time picker";

export function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label={PICKER_LABEL} value={value} onChangeText={onConfirm} />;
}

/** Confirms `value`, such as "2026-10-09" or "17:00", in the picker that is open. */
export async function confirmPickerValue(value: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(PICKER_LABEL), value);
  await advanceTime();
}
