import { createFakeApi } from "@test/fakeApi/createFakeApi";
import { EXTRACTION_DELAY_MS, type ImportScript } from "@test/fakeApi/importRoutes";
import { buildPickedPdf } from "@test/support/fakeFileService";
import { pressButton } from "@test/support/interactions";
import { renderApp } from "@test/support/renderApp";
import { advanceTime } from "@test/support/timers";
import { screen } from "@testing-library/react-native";

import type { SyllabusImport } from "@/api/generated";

const READING_PAGE_3 = { status: "extracting", pageCount: 7, completedPageCount: 2 } as const;
const TIMED_OUT = { status: "failed", error: "timeout after 120 s" } as const;

async function uploadPdf(script: Partial<ImportScript> = {}) {
  const app = await renderApp({ url: "/add-course" });
  Object.assign(app.api.imports, script);
  app.device.files.pickDocument.mockResolvedValueOnce(buildPickedPdf());
  await pressButton(/Upload a PDF/);
  return app;
}

async function renderImport(overrides: Partial<SyllabusImport>) {
  const api = createFakeApi();
  return renderApp({ api, url: `/import/${api.imports.addImport(overrides).id}` });
}

test("a WebSocket frame opens the review before the next poll", async () => {
  await uploadPdf();

  await advanceTime(EXTRACTION_DELAY_MS);

  expect(screen.getByText("Check what we found")).toBeOnTheScreen();
});

test("without frames, the poll opens the review after 3 seconds", async () => {
  await uploadPdf({ sendsFrames: false });

  await advanceTime(3000);

  expect(screen.getByText("Check what we found")).toBeOnTheScreen();
});

test("a finished import is not polled", async () => {
  const { api } = await renderImport(TIMED_OUT);
  const requestCount = api.listRequests("GET /imports/{id}").length;

  await advanceTime(10_000);

  expect(api.listRequests("GET /imports/{id}")).toHaveLength(requestCount);
});

test("progress names the page that is being read", async () => {
  await renderImport(READING_PAGE_3);

  expect(screen.getByText("Page 3 of 7")).toBeOnTheScreen();
});

test.each([
  ["unreadable file", "encrypted", /locked with a password/],
  ["unreadable file", "too_many_pages", /more than 100 pages/],
  ["no course content found", null, /No course content found/],
  ["timeout after 120 s", null, /stopped after 120 seconds/],
] as const)(
  "the failure '%s' with cause %s is explained",
  async (error, unreadableCause, expectedText) => {
    await uploadPdf({ jobResult: { status: "failed", error, unreadableCause } });

    await advanceTime(EXTRACTION_DELAY_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("Retry runs the job again", async () => {
  await renderImport(TIMED_OUT);

  await pressButton("Retry");
  await advanceTime(EXTRACTION_DELAY_MS);

  expect(screen.getByText("Check what we found")).toBeOnTheScreen();
});

test("Enter manually replaces the failed import with the course form", async () => {
  const { api, getPathname } = await renderImport(TIMED_OUT);

  await pressButton("Enter manually");

  expect(getPathname()).toBe("/course/new");
  expect(api.imports.pendingById.size).toBe(0);
});

test("the card of a pending import survives a relaunch without a connection", async () => {
  const api = createFakeApi();
  api.imports.addImport(READING_PAGE_3);
  const { device, closeApp } = await renderApp({ api, url: "/courses" });
  await screen.findByText("Reading page 3 of 7");
  closeApp();
  device.network.setOnline(false);

  await renderApp({ api, device, url: "/courses" });

  expect(
    screen.getByRole("button", { name: "syllabus.pdf, Reading page 3 of 7" }),
  ).toBeOnTheScreen();
});
