import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { confirmAction } from "@/components/overlays/confirmation";

import type { SyllabusPicker } from "./useSyllabusPicker";
import type { SyllabusUpload } from "./useSyllabusUpload";

/** Makes Back ask first until the photos are uploaded, since a camera photo exists nowhere else. */
export function useDiscardPhotosGuard(picker: SyllabusPicker, upload: SyllabusUpload): void {
  const navigation = useNavigation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Discard these photos?",
      message: "They haven't been uploaded yet.",
      confirmLabel: "Discard",
      cancelLabel: "Keep them",
      isDestructive: true,
    });
    if (isConfirmed) {
      upload.cancelUpload();
      picker.setPhotos([]);
    }
  }

  usePreventRemove(picker.photos.length > 0, ({ data: { action } }) => {
    // A finished upload replaces this screen with its import.
    if (action.type === "REPLACE") {
      navigation.dispatch(action);
    } else {
      void confirmDiscard();
    }
  });
}
