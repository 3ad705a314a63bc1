import { createContext, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { ResourceType, ServerFrame, SunsetEntry, User } from "@/api/generated";
import { useRequiredContext } from "@/lib/useRequiredContext";

import type { SyncState } from "./engine/LocalStore";
import type { SyncEngine } from "./engine/SyncEngine";
import { indexRowsById } from "./model/indexRowsById";
import { getRows, type Row } from "./model/planner";

export type LoadState = "loading" | "failed" | "loaded";

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, "SyncEngineContext");
}

/** Re-renders only when the identity of the selected value changes. */
export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSyncEngine().store.state, selector);
}

export function useUser(): User {
  return useSyncState(({ planner }) => planner.user);
}

export function useSunsetEntries(): readonly SunsetEntry[] {
  return useSyncState(({ planner }) => planner.sunsetEntries);
}

/** Returns the rows in no particular order. */
export function useRows<Type extends ResourceType>(type: Type): readonly Row<Type>[] {
  return useSyncState(({ planner }) => getRows(planner, type));
}

export function useRowsById<Type extends ResourceType>(type: Type): ReadonlyMap<string, Row<Type>> {
  return indexRowsById(useRows(type));
}

export function useRow<Type extends ResourceType>(
  type: Type,
  rowId: string | null | undefined,
): Row<Type> | undefined {
  return useSyncState(({ planner }) =>
    rowId ? indexRowsById(getRows(planner, type)).get(rowId) : undefined,
  );
}

export function useCourseRows<Type extends Exclude<ResourceType, "courses">>(
  type: Type,
  courseId: string | null | undefined,
): readonly Row<Type>[] {
  return useSyncState(
    useShallow(({ planner }) => getRows(planner, type).filter((row) => row.courseId === courseId)),
  );
}

/** Returns the state of the account's first pull on this device. */
export function useLoadState(): LoadState {
  return useSyncState(({ snapshot, syncError }) => {
    if (snapshot.cursor !== null) {
      return "loaded";
    }
    return syncError ? "failed" : "loading";
  });
}

export function useIsOnline(): boolean {
  return useSyncState(({ isOnline }) => isOnline);
}

export function useServerFrames(listener: (frame: ServerFrame) => void): void {
  const { serverFrames } = useSyncEngine();
  const notifyListener = useEffectEvent(listener);
  useEffect(() => serverFrames.subscribe((frame) => notifyListener(frame)), [serverFrames]);
}
