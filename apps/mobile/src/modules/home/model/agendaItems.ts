import type { Assignment } from "@/api/generated";
import type { LocalDate } from "@/lib/time";
import type { DueDay } from "@/modules/assignments/model/dueDays";

import type { Agenda } from "./agenda";

export const COLLAPSED_OVERDUE_COUNT = 3;

export interface AgendaView {
  showsAllOverdue: boolean;
  showsUndated: boolean;
  /** Limits the upcoming work to one day. */
  selectedDate: LocalDate | null;
}

type AgendaHeader = { type: "overdueHeader" | "upcomingHeader" | "laterHeader" };

type AgendaRow =
  | { type: "assignment" | "distantExam"; assignment: Assignment }
  | { type: "dayStrip" | "nothingDue" | "undatedCount" };

/** One item of Home's virtualised list. A row has a `position` in its card; a header has none. */
export type AgendaItem = (AgendaHeader | AgendaRow) & {
  position?: { isFirst: boolean; isLast: boolean };
};

export function listAgendaItems(agenda: Agenda, view: AgendaView): AgendaItem[] {
  return [
    ...buildSection({ type: "overdueHeader" }, listOverdueRows(agenda, view)),
    ...buildSection({ type: "upcomingHeader" }, listUpcomingRows(agenda, view)),
    ...buildSection({ type: "laterHeader" }, listLaterRows(agenda, view)),
  ];
}

export function getAgendaItemKey(item: AgendaItem): string {
  return "assignment" in item ? item.assignment.id : item.type;
}

/** Returns undefined also when the selected date has passed since it was selected. */
export function findSelectedDay(agenda: Agenda, view: AgendaView): DueDay | undefined {
  return agenda.upcomingDays.find(({ date }) => date === view.selectedDate);
}

function buildSection(header: AgendaHeader, rows: AgendaRow[]): AgendaItem[] {
  const items = rows.map((row, index) => ({
    ...row,
    position: { isFirst: index === 0, isLast: index === rows.length - 1 },
  }));
  return items.length === 0 ? [] : [header, ...items];
}

function listOverdueRows({ overdue }: Agenda, { showsAllOverdue }: AgendaView): AgendaRow[] {
  // The most recently missed work is the most likely to be accepted late, so it stays visible.
  return toRows(showsAllOverdue ? overdue : overdue.slice(-COLLAPSED_OVERDUE_COUNT));
}

function listUpcomingRows(agenda: Agenda, view: AgendaView): AgendaRow[] {
  const selectedDay = findSelectedDay(agenda, view);
  const days = selectedDay ? [selectedDay] : agenda.upcomingDays;
  const rows = toRows(days.flatMap((day) => day.assignments));
  return rows.length === 0
    ? [{ type: "dayStrip" }, { type: "nothingDue" }]
    : [{ type: "dayStrip" }, ...rows];
}

function listLaterRows(
  { distantExam, undated }: Agenda,
  { showsUndated }: AgendaView,
): AgendaRow[] {
  const rows: AgendaRow[] = [];
  if (distantExam) {
    rows.push({ type: "distantExam", assignment: distantExam });
  }
  if (undated.length > 0) {
    rows.push({ type: "undatedCount" }, ...toRows(showsUndated ? undated : []));
  }
  return rows;
}

function toRows(assignments: Assignment[]): AgendaRow[] {
  return assignments.map((assignment) => ({ type: "assignment", assignment }));
}
