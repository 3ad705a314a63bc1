import { buildCourse, buildCourseModule } from "@test/support/builders";
import {
  buildExtractedAssignment,
  buildExtractedModule,
  buildExtractedSession,
} from "@test/support/importBuilders";

import { selectDetails } from "@/modules/imports/model/draft";
import { buildSaveRequest } from "@/modules/imports/model/saveRequest";

import { createReview } from "./createReview";

test("a new course omits the unchecked details", () => {
  const review = createReview(
    {},
    { editDraft: (draft) => selectDetails(draft, ["instructor", "term"], false) },
  );

  expect(buildSaveRequest(review).newCourse).toEqual({
    name: "Data Structures",
    code: "CS 160",
    color: review.draft.course.color,
  });
});

test("an existing course receives only the details that it lacks", () => {
  const course = buildCourse({ code: "CS 160", instructor: "Prof. Lindqvist" });

  const request = buildSaveRequest(createReview({}, { currentCourses: [course] }));

  expect(request.courseDetails).toEqual({ term: "Fall 2026" });
});

test("modules are positioned after the course's own", () => {
  const review = createReview(
    { modules: [buildExtractedModule(), buildExtractedModule({ title: "Graphs" })] },
    { storedRows: { modules: [buildCourseModule({ position: 4 })] } },
  );

  expect(buildSaveRequest(review).modules).toMatchObject([{ position: 5 }, { position: 6 }]);
});

test("a class time keeps its skipped dates", () => {
  const skippedDates = ["2026-11-25"];

  const review = createReview({ sessions: [buildExtractedSession({ skippedDates })] });

  expect(buildSaveRequest(review).sessions).toMatchObject([{ skippedDates }]);
});

test("an assignment without a date is saved without one", () => {
  const review = createReview({ assignments: [buildExtractedAssignment({ dueAt: null })] });

  expect(buildSaveRequest(review).assignments).toMatchObject([{ dueAt: null, isDone: false }]);
});
