import { buildSunsetEntry } from "@test/support/builders";

import type * as api from "@/api/generated";

import type { FakeAccount } from "./FakeAccount";
import type { FakeServer } from "./FakeServer";
import { getStoredRow } from "./plannerRoutes";

type Award = Pick<api.SunsetEntry, "reason" | "amount"> & { threshold?: number };

export interface RewardScript {
  /** The ledger entries that each completion writes. The fake computes no award. */
  completionAwards: Award[];
}

export function addRewardRoutes(server: FakeServer): RewardScript {
  const script: RewardScript = { completionAwards: [{ reason: "task_done", amount: 10 }] };

  server.addRoute<api.CompleteAssignmentData, api.Assignment>(
    "POST /assignments/{id}/complete",
    ({ path, body: { updatedAt, completedAt } }, account) => {
      const taskAwards = script.completionAwards.filter(({ threshold }) => !threshold);
      const completed: api.Assignment = {
        ...getStoredRow(account, "assignments", path.id!),
        status: "done",
        completedAt: completedAt ?? updatedAt,
        sunsetsAwarded: sumAmounts(taskAwards),
        updatedAt,
      };
      return saveAssignment(account, completed, script.completionAwards);
    },
  );

  server.addRoute<api.ReopenAssignmentData, api.Assignment>(
    "POST /assignments/{id}/reopen",
    ({ path, body: { updatedAt } }, account) => {
      const stored = getStoredRow(account, "assignments", path.id!);
      return saveAssignment(
        account,
        { ...stored, status: "open", completedAt: null, sunsetsAwarded: 0, updatedAt },
        [{ reason: "reopen", amount: -stored.sunsetsAwarded }],
      );
    },
  );
  return script;
}

function saveAssignment(account: FakeAccount, assignment: api.Assignment, awards: Award[]) {
  const { user } = account.planner;
  const { id: refId, title, updatedAt: createdAt } = assignment;
  account.saveRows({
    assignments: [assignment],
    sunsetEntries: awards.map((award) => buildSunsetEntry({ ...award, refId, title, createdAt })),
    user: { ...user, sunsetBalance: user.sunsetBalance + sumAmounts(awards) },
  });
  return assignment;
}

function sumAmounts(awards: Award[]): number {
  return awards.reduce((sum, { amount }) => sum + amount, 0);
}
