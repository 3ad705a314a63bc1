import type { ReactElement } from "react";

import { zClassSessionKind } from "@/api/generated/zod.gen";
import { ChipField } from "@/components/form/ChipField";
import { DateField } from "@/components/form/DateField";
import { FieldRow } from "@/components/form/FieldRow";
import { TextField } from "@/components/form/TextField";
import { TimeField } from "@/components/form/TimeField";
import type { Form } from "@/components/form/useForm";

import { formatInterval, SESSION_KIND_LABELS } from "../model/labels";
import { type SessionFormValues, shiftSessionTimes } from "../model/sessionForm";
import { WeekdaysField } from "./WeekdaysField";

const KIND_OPTIONS = zClassSessionKind.options.map((kind) => ({
  value: kind,
  label: SESSION_KIND_LABELS[kind],
}));
const INTERVAL_OPTIONS = [1, 2].map((weeks) => ({ value: weeks, label: formatInterval(weeks) }));

export function SessionFormFields({ form }: { form: Form<SessionFormValues> }): ReactElement {
  return (
    <>
      <ChipField label="Kind" options={KIND_OPTIONS} {...form.bindField("kind")} />
      <WeekdaysField label="Days" {...form.bindField("weekdays")} />
      <FieldRow>
        <TimeField
          label="Starts"
          {...form.bindField("startTime")}
          onChange={(startTime) => form.setValues(shiftSessionTimes(form.values, startTime))}
        />
        <TimeField label="Ends" {...form.bindField("endTime")} />
      </FieldRow>
      <TextField
        label="Location"
        placeholder="Optional"
        enterKeyHint="done"
        {...form.bindField("location")}
      />
      <ChipField label="Repeats" options={INTERVAL_OPTIONS} {...form.bindField("intervalWeeks")} />
      <FieldRow>
        <DateField label="From" {...form.bindField("startDate")} />
        <DateField label="Until" {...form.bindField("endDate")} />
      </FieldRow>
    </>
  );
}
