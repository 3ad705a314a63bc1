import { createFakeApi, type FakeApi } from "@test/fakeApi/createFakeApi";
import { HttpError } from "@test/fakeApi/FakeServer";
import { buildAssignment, buildCourse, NOW } from "@test/support/builders";

import { buildCreate, buildDelete, buildStatusChange, buildUpdate } from "@/sync/mutationBuilders";

import { launchOfflineSession, launchSession } from "./launchSession";

const course = buildCourse({ name: "Calculus II" });
const assignment = buildAssignment({ courseId: course.id });
let api: FakeApi;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  api = createFakeApi({ rows: { courses: [course], assignments: [assignment] } });
});

describe("two offline devices that each create Biology 101", () => {
  async function createCourseOffline(title: string) {
    const phone = await launchOfflineSession(api);
    const create = buildCreate("courses", { name: "Biology 101", color: course.color });
    const courseId = create.rowId;
    await phone.mutate(create, buildCreate("assignments", { courseId, title, kind: "homework" }));
    return {
      ...phone,
      getCourse: () => phone.getPlanner().courses.find(({ id }) => id === courseId)!,
    };
  }

  /** Returns the device that reconnects second. */
  async function reconnectBoth() {
    const [first, second] = [
      await createCourseOffline("Lab 1"),
      await createCourseOffline("Lab 2"),
    ];
    await first.setOnline(true);
    await second.setOnline(true);
    return second;
  }

  test("the second course is rejected, and its assignment waits", async () => {
    const phone = await reconnectBoth();

    expect(phone.listStatuses()).toEqual(["rejected", "pending"]);
    expect(phone.getPlanner().assignments.map(({ title }) => title)).toContain("Lab 2");
  });

  test("an unrelated change is still sent", async () => {
    const phone = await reconnectBoth();

    await phone.mutate(buildStatusChange(assignment.id, "done"));

    expect(api.account.planner.assignments[0]).toMatchObject({ status: "done" });
  });

  test("renaming the second course saves it with its assignment", async () => {
    const phone = await reconnectBoth();
    const { id } = phone.getCourse();

    await phone.mutate(buildUpdate("courses", phone.getCourse(), { name: "Biology lab" }));

    expect(api.account.planner.courses.at(-1)).toMatchObject({ id, name: "Biology lab" });
    expect(api.account.planner.assignments.slice(1)).toMatchObject([
      { title: "Lab 1" },
      { title: "Lab 2", courseId: id },
    ]);
    expect(phone.listStatuses()).toEqual([]);
  });

  test("deleting the second course empties the queue", async () => {
    const phone = await reconnectBoth();

    await phone.mutate(buildDelete("courses", phone.getCourse().id));

    expect(phone.listStatuses()).toEqual([]);
    expect(phone.getPlanner()).toEqual(api.account.planner);
  });

  test("an assignment moved out of the second course survives that course's deletion", async () => {
    const phone = await reconnectBoth();
    const secondLab = phone.getPlanner().assignments.at(-1)!;
    await phone.setOnline(false);
    await phone.mutate(buildStatusChange(secondLab.id, "done"));
    await phone.mutate(buildUpdate("assignments", secondLab, { courseId: course.id }));
    await phone.mutate(buildDelete("courses", phone.getCourse().id));

    await phone.setOnline(true);

    expect(api.account.planner.assignments.at(-1)).toMatchObject({
      title: "Lab 2",
      courseId: course.id,
      status: "done",
    });
  });

  test("an assignment moved into the second course survives the first course's deletion", async () => {
    const phone = await reconnectBoth();
    const firstLab = api.account.planner.assignments.at(-1)!;
    const courseId = phone.getCourse().id;
    await phone.mutate(buildUpdate("assignments", firstLab, { courseId }));
    await phone.mutate(buildDelete("courses", firstLab.courseId));

    await phone.mutate(buildUpdate("courses", phone.getCourse(), { name: "Biology lab" }));

    expect(api.account.planner).toMatchObject({
      courses: [course, { id: courseId }],
      assignments: [assignment, { title: "Lab 1", courseId }, { title: "Lab 2", courseId }],
    });
  });
});

test("reopening a task supersedes its rejected completion", async () => {
  const phone = await launchSession(api);
  api.failNextRequest("POST /assignments/{id}/complete", new HttpError(422, "validation_failed"));
  await phone.mutate(buildStatusChange(assignment.id, "done"));

  await phone.mutate(buildStatusChange(assignment.id, "open"));

  expect(phone.getPlanner().assignments).toMatchObject([{ status: "open" }]);
});

test("deleting a rejected module keeps the assignment that was created in it", async () => {
  const phone = await launchSession(api);
  const courseId = course.id;
  const create = buildCreate("modules", { courseId, position: 0, title: "Series" });
  const moduleId = create.rowId;
  api.failNextRequest("POST /modules", new HttpError(422, "validation_failed"));
  await phone.mutate(
    create,
    buildCreate("assignments", { courseId, moduleId, title: "Lab", kind: "other" }),
  );

  await phone.mutate(buildDelete("modules", moduleId));

  expect(api.account.planner.assignments.at(-1)).toMatchObject({ title: "Lab", moduleId: null });
});
