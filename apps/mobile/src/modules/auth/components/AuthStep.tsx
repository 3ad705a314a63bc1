import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Text } from "@/components/Text";
import { space } from "@/theme";

import { AuthScrollView } from "./AuthScrollView";

interface AuthStepProps extends PropsWithChildren {
  title: string;
  description: ReactNode;
  onBack?: () => void;
}

/** The layout of one step of creating an account or resetting a password. */
export function AuthStep({ title, description, onBack, children }: AuthStepProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader onBack={onBack} />
      <AuthScrollView>
        <View style={styles.heading}>
          <Text role="heading" variant="title" color="primary">
            {title}
          </Text>
          <Text variant="chat" color="textSecondary">
            {description}
          </Text>
        </View>
        {children}
      </AuthScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, marginTop: space.md, marginBottom: space.sm },
});
