import { deviceFileAccess } from "@/services/device/deviceFileAccess";
import type { FileService, PickedFile } from "@/services/FileService";

/** Each picker is cancelled unless the test sets its result with `mockResolvedValueOnce`. */
export function createFakeFileService() {
  return {
    ...deviceFileAccess,
    readBase64: async (uri: string) => btoa(uri),
    deletePickedFiles: jest.fn<Promise<void>, []>().mockResolvedValue(),
    pickDocument: jest.fn<Promise<PickedFile | null>, [string[]]>().mockResolvedValue(null),
    pickPhotos: jest.fn<Promise<PickedFile[]>, [number]>().mockResolvedValue([]),
    takePhoto: jest.fn<Promise<PickedFile | null>, []>().mockResolvedValue(null),
  } satisfies FileService;
}

export function buildPickedPdf(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: "file:///cache/syllabus.pdf",
    name: "syllabus.pdf",
    mimeType: "application/pdf",
    sizeBytes: 412 * 1024,
    ...overrides,
  };
}

export function buildPickedPhoto(index = 0, overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    uri: `file:///cache/photo-${index}.jpg`,
    name: "photo.jpg",
    mimeType: "image/jpeg",
    sizeBytes: 1024 * 1024,
    ...overrides,
  };
}
