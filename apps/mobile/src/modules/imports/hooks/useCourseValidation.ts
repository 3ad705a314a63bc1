import { useMemo } from "react";
import type { ZodType } from "zod";

import {
  type CourseInput,
  createCourseSchema,
  toCourseFormValues,
} from "@/modules/courses/model/courseForm";
import { useRows } from "@/sync/hooks";

import type { Review } from "../model/review";

interface CourseValidation {
  schema: ZodType<CourseInput>;
  /** Why the new course cannot be saved yet, such as a missing or taken name. */
  errorMessage: string | undefined;
}

export function useCourseValidation({ draft, target }: Review): CourseValidation {
  const courses = useRows("courses");
  const { course, newCourseId } = draft;

  return useMemo(() => {
    const courseId = target?.id ?? newCourseId;
    const schema = createCourseSchema(courses.filter(({ id }) => id !== courseId));
    const error = target ? undefined : schema.safeParse(toCourseFormValues(course)).error;
    return { schema, errorMessage: error?.issues[0]?.message };
  }, [courses, course, newCourseId, target]);
}
