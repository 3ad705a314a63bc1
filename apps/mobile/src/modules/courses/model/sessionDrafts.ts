import { z } from "zod";

import type { Course } from "@/api/generated";

import { type CourseInput, createCourseSchema } from "./courseForm";
import type { SessionDates, SessionInput } from "./sessionForm";

/** A class time in the course form, which is saved together with the course. */
export interface SessionDraft {
  /** The stored session's id, or a new id that only identifies the draft. */
  id: string;
  input: SessionInput;
  /** The course's default session dates at the time when `input` was set. */
  defaultDates: SessionDates;
}

export interface CourseWithSessions extends CourseInput {
  sessions: SessionDraft[];
}

export function createCourseWithSessionsSchema(
  otherCourses: readonly Course[],
): z.ZodType<CourseWithSessions> {
  // Each draft was validated by its own form.
  return createCourseSchema(otherCourses).and(z.object({ sessions: z.custom<SessionDraft[]>() }));
}

/** Returns the draft's fields. A date that was left at its default follows the course's dates. */
export function resolveSessionDraft(
  { input, defaultDates }: SessionDraft,
  currentDefaultDates: SessionDates,
): SessionInput {
  function resolveDate(name: keyof SessionDates): string {
    return input[name] === defaultDates[name] ? currentDefaultDates[name] : input[name];
  }

  const resolved = {
    ...input,
    startDate: resolveDate("startDate"),
    endDate: resolveDate("endDate"),
  };
  return resolved.startDate <= resolved.endDate ? resolved : input;
}
