import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { ClockProvider } from "@/lib/ClockProvider";
import { NativeDateTimePicker } from "@/services/device/NativeDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => {
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: (props: object) => <View aria-label="Native picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const PICKED_DATE = new Date("2026-10-09T23:30:00Z");

function renderPicker(os: "ios" | "android", mode: "date" | "time", value: string) {
  jest.replaceProperty(Platform, "OS", os);
  const onConfirm = jest.fn();
  render(
    <ClockProvider timeZone="America/New_York">
      <NativeDateTimePicker
        title="Due"
        mode={mode}
        value={value}
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />
    </ClockProvider>,
  );
  return onConfirm;
}

test.each([
  ["date", "2026-10-06", "2026-10-09"],
  ["time", "09:00", "23:30"],
] as const)(
  "on iOS, Done confirms the picked %s whatever the device's zone",
  (mode, value, expected) => {
    const onConfirm = renderPicker("ios", mode, value);
    fireEvent(screen.getByLabelText("Native picker"), "valueChange", {}, PICKED_DATE);

    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(onConfirm).toHaveBeenCalledWith(expected);
  },
);

test("on Android, the system dialog's choice is confirmed", () => {
  const onConfirm = renderPicker("android", "date", "2026-10-06");
  const dialog = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  dialog?.onValueChange?.(
    { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } },
    PICKED_DATE,
  );

  expect(onConfirm).toHaveBeenCalledWith("2026-10-09");
});
