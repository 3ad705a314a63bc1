import { buildAssignment, buildCourse } from "@test/support/builders";

import { buildSearchIndex, findMatches } from "@/modules/courses/model/search";

const biology = buildCourse({ name: "Biology", code: "BIO 101", instructor: "Dr. Núñez" });
const economics = buildCourse({ name: "Économie", code: "ECON201", instructor: null });
const index = buildSearchIndex(
  [biology, economics],
  [
    buildAssignment({ courseId: biology.id, title: "Quiz 1", kind: "quiz" }),
    buildAssignment({ courseId: biology.id, title: "Mendel’s laws", kind: "quiz" }),
    buildAssignment({ courseId: economics.id, title: "Quiz 2 (C++)", kind: "quiz" }),
  ],
);

test.each([
  [" BIOL ", biology],
  ["bio101", biology],
  ["nunez", biology],
  ["economie", economics],
  ["econ 201", economics],
])("%j finds its course", (query, expectedCourse) => {
  expect(findMatches(index.courses, query)).toEqual([expectedCourse]);
});

test.each([
  ["bio quiz", ["Mendel’s laws", "Quiz 1"]],
  ["econ 201 quiz", ["Quiz 2 (C++)"]],
  ["quiz 1", ["Quiz 1"]],
  ["mendel's", ["Mendel’s laws"]],
  ["(c++", ["Quiz 2 (C++)"]],
  ["essay", []],
])("%j finds the assignments %j", (query, expectedTitles) => {
  expect(findMatches(index.assignments, query).map(({ title }) => title)).toEqual(expectedTitles);
});
