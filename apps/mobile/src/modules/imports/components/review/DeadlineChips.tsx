import { type ReactElement, useState } from "react";

import { Chip } from "@/components/Chip";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { useTimeSettings } from "@/lib/ClockProvider";
import { type ClockTime, formatDate, formatTime, type LocalDate, toIsoInstant } from "@/lib/time";
import {
  type AssignmentInput,
  toAssignmentFormValues,
} from "@/modules/assignments/model/assignmentForm";
import {
  ASSIGNMENT_KIND_LABELS,
  ASSIGNMENT_KIND_OPTIONS,
} from "@/modules/assignments/model/labels";
import { useServices } from "@/services/Services";

interface DeadlineChipsProps {
  assignment: AssignmentInput;
  onChange: (assignment: AssignmentInput) => void;
}

/** Chips that show an assignment's date, time and kind, and change them in the list. */
export function DeadlineChips({ assignment, onChange }: DeadlineChipsProps): ReactElement {
  const { DateTimePicker } = useServices();
  const settings = useTimeSettings();
  const [openPicker, setOpenPicker] = useState<"date" | "time" | "kind">();
  const { title, kind, dueDate, dueTime } = toAssignmentFormValues(assignment, settings.timeZone);
  const dateLabel = dueDate ? formatDate(dueDate, settings) : "Set a date";
  const timeLabel = formatTime(dueTime, settings);
  const closePicker = (): void => setOpenPicker(undefined);

  function setDueTime(date: LocalDate, time: ClockTime): void {
    closePicker();
    onChange({ ...assignment, dueAt: toIsoInstant(date, time, settings.timeZone) });
  }

  return (
    <>
      <Chip
        icon="calendar-clear"
        label={dateLabel}
        accessibilityLabel={`Date of ${title}: ${dateLabel}`}
        onPress={() => setOpenPicker("date")}
      />
      {dueDate !== null && (
        <Chip
          label={timeLabel}
          accessibilityLabel={`Time of ${title}: ${timeLabel}`}
          onPress={() => setOpenPicker("time")}
        />
      )}
      <Chip
        label={ASSIGNMENT_KIND_LABELS[kind]}
        accessibilityLabel={`Kind of ${title}: ${ASSIGNMENT_KIND_LABELS[kind]}`}
        onPress={() => setOpenPicker("kind")}
      />
      {openPicker === "date" && (
        <DateTimePicker
          title="Due date"
          mode="date"
          value={dueDate ?? settings.today}
          onConfirm={(date) => setDueTime(date, dueTime)}
          onCancel={closePicker}
        />
      )}
      {openPicker === "time" && dueDate !== null && (
        <DateTimePicker
          title="Due time"
          mode="time"
          value={dueTime}
          onConfirm={(time) => setDueTime(dueDate, time)}
          onCancel={closePicker}
        />
      )}
      {openPicker === "kind" && (
        <OptionSheet
          title="Kind"
          options={ASSIGNMENT_KIND_OPTIONS}
          value={kind}
          onChange={(value) => onChange({ ...assignment, kind: value })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
