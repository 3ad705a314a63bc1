import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { Dialog } from "@/components/overlays/Dialog";
import { useTimeSettings } from "@/lib/ClockProvider";
import { toEpochMs, toLocalDateTime } from "@/lib/time";
import { useTheme } from "@/theme";

import type { DateTimePickerProps } from "../DateTimePicker";

// The picker edits wall-clock values. UTC keeps the device's zone and its DST gaps out of them.
const PICKER_ZONE = "UTC";

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === "android" ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

function AndroidPicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps): null {
  const { uses24HourClock } = useTimeSettings();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      timeZoneName: PICKER_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({ title, mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState(() => toPickerDate(mode, value));

  return (
    <Dialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(fromPickerDate(mode, draft))}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={draft}
        timeZoneName={PICKER_ZONE}
        accentColor={colors.primary}
        themeVariant={scheme}
        style={{ alignSelf: "center" }}
        onValueChange={(_event, date) => setDraft(date)}
      />
    </Dialog>
  );
}

function toPickerDate(mode: DateTimePickerProps["mode"], value: string): Date {
  return new Date(
    mode === "date"
      ? toEpochMs(value, "12:00", PICKER_ZONE)
      : toEpochMs("2000-01-01", value, PICKER_ZONE),
  );
}

function fromPickerDate(mode: DateTimePickerProps["mode"], date: Date): string {
  return toLocalDateTime(date.getTime(), PICKER_ZONE)[mode];
}
