import { router } from "expo-router";
import type { ReactElement } from "react";

import { useLoadState } from "@/sync/hooks";

import { CourseEditor } from "../components/CourseEditor";
import { FirstLoadScreen } from "../components/FirstLoadScreen";

export function NewCourseScreen(): ReactElement {
  // The default colour and the unique-name check depend on the other courses.
  const isLoaded = useLoadState() === "loaded";
  return isLoaded ? <CourseEditor onSaved={openCreatedCourse} /> : <FirstLoadScreen />;
}

/** Back from the new course leads to the list, not to the screens that added it. */
function openCreatedCourse(courseId: string): void {
  router.dismissTo("/courses");
  router.push(`/course/${courseId}`);
}
