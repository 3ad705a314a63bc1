import { buildPickedPdf, buildPickedPhoto } from "@test/support/fakeFileService";

import { findPdfError, findPhotosError } from "@/modules/imports/model/uploadLimits";

const MEGABYTE = 1024 * 1024;

function buildPhotos(count: number, sizeBytes: number) {
  return Array.from({ length: count }, (_, index) => buildPickedPhoto(index, { sizeBytes }));
}

test.each([
  { sizeBytes: 15 * MEGABYTE },
  { name: "SYLLABUS.PDF", mimeType: null },
  { name: "syllabus.pdf", mimeType: "application/octet-stream" },
  { name: "download", mimeType: "application/pdf" },
])("a PDF with %j is accepted", (overrides) => {
  expect(findPdfError(buildPickedPdf(overrides))).toBeUndefined();
});

test.each([
  [{ sizeBytes: 20 * MEGABYTE }, "This PDF is 20 MB. The limit is 15 MB."],
  [{ sizeBytes: 15 * MEGABYTE + 1 }, "This PDF is 15.1 MB. The limit is 15 MB."],
  [{ sizeBytes: 0 }, "This PDF is empty"],
  [{ name: "syllabus.docx", mimeType: null }, "Export or Download as PDF"],
  [{ name: "syllabus.txt", mimeType: "text/plain" }, "This file isn't a PDF"],
])("a file with %j is refused", (overrides, expectedMessage) => {
  expect(findPdfError(buildPickedPdf(overrides))).toContain(expectedMessage);
});

test("ten photos of 20 MB in total are accepted", () => {
  expect(findPhotosError(buildPhotos(10, 2 * MEGABYTE))).toBeUndefined();
});

test.each([
  [11, MEGABYTE, "The limit is 10 photos."],
  [3, 7 * MEGABYTE, "These photos add up to 21 MB. The limit is 20 MB."],
])("%i photos of %i bytes are refused", (count, sizeBytes, expectedMessage) => {
  expect(findPhotosError(buildPhotos(count, sizeBytes))).toContain(expectedMessage);
});
