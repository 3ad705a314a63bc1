import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { space } from "@/theme";

import { DocumentIllustration } from "./DocumentIllustration";

interface SyllabusHeroProps {
  title: string;
  message: string;
  isScanning?: boolean;
}

export function SyllabusHero({
  title,
  message,
  isScanning = false,
}: SyllabusHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <DocumentIllustration isScanning={isScanning} />
      <Text role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, padding: space.lg, paddingBottom: space.xl },
  title: { marginTop: space.lg },
});
