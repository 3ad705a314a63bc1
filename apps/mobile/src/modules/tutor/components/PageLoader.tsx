import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { TextButton } from "@/components/TextButton";
import { size, useTheme } from "@/theme";

/** Marks the end of a list that has an older page. */
export function PageLoader(props: { hasFailed: boolean; onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.loader}>
      {props.hasFailed ? (
        <TextButton label="Couldn't load more. Retry" icon="refresh" onPress={props.onRetry} />
      ) : (
        <ActivityIndicator aria-label="Loading more" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loader: { minHeight: size.row, justifyContent: "center" },
});
