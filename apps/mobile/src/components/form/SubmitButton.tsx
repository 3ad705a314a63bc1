import type { ReactElement } from "react";

import { Banner } from "../Banner";
import { Button } from "../Button";
import type { Form } from "./useForm";

interface SubmitButtonProps {
  form: Pick<Form<unknown>, "submit" | "isSubmitting" | "failureMessage">;
  label: string;
}

/** A form's submit button, below the reason why its last submission failed. */
export function SubmitButton({ form, label }: SubmitButtonProps): ReactElement {
  return (
    <>
      {form.failureMessage ? (
        <Banner tone="danger" icon="alert-circle" title={form.failureMessage} />
      ) : null}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
