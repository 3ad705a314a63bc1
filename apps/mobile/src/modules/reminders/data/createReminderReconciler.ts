import type { PushScheduler, ScheduledPush } from "@/services/PushScheduler";
import { indexRowsById } from "@/sync/model/indexRowsById";

/** Makes the scheduled notifications equal to `getExpected()`. Returns a function that aborts. */
export type ReconcileReminders = (getExpected: () => ScheduledPush[]) => () => void;

/** Runs are serialised, because each one reads what the previous one has scheduled. */
export function createReminderReconciler(scheduler: PushScheduler): ReconcileReminders {
  let lastRun = Promise.resolve();
  // After a force stop, Android still lists notifications whose alarms it has cancelled. Each one
  // is therefore scheduled again once per launch.
  const idsScheduledSinceLaunch = new Set<string>();

  async function applyDifference(
    getExpected: () => ScheduledPush[],
    signal: AbortSignal,
  ): Promise<void> {
    const scheduled = await scheduler.listScheduled();
    if (signal.aborted) {
      return;
    }

    const expected = getExpected();
    const obsolete = scheduled.filter(({ id }) => !indexRowsById(expected).has(id));
    const active = scheduled.filter(({ id }) => idsScheduledSinceLaunch.has(id));
    const missing = expected.filter(
      (push) => !isSamePush(push, indexRowsById(active).get(push.id)),
    );

    // Cancelling first keeps the count within the platform's limit.
    await Promise.all(obsolete.map(({ id }) => scheduler.cancel(id)));
    for (const { id, at, title, body } of missing) {
      if (signal.aborted) {
        return;
      }
      await scheduler.schedule(id, at, title, body);
      idsScheduledSinceLaunch.add(id);
    }
  }

  return (getExpected) => {
    const run = new AbortController();
    lastRun = lastRun
      .then(() => applyDifference(getExpected, run.signal))
      // The next change or foregrounding schedules whatever a failed run has left out.
      .catch(() => undefined);
    return () => run.abort();
  };
}

function isSamePush(first: ScheduledPush, second: ScheduledPush | undefined): boolean {
  return first.at === second?.at && first.title === second.title && first.body === second.body;
}
