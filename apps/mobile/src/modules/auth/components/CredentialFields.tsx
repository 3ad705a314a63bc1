import { type ReactElement, type Ref, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { TextField } from "@/components/form/TextField";
import type { Form } from "@/components/form/useForm";
import { IconButton } from "@/components/IconButton";

import { PASSWORD_RULE_TEXT } from "../model/formSchemas";

interface CredentialFieldsProps {
  form: Pick<Form<{ email: string; password: string }>, "bindField" | "submit">;
  passwordLabel?: string;
  /** Shows the length rule, and lets a password manager suggest a password. */
  isNewPassword?: boolean;
  emailRef?: Ref<TextInput>;
}

export function CredentialFields({
  form,
  passwordLabel = "Password",
  isNewPassword = false,
  emailRef,
}: CredentialFieldsProps): ReactElement {
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <>
      <TextField
        ref={emailRef}
        label="Email"
        placeholder="you@school.edu"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.bindField("email")}
      />
      <TextField
        ref={passwordRef}
        label={passwordLabel}
        hint={isNewPassword ? PASSWORD_RULE_TEXT : undefined}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isNewPassword ? "new-password" : "current-password"}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        trailing={
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
            label={isPasswordVisible ? "Hide password" : "Show password"}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        {...form.bindField("password")}
      />
    </>
  );
}
