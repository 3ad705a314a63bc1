import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { getErrorMessage } from "@/api/errorMessages";
import { deleteAccount } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { TextField } from "@/components/form/TextField";
import { useFooterHeight } from "@/components/layout/footerHeight";
import { Screen } from "@/components/layout/Screen";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useApiClient, useSessionActions } from "@/session/hooks";
import { space } from "@/theme";

import { DeletionSummary } from "../components/DeletionSummary";

const CONFIRMATION_WORD = "DELETE";

export function DeleteAccountScreen(): ReactElement {
  const client = useApiClient();
  const { clearSession } = useSessionActions();
  const [confirmation, setConfirmation] = useState("");
  const footerHeight = useFooterHeight();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => deleteAccount({ client }),
    onSuccess: () => clearSession("account_deleted"),
  });

  return (
    <Screen>
      <ScreenHeader title="Delete account" />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <DeletionSummary />
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmation}
          onChange={setConfirmation}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </KeyboardAwareScrollView>
      <ScreenFooter>
        {error && (
          <Banner
            tone="danger"
            icon="alert-circle"
            title="We couldn't delete your account"
            message={getErrorMessage(error)}
          />
        )}
        <Button
          variant="danger"
          label={error ? "Retry" : "Delete everything"}
          isLoading={isPending}
          isDisabled={confirmation.trim() !== CONFIRMATION_WORD}
          onPress={mutate}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: 0 },
});
