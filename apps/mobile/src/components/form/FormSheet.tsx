import type { FormikValues } from "formik";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { SheetLayout } from "../overlays/SheetLayout";
import { SheetModal } from "../overlays/SheetModal";
import { confirmDiscard } from "./confirmDiscard";
import { FieldErrorNotice } from "./FieldErrorNotice";
import { SubmitButton } from "./SubmitButton";
import { type Form, type FormConfig, useForm } from "./useForm";

interface FormSheetProps<Values, Output> extends FormConfig<Values, Output> {
  title: string;
  submitLabel?: string;
  /** Shown below the fields, such as a Delete button. */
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
    <SheetModal onClose={requestClose} canSwipeToClose={!isDirty}>
      <FormSheetContent {...props} onDirtyChange={setIsDirty} />
    </SheetModal>
  );
}

function FormSheetContent<Values extends FormikValues, Output>({
  title,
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
    <SheetLayout
      title={title}
      footer={
        <>
          {form.hasFieldErrors && <FieldErrorNotice />}
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
    >
      {children(form)}
      {footer}
    </SheetLayout>
  );
}
