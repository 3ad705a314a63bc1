import type { PropsWithChildren, ReactElement } from "react";

import { DateField } from "@/components/form/DateField";
import { FieldRow } from "@/components/form/FieldRow";
import { TextField } from "@/components/form/TextField";
import type { Form } from "@/components/form/useForm";

import type { CourseFormValues } from "../model/courseForm";
import { ColorField } from "./ColorField";

/** A course's own fields. `children` follow its dates. */
export function CourseFormFields({
  form,
  children,
}: PropsWithChildren<{ form: Form<CourseFormValues> }>): ReactElement {
  return (
    <>
      <TextField
        label="Course name"
        placeholder="Like Biology 101"
        autoCapitalize="words"
        enterKeyHint="done"
        {...form.bindField("name")}
      />
      <FieldRow>
        <TextField
          label="Code"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          {...form.bindField("code")}
        />
        <TextField
          label="Term"
          placeholder="Optional"
          autoCapitalize="words"
          enterKeyHint="done"
          {...form.bindField("term")}
        />
      </FieldRow>
      <ColorField label="Color" {...form.bindField("color")} />
      <FieldRow>
        <DateField
          label="First day"
          placeholder="Optional"
          onClear={() => form.setValues({ startDate: null })}
          {...form.bindField("startDate")}
        />
        <DateField
          label="Last day"
          placeholder="Optional"
          onClear={() => form.setValues({ endDate: null })}
          {...form.bindField("endDate")}
        />
      </FieldRow>
      {children}
      <TextField
        label="Instructor"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        {...form.bindField("instructor")}
      />
      <TextField
        label="Grading notes"
        placeholder="Optional"
        multiline
        {...form.bindField("gradingNotes")}
      />
    </>
  );
}
