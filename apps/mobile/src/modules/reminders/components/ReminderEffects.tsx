import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useReducer, useState } from "react";

import { setPushToken } from "@/api/generated";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useOnForeground } from "@/lib/useOnForeground";
import { useServices } from "@/services/Services";
import { useApiClient } from "@/session/hooks";
import { useRows, useUser } from "@/sync/hooks";

import { createReminderReconciler } from "../data/createReminderReconciler";
import { usePushPermission } from "../hooks/usePushPermission";
import { computeExpectedReminders } from "../model/expectedReminders";

/** Runs reminders while signed in. As a component of its own, it re-renders no screen. */
export function ReminderEffects(): null {
  useScheduledReminders();
  usePushTokenRegistration();
  useReminderTaps();
  return null;
}

function useScheduledReminders(): void {
  const { pushScheduler } = useServices();
  const { permission } = usePushPermission();
  const assignments = useRows("assignments");
  const courses = useRows("courses");
  const user = useUser();
  const settings = useTimeSettings();
  const [reconcileReminders] = useState(() => createReminderReconciler(pushScheduler));
  // Reminders that fired in the background leave room for later ones.
  const [foregroundCount, incrementForegroundCount] = useReducer((count) => count + 1, 0);
  useOnForeground(incrementForegroundCount);

  useEffect(() => {
    if (permission === undefined) {
      return undefined;
    }
    return reconcileReminders(() =>
      permission === "granted"
        ? computeExpectedReminders({ assignments, courses, user }, settings, Date.now())
        : [],
    );
  }, [reconcileReminders, permission, assignments, courses, user, settings, foregroundCount]);
}

/** The request is idempotent. As a query, it is repeated on reconnection until it succeeds. */
function usePushTokenRegistration(): void {
  const { pushScheduler } = useServices();
  const { permission } = usePushPermission();
  const client = useApiClient();

  useQuery({
    queryKey: ["push-token"],
    enabled: permission === "granted",
    staleTime: Infinity,
    queryFn: async () => {
      const pushToken = await pushScheduler.getPushToken();
      if (pushToken !== null) {
        await setPushToken({ client, body: { pushToken } });
      }
      return pushToken;
    },
  });
}

function useReminderTaps(): void {
  const { pushScheduler } = useServices();
  useEffect(
    () =>
      pushScheduler.subscribeToTaps((id) =>
        router.push({ pathname: "/assignment/[id]", params: { id } }),
      ),
    [pushScheduler],
  );
}
