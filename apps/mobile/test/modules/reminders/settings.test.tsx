import { buildAssignment, buildCourse } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

const course = buildCourse();
const homework = buildAssignment({ courseId: course.id, dueAt: "2026-10-09T21:00:00Z" });

async function chooseHomeworkLeadTime(label: string) {
  const app = await renderApp({
    url: "/settings/reminders",
    rows: { courses: [course], assignments: [homework] },
  });
  await app.user.press(screen.getByRole("button", { name: /^Homework/ }));
  await app.user.press(screen.getByRole("radio", { name: label }));
  await advanceTime();
  return app;
}

test("a new lead time is saved for that kind only", async () => {
  const { api } = await chooseHomeworkLeadTime("6 hours before");

  expect(api.account.planner.user.reminderLeadHours).toEqual({
    homework: 6,
    quiz: 48,
    exam: 72,
    other: 24,
  });
});

test("a new lead time moves the scheduled reminder", async () => {
  const { device } = await chooseHomeworkLeadTime("6 hours before");

  const reminder = device.pushScheduler.scheduledById.get(homework.id);
  expect(reminder?.at).toBe(Date.parse("2026-10-09T15:00:00Z"));
});
