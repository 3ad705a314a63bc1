import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/Text";
import { space } from "@/theme";

import { DocumentIllustration } from "./DocumentIllustration";

/** In a shorter window, the illustration would push the content below it out of view. */
const MIN_ILLUSTRATED_HEIGHT = 720;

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
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration = height / fontScale >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <View style={styles.hero}>
      {hasIllustration && <DocumentIllustration isScanning={isScanning} />}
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
