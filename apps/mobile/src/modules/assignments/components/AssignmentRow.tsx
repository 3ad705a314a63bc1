import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { Assignment, Course } from "@/api/generated";
import { Checkbox } from "@/components/Checkbox";
import { Tag } from "@/components/Tag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { useDoubleTapGuard } from "@/lib/DoubleTapGuardProvider";
import { getCourseLabel } from "@/modules/courses/model/labels";
import { useAssignmentCompletion } from "@/modules/rewards/hooks/useAssignmentCompletion";
import { makeStyles, size, space, useTheme } from "@/theme";

import { isOverdue } from "../model/deadlines";
import { getRowLabels } from "../model/rowLabels";
import { SwipeAction } from "./SwipeAction";

interface AssignmentRowProps {
  assignment: Assignment;
  course: Course | undefined;
  /** Set it in lists that mix courses. */
  hasCourseTag?: boolean;
}

/** A row for a `RowGroup`. Its checkbox or a swipe toggles it, and a press opens its detail. */
export const AssignmentRow = memo(function AssignmentRow({
  assignment,
  course,
  hasCourseTag = false,
}: AssignmentRowProps): ReactElement {
  const styles = useStyles();
  const { tones, getCourseTone } = useTheme();
  const { toggleAssignment } = useAssignmentCompletion();
  const runUnlessDoubleTap = useDoubleTapGuard();
  const isPastDue = isOverdue(assignment, useNowMs());
  const isDone = assignment.status === "done";
  const tone = isPastDue ? tones.danger : getCourseTone(course?.color);

  return (
    <SwipeAction
      icon={isDone ? "arrow-undo" : "checkmark-circle"}
      onSwipe={() => toggleAssignment(assignment)}
    >
      <View style={[styles.row, isPastDue && styles.overdueRow]}>
        <Checkbox
          shape="circle"
          label={`Done: ${assignment.title}`}
          color={tone.foreground}
          isChecked={isDone}
          onChange={() => runUnlessDoubleTap(() => toggleAssignment(assignment))}
        />
        <RowButton
          assignment={assignment}
          taggedCourse={hasCourseTag ? course : undefined}
          isPastDue={isPastDue}
        />
      </View>
    </SwipeAction>
  );
});

interface RowButtonProps {
  assignment: Assignment;
  taggedCourse: Course | undefined;
  isPastDue: boolean;
}

function RowButton({ assignment, taggedCourse, isPastDue }: RowButtonProps): ReactElement {
  const styles = useStyles();
  const { getCourseTone } = useTheme();
  const { details, dueDay, footnote } = getRowLabels(assignment, useTimeSettings());
  const textColor = isPastDue ? "danger" : "text";
  const label = [
    assignment.title,
    taggedCourse?.name,
    details,
    isPastDue && "overdue",
    dueDay,
    footnote,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/assignment/${assignment.id}`)}
      style={styles.button}
    >
      <View style={styles.summary}>
        <Text
          variant="rowTitle"
          color={textColor}
          numberOfLines={2}
          style={assignment.status === "done" && styles.doneTitle}
        >
          {assignment.title}
        </Text>
        <View style={styles.details}>
          {taggedCourse && (
            <Tag label={getCourseLabel(taggedCourse)} tone={getCourseTone(taggedCourse.color)} />
          )}
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
      </View>
      <View style={styles.due}>
        <Text variant="captionStrong" color={textColor} align="right">
          {dueDay}
        </Text>
        {footnote ? (
          <Text variant="caption" color={isPastDue ? "danger" : "textSecondary"} align="right">
            {footnote}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.xs,
    backgroundColor: colors.surface,
  },
  overdueRow: { backgroundColor: colors.dangerContainer },
  button: {
    flex: 1,
    minHeight: size.row,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: 2,
    paddingRight: 14,
    paddingVertical: 10,
  },
  summary: { flex: 1, gap: 2 },
  doneTitle: { color: colors.textSecondary, textDecorationLine: "line-through" },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  due: { maxWidth: "42%" },
}));
