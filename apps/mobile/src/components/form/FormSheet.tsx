import type { FormikValues } from "formik";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { Sheet } from "../overlays/Sheet";
import { confirmDiscard } from "./confirmDiscard";
import { SubmitButton } from "./SubmitButton";
import { type Form, type FormConfig, useForm } from "./useForm";

interface FormSheetProps<Values, Output> extends FormConfig<Values, Output> {
  title: string;
  submitLabel?: string;
  /** Shown below the submit button, such as a Delete button. */
  footer?: ReactNode;
  /** Called after a successful submission, and when the student closes the sheet. */
  onClose: () => void;
  children: (form: Form<Values>) => ReactNode;
}

/** A short form in a sheet that is open while it is mounted. Closing it with changes asks first. */
export function FormSheet<Values extends FormikValues, Output>(
  props: FormSheetProps<Values, Output>,
): ReactElement {
  const [isDirty, setIsDirty] = useState(false);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      props.onClose();
    }
  }

  return (
    <Sheet title={props.title} onClose={requestClose} canSwipeToClose={!isDirty}>
      <FormSheetContent {...props} onDirtyChange={setIsDirty} />
    </Sheet>
  );
}

function FormSheetContent<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
  submitLabel = "Save",
  footer,
  onClose,
  onDirtyChange,
  children,
}: FormSheetProps<Values, Output> & { onDirtyChange: (isDirty: boolean) => void }): ReactElement {
  const form = useForm({
    initialValues,
    schema,
    onSubmit: async (output) => {
      const failure = await onSubmit(output);
      if (!failure) {
        onClose();
      }
      return failure;
    },
  });
  useEffect(() => onDirtyChange(form.isDirty), [form.isDirty, onDirtyChange]);

  return (
    <>
      {children(form)}
      <SubmitButton form={form} label={submitLabel} />
      {footer}
    </>
  );
}
