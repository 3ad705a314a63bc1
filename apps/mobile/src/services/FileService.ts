/** A file in the app's cache directory. */
export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the document provider reports no type. */
  mimeType: string | null;
  sizeBytes: number;
}

export interface FileAccess {
  getSizeBytes: (uri: string) => Promise<number>;
  readBase64: (uri: string) => Promise<string>;
  /** Deletes the app's copies of all picked documents and photos. */
  deletePickedFiles: () => Promise<void>;
  appendFilePart: (form: FormData, fieldName: string, file: PickedFile) => Promise<void>;
}

/** Pickers resolve to null or an empty list when cancelled. Photos are always JPEG. */
export interface FileService extends FileAccess {
  pickDocument: (mimeTypes: string[]) => Promise<PickedFile | null>;
  /** Some Android galleries ignore `selectionLimit`, so callers check the count. */
  pickPhotos: (selectionLimit: number) => Promise<PickedFile[]>;
  /** Rejects with `CameraPermissionError` when access is denied. */
  takePhoto: () => Promise<PickedFile | null>;
}

export class CameraPermissionError extends Error {
  constructor() {
    super("The camera permission is denied.");
  }
}
