import { createFakeApi, type FakeApi } from "@test/fakeApi/createFakeApi";
import { buildAssignment, buildClassSession, buildCourse, NOW } from "@test/support/builders";

import {
  buildCreate,
  buildDelete,
  buildLeadHoursChange,
  buildSkippedDateChange,
  buildStatusChange,
  buildUpdate,
} from "@/sync/mutationBuilders";

import { launchOfflineSession, launchSession } from "./launchSession";

const course = buildCourse({ name: "Calculus II" });
const assignment = buildAssignment({ courseId: course.id });
let api: FakeApi;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  api = createFakeApi({ rows: { courses: [course], assignments: [assignment] } });
});

describe("an offline edit followed by an offline restart", () => {
  async function editAndRestart() {
    const phone = await launchOfflineSession(api);
    await phone.mutate(buildUpdate("assignments", assignment, { title: "Problem set 5" }));
    phone.engine.stop();
    return launchSession(api, { device: phone.device });
  }

  test("is still shown", async () => {
    const phone = await editAndRestart();

    expect(phone.getPlanner().assignments).toMatchObject([{ title: "Problem set 5" }]);
  });

  test("is sent once after reconnecting", async () => {
    const phone = await editAndRestart();

    await phone.setOnline(true);

    expect(api.listRequests("PATCH /assignments/{id}")).toHaveLength(1);
    expect(api.account.planner.assignments).toMatchObject([{ title: "Problem set 5" }]);
  });
});

test("a create whose response is lost is retried with the same id, and gives one row", async () => {
  const phone = await launchSession(api);
  const create = buildCreate("modules", { courseId: course.id, position: 0, title: "Series" });
  api.loseNextResponse("POST /modules");

  await phone.mutate(create);
  await jest.advanceTimersByTimeAsync(1000);

  const expectedRequest = { body: { id: create.rowId } };
  expect(api.listRequests("POST /modules")).toMatchObject([expectedRequest, expectedRequest]);
  expect(api.account.planner.modules).toHaveLength(1);
  expect(phone.getPlanner().modules).toEqual(api.account.planner.modules);
});

test("a write on one device appears on another", async () => {
  const [first, second] = [await launchSession(api), await launchSession(api)];

  await first.mutate(buildStatusChange(assignment.id, "done"));

  expect(second.getPlanner().assignments).toMatchObject([{ status: "done" }]);
});

test("a completion and a later offline edit of the notes both survive", async () => {
  const [first, second] = [await launchSession(api), await launchOfflineSession(api)];
  await first.mutate(buildStatusChange(assignment.id, "done"));
  jest.setSystemTime(new Date("2026-10-06T14:05:00Z"));
  const { title, kind, dueAt } = assignment;
  await second.mutate(
    buildUpdate("assignments", assignment, { title, kind, dueAt, notes: "Q1-9" }),
  );

  await second.setOnline(true);

  for (const phone of [first, second]) {
    expect(phone.getPlanner().assignments).toMatchObject([{ status: "done", notes: "Q1-9" }]);
  }
});

test.each([
  ["older", "newer"],
  ["newer", "older"],
] as const)(
  "the newer title wins when the %s edit arrives before the %s",
  async (first, second) => {
    const phones = {
      older: await launchOfflineSession(api),
      newer: await launchOfflineSession(api),
    };
    await phones.older.mutate(buildUpdate("assignments", assignment, { title: "Older" }));
    jest.setSystemTime(new Date("2026-10-06T14:05:00Z"));
    await phones.newer.mutate(buildUpdate("assignments", assignment, { title: "Newer" }));

    await phones[first].setOnline(true);
    jest.setSystemTime(new Date("2026-10-06T15:00:00Z"));
    await phones[second].setOnline(true);

    for (const phone of Object.values(phones)) {
      expect(phone.getPlanner().assignments).toMatchObject([{ title: "Newer" }]);
    }
  },
);

test("class dates skipped on two devices both stay skipped", async () => {
  const lecture = buildClassSession({ courseId: course.id });
  api.account.saveRows({ sessions: [lecture] });
  const [first, second] = [await launchSession(api), await launchOfflineSession(api)];
  await first.mutate(buildSkippedDateChange(lecture.id, "2026-10-14", true));
  await second.mutate(buildSkippedDateChange(lecture.id, "2026-10-12", true));

  await second.setOnline(true);

  expect(first.getPlanner().sessions[0]?.skippedDates).toEqual(["2026-10-12", "2026-10-14"]);
});

test("lead times of different kinds changed on two devices both survive", async () => {
  const userId = api.account.planner.user.id;
  const [first, second] = [await launchSession(api), await launchOfflineSession(api)];
  await first.mutate(buildLeadHoursChange(userId, { quiz: 6 }));
  await second.mutate(buildLeadHoursChange(userId, { exam: 12 }));

  await second.setOnline(true);

  expect(first.getPlanner().user.reminderLeadHours).toMatchObject({ quiz: 6, exam: 12 });
});

describe("an offline edit of a task whose course was deleted elsewhere", () => {
  const event = { title: "Study group", startAt: NOW, endAt: "2026-10-06T15:00:00Z" };

  async function editAndReconnect() {
    const [first, second] = [await launchSession(api), await launchOfflineSession(api)];
    const onDropped = jest.fn();
    second.engine.droppedEntries.subscribe(onDropped);
    await first.mutate(buildDelete("courses", course.id));
    await second.mutate(buildUpdate("assignments", assignment, { notes: "Q1-9" }));
    await second.mutate(buildCreate("events", event));
    await second.setOnline(true);
    return { phone: second, onDropped };
  }

  test("leaves the course deleted", async () => {
    const { phone } = await editAndReconnect();

    expect(phone.getPlanner()).toMatchObject({ courses: [], assignments: [] });
  });

  test("is reported by name", async () => {
    const { onDropped } = await editAndReconnect();

    expect(onDropped.mock.calls).toMatchObject([[{ rowName: assignment.title }]]);
  });

  test("does not block the queue", async () => {
    const { phone } = await editAndReconnect();

    expect(api.account.planner.events).toMatchObject([event]);
    expect(phone.listStatuses()).toEqual([]);
  });
});

test("a task created in a deleted course is dropped together with its later edits", async () => {
  const phone = await launchOfflineSession(api);
  const create = buildCreate("assignments", { courseId: course.id, title: "Lab", kind: "other" });
  await phone.mutate(create, buildStatusChange(create.rowId, "done"));
  api.account.deleteRow("courses", course.id);

  await phone.setOnline(true);

  expect(phone.listStatuses()).toEqual([]);
  expect(api.listRequests("POST /assignments/{id}/complete")).toEqual([]);
});
