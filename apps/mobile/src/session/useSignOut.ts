import { confirmAction } from "@/components/overlays/confirmation";
import { formatCount } from "@/lib/text";
import { useSyncEngine } from "@/sync/hooks";
import { isUnsaved } from "@/sync/model/queue";

import { useSessionActions } from "./hooks";

/** Returns a function that signs out, after asking if that would lose queued changes. */
export function useSignOut(): () => Promise<void> {
  const engine = useSyncEngine();
  const { signOut } = useSessionActions();

  return async () => {
    const unsavedCount = engine.getState().queue.filter(isUnsaved).length;
    if (unsavedCount === 0 || (await confirmSignOut(unsavedCount))) {
      signOut();
    }
  };
}

function confirmSignOut(unsavedCount: number): Promise<boolean> {
  return confirmAction({
    title: "Sign out and lose changes?",
    message: `This phone has ${formatCount(unsavedCount, "change")} not yet saved to your account. Stay signed in to keep your work.`,
    confirmLabel: "Sign out",
    cancelLabel: "Stay",
    isDestructive: true,
  });
}
