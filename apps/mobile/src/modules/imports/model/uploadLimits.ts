import { z } from "zod";

import type { PickedFile } from "@/services/FileService";

export const MAX_PDF_MEGABYTES = 15;
export const MAX_PHOTO_COUNT = 10;
export const PDF_MIME_TYPE = "application/pdf";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_TOTAL_PHOTO_MEGABYTES = 20;
const WORD_MIME_TYPES = [
  "application/msword",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
];
const PDF_EXTENSION_PATTERN = /\.pdf$/i;
const WORD_EXTENSION_PATTERN = /\.docx?$/i;

/** Word files can be picked, so that the student gets an explanation instead of a dimmed file. */
export const PICKABLE_MIME_TYPES = [PDF_MIME_TYPE, ...WORD_MIME_TYPES];

const pdfSchema = z
  .custom<PickedFile>()
  .refine(
    (file) => !isWordFile(file),
    "This is a Word file. In Word or Google Docs, choose File, then Export or Download as PDF, and upload that.",
  )
  .refine(isPdf, "This file isn't a PDF. Choose a PDF, or add photos of the pages.")
  .transform((file) => file.sizeBytes)
  .pipe(
    z
      .number()
      .positive("This PDF is empty. Download it again.")
      .max(MAX_PDF_MEGABYTES * MEGABYTE, {
        error: ({ input }) =>
          `This PDF is ${formatFileSize(Number(input))}. The limit is ${MAX_PDF_MEGABYTES} MB.`,
      }),
  );

const photosSchema = z
  .array(z.custom<PickedFile>())
  .max(MAX_PHOTO_COUNT, `The limit is ${MAX_PHOTO_COUNT} photos. Keep the pages with dates.`)
  .transform(getTotalSizeBytes)
  .pipe(
    z.number().max(MAX_TOTAL_PHOTO_MEGABYTES * MEGABYTE, {
      error: ({ input }) =>
        `These photos add up to ${formatFileSize(Number(input))}. The limit is ${MAX_TOTAL_PHOTO_MEGABYTES} MB.`,
    }),
  );

/** Returns why `file` cannot be uploaded, in the student's words. */
export function findPdfError(file: PickedFile): string | undefined {
  return pdfSchema.safeParse(file).error?.issues[0]?.message;
}

export function findPhotosError(photos: readonly PickedFile[]): string | undefined {
  return photosSchema.safeParse(photos).error?.issues[0]?.message;
}

export function getTotalSizeBytes(files: readonly PickedFile[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

/** Rounds up, so that a file just over a limit never appears to equal it. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${Math.ceil((sizeBytes / MEGABYTE) * 10) / 10} MB`;
}

function isPdf({ name, mimeType }: PickedFile): boolean {
  return mimeType === PDF_MIME_TYPE || PDF_EXTENSION_PATTERN.test(name);
}

function isWordFile({ name, mimeType }: PickedFile): boolean {
  return WORD_MIME_TYPES.includes(mimeType ?? "") || WORD_EXTENSION_PATTERN.test(name);
}
