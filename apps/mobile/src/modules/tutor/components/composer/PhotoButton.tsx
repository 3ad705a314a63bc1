import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/IconButton";
import { ActionSheet } from "@/components/overlays/ActionSheet";
import { confirmAction } from "@/components/overlays/confirmation";
import { showToast } from "@/components/overlays/toast";
import { CameraPermissionError, type PickedFile } from "@/services/FileService";
import { useServices } from "@/services/Services";

interface PhotoButtonProps {
  hasPhoto: boolean;
  onPick: (photoUri: string) => void;
}

export function PhotoButton({ hasPhoto, onPick }: PhotoButtonProps): ReactElement {
  const { files, openSystemSettings } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);
  const label = hasPhoto ? "Replace the photo" : "Add a photo";

  async function attachPhoto(selection: Promise<PickedFile | null | undefined>): Promise<void> {
    try {
      const photo = await selection;
      if (photo) {
        onPick(photo.uri);
      }
    } catch (error) {
      if (!(error instanceof CameraPermissionError)) {
        showToast({ message: "Couldn't open that photo. Try another one.", isError: true });
      } else if (await confirmOpenSettings()) {
        await openSystemSettings();
      }
    }
  }

  return (
    <>
      <IconButton variant="plain" icon="camera" label={label} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ActionSheet
          title={label}
          actions={[
            {
              title: "Take a photo",
              icon: "camera",
              onPress: () => void attachPhoto(files.takePhoto()),
            },
            {
              title: "Choose from library",
              icon: "images",
              onPress: () => void attachPhoto(files.pickPhotos(1).then(([photo]) => photo)),
            },
          ]}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

function confirmOpenSettings(): Promise<boolean> {
  return confirmAction({
    title: "Camera access is off",
    message: "Allow the camera in Settings, or choose a photo from your library.",
    confirmLabel: "Open Settings",
    cancelLabel: "Not now",
  });
}
