import {
  buildAssignment,
  buildClassSession,
  buildCourseModule,
  buildResource,
} from "@test/support/builders";
import {
  buildExtractedAssignment,
  buildExtractedModule,
  buildExtractedResource,
  buildExtractedSession,
} from "@test/support/importBuilders";

import type { Assignment, ExtractedAssignment } from "@/api/generated";

import { createReview } from "./createReview";

const OCTOBER_9 = "2026-10-09T21:00:00Z";
const OCTOBER_16 = "2026-10-16T21:00:00Z";
const WEDNESDAY_AT_2359 = "2026-10-15T03:59:00Z";

function matchAssignments(
  extracted: Partial<ExtractedAssignment>[],
  stored: Partial<Assignment>[],
) {
  const assignments = stored.map((fields) =>
    buildAssignment({ title: "Linked lists", dueAt: OCTOBER_9, dueAtSource: "import", ...fields }),
  );
  return createReview(
    { assignments: extracted.map(buildExtractedAssignment) },
    { storedRows: { assignments } },
  ).entries[0];
}

describe("duplicates", () => {
  test("an assignment with the same title in any case and the same instant is unchecked", () => {
    const entry = matchAssignments(
      [{ title: "LINKED LISTS", dueAt: "2026-10-09T17:00:00-04:00" }],
      [{}],
    );

    expect(entry).toMatchObject({ isDuplicate: true, isChecked: false });
  });

  test.each([
    ["date", { dueAt: null }],
    ["time", { dueAt: "2026-10-10T03:59:00Z", isTimeStated: false }],
  ])("a %s that the syllabus does not state is not a move", (_, fields) => {
    expect(matchAssignments([fields], [{}])?.isDuplicate).toBe(true);
  });

  test("identical class times, modules and resources are unchecked", () => {
    const { entries } = createReview(
      {
        sessions: [buildExtractedSession()],
        modules: [buildExtractedModule()],
        resources: [buildExtractedResource()],
      },
      {
        storedRows: {
          sessions: [buildClassSession()],
          modules: [buildCourseModule({ title: "trees" })],
          resources: [buildResource({ url: "https://example.edu/forum" })],
        },
      },
    );

    expect(entries.map((entry) => entry.isChecked)).toEqual([false, false, false]);
  });

  test("the same class time in a later date range is not a duplicate", () => {
    const { entries } = createReview(
      { sessions: [buildExtractedSession({ startDate: "2027-01-11", endDate: "2027-04-30" })] },
      { storedRows: { sessions: [buildClassSession({ endDate: "2026-12-11" })] } },
    );

    expect(entries[0]?.isDuplicate).toBe(false);
  });

  test.each([
    ["Hall 204", true],
    ["HALL 110", false],
    [null, false],
  ])("a duplicate class time in %s has hasNewLocation=%s", (location, hasNewLocation) => {
    const { entries } = createReview(
      { sessions: [buildExtractedSession({ location })] },
      { storedRows: { sessions: [buildClassSession({ location: "Hall 110" })] } },
    );

    expect(entries[0]).toMatchObject({ isDuplicate: true, hasNewLocation });
  });
});

describe("moved deadlines", () => {
  test("a title that occurs once on each side with different dates is a checked move", () => {
    expect(matchAssignments([{ dueAt: OCTOBER_16 }], [{}])).toMatchObject({
      movedAssignment: { dueAt: OCTOBER_9 },
      isChecked: true,
    });
  });

  test("a move is unchecked when the student set the current date", () => {
    expect(matchAssignments([{}], [{ dueAtSource: "manual" }])?.isChecked).toBe(false);
  });

  test("a date for an assignment that the student left undated is checked", () => {
    expect(matchAssignments([{}], [{ dueAtSource: "manual", dueAt: null }])).toMatchObject({
      movedAssignment: { dueAt: null },
      isChecked: true,
    });
  });

  test.each([
    ["import", [{}, {}], [{}]],
    ["course", [{}], [{}, {}]],
  ])("a title that repeats in the %s is not a move", (_, extracted, stored) => {
    expect(matchAssignments(extracted, stored)).toMatchObject({
      movedAssignment: undefined,
      isChecked: true,
    });
  });
});

test.each(["alternative_section", "assistant_hours"] as const)(
  "a session marked %s is unchecked",
  (optionalReason) => {
    const { entries } = createReview({ sessions: [buildExtractedSession({ optionalReason })] });

    expect(entries[0]?.isChecked).toBe(false);
  },
);

describe("a time that is not stated", () => {
  const untimed = { dueAt: WEDNESDAY_AT_2359, isTimeStated: false };
  const exam = buildExtractedAssignment({ ...untimed, kind: "exam" });

  test("an exam is offered the start of that day's lecture", () => {
    const lab = buildExtractedSession({ kind: "lab", startTime: "08:00" });

    const { entries } = createReview({
      sessions: [lab, buildExtractedSession()],
      assignments: [exam],
    });

    expect(entries.at(-1)).toMatchObject({ isTimeMissing: true, classTime: "10:00" });
  });

  test.each([
    buildExtractedSession({ skippedDates: ["2026-10-14"] }),
    buildExtractedSession({ kind: "office_hours" }),
    buildExtractedSession({ optionalReason: "alternative_section" }),
  ])("a session that the student does not attend that day offers no time (%#)", (session) => {
    const { entries } = createReview({ sessions: [session], assignments: [exam] });

    expect(entries.at(-1)).toMatchObject({ isTimeMissing: true, classTime: undefined });
  });

  test("homework keeps the default time without a notice", () => {
    const { entries } = createReview({ assignments: [buildExtractedAssignment(untimed)] });

    expect(entries[0]).not.toHaveProperty("isTimeMissing");
  });
});
