import type { ReactElement } from "react";

import { DateField } from "@/components/form/DateField";
import { FieldRow } from "@/components/form/FieldRow";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { TimeField } from "@/components/form/TimeField";
import type { Form } from "@/components/form/useForm";
import type { LocalDateTime } from "@/lib/time";
import { useCourseOptions } from "@/modules/courses/hooks/useCourseOptions";

import { type EventFormValues, moveEventStart } from "../model/eventForm";

export function EventFormFields({ form }: { form: Form<EventFormValues> }): ReactElement {
  const { startDate, startTime } = form.values;
  const courseOptions = useCourseOptions(form.values.courseId);

  function moveStart(start: LocalDateTime): void {
    form.setValues(moveEventStart(form.values, start));
  }

  return (
    <>
      <TextField
        label="Title"
        placeholder="Study group"
        enterKeyHint="done"
        {...form.bindField("title")}
      />
      <FieldRow>
        <DateField
          label="Start date"
          value={startDate}
          onChange={(date) => moveStart({ date, time: startTime })}
        />
        <TimeField
          label="Start time"
          value={startTime}
          onChange={(time) => moveStart({ date: startDate, time })}
        />
      </FieldRow>
      <FieldRow>
        <DateField label="End date" {...form.bindField("endDate")} />
        <TimeField label="End time" {...form.bindField("endTime")} />
      </FieldRow>
      <SelectField
        label="Course"
        options={[{ value: null, label: "No course" }, ...courseOptions]}
        {...form.bindField("courseId")}
      />
      <TextField
        label="Note"
        placeholder="Where, with whom, what to bring"
        multiline
        {...form.bindField("note")}
      />
    </>
  );
}
