import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { signUp } from "@/api/generated";
import { SubmitButton } from "@/components/form/SubmitButton";
import { TextField } from "@/components/form/TextField";
import { useDeviceTimeZone } from "@/lib/useDeviceTimeZone";
import { useApiClient } from "@/session/hooks";

import { AuthStep } from "../components/AuthStep";
import { CredentialFields } from "../components/CredentialFields";
import { EmailCodeStep } from "../components/EmailCodeStep";
import { useEmailCodeForm } from "../hooks/useEmailCodeForm";
import { signUpSchema } from "../model/formSchemas";

export function SignUpScreen(): ReactElement {
  const client = useApiClient();
  const timeZone = useDeviceTimeZone();
  const emailRef = useRef<TextInput>(null);
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const { form, submittedValues, returnToForm } = useEmailCodeForm({
    purpose: "sign_up",
    initialValues: { displayName: "", email, password: "" },
    schema: signUpSchema,
  });

  if (submittedValues) {
    return (
      <EmailCodeStep
        purpose="sign_up"
        email={submittedValues.email}
        submitLabel="Create account"
        submitCode={(code) => signUp({ client, body: { ...submittedValues, code, timeZone } })}
        onBack={returnToForm}
      />
    );
  }
  return (
    <AuthStep
      title="Create your account"
      description="We'll email you a code to confirm your address."
    >
      <TextField
        label="Name"
        placeholder="What should we call you?"
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
        {...form.bindField("displayName")}
      />
      <CredentialFields form={form} emailRef={emailRef} isNewPassword />
      <SubmitButton form={form} label="Continue" />
    </AuthStep>
  );
}
