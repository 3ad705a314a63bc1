import { useState } from "react";

import type { Option } from "@/components/Option";
import { type Tone, useTheme } from "@/theme";

import { useCoursesByStatus } from "./useCoursesByStatus";

/** Lists the current courses, and a past one if it was selected at first or none is current. */
export function useCourseOptions(selectedId: string | null): (Option<string> & { tone: Tone })[] {
  const { getCourseTone } = useTheme();
  const { currentCourses, pastCourses } = useCoursesByStatus();
  const [initialId] = useState(selectedId);

  const offeredPastCourses = pastCourses.filter(
    (course) => course.id === initialId || currentCourses.length === 0,
  );
  return [...currentCourses, ...offeredPastCourses].map((course) => ({
    value: course.id,
    label: course.name,
    tone: getCourseTone(course.color),
  }));
}
