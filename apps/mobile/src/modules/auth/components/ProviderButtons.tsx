import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/api/errorMessages";
import { listProviders } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useDeviceTimeZone } from "@/lib/useDeviceTimeZone";
import { useServices } from "@/services/Services";
import { useApiClient, useSessionActions } from "@/session/hooks";
import { space } from "@/theme";

import { runProviderSignIn } from "../data/runProviderSignIn";

/** One button for each identity provider that the server lists. */
export function ProviderButtons(): ReactElement | null {
  const client = useApiClient();
  const { authBrowser } = useServices();
  const { startSession } = useSessionActions();
  const timeZone = useDeviceTimeZone();
  const providers = useQuery({
    queryKey: ["providers"],
    queryFn: async () => (await listProviders({ client })).data,
  });
  const signIn = useMutation({
    mutationFn: (providerId: string) =>
      runProviderSignIn({ client, authBrowser, providerId, timeZone }),
    onSuccess: (response) => response && startSession(response),
  });

  if (providers.isLoadingError) {
    return (
      <TextButton icon="refresh" label="Load other ways to sign in" onPress={providers.refetch} />
    );
  }
  if (!providers.data?.length) {
    return null;
  }
  return (
    <View style={styles.providers}>
      <Text variant="caption" color="textSecondary" align="center">
        or
      </Text>
      {signIn.error && (
        <Banner tone="danger" icon="alert-circle" title={getErrorMessage(signIn.error)} />
      )}
      {providers.data.map(({ id, displayName }) => (
        <Button
          key={id}
          variant="outline"
          icon="school"
          label={`Continue with ${displayName}`}
          isLoading={signIn.isPending && signIn.variables === id}
          isDisabled={signIn.isPending && signIn.variables !== id}
          onPress={() => signIn.mutate(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  providers: { gap: space.md, marginTop: -space.xs },
});
