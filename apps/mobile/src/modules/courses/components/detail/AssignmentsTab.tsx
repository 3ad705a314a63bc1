import { type ReactElement, useState } from "react";

import type { Assignment, Course } from "@/api/generated";
import { type ListSection, ScreenSectionList } from "@/components/layout/ScreenSectionList";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { AssignmentRow } from "@/modules/assignments/components/AssignmentRow";
import { QuickAddAssignmentSheet } from "@/modules/assignments/components/QuickAddAssignmentSheet";
import { groupAssignments } from "@/modules/assignments/model/assignmentGroups";
import { useCourseRows } from "@/sync/hooks";
import { useRefreshControl } from "@/sync/useRefreshControl";

import { attachAddAction, createAddAction } from "./addAction";
import { EmptyTab } from "./EmptyTab";

export function AssignmentsTab({ course }: { course: Course }): ReactElement {
  const refreshControl = useRefreshControl();
  const assignments = useCourseRows("assignments", course.id);
  const groups = groupAssignments(assignments, useNowMs(), useTimeSettings());
  const [isAdding, setIsAdding] = useState(false);
  const addAction = createAddAction("Add an assignment", () => setIsAdding(true));

  const sections: ListSection<Assignment>[] = [
    { title: "Overdue", color: "danger", rows: groups.overdue },
    { title: "Next 7 days", rows: groups.nextSevenDays },
    { title: "Needs a date", rows: groups.undated },
    { title: "Later", rows: groups.later },
    { title: "Done", rows: groups.done },
  ];

  return (
    <>
      {assignments.length === 0 ? (
        <EmptyTab
          icon="checkbox"
          title="No assignments yet"
          message="Add homework, quizzes and exams to see them on Home and in your calendar."
          addAction={addAction}
        />
      ) : (
        <ScreenSectionList
          sections={attachAddAction(sections, addAction)}
          renderRow={(assignment) => <AssignmentRow assignment={assignment} course={course} />}
          refreshControl={refreshControl}
        />
      )}
      {isAdding && (
        <QuickAddAssignmentSheet courseId={course.id} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
