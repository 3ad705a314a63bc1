import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/api/errorMessages";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { Text } from "@/components/Text";
import { formatCount } from "@/lib/text";
import { useIsOnline } from "@/sync/hooks";

interface ReviewFooterProps {
  itemCount: number;
  saveError: Error | null;
  isSaving: boolean;
  isDiscarding: boolean;
  onSave: () => void;
  onDiscard: () => void;
}

export function ReviewFooter({
  itemCount,
  saveError,
  isSaving,
  isDiscarding,
  onSave,
  onDiscard,
}: ReviewFooterProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <ScreenFooter>
      {isOnline && saveError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="Couldn't save"
          message={getErrorMessage(saveError)}
        />
      )}
      {!isOnline && (
        <Text variant="caption" color="textSecondary" align="center">
          Needs a connection. Your edits are kept.
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label="Discard"
          variant="dangerOutline"
          isLoading={isDiscarding}
          isDisabled={!isOnline || isSaving}
          onPress={onDiscard}
          style={styles.discard}
        />
        <Button
          label={itemCount > 0 ? `Save ${formatCount(itemCount, "item")}` : "Nothing to save"}
          isLoading={isSaving}
          isDisabled={!isOnline || isDiscarding || itemCount === 0}
          onPress={onSave}
          style={styles.save}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  discard: { flexGrow: 1 },
  save: { flexGrow: 5 },
});
