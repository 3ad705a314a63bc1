import { buildCourse } from "@test/support/builders";

import {
  type CourseFormValues,
  createCourseSchema,
  toCourseFormValues,
} from "@/modules/courses/model/courseForm";

function parseCourse(values: Partial<CourseFormValues>) {
  const validValues = toCourseFormValues(buildCourse({ name: "Chemistry" }));
  return createCourseSchema([{ name: "Biology 101" }]).safeParse({ ...validValues, ...values });
}

test("text is trimmed", () => {
  expect(parseCourse({ name: "  Physics \n" }).data?.name).toBe("Physics");
});

test("a blank optional field becomes null", () => {
  expect(parseCourse({ code: "   " }).data?.code).toBeNull();
});

test.each(["日本語 II", "الأحياء", "🧬".repeat(80)])("the name %s is kept as typed", (name) => {
  expect(parseCourse({ name }).data?.name).toBe(name);
});

test.each([
  [{ name: "  " }, "name", "Enter the course's name."],
  [{ name: " biology 101 " }, "name", "You already have a course with this name."],
  [{ name: "x".repeat(81) }, "name", "Use at most 80 characters."],
  [{ code: "x".repeat(41) }, "code", "Use at most 40 characters."],
  [
    { startDate: "2026-09-07", endDate: "2026-09-06" },
    "endDate",
    "The last day can't be before the first day.",
  ],
])("%j is refused on %s", (values, field, message) => {
  expect(parseCourse(values).error?.issues).toMatchObject([{ path: [field], message }]);
});

test("a date order error is reported together with other errors", () => {
  const { error } = parseCourse({ name: "", startDate: "2026-09-07", endDate: "2026-09-06" });

  expect(error?.issues.map(({ path }) => path[0])).toEqual(["name", "endDate"]);
});
