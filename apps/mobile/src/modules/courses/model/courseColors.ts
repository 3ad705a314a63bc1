import type { Course, CourseColor } from "@/api/generated";
import { zCourseColor } from "@/api/generated/zod.gen";

/** A tie goes to the colour that comes first in the palette. */
export function pickLeastUsedColor(courses: readonly Pick<Course, "color">[]): CourseColor {
  function countUses(color: CourseColor): number {
    return courses.filter((course) => course.color === color).length;
  }

  return zCourseColor.options.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
