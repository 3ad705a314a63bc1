import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import type { Role } from "react-native";

import { confirmPickerValue } from "./FakeDateTimePicker";
import { advanceTime, runAndSettle } from "./timers";

/** Presses the control, and lets the resulting requests and renders finish. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

export function fillField(label: string, text: string): Promise<void> {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Sets the date or time field `label` to a `YYYY-MM-DD` or `HH:mm` value. */
export async function pickDateOrTime(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await confirmPickerValue(value);
}
