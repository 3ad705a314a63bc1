import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

import { createFileService } from "@/services/device/createFileService";
import { deviceFileAccess } from "@/services/device/deviceFileAccess";
import { CameraPermissionError } from "@/services/FileService";

const mockResize = jest.fn();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({
  File: class {
    size = 2048;
  },
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async ({ format }: { format: string }) => ({ uri: `${uri}.${format}` }),
      }),
    }),
  },
}));

const files = createFileService(deviceFileAccess);

function mockLibraryPhoto(width: number, height: number) {
  mockResize.mockClear();
  const assets = [{ uri: "file:///page.heic", width, height, fileSize: 1 }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
}

test("a document without a reported size is measured", async () => {
  const assets = [{ uri: "file:///syllabus.pdf", name: "syllabus.pdf", lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await files.pickDocument([])).toMatchObject({ sizeBytes: 2048, mimeType: null });
});

test("a cancelled document picker resolves to null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument([])).toBeNull();
});

test("a HEIC photo is converted to JPEG and then measured", async () => {
  mockLibraryPhoto(1200, 1600);

  expect(await files.pickPhotos(10)).toMatchObject([
    { uri: "file:///page.heic.jpeg", mimeType: "image/jpeg", sizeBytes: 2048 },
  ]);
});

test.each([
  [1200, 1600, []],
  [8000, 4000, [[{ width: 4000 }]]],
])("a photo of %i by %i is kept within 8 megapixels", async (width, height, expectedCalls) => {
  mockLibraryPhoto(width, height);

  await files.pickPhotos(10);

  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

test("a denied camera rejects with CameraPermissionError", async () => {
  const permission = { granted: false } as ImagePicker.CameraPermissionResponse;
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(permission);

  await expect(files.takePhoto()).rejects.toThrow(CameraPermissionError);
});

test("a file part always has a type", async () => {
  const form = new FormData();
  const append = jest.spyOn(form, "append");
  const file = { uri: "file:///a.pdf", name: "a.pdf" };

  await files.appendFilePart(form, "files", { ...file, mimeType: null, sizeBytes: 1 });

  expect(append).toHaveBeenCalledWith("files", { ...file, type: "application/octet-stream" });
});
