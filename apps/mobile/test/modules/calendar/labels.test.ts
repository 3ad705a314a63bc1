import { abbreviateTitle } from "@/modules/calendar/model/labels";

test.each([
  ["Problem set 4", "homework", "Set 4"],
  ["Quiz 2: Elasticity", "quiz", "Quiz 2"],
  ["Primary source essay", "project", "Essay"],
  ["Homework 12", "homework", "HW 12"],
  ["Midterm 1", "exam", "Exam 1"],
  ["(Optional) reading", "other", "Task"],
] as const)("the marker of %p (%s) reads %p", (title, kind, expected) => {
  expect(abbreviateTitle({ title, kind })).toBe(expected);
});
