import { usePreventRemove } from "expo-router/react-navigation";

import { confirmAction } from "@/components/overlays/confirmation";

/** Makes Back ask before it calls `onDiscard`, since a camera photo exists nowhere else. */
export function useDiscardPhotosGuard(onDiscard: () => void): void {
  usePreventRemove(true, async () => {
    const isConfirmed = await confirmAction({
      title: "Discard these photos?",
      message: "They haven't been uploaded yet.",
      confirmLabel: "Discard",
      cancelLabel: "Keep them",
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard();
    }
  });
}
