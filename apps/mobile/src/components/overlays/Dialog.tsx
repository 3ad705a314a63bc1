import type { PropsWithChildren, ReactElement } from "react";
import { Modal, ScrollView, View } from "react-native";

import { makeStyles, radius, space } from "@/theme";

import { Button } from "../Button";
import { Text } from "../Text";

export interface DialogProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A modal dialog that is visible while it is mounted. */
export function Dialog({
  title,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.viewport}
      >
        <View style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
          <View style={styles.buttons}>
            <Button
              variant="outline"
              label={cancelLabel}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? "danger" : "primary"}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  viewport: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.lg },
  dialog: {
    width: "100%",
    maxWidth: 360,
    gap: space.sm,
    padding: 20,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: space.sm, marginTop: space.md },
  button: { minWidth: "48%", flexGrow: 1, paddingHorizontal: space.sm },
}));
