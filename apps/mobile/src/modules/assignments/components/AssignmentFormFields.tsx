import type { PropsWithChildren, ReactElement } from "react";

import { ChipField } from "@/components/form/ChipField";
import { DateField } from "@/components/form/DateField";
import { FieldRow } from "@/components/form/FieldRow";
import { TextField } from "@/components/form/TextField";
import { TimeField } from "@/components/form/TimeField";
import type { Form } from "@/components/form/useForm";

import type { AssignmentFormValues } from "../model/assignmentForm";
import { ASSIGNMENT_KIND_OPTIONS } from "../model/labels";

interface FieldsProps {
  form: Form<AssignmentFormValues>;
}

/** Every field of an assignment that needs no stored row. `children` precede the notes. */
export function AssignmentFormFields({
  form,
  children,
}: PropsWithChildren<FieldsProps>): ReactElement {
  return (
    <>
      <TitleField form={form} />
      <KindField form={form} />
      <DueFields form={form} />
      <WeightField form={form} />
      {children}
      <NotesField form={form} />
    </>
  );
}

export function TitleField({ form }: FieldsProps): ReactElement {
  return (
    <TextField
      label="Title"
      placeholder="What's due?"
      enterKeyHint="done"
      {...form.bindField("title")}
    />
  );
}

export function KindField({ form }: FieldsProps): ReactElement {
  return <ChipField label="Kind" options={ASSIGNMENT_KIND_OPTIONS} {...form.bindField("kind")} />;
}

export function DueFields({ form }: FieldsProps): ReactElement {
  return (
    <FieldRow>
      <DateField
        label="Due date"
        placeholder="No date yet"
        onClear={() => form.setValues({ dueDate: null })}
        {...form.bindField("dueDate")}
      />
      {form.values.dueDate !== null && (
        <TimeField label="Due time" {...form.bindField("dueTime")} />
      )}
    </FieldRow>
  );
}

export function WeightField({ form }: FieldsProps): ReactElement {
  return (
    <TextField
      label="Weight (% of grade)"
      placeholder="Optional"
      inputMode="decimal"
      enterKeyHint="done"
      {...form.bindField("weightPct")}
    />
  );
}

export function NotesField({ form }: FieldsProps): ReactElement {
  return <TextField label="Notes" placeholder="Optional" multiline {...form.bindField("notes")} />;
}
