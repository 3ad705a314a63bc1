import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../Text";

export interface FieldProps {
  label: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
}

/** Places a label above a control, and its error or hint below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: 2 },
});
