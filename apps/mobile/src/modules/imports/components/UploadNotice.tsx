import type { ReactElement } from "react";

import type { ApiError } from "@/api/ApiError";
import { getErrorMessage } from "@/api/errorMessages";
import { isTransientError } from "@/api/isTransientError";
import { Banner } from "@/components/Banner";
import { useServices } from "@/services/Services";
import { useIsOnline } from "@/sync/hooks";

import type { PickerError } from "../hooks/useSyllabusPicker";

interface UploadNoticeProps {
  pickerError: PickerError | undefined;
  uploadError: ApiError | undefined;
  onRetry?: () => void;
}

/** Says what prevents an upload, if anything does. */
export function UploadNotice({
  pickerError,
  uploadError,
  onRetry,
}: UploadNoticeProps): ReactElement | null {
  const { openSystemSettings } = useServices();
  const isOnline = useIsOnline();

  if (pickerError) {
    const settingsAction = { label: "Open Settings", onPress: () => void openSystemSettings() };
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={pickerError.title}
        message={pickerError.message}
        actions={pickerError.needsSystemSettings ? [settingsAction] : undefined}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="Needs a connection"
        message="You can upload a syllabus when you're back online."
      />
    );
  }
  if (uploadError) {
    const canRetry = onRetry && isTransientError(uploadError);
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={uploadError.code === "unsupported_file_type" ? "Unreadable file" : "Upload failed"}
        message={getErrorMessage(uploadError)}
        actions={canRetry ? [{ label: "Retry", onPress: onRetry }] : undefined}
      />
    );
  }
  return null;
}
