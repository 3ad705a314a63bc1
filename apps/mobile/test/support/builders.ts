import { randomUUID } from "node:crypto";

import type {
  Assignment,
  CalendarEvent,
  ClassSession,
  Course,
  CourseModule,
  Resource,
  SunsetEntry,
  SyncResponse,
  User,
} from "@/api/generated";
import { createEmptyPlanner, type Planner } from "@/sync/model/planner";

/** The default time of a test: Tuesday, 10:00 in New York. */
export const NOW = "2026-10-06T14:00:00Z";

const CREATED_AT = "2024-01-01T00:00:00Z";

function buildRowBase() {
  return { id: randomUUID(), createdAt: CREATED_AT, updatedAt: CREATED_AT };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...buildRowBase(),
    email: "sam@example.edu",
    displayName: "Sam",
    school: null,
    timeZone: "America/New_York",
    reminderLeadHours: { homework: 24, quiz: 48, exam: 72, other: 24 },
    sunsetBalance: 0,
    completionCount: 0,
    streakDays: 0,
    lastActiveDate: null,
    rewardRules: {
      taskDoneAmount: 10,
      earlyBonusAmount: 5,
      earlyBonusHours: 24,
      streakBonusAmount: 20,
      streakBonusDays: 7,
      milestoneAmount: 50,
      milestoneCounts: [10, 50, 100],
    },
    ...overrides,
  };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    ...buildRowBase(),
    name: "Biology 101",
    code: "BIO 101",
    instructor: null,
    term: null,
    color: "#0A6B58",
    startDate: null,
    endDate: null,
    gradingNotes: null,
    source: "manual",
    ...overrides,
  };
}

export function buildClassSession(overrides: Partial<ClassSession> = {}): ClassSession {
  return {
    ...buildRowBase(),
    courseId: randomUUID(),
    kind: "lecture",
    weekdays: [1, 3],
    startTime: "10:00",
    endTime: "11:15",
    location: null,
    startDate: "2026-08-31",
    endDate: "2026-12-11",
    intervalWeeks: 1,
    skippedDates: [],
    ...overrides,
  };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    ...buildRowBase(),
    courseId: randomUUID(),
    moduleId: null,
    title: "Problem set 4",
    kind: "homework",
    dueAt: "2026-10-09T21:00:00Z",
    dueAtSource: "manual",
    scheduleChangedAt: CREATED_AT,
    weightPct: null,
    notes: null,
    confidence: null,
    status: "open",
    completedAt: null,
    sunsetsAwarded: 0,
    ...overrides,
  };
}

export function buildCourseModule(overrides: Partial<CourseModule> = {}): CourseModule {
  return {
    ...buildRowBase(),
    courseId: randomUUID(),
    position: 0,
    title: "Cell membranes",
    topics: [],
    startDate: null,
    ...overrides,
  };
}

export function buildResource(overrides: Partial<Resource> = {}): Resource {
  return {
    ...buildRowBase(),
    courseId: randomUUID(),
    moduleId: null,
    title: "Textbook",
    url: null,
    note: null,
    ...overrides,
  };
}

export function buildCalendarEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...buildRowBase(),
    courseId: null,
    title: "Study group",
    startAt: "2026-10-07T19:00:00Z",
    endAt: "2026-10-07T20:30:00Z",
    note: null,
    ...overrides,
  };
}

export function buildSunsetEntry(overrides: Partial<SunsetEntry> = {}): SunsetEntry {
  return {
    id: randomUUID(),
    amount: 10,
    reason: "task_done",
    refId: null,
    title: "Problem set 4",
    threshold: null,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildPlanner(overrides: Partial<Planner> = {}): Planner {
  return { ...createEmptyPlanner(buildUser()), ...overrides };
}

export function buildSyncResponse(overrides: Partial<SyncResponse> = {}): SyncResponse {
  const emptyChanges = { ...buildPlanner(), cursor: 1, isFullSnapshot: false, deletions: [] };
  return { ...emptyChanges, ...overrides } as SyncResponse;
}
