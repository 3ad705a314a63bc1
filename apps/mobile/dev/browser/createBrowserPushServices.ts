import type { Services } from "@/services/Services";

import { FakePushScheduler } from "../FakePushScheduler";

/** Open the preview with `?notifications=denied` to start with the permission denied. */
export function createBrowserPushServices(): Pick<
  Services,
  "pushScheduler" | "openSystemSettings"
> {
  const isDenied = new URLSearchParams(location.search).get("notifications") === "denied";
  const pushScheduler = new FakePushScheduler(isDenied ? "denied" : "undetermined");

  return {
    pushScheduler,
    // Simulates granting the permission in Settings and returning to the foreground.
    openSystemSettings: async () => {
      pushScheduler.permission = "granted";
      document.dispatchEvent(new Event("visibilitychange"));
    },
  };
}
