import type { SyllabusImportSummary, UnreadableCause } from "@/api/generated";

interface FailureDescription {
  title: string;
  message: string;
  /** Whether the same file is likely to succeed on a retry. */
  isTransient: boolean;
}

const UNREADABLE_MESSAGES: Record<UnreadableCause, string> = {
  unsupported_type: "This file isn't a PDF or a photo. Save it as a PDF and upload that.",
  encrypted: "This PDF is locked with a password. Open it, print it to a new PDF and upload that.",
  damaged: "This file is damaged or incomplete. Download it again and upload the new copy.",
  too_many_pages: "This PDF has more than 100 pages. Upload only the pages of the syllabus.",
  too_many_scanned_pages: "This PDF has more than 20 scanned pages. Upload the pages with dates.",
  too_many_pixels: "A photo is larger than 50 megapixels. Take it again at a lower resolution.",
  ocr_unavailable: "We can't read photos or scans right now. Try again later, or upload a PDF.",
};

export function describeFailure({
  error,
  unreadableCause,
}: SyllabusImportSummary): FailureDescription {
  if (error === "timeout after 120 s") {
    return {
      title: "Reading took too long",
      message: "We stopped after 120 seconds. Try again, or upload fewer pages.",
      isTransient: true,
    };
  }
  if (error === "no course content found") {
    return {
      title: "No course content found",
      message: "We found no classes or deadlines. Check that it's the syllabus, and easy to read.",
      isTransient: false,
    };
  }
  return {
    title: "Unreadable file",
    message: unreadableCause
      ? UNREADABLE_MESSAGES[unreadableCause]
      : "Something in this file stopped us from reading it. Try another copy, or photos of it.",
    isTransient: unreadableCause === "ocr_unavailable",
  };
}
