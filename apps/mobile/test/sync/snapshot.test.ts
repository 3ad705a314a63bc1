import {
  buildAssignment,
  buildCourse,
  buildPlanner,
  buildSyncResponse,
} from "@test/support/builders";
import { createMemoryStorage } from "@test/support/createMemoryStorage";

import { createJsonStorage } from "@/services/JsonStorage";
import { MAX_JOURNAL_LENGTH, SyncStorage } from "@/sync/engine/SyncStorage";
import { applyChanges, createEmptySnapshot } from "@/sync/model/snapshot";

const [first, second, third] = [buildAssignment(), buildAssignment(), buildAssignment()];
const planner = buildPlanner({ courses: [buildCourse()], assignments: [first, second, third] });
const { user } = planner;

test("a pull replaces, appends and deletes rows", () => {
  const edited = { ...first, title: "Edited" };
  const added = buildAssignment();
  const changes = buildSyncResponse({
    assignments: [added, edited],
    deletions: [{ type: "assignments", id: second.id }],
  });

  const result = applyChanges({ cursor: 1, planner }, changes);

  expect(result.planner.assignments).toEqual([edited, third, added]);
});

test("a pull keeps the identity of unchanged rows, tables and user", () => {
  const changes = buildSyncResponse({ user: { ...user }, assignments: [{ ...first }] });

  const result = applyChanges({ cursor: 1, planner }, changes);

  expect(result.planner.assignments[1]).toBe(second);
  expect(result.planner.courses).toBe(planner.courses);
  expect(result.planner.user).toBe(user);
});

test.each([1, 2, MAX_JOURNAL_LENGTH + 1, MAX_JOURNAL_LENGTH + 2, MAX_JOURNAL_LENGTH + 3])(
  "the stored snapshot equals the one in memory after %i pulls",
  (pullCount) => {
    const storage = new SyncStorage(createJsonStorage(createMemoryStorage(), "account"));
    let snapshot = createEmptySnapshot(user);

    for (let cursor = 1; cursor <= pullCount; cursor++) {
      const assignments = [buildAssignment(), { ...first, title: `Revision ${cursor}` }];
      const changes = buildSyncResponse({
        cursor,
        isFullSnapshot: cursor === 1,
        user,
        assignments,
      });
      snapshot = applyChanges(snapshot, changes);
      storage.savePull(changes, snapshot);
    }

    expect(storage.loadSnapshot()).toEqual(snapshot);
  },
);
