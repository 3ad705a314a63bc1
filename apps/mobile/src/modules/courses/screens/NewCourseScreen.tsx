import { router } from "expo-router";
import type { ReactElement } from "react";

import { CourseEditor } from "../components/CourseEditor";

export function NewCourseScreen(): ReactElement {
  return <CourseEditor onSaved={openCreatedCourse} />;
}

/** Back from the new course leads to the list, not to the screens that added it. */
function openCreatedCourse(courseId: string): void {
  router.dismissTo("/courses");
  router.push(`/course/${courseId}`);
}
