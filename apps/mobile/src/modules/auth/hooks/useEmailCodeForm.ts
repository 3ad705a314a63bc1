import { useState } from "react";
import type { ZodType } from "zod";
import { shallow } from "zustand/shallow";

import { toSubmitFailure } from "@/api/errorMessages";
import { type EmailCodePurpose, requestEmailCode } from "@/api/generated";
import { useDiscardGuard } from "@/components/form/useDiscardGuard";
import { type Form, useForm } from "@/components/form/useForm";
import { useApiClient } from "@/session/hooks";

interface EmailCodeFormConfig<Values> {
  purpose: EmailCodePurpose;
  initialValues: Values;
  schema: ZodType<Values>;
}

interface EmailCodeForm<Values> {
  form: Form<Values>;
  /** The values for which a code was sent, or null while the form is being edited. */
  submittedValues: Values | null;
  returnToForm: () => void;
}

/** A form whose submission emails a code. Its values stay in memory, out of route parameters. */
export function useEmailCodeForm<Values extends { email: string }>({
  purpose,
  initialValues,
  schema,
}: EmailCodeFormConfig<Values>): EmailCodeForm<Values> {
  const client = useApiClient();
  const [submittedValues, setSubmittedValues] = useState<Values | null>(null);
  const form = useForm({
    initialValues,
    schema,
    onSubmit: (values) =>
      requestEmailCode({ client, body: { email: values.email, purpose } }).then(
        () => setSubmittedValues(values),
        toSubmitFailure,
      ),
  });
  // `form.isDirty` resets when the code is sent, but nothing is saved until the code is entered.
  useDiscardGuard(submittedValues === null && !shallow(form.values, initialValues));

  return { form, submittedValues, returnToForm: () => setSubmittedValues(null) };
}
