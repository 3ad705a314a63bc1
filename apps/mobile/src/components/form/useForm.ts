import { type FormikErrors, type FormikValues, useFormik } from "formik";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { ZodType } from "zod";

/** Why a submission failed, in the student's words. */
export interface SubmitFailure {
  /** Shown above the submit button. */
  message?: string;
  /** Shown beside the fields, by field name. */
  fieldErrors?: Record<string, string>;
}

export interface FormConfig<Values, Output> {
  initialValues: Values;
  /** Validates the values, and converts them to the argument of `onSubmit`. */
  schema: ZodType<Output>;
  onSubmit: (output: Output) => Promise<SubmitFailure | void> | SubmitFailure | void;
}

/** The props that connect a field component to a form. */
export interface FieldBinding<Value> {
  value: Value;
  // Method syntax keeps this covariant, so a form with extra fields fits a smaller form's fields.
  onChange(value: Value): void;
  error?: string;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submission failed, when no single field is the cause. */
  failureMessage: string | undefined;
  hasFieldErrors: boolean;
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  /** Sets several fields at once, for fields that depend on each other. */
  setValues: (changes: Partial<Values>) => void;
  submit: () => void;
}

/** Formik with zod validation. Field errors appear from the first submission on. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormConfig<Values, Output>): Form<Values> {
  const [failureMessage, setFailureMessage] = useState<string>();
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => findFieldErrors(schema, values),
    onSubmit: async (values, { resetForm, setErrors }) => {
      setFailureMessage(undefined);
      const failure = await onSubmit(schema.parse(values));
      if (failure) {
        setFailureMessage(failure.message);
        setErrors((failure.fieldErrors ?? {}) as FormikErrors<Values>);
        announceFailure(failure);
      } else {
        resetForm({ values });
      }
    },
  });
  const visibleErrors: FormikErrors<Values> = formik.submitCount > 0 ? formik.errors : {};

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    failureMessage,
    hasFieldErrors: Object.keys(visibleErrors).length > 0,
    bindField: (name) => ({
      value: formik.values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: visibleErrors[name] as string | undefined,
    }),
    setValues: (changes) => void formik.setValues({ ...formik.values, ...changes }),
    submit: () => {
      if (!formik.isSubmitting) {
        void formik.submitForm();
        announceFailure({ fieldErrors: findFieldErrors(schema, formik.values) });
      }
    },
  };
}

// VoiceOver does not read an error that appears away from the focused control.
function announceFailure({ message, fieldErrors = {} }: SubmitFailure): void {
  const announcement = message ?? Object.values(fieldErrors)[0];
  if (announcement) {
    AccessibilityInfo.announceForAccessibility(announcement);
  }
}

/** Returns the first message of each invalid field. */
function findFieldErrors(schema: ZodType, values: unknown): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[String(issue.path[0])] ??= issue.message;
  }
  return errors;
}
