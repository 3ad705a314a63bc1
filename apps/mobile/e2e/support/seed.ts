import { randomUUID } from "node:crypto";

import {
  type AssignmentCreate,
  type ClassSessionCreate,
  type Course,
  type CourseCreate,
  createAssignment,
  createClassSession,
  createCourse,
} from "@/api/generated";
import { addDays, DAY_MS, toLocalDate } from "@/lib/time";
import { COURSE_PALETTE } from "@/theme/coursePalette";

import type { Account } from "./accounts";
import { TIME_ZONE } from "./environment";

export function getInstantInDays(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function getDateInDays(dayCount: number) {
  return addDays(toLocalDate(Date.now(), TIME_ZONE), dayCount);
}

export async function seedCourse(
  { client }: Pick<Account, "client">,
  fields: Partial<CourseCreate> = {},
) {
  const color = COURSE_PALETTE[0].light.foreground;
  const { data } = await createCourse({
    client,
    body: { id: randomUUID(), name: "Biology 101", color, ...fields },
  });
  return data;
}

export async function seedAssignment(
  { client }: Account,
  course: Course,
  fields: Partial<AssignmentCreate> = {},
) {
  const { data } = await createAssignment({
    client,
    body: {
      id: randomUUID(),
      courseId: course.id,
      title: "Problem set 1",
      kind: "homework",
      dueAt: getInstantInDays(3),
      ...fields,
    },
  });
  return data;
}

export async function seedClassSession(
  { client }: Account,
  course: Course,
  fields: Partial<ClassSessionCreate> = {},
) {
  const { data } = await createClassSession({
    client,
    body: {
      id: randomUUID(),
      courseId: course.id,
      kind: "lecture",
      weekdays: [1, 3],
      startTime: "10:00",
      endTime: "11:15",
      startDate: getDateInDays(-28),
      endDate: getDateInDays(84),
      ...fields,
    },
  });
  return data;
}
