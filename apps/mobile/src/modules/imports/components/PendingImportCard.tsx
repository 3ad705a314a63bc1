import { router } from "expo-router";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { SyllabusImportSummary } from "@/api/generated";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { space, useTheme } from "@/theme";

import { describeImportStatus, formatImportName, isImportRunning } from "../model/importStatus";

const ICON_SIZE = 28;

export function PendingImportCard({
  syllabusImport,
}: {
  syllabusImport: SyllabusImportSummary;
}): ReactElement {
  const { colors } = useTheme();
  const name = formatImportName(syllabusImport);
  const status = describeImportStatus(syllabusImport);
  const isRunning = isImportRunning(syllabusImport);
  const isFailed = syllabusImport.status === "failed";
  const resultColor = isFailed ? "danger" : "primary";

  return (
    <Card
      aria-label={`${name}, ${status}`}
      onPress={() => router.navigate(`/import/${syllabusImport.id}`)}
      style={styles.card}
    >
      {isRunning ? (
        <ActivityIndicator color={colors.primary} style={styles.spinner} />
      ) : (
        <Icon
          name={isFailed ? "alert-circle" : "checkmark-circle"}
          size={ICON_SIZE}
          color={colors[resultColor]}
        />
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" color={isRunning ? "textSecondary" : resultColor}>
          {status}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: 10 },
  spinner: { width: ICON_SIZE },
  texts: { flex: 1 },
});
