import type { LocalDate } from "@/lib/time";
import type { CourseInput } from "@/modules/courses/model/courseForm";
import { getDefaultSessionDates, toSessionFormValues } from "@/modules/courses/model/sessionForm";

import type { DraftItem, ItemType } from "./draft";

/** Returns the starting point for an item that the extraction missed. */
export function createBlankItem(
  type: ItemType,
  { id, course, today }: { id: string; course: CourseInput; today: LocalDate },
): DraftItem {
  const base = { id, extracted: null, selection: true, isConfirmed: true };
  switch (type) {
    case "sessions": {
      const values = toSessionFormValues(getDefaultSessionDates(course, today));
      return { ...base, type, fields: { ...values, skippedDates: [] } };
    }
    case "assignments":
      return {
        ...base,
        type,
        fields: { title: "", kind: "homework", dueAt: null, weightPct: null, notes: null },
      };
    case "modules":
      return { ...base, type, fields: { title: "", topics: [], startDate: null } };
    case "resources":
      return { ...base, type, fields: { title: "", url: null, note: null } };
  }
}
