import type { FakeApi } from "@test/fakeApi/createFakeApi";
import { createTestDevice } from "@test/support/createTestDevice";

import { createSessionManager } from "@/session/createSessionManager";
import type { Mutation } from "@/sync/model/mutation";

export function settleRequests(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Runs the session and sync layers without screens. Signs in unless `device` has a session. */
export async function launchSession(
  api: FakeApi,
  { device = createTestDevice(api), account = api.account } = {},
) {
  const manager = createSessionManager(device);
  if (!manager.state.getState().session) {
    manager.startSession({ token: api.issueToken(account), user: account.planner.user });
  }
  const session = manager.state.getState().session!;
  const engine = session.syncEngine;
  engine.start();
  await settleRequests();

  return {
    device,
    manager,
    session,
    engine,
    getPlanner: () => engine.getState().planner,
    listStatuses: () => engine.getState().queue.map(({ delivery }) => delivery.status),
    mutate: (...mutations: Mutation[]) => {
      engine.enqueueMutations(mutations);
      return settleRequests();
    },
    setOnline: (isOnline: boolean) => {
      device.network.setOnline(isOnline);
      return settleRequests();
    },
  };
}

/** Pulls the account's data, then disconnects. */
export async function launchOfflineSession(api: FakeApi) {
  const phone = await launchSession(api);
  await phone.setOnline(false);
  return phone;
}
