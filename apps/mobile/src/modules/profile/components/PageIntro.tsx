import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { space } from "@/theme";

export function PageIntro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="subtitle">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.sm },
});
