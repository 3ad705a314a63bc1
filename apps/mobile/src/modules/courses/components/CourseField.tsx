import { type ReactElement, useState } from "react";

import { ChipField } from "@/components/form/ChipField";
import { SelectField } from "@/components/form/SelectField";
import type { FieldBinding } from "@/components/form/useForm";
import { useTheme } from "@/theme";

import { useCoursesByStatus } from "../hooks/useCoursesByStatus";

const MAX_CHIP_COUNT = 6;

/** Chooses among the current courses. A past one is offered only when it is needed. */
export function CourseField({ value, onChange, error }: FieldBinding<string | null>): ReactElement {
  const { getCourseTone } = useTheme();
  const { currentCourses, pastCourses } = useCoursesByStatus();
  const [initialCourseId] = useState(value);

  const neededPastCourses = pastCourses.filter(
    (course) => course.id === initialCourseId || currentCourses.length === 0,
  );
  const options = [...currentCourses, ...neededPastCourses].map((course) => ({
    value: course.id,
    label: course.name,
    tone: getCourseTone(course.color),
  }));

  function selectCourse(courseId: string | null): void {
    if (courseId !== value) {
      onChange(courseId);
    }
  }

  const field = { label: "Course", options, value, error, onChange: selectCourse };
  return options.length <= MAX_CHIP_COUNT ? <ChipField {...field} /> : <SelectField {...field} />;
}
