import { buildPlanner, buildUser } from "@test/support/builders";

import type { User } from "@/api/generated";
import type { Planner } from "@/sync/model/planner";

import { addAccountRoutes } from "./accountRoutes";
import { FakeServer } from "./FakeServer";
import { addImportRoutes } from "./importRoutes";
import { addPlannerRoutes } from "./plannerRoutes";
import { addRewardRoutes } from "./rewardRoutes";
import { addSessionRoutes } from "./sessionRoutes";
import { addTutorRoutes } from "./tutorRoutes";

export type FakeApi = ReturnType<typeof createFakeApi>;

export interface FakeApiOptions {
  rows?: Partial<Omit<Planner, "user">>;
  profile?: Partial<User>;
}

/** Returns an in-memory API with one account, and each feature's script for its responses. */
export function createFakeApi({ rows, profile }: FakeApiOptions = {}) {
  const server = new FakeServer();
  addSessionRoutes(server);
  addPlannerRoutes(server);

  return Object.assign(server, {
    account: server.addAccount(buildPlanner({ ...rows, user: buildUser(profile) })),
    auth: addAccountRoutes(server),
    rewards: addRewardRoutes(server),
    imports: addImportRoutes(server),
    tutor: addTutorRoutes(server),
  });
}
