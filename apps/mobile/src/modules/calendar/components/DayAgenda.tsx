import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import type { LocalDate } from "@/lib/time";
import { AssignmentRow } from "@/modules/assignments/components/AssignmentRow";
import { useRowsById } from "@/sync/hooks";

import { useCalendarDays } from "../hooks/useCalendarDays";
import type { CalendarSelection } from "../model/selection";
import { TimedItemRow } from "./TimedItemRow";

interface DayAgendaProps {
  date: LocalDate;
  onSelect: (selection: CalendarSelection) => void;
}

/** One day's classes and events, followed by its deadlines. */
export function DayAgenda({ date, onSelect }: DayAgendaProps): ReactElement {
  const coursesById = useRowsById("courses");
  const [day] = useCalendarDays(date, 1);
  const { timedItems = [], assignments = [] } = day ?? {};

  return (
    <RowGroup>
      {timedItems.map((item) => (
        <TimedItemRow key={item.id} item={item} onPress={onSelect} />
      ))}
      {assignments.map((assignment) => (
        <AssignmentRow
          key={assignment.id}
          assignment={assignment}
          course={coursesById.get(assignment.courseId)}
          hasCourseTag
        />
      ))}
      {timedItems.length + assignments.length === 0 && (
        <ListRow
          icon="add"
          title="Nothing planned"
          subtitle="Add an event on this day"
          onPress={() => onSelect({ type: "newEvent", date })}
        />
      )}
    </RowGroup>
  );
}
