import { buildCourse } from "@test/support/builders";
import { buildExtractedCourse } from "@test/support/importBuilders";

import { createReview } from "./createReview";

test.each([
  { name: "data structures", code: null },
  { name: "Algorithms", code: "cs-160" },
  { name: "CS160", code: null },
])("a current course with %j is proposed as the target", (fields) => {
  const course = buildCourse(fields);

  expect(createReview({}, { currentCourses: [buildCourse(), course] }).target).toBe(course);
});

test("two courses without a code do not match", () => {
  const currentCourses = [buildCourse({ code: null })];

  const review = createReview({ course: buildExtractedCourse({ code: null }) }, { currentCourses });

  expect(review.target).toBeUndefined();
});

test("the course chosen before the upload takes precedence over a match", () => {
  const chosenCourse = buildCourse();
  const currentCourses = [buildCourse({ name: "Data Structures" }), chosenCourse];

  expect(createReview({}, { currentCourses, courseId: chosenCourse.id }).target).toBe(chosenCourse);
});

test("a match with a past course proposes the name plus the term", () => {
  const { draft } = createReview({}, { pastCourses: [buildCourse({ name: "Data Structures" })] });

  expect(draft).toMatchObject({
    targetCourseId: null,
    course: { name: "Data Structures (Fall 2026)" },
  });
});

test("a course without a name is named after its code", () => {
  const { draft } = createReview({ course: buildExtractedCourse({ name: null }) });

  expect(draft.course.name).toBe("CS 160");
});
