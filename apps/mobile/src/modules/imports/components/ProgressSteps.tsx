import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { size, space, useTheme } from "@/theme";

export interface ProgressStep {
  title: string;
  state: "done" | "in progress" | "not started";
  detail?: string;
}

const INDICATOR_SIZE = 28;

export function ProgressSteps({ steps }: { steps: ProgressStep[] }): ReactElement {
  return (
    <RowGroup>
      {steps.map(({ title, state, detail }) => (
        <View
          key={title}
          accessible
          aria-label={[title, state, detail].filter(Boolean).join(", ")}
          aria-live={state === "in progress" ? "polite" : "off"}
          style={styles.step}
        >
          <StepIndicator state={state} />
          <View style={styles.texts}>
            <Text variant="rowTitle" color={state === "not started" ? "textSecondary" : "text"}>
              {title}
            </Text>
            {detail ? (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

function StepIndicator({ state }: Pick<ProgressStep, "state">): ReactElement {
  const { colors } = useTheme();
  switch (state) {
    case "done":
      return <Icon name="checkmark-circle" size={INDICATOR_SIZE} color={colors.primary} />;
    case "in progress":
      return <ActivityIndicator color={colors.primary} style={styles.spinner} />;
    case "not started":
      return <Icon name="ellipse-outline" size={INDICATOR_SIZE} color={colors.outline} />;
  }
}

const styles = StyleSheet.create({
  step: {
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  spinner: { width: INDICATOR_SIZE },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
});
