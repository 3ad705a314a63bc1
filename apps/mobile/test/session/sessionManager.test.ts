import { createFakeApi, type FakeApi } from "@test/fakeApi/createFakeApi";
import { buildAssignment, buildCourse, buildPlanner, NOW } from "@test/support/builders";
import { launchSession, settleRequests } from "@test/sync/launchSession";
import { Image } from "expo-image";

import { pullChanges } from "@/api/generated";
import { buildUpdate } from "@/sync/mutationBuilders";

const UPDATE_ROUTE = "PATCH /assignments/{id}";
const course = buildCourse();
const assignment = buildAssignment({ courseId: course.id });
const notesUpdate = buildUpdate("assignments", assignment, { notes: "Private" });
let api: FakeApi;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  api = createFakeApi({ rows: { courses: [course], assignments: [assignment] } });
});

async function revokeTokenWithQueuedChange(code?: "account_deleted") {
  const phone = await launchSession(api);
  await phone.device.pushScheduler.schedule(assignment.id, Date.now(), "Title", "Body");
  await phone.setOnline(false);
  await phone.mutate(notesUpdate);
  api.revokeTokens(code);
  await phone.setOnline(true);
  return phone;
}

describe("a token that expires with a change queued", () => {
  test("ends the session", async () => {
    const { manager } = await revokeTokenWithQueuedChange();

    expect(manager.state.getState()).toEqual({ session: null, endReason: "expired" });
  });

  test("the change is sent when the same student signs in again", async () => {
    const { device } = await revokeTokenWithQueuedChange();

    await launchSession(api, { device });

    expect(api.account.planner.assignments).toMatchObject([{ notes: "Private" }]);
  });

  test("a different student sees none of the data, even before the first pull", async () => {
    const { device } = await revokeTokenWithQueuedChange();
    const account = api.addAccount(buildPlanner());
    device.network.setOnline(false);

    const phone = await launchSession(api, { device, account });

    expect(phone.getPlanner()).toEqual(account.planner);
  });

  test("a different student does not send the change", async () => {
    const { device } = await revokeTokenWithQueuedChange();
    const requestCount = api.listRequests(UPDATE_ROUTE).length;

    await launchSession(api, { device, account: api.addAccount(buildPlanner()) });

    expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(requestCount);
  });
});

test("a 401 for a deleted account removes its data and reminders", async () => {
  const { device } = await revokeTokenWithQueuedChange("account_deleted");

  expect(device.storage.getAllKeys()).toEqual(["format-version"]);
  expect(await device.pushScheduler.listScheduled()).toEqual([]);
});

test("a WebSocket closed as unauthorized ends the session with the reason", async () => {
  const { manager, device } = await launchSession(api);
  api.revokeTokens("account_deleted");

  device.network.disconnectSockets();
  await jest.advanceTimersByTimeAsync(1000);

  expect(manager.state.getState().endReason).toBe("account_deleted");
});

test("a 401 to an earlier session does not end the current one", async () => {
  const { manager, session } = await revokeTokenWithQueuedChange();
  manager.startSession({ token: api.issueToken(api.account), user: api.account.planner.user });

  await expect(pullChanges({ client: session.client })).rejects.toMatchObject({ status: 401 });

  expect(manager.state.getState().session).not.toBeNull();
});

describe("signing out", () => {
  test("revokes the token", async () => {
    const { manager } = await launchSession(api);

    manager.signOut();
    await settleRequests();

    const { token } = api.requests[0]!;
    expect(api.listRequests("POST /auth/sign-out")).toMatchObject([{ token }]);
  });

  test("removes the account's data and keeps the device's, also offline", async () => {
    const { manager, device, session, setOnline } = await launchSession(api);
    device.storage.set("appearance", "dark");
    session.storage.write("draft", "Private");
    await setOnline(false);

    manager.signOut();

    expect(device.storage.getAllKeys()).toEqual(["format-version", "appearance"]);
  });

  test("clears the query and image caches", async () => {
    const { manager, session } = await launchSession(api);
    session.queryClient.setQueryData(["conversations"], []);

    manager.signOut();

    expect(session.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test("stores nothing from a pull that was in flight", async () => {
    const { manager, device } = await launchSession(api);
    api.delayNextRequest("GET /sync", 1000);
    api.account.saveRows({ courses: [buildCourse()] });
    await settleRequests();

    manager.signOut();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.storage.getAllKeys()).toEqual(["format-version"]);
  });
});
