import { useEffect } from "react";

import { showToast } from "@/components/overlays/toast";
import { useSyncEngine } from "@/sync/hooks";
import type { QueuedMutation } from "@/sync/model/queuedMutation";

import { describeDroppedEntries } from "../model/descriptions";

/** A toast replaces the previous one, so each describes all entries dropped within this time. */
const GROUPING_WINDOW_MS = 5000;

/** Tells the student about changes that were dropped because their item was deleted elsewhere. */
export function DroppedChangeToasts(): null {
  const { droppedEntries } = useSyncEngine();

  useEffect(() => {
    let group: QueuedMutation[] = [];
    let lastDropMs = 0;
    return droppedEntries.subscribe((entry) => {
      group = Date.now() - lastDropMs < GROUPING_WINDOW_MS ? [...group, entry] : [entry];
      lastDropMs = Date.now();
      showToast({ message: describeDroppedEntries(group), isError: true });
    });
  }, [droppedEntries]);
  return null;
}
