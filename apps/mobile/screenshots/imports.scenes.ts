import type { Page } from "@playwright/test";

import { openTab, pressButton } from "../e2e/support/actions";
import { API_URL } from "../e2e/support/environment";
import { fetchSampleSyllabus, uploadPdf } from "../e2e/support/syllabi";
import { closeSheet, pickPhotos, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";
import { failRequests, stallRequests } from "./support/network";

const TRUNCATED_PDF_BYTES = 300;

/** Keeps an import in the extracting status, which the sample leaves within a second. */
async function stubExtractionProgress(page: Page) {
  const progress = { status: "extracting", pageCount: 3, completedPageCount: 1, extracted: null };
  await page.route(`${API_URL}/imports/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...progress } });
  });
}

captureScenes(
  { content: "empty" },
  {
    "imports/add-course": (page) => pressButton(page, "Add your first course"),
    "imports/offline": (page) => page.context().setOffline(true),
    "imports/upload-error": async (page) => {
      await page.context().setOffline(false);
      await failRequests(page, "/imports");
      await uploadPdf(page, await fetchSampleSyllabus(page));
      await waitForText(page, "Upload failed");
    },
    "imports/photos": async (page) => {
      await pickPhotos(page, /^Choose photos/, 3);
      await waitForText(page, "Page 3");
    },
    "imports/uploading": async (page) => {
      await stallRequests(page, "/imports");
      await pressButton(page, "Upload 3 photos");
    },
  },
);

captureScenes(
  { content: "empty" },
  {
    "imports/failed": async (page) => {
      await pressButton(page, "Add your first course");
      await uploadPdf(page, (await fetchSampleSyllabus(page)).subarray(0, TRUNCATED_PDF_BYTES));
      await waitForText(page, "Unreadable file");
    },
    "imports/course-card": async (page) => {
      await pressButton(page, "Back");
      await openTab(page, "Courses");
    },
    "imports/extracting": async (page) => {
      await stubExtractionProgress(page);
      await pressButton(page, "Add course");
      await uploadPdf(page, await fetchSampleSyllabus(page));
      await waitForText(page, "Reading your syllabus");
    },
  },
);

captureScenes(
  { content: "empty" },
  {
    "imports/review": async (page) => {
      await pressButton(page, "Add your first course");
      await uploadPdf(page, await fetchSampleSyllabus(page));
      await waitForText(page, "Check what we found");
    },
    "imports/review-course-sheet": (page) => pressButton(page, /Data Structures/),
    "imports/review-flagged": async (page) => {
      await closeSheet(page);
      await page.getByRole("radio", { name: /^Check/ }).click();
    },
    "imports/review-item-sheet": (page) => pressButton(page, /^Edit Midterm/),
    "imports/review-error": async (page) => {
      await closeSheet(page);
      await failRequests(page, "/imports/*/save");
      await pressButton(page, /^Save \d+ items$/);
      await waitForText(page, "Couldn't save");
    },
    "imports/review-submitting": async (page) => {
      await stallRequests(page, "/imports/*/save");
      await pressButton(page, /^Save \d+ items$/);
    },
  },
);
