import { useMemo } from "react";

import type { Course } from "@/api/generated";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { compareText } from "@/lib/text";
import { useRows } from "@/sync/hooks";

import { findPastCourseIds } from "../model/courseStatus";

interface CoursesByStatus {
  /** Ordered by name. */
  currentCourses: Course[];
  /** The most recently ended first. */
  pastCourses: Course[];
}

export function useCoursesByStatus(): CoursesByStatus {
  const courses = useRows("courses");
  const assignments = useRows("assignments");
  const nowMs = useNowMs();
  const { timeZone } = useTimeSettings();

  return useMemo(() => {
    const pastCourseIds = findPastCourseIds(courses, assignments, nowMs, timeZone);
    const sortedCourses = [...courses].sort((a, b) => compareText(a.name, b.name));
    return {
      currentCourses: sortedCourses.filter((course) => !pastCourseIds.has(course.id)),
      pastCourses: sortedCourses
        .filter((course) => pastCourseIds.has(course.id))
        .sort((a, b) => compareText(b.endDate ?? "", a.endDate ?? "")),
    };
  }, [courses, assignments, nowMs, timeZone]);
}
