import { type ReactElement, useState } from "react";

import type { Assignment, Course } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/overlays/Sheet";
import { RowGroup } from "@/components/RowGroup";
import { EmptyState } from "@/components/states/EmptyState";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { compareText, joinDetails } from "@/lib/text";
import { sortByDueTime } from "@/modules/assignments/model/deadlines";
import { describeStatus } from "@/modules/assignments/model/labels";
import { findPastCourseIds } from "@/modules/courses/model/courseStatus";
import { useCourseRows, useRows } from "@/sync/hooks";
import { useTheme } from "@/theme";

import type { StudyContext } from "../../model/chatSettings";

interface ContextSheetProps {
  onChoose: (context: StudyContext) => void;
  onClose: () => void;
}

/** Chooses a course, and then either the whole course or one of its assignments. */
export function ContextSheet({ onChoose, onClose }: ContextSheetProps): ReactElement {
  const [course, setCourse] = useState<Course | null>(null);

  function chooseContext(context: StudyContext): void {
    onClose();
    onChoose(context);
  }

  return (
    <Sheet title={course?.name ?? "What is this about?"} onClose={onClose}>
      {course ? (
        <AssignmentChoices
          course={course}
          onChoose={chooseContext}
          onBack={() => setCourse(null)}
        />
      ) : (
        <CourseChoices onChoose={setCourse} />
      )}
    </Sheet>
  );
}

function CourseChoices({ onChoose }: { onChoose: (course: Course) => void }): ReactElement {
  const { getCourseTone } = useTheme();
  const { timeZone } = useTimeSettings();
  const courses = useRows("courses");
  const pastIds = findPastCourseIds(courses, useRows("assignments"), useNowMs(), timeZone);
  const sortedCourses = [...courses].sort(
    (a, b) => Number(pastIds.has(a.id)) - Number(pastIds.has(b.id)) || compareText(a.name, b.name),
  );

  if (courses.length === 0) {
    return (
      <EmptyState
        icon="library"
        title="No courses yet"
        message="Add one on the Courses tab, and the tutor will know what you're studying."
      />
    );
  }
  return (
    <RowGroup>
      {sortedCourses.map((course) => (
        <ListRow
          key={course.id}
          title={course.name}
          subtitle={joinDetails(course.code, course.term)}
          icon="library"
          iconTone={getCourseTone(course.color)}
          onPress={() => onChoose(course)}
        />
      ))}
    </RowGroup>
  );
}

interface AssignmentChoicesProps extends Pick<ContextSheetProps, "onChoose"> {
  course: Course;
  onBack: () => void;
}

function AssignmentChoices({ course, onChoose, onBack }: AssignmentChoicesProps): ReactElement {
  const { tones, getCourseTone } = useTheme();
  const settings = useTimeSettings();
  const nowMs = useNowMs();
  const assignments = sortOpenFirst(useCourseRows("assignments", course.id));
  const choiceProps = { iconTone: getCourseTone(course.color), trailing: null };

  return (
    <RowGroup>
      <ListRow
        title="Choose another course"
        icon="arrow-back"
        iconTone={tones.neutral}
        trailing={null}
        onPress={onBack}
      />
      <ListRow
        {...choiceProps}
        title="The whole course"
        icon="library"
        onPress={() => onChoose({ courseId: course.id, assignmentId: null })}
      />
      {assignments.map((assignment) => (
        <ListRow
          key={assignment.id}
          {...choiceProps}
          title={assignment.title}
          subtitle={describeStatus(assignment, nowMs, settings)}
          icon={assignment.status === "done" ? "checkmark" : "document-text"}
          onPress={() => onChoose({ courseId: course.id, assignmentId: assignment.id })}
        />
      ))}
    </RowGroup>
  );
}

function sortOpenFirst(assignments: readonly Assignment[]): Assignment[] {
  return sortByDueTime(assignments).sort(
    (a, b) => Number(a.status === "done") - Number(b.status === "done"),
  );
}
