import { FakePushScheduler } from "@dev/FakePushScheduler";
import { buildAssignment, buildCourse } from "@test/support/builders";
import { renderApp } from "@test/support/renderApp";
import { advanceTime, returnToForeground, runAndSettle } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import type { Assignment } from "@/api/generated";
import { HOUR_MS } from "@/lib/time";

const course = buildCourse();
const homework = buildAssignment({ courseId: course.id, dueAt: "2026-10-09T21:00:00Z" });
const DETAIL_URL = `/assignment/${homework.id}`;
let pushScheduler: FakePushScheduler;

beforeEach(() => {
  pushScheduler = new FakePushScheduler("granted");
});

function renderWithAssignments(assignments: Assignment[], url = "/profile") {
  return renderApp({ url, rows: { courses: [course], assignments }, services: { pushScheduler } });
}

function listReminderTimes() {
  return [...pushScheduler.scheduledById.values()].map(({ at }) => new Date(at).toISOString());
}

describe("a change on another device", () => {
  test("new homework is scheduled after the pull", async () => {
    const { api } = await renderWithAssignments([]);

    await runAndSettle(() => api.account.saveRows({ assignments: [homework] }));

    expect(listReminderTimes()).toEqual(["2026-10-08T21:00:00.000Z"]);
  });

  test.each<[Partial<Assignment>, string[]]>([
    [{ dueAt: "2026-10-16T21:00:00Z" }, ["2026-10-15T21:00:00.000Z"]],
    [{ kind: "quiz" }, ["2026-10-07T21:00:00.000Z"]],
    [{ status: "done" }, []],
  ])("%j changes the reminders to %j", async (changes, expectedTimes) => {
    const { api } = await renderWithAssignments([homework]);

    await runAndSettle(() => api.account.saveRows({ assignments: [{ ...homework, ...changes }] }));

    expect(listReminderTimes()).toEqual(expectedTimes);
  });

  test.each([
    ["assignments", homework.id],
    ["courses", course.id],
  ] as const)("a deletion in %s cancels the reminder", async (type, rowId) => {
    const { api } = await renderWithAssignments([homework]);

    await runAndSettle(() => api.account.deleteRow(type, rowId));

    expect(pushScheduler.calls.at(-1)).toEqual({ method: "cancel", id: homework.id });
  });

  test("an edit of the notes does not schedule the reminder again", async () => {
    const { api } = await renderWithAssignments([homework]);

    await runAndSettle(() => api.account.saveRows({ assignments: [{ ...homework, notes: "Q1" }] }));

    expect(pushScheduler.calls).toEqual([{ method: "schedule", id: homework.id }]);
  });
});

test("Mark done cancels the reminder, also offline", async () => {
  const { user, setOnline } = await renderWithAssignments([homework], DETAIL_URL);
  await setOnline(false);

  await user.press(screen.getByRole("button", { name: "Mark done" }));
  await advanceTime();

  expect(pushScheduler.calls.at(-1)).toEqual({ method: "cancel", id: homework.id });
});

test("Reopen restores the reminder", async () => {
  const { user } = await renderWithAssignments([{ ...homework, status: "done" }], DETAIL_URL);

  await user.press(screen.getByRole("button", { name: "Reopen" }));
  await advanceTime();

  expect(listReminderTimes()).toEqual(["2026-10-08T21:00:00.000Z"]);
});

test("a launch schedules a listed reminder again, because its alarm may be cancelled", async () => {
  const { api, device, closeApp } = await renderWithAssignments([homework]);
  closeApp();

  await renderApp({ api, device, services: { pushScheduler } });

  const expectedCall = { method: "schedule", id: homework.id };
  expect(pushScheduler.calls).toEqual([expectedCall, expectedCall]);
});

test("signing out cancels all reminders", async () => {
  const { user } = await renderWithAssignments([homework]);

  await user.press(screen.getByRole("button", { name: "Sign out" }));
  await advanceTime();

  expect(listReminderTimes()).toEqual([]);
});

describe("200 assignments", () => {
  const firstDueMs = Date.parse("2026-10-07T15:00:00Z");
  const assignments = Array.from({ length: 200 }, (_, index) =>
    buildAssignment({
      courseId: course.id,
      dueAt: new Date(firstDueMs + index * HOUR_MS).toISOString(),
    }),
  );
  const ids = assignments.map(({ id }) => id);

  test("the nearest 60 are scheduled", async () => {
    await renderWithAssignments([...assignments].reverse());

    expect([...pushScheduler.scheduledById.keys()]).toEqual(ids.slice(0, 60));
  });

  test.each([
    [200, [ids[59]]],
    [60, []],
  ])(
    "of the first %i, the last one scheduled asks to open the app only if more remain",
    async (count, expectedIds) => {
      await renderWithAssignments(assignments.slice(0, count));

      const reminders = [...pushScheduler.scheduledById.values()];
      const notices = reminders.filter(({ body }) => body.includes("Open Sundue"));
      expect(notices.map(({ id }) => id)).toEqual(expectedIds);
    },
  );

  test("after the first has fired, foregrounding schedules the 61st", async () => {
    await renderWithAssignments(assignments);
    jest.setSystemTime(new Date("2026-10-06T15:30:00Z"));

    await returnToForeground();

    expect([...pushScheduler.scheduledById.keys()]).toEqual(ids.slice(1, 61));
  });
});

test("a previous account's reminders are cancelled at sign-in", async () => {
  await pushScheduler.schedule(homework.id, Date.parse("2026-10-08T21:00:00Z"), "Private", "");

  await renderWithAssignments([]);

  expect(listReminderTimes()).toEqual([]);
});

describe("a tapped reminder", () => {
  test("opens its assignment", async () => {
    const { getPathname } = await renderWithAssignments([homework]);

    await runAndSettle(() => pushScheduler.taps.emit(homework.id));

    expect(getPathname()).toBe(DETAIL_URL);
  });

  test("opens its assignment from a cold start", async () => {
    pushScheduler.launchTapId = homework.id;

    const { getPathname } = await renderWithAssignments([homework], "/");

    expect(getPathname()).toBe(DETAIL_URL);
  });
});

describe("the push token", () => {
  test("is stored on the server", async () => {
    const { api } = await renderWithAssignments([homework]);

    expect(api.listRequests("PUT /me/push-token")).toMatchObject([
      { body: { pushToken: pushScheduler.pushToken } },
    ]);
  });

  test("is not needed for local reminders", async () => {
    pushScheduler.pushToken = null;

    await renderWithAssignments([homework]);

    expect(listReminderTimes()).toHaveLength(1);
  });
});
