import type { ReactElement } from "react";

import type { Course } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { joinDetails } from "@/lib/text";
import { formatRelativeDate, formatTimeRange, toLocalDateTime } from "@/lib/time";
import { AssignmentRow } from "@/modules/assignments/components/AssignmentRow";
import { sortByDueTime } from "@/modules/assignments/model/deadlines";
import { useCourseRows } from "@/sync/hooks";
import { useTheme } from "@/theme";

import { SESSION_KIND_ICONS, SESSION_KIND_LABELS } from "../../model/labels";
import { findNextOccurrence } from "../../model/sessionOccurrences";

const ASSIGNMENT_COUNT = 2;

/** The course's next class and its most urgent assignments. */
export function UpNextSection({ course }: { course: Course }): ReactElement | null {
  const settings = useTimeSettings();
  const now = toLocalDateTime(useNowMs(), settings.timeZone);
  const tone = useTheme().getCourseTone(course.color);
  const nextClass = findNextOccurrence(useCourseRows("sessions", course.id), now);
  const urgentAssignments = sortByDueTime(useCourseRows("assignments", course.id))
    .filter(({ status }) => status === "open")
    .slice(0, ASSIGNMENT_COUNT);

  if (!nextClass && urgentAssignments.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Up next" />
      <RowGroup>
        {nextClass && (
          <ListRow
            icon={SESSION_KIND_ICONS[nextClass.session.kind]}
            iconTone={tone}
            title={SESSION_KIND_LABELS[nextClass.session.kind]}
            subtitle={joinDetails(
              formatRelativeDate(nextClass.date, settings),
              formatTimeRange(nextClass.session.startTime, nextClass.session.endTime, settings),
              nextClass.session.location,
            )}
          />
        )}
        {urgentAssignments.map((assignment) => (
          <AssignmentRow key={assignment.id} assignment={assignment} course={course} />
        ))}
      </RowGroup>
    </>
  );
}
