import { createFakeApi, type FakeApi } from "@test/fakeApi/createFakeApi";
import { buildCourse, NOW } from "@test/support/builders";

import { SUBMIT_TIMEOUT_MS, submitMutations } from "@/sync/engine/submitMutations";
import { buildCreate, buildUpdate } from "@/sync/mutationBuilders";

import { launchSession, settleRequests } from "./launchSession";

const biology = buildCourse({ name: "Biology 101" });
const chemistry = buildCourse({ name: "Chemistry" });
let api: FakeApi;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  api = createFakeApi({ rows: { courses: [biology, chemistry] } });
});

function buildCourseWithModule(name: string) {
  const course = buildCreate("courses", { name, color: biology.color });
  return [course, buildCreate("modules", { courseId: course.rowId, position: 0, title: "Cells" })];
}

test("an accepted submission resolves without a rejection", async () => {
  const { engine } = await launchSession(api);

  const rejection = await submitMutations(engine, buildCourseWithModule("Ecology"));

  expect(rejection).toBeUndefined();
  expect(api.account.planner.courses).toHaveLength(3);
});

test("a prompt rejection is returned with its field", async () => {
  const { engine } = await launchSession(api);

  const rejection = await submitMutations(engine, buildCourseWithModule(biology.name));

  expect(rejection).toMatchObject({ code: "course_name_taken", fieldErrors: [{ field: "name" }] });
});

test("a prompt rejection rolls back the submission's other mutations before they are sent", async () => {
  const phone = await launchSession(api);

  await submitMutations(phone.engine, [
    buildUpdate("courses", chemistry, { name: biology.name }),
    buildCreate("modules", { courseId: chemistry.id, position: 0, title: "Acids" }),
  ]);
  await settleRequests();

  expect(api.listRequests("POST /modules")).toEqual([]);
  expect(phone.getPlanner()).toMatchObject({ courses: [biology, chemistry], modules: [] });
});

test("offline, a submission resolves at once and stays queued", async () => {
  const phone = await launchSession(api);
  await phone.setOnline(false);

  await submitMutations(phone.engine, buildCourseWithModule("Ecology"));

  expect(phone.listStatuses()).toEqual(["pending", "pending"]);
});

test("a rejection after the timeout stays in the queue", async () => {
  const phone = await launchSession(api);
  api.delayNextRequest("POST /courses", 2 * SUBMIT_TIMEOUT_MS);

  const submission = submitMutations(phone.engine, buildCourseWithModule(biology.name));
  await jest.advanceTimersByTimeAsync(2 * SUBMIT_TIMEOUT_MS);

  expect(await submission).toBeUndefined();
  expect(phone.listStatuses()).toEqual(["rejected", "pending"]);
});

test("a rejected course keeps its items when its new name is rejected too", async () => {
  const phone = await launchSession(api);
  await phone.mutate(...buildCourseWithModule(biology.name));
  const rename = buildUpdate("courses", phone.getPlanner().courses[2]!, { name: chemistry.name });

  const rejection = await submitMutations(phone.engine, [rename]);

  expect(rejection?.code).toBe("course_name_taken");
  expect(phone.listStatuses()).toEqual(["rejected", "pending"]);
});

test("a rename submitted while the course's create is in flight does not roll back the course", async () => {
  const phone = await launchSession(api);
  api.delayNextRequest("POST /courses", SUBMIT_TIMEOUT_MS / 2);
  await phone.mutate(...buildCourseWithModule(biology.name));
  const rename = buildUpdate("courses", phone.getPlanner().courses[2]!, { name: chemistry.name });

  void submitMutations(phone.engine, [rename]);
  await jest.advanceTimersByTimeAsync(SUBMIT_TIMEOUT_MS);

  expect(phone.listStatuses()).toEqual(["rejected", "pending"]);
});
