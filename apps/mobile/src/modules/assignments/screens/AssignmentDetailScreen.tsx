import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Assignment, Course } from "@/api/generated";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { DeleteButton } from "@/components/DeleteButton";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { ScreenTitle } from "@/components/layout/ScreenTitle";
import { showToast } from "@/components/overlays/toast";
import { Text } from "@/components/Text";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { useDoubleTapGuard } from "@/lib/DoubleTapGuardProvider";
import { goBack } from "@/lib/goBack";
import { joinDetails } from "@/lib/text";
import { MissingRowScreen } from "@/modules/courses/components/MissingRowScreen";
import { getCourseLabel } from "@/modules/courses/model/labels";
import { EarlyBonusHint } from "@/modules/rewards/components/EarlyBonusHint";
import { useAssignmentCompletion } from "@/modules/rewards/hooks/useAssignmentCompletion";
import { useRow } from "@/sync/hooks";
import { buildDelete } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";
import { space, useTheme } from "@/theme";

import { AssignmentProperties } from "../components/AssignmentProperties";
import { isOverdue } from "../model/deadlines";
import { ASSIGNMENT_KIND_LABELS, describeStatus } from "../model/labels";

export function AssignmentDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { getCourseTone } = useTheme();
  const { mutate } = useMutations();
  const assignment = useRow("assignments", id);
  const course = useRow("courses", assignment?.courseId);
  const [isClosing, setIsClosing] = useState(false);

  function deleteAssignment(): void {
    setIsClosing(true);
    mutate(buildDelete("assignments", id));
    goBack();
    showToast({ message: "Assignment deleted" });
  }

  if (!assignment || !course) {
    return isClosing ? <Screen /> : <MissingRowScreen itemName="assignment" />;
  }

  const tone = getCourseTone(course.color);
  return (
    <Screen tint={tone.fill}>
      <ScreenHeader
        action={
          <IconButton
            icon="create-outline"
            label="Edit assignment"
            onPress={() => router.navigate(`/assignment/${id}/edit`)}
          />
        }
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AssignmentHeading assignment={assignment} course={course} />
        <EarlyBonusHint assignment={assignment} />
        <AssignmentProperties assignment={assignment} tone={tone} />
        <DeleteButton
          itemName="assignment"
          message={`“${assignment.title}” and its notes will be deleted. You keep any sunsets it earned.`}
          onDelete={deleteAssignment}
        />
      </ScreenScrollView>
      <AssignmentActions assignment={assignment} />
    </Screen>
  );
}

interface AssignmentHeadingProps {
  assignment: Assignment;
  course: Course;
}

function AssignmentHeading({ assignment, course }: AssignmentHeadingProps): ReactElement {
  const { colors, getCourseTone } = useTheme();
  const settings = useTimeSettings();
  const nowMs = useNowMs();
  const kindLabel = ASSIGNMENT_KIND_LABELS[assignment.kind];

  return (
    <View style={styles.heading}>
      <Chip
        label={joinDetails(getCourseLabel(course), kindLabel)}
        accessibilityLabel={`${kindLabel} in ${course.name}`}
        tone={{ ...getCourseTone(course.color), fill: colors.surface }}
        onPress={() => router.navigate(`/course/${course.id}?tab=assignments`)}
      />
      <View style={styles.titles}>
        <ScreenTitle title={assignment.title} />
        <Text color={isOverdue(assignment, nowMs) ? "danger" : "textSecondary"}>
          {describeStatus(assignment, nowMs, settings)}
        </Text>
      </View>
    </View>
  );
}

function AssignmentActions({ assignment }: { assignment: Assignment }): ReactElement {
  const { completeAssignment, reopenAssignment } = useAssignmentCompletion();
  const runUnlessDoubleTap = useDoubleTapGuard();

  return (
    <ScreenFooter>
      <Button
        variant="tonal"
        icon="sparkles"
        label="Ask tutor about this"
        onPress={() => router.navigate(`/conversation/new?assignmentId=${assignment.id}`)}
      />
      {assignment.status === "open" ? (
        <Button
          icon="checkmark-circle"
          label="Mark done"
          onPress={() => runUnlessDoubleTap(() => completeAssignment(assignment))}
        />
      ) : (
        <Button
          variant="outline"
          icon="arrow-undo"
          label="Reopen"
          onPress={() => runUnlessDoubleTap(() => reopenAssignment(assignment))}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: space.sm },
  heading: { alignItems: "flex-start", gap: space.sm, padding: space.xs },
  titles: { alignSelf: "stretch", gap: 2 },
});
