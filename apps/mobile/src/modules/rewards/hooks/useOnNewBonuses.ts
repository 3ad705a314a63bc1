import { useEffect, useEffectEvent } from "react";

import type { SunsetEntry } from "@/api/generated";
import { useSyncEngine } from "@/sync/hooks";
import type { Snapshot } from "@/sync/model/snapshot";

import { findNewBonuses } from "../model/ledger";

/** Calls `listener` with the streak bonuses and milestones that a pull brings. */
export function useOnNewBonuses(listener: (bonuses: SunsetEntry[]) => void): void {
  const { store } = useSyncEngine();

  const compareSnapshots = useEffectEvent((previous: Snapshot, current: Snapshot) => {
    // The first pull on a device brings the whole history.
    if (current === previous || previous.cursor === null) {
      return;
    }
    const bonuses = findNewBonuses(previous.planner.sunsetEntries, current.planner.sunsetEntries);
    if (bonuses.length > 0) {
      listener(bonuses);
    }
  });

  useEffect(
    () =>
      store.state.subscribe((state, previous) =>
        compareSnapshots(previous.snapshot, state.snapshot),
      ),
    [store],
  );
}
