import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { ClockProvider } from "@/lib/ClockProvider";
import { isTimeZoneSupported } from "@/lib/time";
import { useDeviceTimeZone } from "@/lib/useDeviceTimeZone";
import { useOnForeground } from "@/lib/useOnForeground";
import { SyncEngineContext } from "@/sync/hooks";

import type { Session } from "./createSession";
import { SessionContext } from "./hooks";

/** Supplies `session` to the signed-in screens, and synchronizes while they are mounted. */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>): ReactElement {
  const { syncEngine, queryClient } = session;
  const timeZone = useDisplayTimeZone(session);

  useEffect(() => {
    syncEngine.start();
    return () => syncEngine.stop();
  }, [syncEngine]);
  useOnForeground(() => syncEngine.reconnect());

  return (
    <SessionContext value={session}>
      <SyncEngineContext value={syncEngine}>
        <QueryClientProvider client={queryClient}>
          <ClockProvider timeZone={timeZone}>{children}</ClockProvider>
        </QueryClientProvider>
      </SyncEngineContext>
    </SessionContext>
  );
}

/** A newer phone can set a zone in the profile that this phone's zone database lacks. */
function useDisplayTimeZone({ syncEngine }: Session): string {
  const profileTimeZone = useStore(syncEngine.store.state, ({ planner }) => planner.user.timeZone);
  const deviceTimeZone = useDeviceTimeZone();
  return isTimeZoneSupported(profileTimeZone) ? profileTimeZone : deviceTimeZone;
}
