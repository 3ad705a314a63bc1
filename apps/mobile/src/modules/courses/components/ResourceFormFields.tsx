import type { ReactElement } from "react";

import { TextField } from "@/components/form/TextField";
import type { Form } from "@/components/form/useForm";

import type { ResourceFormValues } from "../model/resourceForm";

export function ResourceFormFields({ form }: { form: Form<ResourceFormValues> }): ReactElement {
  return (
    <>
      <TextField
        label="Title"
        placeholder="A textbook, website or note"
        enterKeyHint="done"
        {...form.bindField("title")}
      />
      <TextField
        label="Link"
        placeholder="Optional"
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        {...form.bindField("url")}
      />
      <TextField label="Note" placeholder="Optional" multiline {...form.bindField("note")} />
    </>
  );
}
