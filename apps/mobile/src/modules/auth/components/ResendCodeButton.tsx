import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getErrorMessage } from "@/api/errorMessages";
import { type EmailCodeRequest, requestEmailCode } from "@/api/generated";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useApiClient } from "@/session/hooks";

import { useCountdown } from "../hooks/useCountdown";

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps extends EmailCodeRequest {
  onResent: () => void;
}

export function ResendCodeButton({
  email,
  purpose,
  onResent,
}: ResendCodeButtonProps): ReactElement {
  const client = useApiClient();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: () => requestEmailCode({ client, body: { email, purpose } }),
    onSuccess: () => {
      restart();
      onResent();
    },
  });
  const hint = isSuccess
    ? "We sent a new code. The earlier one no longer works."
    : "Nothing yet? Check your spam folder.";

  return (
    <View>
      <TextButton
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : "Send a new code"}
        isDisabled={remainingSeconds > 0 || isPending}
        onPress={mutate}
      />
      <Text
        aria-live="polite"
        variant="caption"
        color={error ? "danger" : "textSecondary"}
        align="center"
      >
        {error ? getErrorMessage(error) : hint}
      </Text>
    </View>
  );
}
