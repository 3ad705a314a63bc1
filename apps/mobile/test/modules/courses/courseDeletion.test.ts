import { describeCourseDeletion } from "@/modules/courses/model/courseDeletion";

const NO_ITEMS = { assignments: 0, sessions: 0, modules: 0, resources: 0, events: 0 };

test.each([
  [{}, "This can't be undone."],
  [{ resources: 1 }, "Its 1 resource will go too. This can't be undone."],
  [
    { assignments: 5, sessions: 1, events: 2 },
    "Its 5 assignments, 1 class time and 2 events will go too. This can't be undone.",
  ],
])("the confirmation for %j counts what is deleted", (counts, expectedMessage) => {
  expect(describeCourseDeletion({ ...NO_ITEMS, ...counts })).toBe(expectedMessage);
});
