import { useNavigation } from "expo-router";
import { useState } from "react";

import type { ClassSession, Course } from "@/api/generated";
import { type Form, type SubmitFailure, useForm } from "@/components/form/useForm";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useRows } from "@/sync/hooks";
import type { Mutation } from "@/sync/model/mutation";
import { buildCreate, buildDelete, buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import { pickLeastUsedColor } from "../model/courseColors";
import { type CourseFormValues, toCourseFormValues } from "../model/courseForm";
import {
  type CourseWithSessions,
  createCourseWithSessionsSchema,
  resolveSessionDraft,
  type SessionDraft,
} from "../model/sessionDrafts";
import { getDefaultSessionDates, type SessionDates } from "../model/sessionForm";
import { sortSessions } from "../model/sessionOrder";
import { useCoursesByStatus } from "./useCoursesByStatus";

interface CourseEditValues extends CourseFormValues {
  sessions: SessionDraft[];
}

/** The form of `course` and its class times. Without `course`, it creates one. */
export function useCourseEditForm(
  course: Course | undefined,
  onSaved: (courseId: string) => void,
): Form<CourseEditValues> {
  const navigation = useNavigation();
  const { today } = useTimeSettings();
  const { submit } = useMutations();
  const { currentCourses } = useCoursesByStatus();
  // Changes are measured against the rows as the form opened, so edits from another device survive.
  const [original] = useState({
    course,
    otherCourses: useRows("courses").filter(({ id }) => id !== course?.id),
    sessions: useRows("sessions").filter(({ courseId }) => courseId === course?.id),
  });

  const courseValues = toCourseFormValues(
    original.course ?? { color: pickLeastUsedColor(currentCourses) },
  );
  const initialDrafts = sortSessions(original.sessions).map((session) => ({
    id: session.id,
    input: session,
    defaultDates: getDefaultSessionDates(courseValues, today),
  }));

  async function saveCourse({
    sessions,
    ...input
  }: CourseWithSessions): Promise<SubmitFailure | void> {
    const courseMutation = original.course
      ? buildUpdate("courses", original.course, input)
      : buildCreate("courses", input);
    const courseId = courseMutation.rowId;
    const defaultDates = getDefaultSessionDates(input, today);
    const failure = await submit(
      courseMutation,
      ...buildSessionMutations(courseId, original.sessions, sessions, defaultDates),
    );
    // The student may have pressed Back while the form waited for the server.
    if (!failure && navigation.isFocused()) {
      onSaved(courseId);
    }
    return failure;
  }

  return useForm<CourseEditValues, CourseWithSessions>({
    initialValues: { ...courseValues, sessions: initialDrafts },
    schema: createCourseWithSessionsSchema(original.otherCourses),
    onSubmit: saveCourse,
  });
}

function buildSessionMutations(
  courseId: string,
  storedSessions: readonly ClassSession[],
  drafts: readonly SessionDraft[],
  defaultDates: SessionDates,
): Mutation[] {
  const writes = drafts.map((draft) => {
    const input = resolveSessionDraft(draft, defaultDates);
    const storedSession = storedSessions.find(({ id }) => id === draft.id);
    return storedSession
      ? buildUpdate("sessions", storedSession, input)
      : buildCreate("sessions", { ...input, courseId });
  });
  const deletions = storedSessions
    .filter((session) => !drafts.some(({ id }) => id === session.id))
    .map((session) => buildDelete("sessions", session.id));
  return [...writes, ...deletions];
}
