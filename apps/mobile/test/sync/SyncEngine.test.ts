import { createFakeApi, type FakeApi } from "@test/fakeApi/createFakeApi";
import { ConnectionLostError, HttpError } from "@test/fakeApi/FakeServer";
import { buildAssignment, buildCourse, buildSyncResponse, NOW } from "@test/support/builders";

import { MAX_SERVER_ERROR_COUNT } from "@/sync/engine/deliverEntry";
import { MAX_RETRY_DELAY_MS } from "@/sync/engine/RetryTimer";
import { buildCreate, buildStatusChange, buildUpdate } from "@/sync/mutationBuilders";

import { launchSession, settleRequests } from "./launchSession";

const UPDATE_ROUTE = "PATCH /assignments/{id}";
const course = buildCourse();
const assignment = buildAssignment({ courseId: course.id });
const titleUpdate = buildUpdate("assignments", assignment, { title: "Problem set 5" });
let api: FakeApi;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  api = createFakeApi({ rows: { courses: [course], assignments: [assignment] } });
});

function failUpdates(failureCount: number, error: HttpError | ConnectionLostError) {
  for (let index = 0; index < failureCount; index++) {
    api.failNextRequest(UPDATE_ROUTE, error);
  }
}

describe("sending", () => {
  test("an update carries only the changed fields and the time of the edit", async () => {
    const phone = await launchSession(api);

    await phone.mutate(buildUpdate("assignments", assignment, { kind: "homework", notes: "Q1" }));

    expect(api.listRequests(UPDATE_ROUTE)[0]?.body).toEqual({
      notes: "Q1",
      updatedAt: "2026-10-06T14:00:00.000Z",
    });
  });

  test("an update without changes sends no request", async () => {
    const phone = await launchSession(api);
    const requestCount = api.requests.length;

    await phone.mutate(
      buildUpdate("assignments", assignment, { dueAt: "2026-10-09T21:00:00.000Z" }),
    );

    expect(api.requests).toHaveLength(requestCount);
  });

  test("with a slow clock, an edit is dated 1 ms after the version that it replaces", async () => {
    api.account.saveRows({ assignments: [{ ...assignment, updatedAt: "2026-10-06T18:00:00Z" }] });
    const phone = await launchSession(api);

    await phone.mutate(titleUpdate);

    expect(api.listRequests(UPDATE_ROUTE)).toMatchObject([
      { body: { updatedAt: "2026-10-06T18:00:00.001Z" } },
    ]);
  });

  test("a mutation waits for the response to the previous one", async () => {
    const phone = await launchSession(api);
    api.delayNextRequest(UPDATE_ROUTE, 5000);

    await phone.mutate(titleUpdate);
    await phone.mutate(buildStatusChange(assignment.id, "done"));

    expect(api.requests.at(-1)?.route).toBe(UPDATE_ROUTE);
  });

  test("a write is followed by exactly one pull", async () => {
    const phone = await launchSession(api);
    const requestCount = api.requests.length;

    await phone.mutate(titleUpdate);

    const routes = api.requests.slice(requestCount).map(({ route }) => route);
    expect(routes).toEqual([UPDATE_ROUTE, "GET /sync"]);
  });

  test("an acknowledged mutation stays applied until it is pulled", async () => {
    const phone = await launchSession(api);
    api.delayNextRequest("GET /sync", 5000);

    await phone.mutate(titleUpdate);

    expect(phone.listStatuses()).toEqual(["acknowledged"]);
    expect(phone.getPlanner().assignments).toMatchObject([{ title: "Problem set 5" }]);
  });
});

describe("failures", () => {
  test.each([
    ["a lost connection", new ConnectionLostError()],
    ["429", new HttpError(429, "rate_limited")],
    ["502", new HttpError(502, "internal_error")],
    ["503", new HttpError(503, "service_unavailable")],
    ["504", new HttpError(504, "internal_error")],
  ])("%s is retried without limit", async (_, error) => {
    const phone = await launchSession(api);
    failUpdates(12, error);

    await phone.mutate(titleUpdate);
    await jest.advanceTimersByTimeAsync(12 * MAX_RETRY_DELAY_MS);

    expect(api.account.planner.assignments).toMatchObject([{ title: "Problem set 5" }]);
  });

  test("the retry delay grows", async () => {
    const phone = await launchSession(api);
    failUpdates(30, new HttpError(503, "service_unavailable"));

    await phone.mutate(titleUpdate);
    await jest.advanceTimersByTimeAsync(15_000);

    // The four delays take 7.5 to 15 s in total, and the fifth at least 8 s.
    expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(5);
  });

  test("a new write does not bypass the backoff", async () => {
    const phone = await launchSession(api);
    failUpdates(1, new HttpError(429, "rate_limited"));
    await phone.mutate(titleUpdate);

    await phone.mutate(buildStatusChange(assignment.id, "done"));

    expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(1);
  });

  test.each([
    [MAX_SERVER_ERROR_COUNT - 1, []],
    [MAX_SERVER_ERROR_COUNT, ["rejected"]],
  ])("%i responses with status 500 leave the queue as %j", async (count, expectedStatuses) => {
    const phone = await launchSession(api);
    failUpdates(count, new HttpError(500, "internal_error"));

    await phone.mutate(titleUpdate);
    await jest.advanceTimersByTimeAsync(10 * MAX_RETRY_DELAY_MS);

    expect(phone.listStatuses()).toEqual(expectedStatuses);
  });

  test("a course renamed before its first name is rejected is saved under the new name", async () => {
    const phone = await launchSession(api);
    await phone.setOnline(false);
    await phone.mutate(buildCreate("courses", { name: course.name, color: course.color }));
    await phone.mutate(buildUpdate("courses", phone.getPlanner().courses[1]!, { name: "Ecology" }));

    await phone.setOnline(true);

    expect(api.account.planner.courses).toMatchObject([{ name: course.name }, { name: "Ecology" }]);
  });
});

describe("pulling", () => {
  test("a response that fails validation leaves the snapshot unchanged", async () => {
    const phone = await launchSession(api);
    api.interceptNextRequest("GET /sync", () => ({ cursor: 9, courses: "none" }));

    const hasSucceeded = await phone.engine.synchronize();

    expect(hasSucceeded).toBe(false);
    expect(phone.getPlanner()).toEqual(api.account.planner);
  });

  test("a full snapshot replaces all rows", async () => {
    const phone = await launchSession(api);
    const restored = buildSyncResponse({ cursor: 0, isFullSnapshot: true, courses: [course] });
    api.interceptNextRequest("GET /sync", () => restored);

    await phone.engine.synchronize();

    expect(phone.getPlanner()).toMatchObject({ courses: [course], assignments: [] });
  });

  test("a change made while the WebSocket was closed is pulled when it reopens", async () => {
    const phone = await launchSession(api);
    phone.device.network.disconnectSockets();
    api.account.deleteRow("assignments", assignment.id);

    await jest.advanceTimersByTimeAsync(1000);

    expect(phone.getPlanner().assignments).toEqual([]);
  });

  test("a stopped engine sends no request", async () => {
    const phone = await launchSession(api);
    const requestCount = api.requests.length;

    phone.engine.stop();
    api.account.deleteRow("assignments", assignment.id);
    await settleRequests();

    expect(api.requests).toHaveLength(requestCount);
  });
});
