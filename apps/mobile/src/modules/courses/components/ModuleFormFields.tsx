import type { ReactElement } from "react";

import { DateField } from "@/components/form/DateField";
import { TextField } from "@/components/form/TextField";
import type { Form } from "@/components/form/useForm";

import type { ModuleFormValues } from "../model/moduleForm";

export function ModuleFormFields({ form }: { form: Form<ModuleFormValues> }): ReactElement {
  return (
    <>
      <TextField
        label="Title"
        placeholder="A unit, chapter or week"
        enterKeyHint="done"
        {...form.bindField("title")}
      />
      <TextField
        label="Topics"
        placeholder="Optional"
        hint="One topic on each line."
        multiline
        {...form.bindField("topics")}
      />
      <DateField
        label="Start date"
        placeholder="Optional"
        onClear={() => form.setValues({ startDate: null })}
        {...form.bindField("startDate")}
      />
    </>
  );
}
