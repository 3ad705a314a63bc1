import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { SectionHeader } from "@/components/SectionHeader";
import { SunMark } from "@/components/SunMark";
import { formatCount } from "@/lib/text";
import { AssignmentRow } from "@/modules/assignments/components/AssignmentRow";
import { useRowsById } from "@/sync/hooks";

import type { Agenda } from "../model/agenda";
import {
  type AgendaItem,
  type AgendaView,
  COLLAPSED_OVERDUE_COUNT,
  findSelectedDay,
} from "../model/agendaItems";
import { DayStrip } from "./DayStrip";
import { DistantExamRow } from "./DistantExamRow";

interface AgendaItemContentProps {
  item: AgendaItem;
  agenda: Agenda;
  view: AgendaView;
  onViewChange: (view: AgendaView) => void;
  onAddTask: () => void;
}

export function AgendaItemContent({
  item,
  agenda,
  view,
  onViewChange,
  onAddTask,
}: AgendaItemContentProps): ReactElement {
  const coursesById = useRowsById("courses");

  switch (item.type) {
    case "overdueHeader": {
      const toggle = {
        label: view.showsAllOverdue ? "Show fewer" : `Show all ${agenda.overdue.length}`,
        onPress: () => onViewChange({ ...view, showsAllOverdue: !view.showsAllOverdue }),
      };
      const canCollapse = agenda.overdue.length > COLLAPSED_OVERDUE_COUNT;
      return (
        <SectionHeader title="Overdue" color="danger" action={canCollapse ? toggle : undefined} />
      );
    }
    case "upcomingHeader":
      return (
        <SectionHeader
          title="Next 7 days"
          action={{ label: "Add task", icon: "add", onPress: onAddTask }}
        />
      );
    case "laterHeader":
      return <SectionHeader title="Further ahead" />;
    case "assignment":
      return (
        <AssignmentRow
          assignment={item.assignment}
          course={coursesById.get(item.assignment.courseId)}
          hasCourseTag
        />
      );
    case "dayStrip":
      return (
        <DayStrip
          days={agenda.upcomingDays}
          selectedDate={view.selectedDate}
          onSelect={(selectedDate) => onViewChange({ ...view, selectedDate })}
        />
      );
    case "nothingDue":
      return (
        <ListRow
          icon={<SunMark size={22} />}
          title="Nothing due"
          subtitle={
            findSelectedDay(agenda, view)
              ? "That day is clear."
              : "The next seven days are clear. Enjoy them."
          }
        />
      );
    case "distantExam":
      return <DistantExamRow exam={item.assignment} />;
    case "undatedCount":
      return (
        <ListRow
          icon="help-circle"
          title={`${formatCount(agenda.undated.length, "task needs", "tasks need")} a date`}
          trailing={<Icon name={view.showsUndated ? "chevron-up" : "chevron-down"} size={16} />}
          onPress={() => onViewChange({ ...view, showsUndated: !view.showsUndated })}
        />
      );
  }
}
