import { useState } from "react";

import { CameraPermissionError, type PickedFile } from "@/services/FileService";
import { useServices } from "@/services/Services";

import { findPdfError, MAX_PHOTO_COUNT, PICKABLE_MIME_TYPES } from "../model/uploadLimits";
import type { SyllabusUpload } from "./useSyllabusUpload";

export type PickerSource = "pdf" | "library" | "camera";

export interface PickerError {
  title: string;
  message: string;
  needsSystemSettings?: boolean;
}

export interface SyllabusPicker {
  photos: readonly PickedFile[];
  setPhotos: (photos: readonly PickedFile[]) => void;
  /** The picker that is open, or whose files are being prepared. */
  activeSource: PickerSource | undefined;
  error: PickerError | undefined;
  openPicker: (source: PickerSource) => void;
}

const CAMERA_DENIED_ERROR: PickerError = {
  title: "Camera access is off",
  message: "Allow Sundue to use the camera, or choose photos that you've already taken.",
  needsSystemSettings: true,
};
const UNOPENABLE_FILE_ERROR: PickerError = {
  title: "Couldn't open that",
  message: "If it's stored in the cloud, download it to your phone and try again.",
};

/** Uploads a valid PDF as soon as it is picked. Photos are collected until the student is done. */
export function useSyllabusPicker(upload: SyllabusUpload): SyllabusPicker {
  const { files } = useServices();
  const [photos, setPhotos] = useState<readonly PickedFile[]>([]);
  const [activeSource, setActiveSource] = useState<PickerSource>();
  const [error, setError] = useState<PickerError>();

  async function pickPdf(): Promise<void> {
    const file = await files.pickDocument(PICKABLE_MIME_TYPES);
    const message = file && findPdfError(file);
    if (message) {
      setError({ title: "Can't upload this file", message });
    } else if (file) {
      upload.startUpload([file]);
    }
  }

  async function pickPhotos(): Promise<void> {
    setPhotos([...photos, ...(await files.pickPhotos(MAX_PHOTO_COUNT - photos.length))]);
  }

  async function takePhoto(): Promise<void> {
    const photo = await files.takePhoto();
    setPhotos(photo ? [...photos, photo] : photos);
  }

  async function runPicker(source: PickerSource): Promise<void> {
    const pickers = { pdf: pickPdf, library: pickPhotos, camera: takePhoto };
    upload.cancelUpload();
    setError(undefined);
    setActiveSource(source);
    try {
      await pickers[source]();
    } catch (cause) {
      setError(
        cause instanceof CameraPermissionError ? CAMERA_DENIED_ERROR : UNOPENABLE_FILE_ERROR,
      );
    }
    setActiveSource(undefined);
  }

  return { photos, setPhotos, activeSource, error, openPicker: (source) => void runPicker(source) };
}
