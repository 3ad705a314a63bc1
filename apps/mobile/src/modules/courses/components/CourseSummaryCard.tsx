import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { ProgressBar } from "@/components/ProgressBar";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useIsNarrowLayout } from "@/lib/useIsNarrowLayout";
import { space, useTheme } from "@/theme";

import { getCardLabels } from "../model/cardLabels";
import type { CourseSummary } from "../model/courseSummary";
import { CourseAvatar } from "./CourseAvatar";

interface CourseSummaryCardProps {
  summary: CourseSummary;
  isImporting: boolean;
}

export function CourseSummaryCard({ summary, isImporting }: CourseSummaryCardProps): ReactElement {
  const { course, totalCount, doneCount } = summary;
  const tone = useTheme().getCourseTone(course.color);
  const labels = getCardLabels(summary, useTimeSettings());
  const isNarrow = useIsNarrowLayout();

  const counts = (
    <View style={isNarrow ? styles.inlineCounts : styles.stackedCounts}>
      <Tag size="large" label={labels.open} tone={tone} />
      {labels.overdue ? (
        <Text variant="label" color="danger">
          {labels.overdue}
        </Text>
      ) : null}
    </View>
  );

  return (
    <Card
      aria-label={isImporting ? `${labels.spoken}, reading its syllabus` : labels.spoken}
      onPress={() => router.navigate(`/course/${course.id}`)}
      style={styles.card}
    >
      <View style={styles.row}>
        <CourseAvatar course={course} isImporting={isImporting} />
        <View style={styles.flexible}>
          <Text variant="heading" numberOfLines={2}>
            {course.name}
          </Text>
          {labels.details ? (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {labels.details}
            </Text>
          ) : null}
        </View>
        {!isNarrow && counts}
      </View>
      {totalCount > 0 && (
        <View style={styles.row}>
          <ProgressBar
            label="Assignments done"
            fraction={doneCount / totalCount}
            tone={tone}
            style={styles.flexible}
          />
          {isNarrow && counts}
        </View>
      )}
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.flexible}>
          {labels.status} <Text variant="captionStrong">{summary.nextAssignment?.title}</Text>
        </Text>
        <Text variant="caption" color="textSecondary">
          {labels.nextDueDay}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  flexible: { flex: 1 },
  stackedCounts: { alignItems: "center", gap: 2 },
  inlineCounts: { flexDirection: "row-reverse", alignItems: "center", gap: space.sm },
});
