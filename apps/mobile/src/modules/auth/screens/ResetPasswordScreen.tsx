import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { resetPassword } from "@/api/generated";
import { SubmitButton } from "@/components/form/SubmitButton";
import { useApiClient } from "@/session/hooks";

import { AuthStep } from "../components/AuthStep";
import { CredentialFields } from "../components/CredentialFields";
import { EmailCodeStep } from "../components/EmailCodeStep";
import { useEmailCodeForm } from "../hooks/useEmailCodeForm";
import { passwordResetSchema } from "../model/formSchemas";

export function ResetPasswordScreen(): ReactElement {
  const client = useApiClient();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const { form, submittedValues, returnToForm } = useEmailCodeForm({
    purpose: "password_reset",
    initialValues: { email, password: "" },
    schema: passwordResetSchema,
  });

  if (submittedValues) {
    return (
      <EmailCodeStep
        purpose="password_reset"
        email={submittedValues.email}
        submitLabel="Reset password"
        submitCode={(code) => resetPassword({ client, body: { ...submittedValues, code } })}
        onBack={returnToForm}
      />
    );
  }
  return (
    <AuthStep
      title="Reset your password"
      description="Choose a new one, and we'll email you a code to confirm it's you. Your other devices will be signed out."
    >
      <CredentialFields form={form} passwordLabel="New password" isNewPassword />
      <SubmitButton form={form} label="Continue" />
    </AuthStep>
  );
}
