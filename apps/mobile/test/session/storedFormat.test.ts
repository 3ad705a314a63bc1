import { createFakeApi } from "@test/fakeApi/createFakeApi";
import { createMemoryStorage } from "@test/support/createMemoryStorage";
import { createTestDevice } from "@test/support/createTestDevice";
import { launchSession } from "@test/sync/launchSession";

import { zSyncResponse } from "@/api/generated/zod.gen";
import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { migrateStorage } from "@/session/migrateStorage";

// What phones hold in format version 1. If a test of it fails, add a migration: never edit it.
import formatVersion1 from "./formatVersion1.json";

describe("data stored in format version 1", () => {
  function launchOffline() {
    jest.useFakeTimers();
    const api = createFakeApi();
    const device = createTestDevice(api);
    for (const [key, value] of Object.entries(formatVersion1)) {
      device.storage.set(key, JSON.stringify(value));
    }
    device.network.setOnline(false);
    return launchSession(api, { device });
  }

  test("opens as the snapshot with the journal and the queue applied", async () => {
    const phone = await launchOffline();

    expect(phone.getPlanner()).toMatchObject({
      user: { displayName: "Samantha", school: "Example University" },
      courses: [{ name: "Biology 101", instructor: "Dr. Lee" }, { name: "Biology 101" }],
      sessions: [{ startTime: "10:00" }],
      assignments: [{ title: "Problem set 4", notes: "Q1-9", status: "done" }],
      modules: [{ title: "Cell membranes" }],
      resources: [{ title: "Textbook" }],
      events: [{ title: "Study group" }],
      sunsetEntries: [{ amount: 10 }],
    });
  });

  test("has every field that the current API types require", async () => {
    const phone = await launchOffline();

    const plannerSchema = zSyncResponse.omit({
      cursor: true,
      isFullSnapshot: true,
      deletions: true,
    });
    expect(plannerSchema.safeParse(phone.getPlanner()).error).toBeUndefined();
  });

  test("keeps the delivery status of each mutation", async () => {
    const phone = await launchOffline();

    const expectedStatuses = ["acknowledged", "rejected", "pending", "pending", "pending"];
    expect(phone.listStatuses()).toEqual(expectedStatuses);
  });
});

describe("migrateStorage", () => {
  const migrations = ["2", "3"].map(
    (version) => (storage: KeyValueStorage) =>
      storage.set("log", storage.getString("log") + version),
  );

  test.each([
    [{ "format-version": "1" }, "23"],
    [{ "format-version": "2" }, "3"],
    [{ "format-version": "3" }, ""],
    [{}, ""],
  ])("from %j it runs the migrations to %j, each once", (values, expectedLog) => {
    const storage = createMemoryStorage({ ...values, log: "" });

    migrateStorage(storage, migrations);
    migrateStorage(storage, migrations);

    expect(storage.getString("log")).toBe(expectedLog);
  });
});
