import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Button } from "../Button";
import type { IconName } from "../Icon";
import { Text } from "../Text";
import { Illustration } from "./Illustration";

interface EmptyStateProps {
  /** Without an icon, the illustration is the sun mark. */
  icon?: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  message: { maxWidth: 300, marginTop: space.sm },
  action: { width: "100%", maxWidth: 300, marginTop: space.xl },
});
