import type { Href } from "expo-router";

import type { Mutation } from "@/sync/model/mutation";
import { findRow, type Planner } from "@/sync/model/planner";

const COURSE_TABS = { sessions: "schedule", modules: "modules", resources: "resources" };

/** Returns the screen on which the values of `mutation` are edited, or null if it has none. */
export function getEditorRoute({ kind, type, rowId }: Mutation, planner: Planner): Href | null {
  if (type === "user") {
    return "/profile";
  }
  const hasValues = kind === "create" || kind === "update";
  if (!hasValues || !findRow(planner, type, rowId)) {
    return null;
  }

  switch (type) {
    case "courses":
      return { pathname: "/course/[id]/edit", params: { id: rowId } };
    case "assignments":
      return { pathname: "/assignment/[id]/edit", params: { id: rowId } };
    case "events":
      return "/calendar";
    default: {
      const courseId = findRow(planner, type, rowId)?.courseId;
      return { pathname: "/course/[id]", params: { id: courseId, tab: COURSE_TABS[type] } };
    }
  }
}
