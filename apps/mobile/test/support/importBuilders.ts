import { randomUUID } from "node:crypto";

import type {
  ExtractedAssignment,
  ExtractedClassSession,
  ExtractedCourse,
  ExtractedCourseModule,
  ExtractedResource,
  ExtractedSyllabus,
  SyllabusImport,
} from "@/api/generated";

const EVIDENCE = { confidence: 0.9, sourcePage: 2, sourceText: "A line", flagReason: null };

export function buildExtractedCourse(overrides: Partial<ExtractedCourse> = {}): ExtractedCourse {
  return {
    ...EVIDENCE,
    name: "Data Structures",
    code: "CS 160",
    instructor: "Dr. Okafor",
    term: "Fall 2026",
    startDate: null,
    endDate: null,
    gradingNotes: null,
    ...overrides,
  };
}

export function buildExtractedSession(
  overrides: Partial<ExtractedClassSession> = {},
): ExtractedClassSession {
  return {
    ...EVIDENCE,
    kind: "lecture",
    weekdays: [1, 3],
    startTime: "10:00",
    endTime: "11:15",
    location: null,
    startDate: "2026-08-31",
    endDate: "2026-12-11",
    intervalWeeks: 1,
    skippedDates: [],
    optionalReason: null,
    ...overrides,
  };
}

export function buildExtractedAssignment(
  overrides: Partial<ExtractedAssignment> = {},
): ExtractedAssignment {
  return {
    ...EVIDENCE,
    title: "Linked lists",
    kind: "homework",
    dueAt: "2026-10-16T21:00:00Z",
    isTimeStated: true,
    weightPct: null,
    sourceDateText: null,
    conflictingDate: null,
    ...overrides,
  };
}

export function buildExtractedModule(
  overrides: Partial<ExtractedCourseModule> = {},
): ExtractedCourseModule {
  return { ...EVIDENCE, title: "Trees", topics: [], startDate: null, ...overrides };
}

export function buildExtractedResource(
  overrides: Partial<ExtractedResource> = {},
): ExtractedResource {
  return {
    ...EVIDENCE,
    title: "Forum",
    url: "https://example.edu/forum",
    note: null,
    ...overrides,
  };
}

export function buildSyllabus(overrides: Partial<ExtractedSyllabus> = {}): ExtractedSyllabus {
  const course = buildExtractedCourse();
  return { course, sessions: [], assignments: [], modules: [], resources: [], ...overrides };
}

export function buildImport(overrides: Partial<SyllabusImport> = {}): SyllabusImport {
  return {
    id: randomUUID(),
    courseId: null,
    fileName: "syllabus.pdf",
    fileCount: 1,
    mimeType: "application/pdf",
    sizeBytes: 412 * 1024,
    status: "queued",
    pageCount: null,
    completedPageCount: 0,
    error: null,
    unreadableCause: null,
    createdAt: "2026-10-06T14:00:00Z",
    extracted: null,
    ...overrides,
  };
}
