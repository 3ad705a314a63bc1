import { z } from "zod";

import type { Course, CourseColor } from "@/api/generated";
import { zCourseCreate } from "@/api/generated/zod.gen";
import { createApiRule, createTextRule } from "@/lib/fieldRules";
import type { LocalDate } from "@/lib/time";

export type CourseInput = Pick<
  Course,
  "name" | "code" | "instructor" | "term" | "color" | "startDate" | "endDate" | "gradingNotes"
>;

type PartialCourse = Pick<Course, "color"> & {
  [Name in keyof CourseInput]?: CourseInput[Name] | null;
};

export interface CourseFormValues {
  name: string;
  code: string;
  instructor: string;
  term: string;
  color: CourseColor;
  startDate: LocalDate | null;
  endDate: LocalDate | null;
  gradingNotes: string;
}

export const DATE_ORDER_MESSAGE = "The last day can't be before the first day.";

const apiFields = zCourseCreate.required().shape;

export function toCourseFormValues(course: PartialCourse): CourseFormValues {
  return {
    name: course.name ?? "",
    code: course.code ?? "",
    instructor: course.instructor ?? "",
    term: course.term ?? "",
    color: course.color,
    startDate: course.startDate ?? null,
    endDate: course.endDate ?? null,
    gradingNotes: course.gradingNotes ?? "",
  };
}

/** `otherCourses` are the courses whose names are taken. */
export function createCourseSchema(
  otherCourses: readonly Pick<Course, "name">[],
): z.ZodType<CourseInput> {
  const uniqueName = z
    .string()
    .refine(
      (name) => !hasCourseName(otherCourses, name),
      "You already have a course with this name.",
    );

  return z
    .object({
      name: createTextRule(apiFields.name, "Enter the course's name.").pipe(uniqueName),
      code: createTextRule(apiFields.code),
      instructor: createTextRule(apiFields.instructor),
      term: createTextRule(apiFields.term),
      color: createApiRule(apiFields.color),
      startDate: createApiRule(apiFields.startDate),
      endDate: createApiRule(apiFields.endDate),
      gradingNotes: createTextRule(apiFields.gradingNotes),
    })
    .refine(({ startDate, endDate }) => !startDate || !endDate || endDate >= startDate, {
      path: ["endDate"],
      error: DATE_ORDER_MESSAGE,
    });
}

/** Ignores case and surrounding spaces, as the server does. */
function hasCourseName(courses: readonly Pick<Course, "name">[], name: string): boolean {
  return courses.some((course) => course.name.toLowerCase() === name.trim().toLowerCase());
}
