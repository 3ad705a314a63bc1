import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Course } from "@/api/generated";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { useNowMs } from "@/lib/ClockProvider";
import { joinDetails } from "@/lib/text";
import { useCourseRows } from "@/sync/hooks";
import { applyOpacity, space, useTheme } from "@/theme";

import { measureProgress } from "../../model/courseSummary";

const TRACK_OPACITY = 0.16;

export function CourseHeading({ course }: { course: Course }): ReactElement {
  const { foreground } = useTheme().getCourseTone(course.color);
  const assignments = useCourseRows("assignments", course.id);
  const { doneCount, totalCount } = measureProgress(assignments, useNowMs());
  const details = joinDetails(course.code, course.term);

  return (
    <View style={styles.heading}>
      {details ? (
        <Text variant="captionStrong" numberOfLines={1} style={{ color: foreground }}>
          {details}
        </Text>
      ) : null}
      <ScreenTitle title={course.name} />
      {totalCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar
            label="Assignments done"
            fraction={doneCount / totalCount}
            tone={{ foreground, fill: applyOpacity(foreground, TRACK_OPACITY) }}
            style={styles.bar}
          />
          <Text variant="caption" color="textSecondary">
            {doneCount} of {totalCount} done
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs },
  progress: { flexDirection: "row", alignItems: "center", gap: space.md, marginTop: 6 },
  bar: { flex: 1 },
});
