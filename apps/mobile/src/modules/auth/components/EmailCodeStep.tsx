import { useMutation } from "@tanstack/react-query";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactElement, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { ApiError } from "@/api/ApiError";
import { getErrorMessage } from "@/api/errorMessages";
import type { EmailCodeRequest, SignInResponse } from "@/api/generated";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { useSessionActions } from "@/session/hooks";

import { EMAIL_CODE_LENGTH } from "../model/emailCode";
import { AuthErrorBanner } from "./AuthErrorBanner";
import { AuthStep } from "./AuthStep";
import { CodeInput } from "./CodeInput";
import { ResendCodeButton } from "./ResendCodeButton";

interface EmailCodeStepProps extends EmailCodeRequest {
  submitLabel: string;
  submitCode: (code: string) => Promise<{ data: SignInResponse }>;
  onBack: () => void;
}

/** Takes the emailed code, submits it at its last digit, and starts the session. */
export function EmailCodeStep({
  email,
  purpose,
  submitLabel,
  submitCode,
  onBack,
}: EmailCodeStepProps): ReactElement {
  const { startSession } = useSessionActions();
  const [code, setCode] = useState("");
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: submitCode,
    onSuccess: ({ data }) => startSession(data),
    onError: (cause) => {
      AccessibilityInfo.announceForAccessibility(getErrorMessage(cause));
      if (isWrongCodeError(cause)) {
        setCode("");
      }
    },
  });
  // Android's Back button and the iOS swipe return to the form, as the header's button does.
  usePreventRemove(true, onBack);

  function changeCode(nextCode: string): void {
    if (isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    reset();
    if (nextCode.length === EMAIL_CODE_LENGTH) {
      mutate(nextCode);
    }
  }

  return (
    <AuthStep
      title="Check your email"
      description={
        <>
          Enter the six-digit code we sent to <Text variant="button">{email}</Text>
        </>
      }
      onBack={onBack}
    >
      <CodeInput value={code} isInvalid={isWrongCodeError(error)} onChange={changeCode} />
      {error && <AuthErrorBanner error={error} email={email} />}
      <Button
        label={submitLabel}
        isLoading={isPending}
        isDisabled={code.length < EMAIL_CODE_LENGTH}
        onPress={() => mutate(code)}
      />
      <ResendCodeButton email={email} purpose={purpose} onResent={() => changeCode("")} />
    </AuthStep>
  );
}

function isWrongCodeError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "invalid_email_code";
}
