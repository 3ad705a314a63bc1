import type { Course, ExtractedCourse, ExtractedSyllabus } from "@/api/generated";
import { pickLeastUsedColor } from "@/modules/courses/model/courseColors";

import type { DraftItem, DraftItemOf, ItemFields, ItemType, ReviewDraft } from "./draft";
import { findMatchingCourse } from "./matching";

interface DraftContext {
  /** The course that the student chose before uploading. */
  courseId: string | null;
  currentCourses: readonly Course[];
  pastCourses: readonly Course[];
  createId: () => string;
}

export function createDraft(syllabus: ExtractedSyllabus, context: DraftContext): ReviewDraft {
  const { courseId, currentCourses, pastCourses, createId } = context;
  const { course } = syllabus;
  return {
    newCourseId: createId(),
    targetCourseId: courseId ?? findMatchingCourse(course, currentCourses)?.id ?? null,
    course: {
      name: proposeCourseName(course, pastCourses),
      color: pickLeastUsedColor(currentCourses),
      code: course.code,
      instructor: course.instructor,
      term: course.term,
      startDate: course.startDate,
      endDate: course.endDate,
      gradingNotes: course.gradingNotes,
    },
    extractedCourse: course,
    isCourseConfirmed: false,
    detailSelections: {},
    items: createItems(syllabus, createId),
    pastItemChoice: "open",
  };
}

function proposeCourseName(course: ExtractedCourse, pastCourses: readonly Course[]): string {
  const name = course.name ?? course.code ?? "";
  return course.term && findMatchingCourse(course, pastCourses) ? `${name} (${course.term})` : name;
}

function createItems(syllabus: ExtractedSyllabus, createId: () => string): DraftItem[] {
  function createItem<Type extends ItemType>(
    type: Type,
    extracted: ExtractedSyllabus[Type][number],
    fields: ItemFields[Type],
  ): DraftItemOf<Type> {
    return { type, id: createId(), fields, extracted, selection: null, isConfirmed: false };
  }

  return [
    ...syllabus.sessions.map((session) =>
      createItem("sessions", session, {
        kind: session.kind,
        weekdays: session.weekdays,
        startTime: session.startTime,
        endTime: session.endTime,
        location: session.location,
        startDate: session.startDate,
        endDate: session.endDate,
        intervalWeeks: session.intervalWeeks,
        skippedDates: session.skippedDates,
      }),
    ),
    ...syllabus.assignments.map((assignment) => {
      const { title, kind, dueAt, weightPct } = assignment;
      return createItem("assignments", assignment, { title, kind, dueAt, weightPct, notes: null });
    }),
    ...syllabus.modules.map((courseModule) => {
      const { title, topics, startDate } = courseModule;
      return createItem("modules", courseModule, { title, topics, startDate });
    }),
    ...syllabus.resources.map((resource) => {
      const { title, url, note } = resource;
      return createItem("resources", resource, { title, url, note });
    }),
  ];
}
