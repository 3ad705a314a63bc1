import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { PushPermission } from "@/services/PushScheduler";
import { useServices } from "@/services/Services";

const QUERY_KEY = ["push-permission"];

interface PushPermissionState {
  /** Undefined until the system has answered. It is read again on each foregrounding. */
  permission: PushPermission | undefined;
  /** Shows the system's prompt if it can still be shown, and otherwise the system settings. */
  changePermission: () => Promise<void>;
}

export function usePushPermission(): PushPermissionState {
  const { pushScheduler, openSystemSettings } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushScheduler.getPermission(),
  });

  async function changePermission(): Promise<void> {
    if (permission === "undetermined") {
      queryClient.setQueryData(QUERY_KEY, await pushScheduler.requestPermission());
    } else {
      await openSystemSettings();
    }
  }

  return { permission, changePermission };
}
