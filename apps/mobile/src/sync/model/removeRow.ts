import type { ResourceType } from "@/api/generated";

import { getRows, type Planner } from "./planner";

/** Removes a row, and cascades as the server does. */
export function removeRow(planner: Planner, type: ResourceType, rowId: string): Planner {
  const remaining = { ...planner, [type]: getRows(planner, type).filter(({ id }) => id !== rowId) };
  switch (type) {
    case "courses":
      return removeCourseItems(remaining, rowId);
    case "modules":
      return clearModuleLinks(remaining, rowId);
    default:
      return remaining;
  }
}

function removeCourseItems(planner: Planner, courseId: string): Planner {
  const isOutsideCourse = (row: { courseId: string | null }): boolean => row.courseId !== courseId;
  return {
    ...planner,
    sessions: planner.sessions.filter(isOutsideCourse),
    assignments: planner.assignments.filter(isOutsideCourse),
    modules: planner.modules.filter(isOutsideCourse),
    resources: planner.resources.filter(isOutsideCourse),
    events: planner.events.filter(isOutsideCourse),
  };
}

function clearModuleLinks(planner: Planner, moduleId: string): Planner {
  function clearLink<Item extends { moduleId: string | null }>(row: Item): Item {
    return row.moduleId === moduleId ? { ...row, moduleId: null } : row;
  }
  return {
    ...planner,
    assignments: planner.assignments.map(clearLink),
    resources: planner.resources.map(clearLink),
  };
}
