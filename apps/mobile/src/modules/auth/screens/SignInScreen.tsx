import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { toSubmitFailure } from "@/api/errorMessages";
import { signIn, type SignInRequest } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { type SubmitFailure, useForm } from "@/components/form/useForm";
import { Screen } from "@/components/layout/Screen";
import { SunMark } from "@/components/SunMark";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { Touchable } from "@/components/Touchable";
import { useApiClient, useSessionActions, useSessionEndReason } from "@/session/hooks";
import { size, space } from "@/theme";

import { AuthErrorBanner } from "../components/AuthErrorBanner";
import { AuthScrollView } from "../components/AuthScrollView";
import { CredentialFields } from "../components/CredentialFields";
import { ProviderButtons } from "../components/ProviderButtons";
import { signInSchema } from "../model/formSchemas";

const SESSION_END_NOTICES = {
  expired: { title: "You've been signed out", message: "Sign in again to pick up where you were." },
  account_deleted: {
    title: "Your account was deleted",
    message: "Nothing from it is left on this phone.",
  },
};

export function SignInScreen(): ReactElement {
  const client = useApiClient();
  const { startSession } = useSessionActions();
  const endReason = useSessionEndReason();
  const [error, setError] = useState<unknown>(null);
  const form = useForm({
    initialValues: { email: "", password: "" },
    schema: signInSchema,
    onSubmit: submitCredentials,
  });
  const email = form.values.email.trim();

  async function submitCredentials(body: SignInRequest): Promise<SubmitFailure | undefined> {
    setError(null);
    try {
      const { data } = await signIn({ client, body });
      startSession(data);
      return undefined;
    } catch (cause) {
      setError(cause);
      return toSubmitFailure(cause);
    }
  }

  return (
    <Screen>
      <AuthScrollView>
        <View style={styles.brand}>
          <SunMark size={60} />
          <Text role="heading" variant="display" color="primary">
            Sundue
          </Text>
          <Text color="textSecondary" style={styles.tagline}>
            Every class and deadline, straight from your syllabus.
          </Text>
        </View>
        {endReason && (
          <Banner tone="primary" icon="information-circle" {...SESSION_END_NOTICES[endReason]} />
        )}
        <CredentialFields form={form} />
        <TextButton
          label="Forgot password?"
          style={styles.forgotPassword}
          onPress={() => router.navigate({ pathname: "/reset-password", params: { email } })}
        />
        {error !== null && <AuthErrorBanner error={error} email={email} />}
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
        <ProviderButtons />
        <Touchable
          style={styles.signUp}
          onPress={() => router.navigate({ pathname: "/sign-up", params: { email } })}
        >
          <Text color="textSecondary" align="center">
            New here?{" "}
            <Text variant="rowTitle" color="primary">
              Create an account
            </Text>
          </Text>
        </Touchable>
      </AuthScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: space.xs, marginTop: space.xxl + space.lg, marginBottom: space.sm },
  tagline: { fontSize: 17, lineHeight: 23 },
  // The touch target extends into the gaps above and below it.
  forgotPassword: { alignSelf: "flex-end", marginVertical: -space.lg },
  signUp: { minHeight: size.touchTarget, justifyContent: "center", marginTop: space.md },
});
