import type { Page } from "@playwright/test";

import { pressButton } from "./actions";
import { API_URL } from "./environment";

/** Returns the three-page sample, whose dates follow today's. */
export async function fetchSampleSyllabus(page: Page) {
  return (await page.request.get(`${API_URL}/dev/sample-syllabus.pdf`)).body();
}

/** Picks a PDF with `content` on the Add course screen. */
export async function uploadPdf(page: Page, content: Buffer) {
  const chooserEvent = page.waitForEvent("filechooser");
  await pressButton(page, /^Upload a PDF/);
  const file = { name: "cs160-syllabus.pdf", mimeType: "application/pdf", buffer: content };
  await (await chooserEvent).setFiles(file);
}
