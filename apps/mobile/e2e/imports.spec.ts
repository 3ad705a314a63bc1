import type { Page } from "@playwright/test";

import {
  listAssignments,
  listClassSessions,
  listCourseModules,
  listImports,
} from "@/api/generated";

import { signIn } from "./support/accounts";
import { pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { fetchSampleSyllabus, uploadPdf } from "./support/syllabi";

const EXTRACTION_TIMEOUT_MS = 120_000;
const MEGABYTE = 1024 * 1024;

test.describe.configure({ timeout: 2 * EXTRACTION_TIMEOUT_MS });

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, "Add your first course");
});

async function openReview(page: Page, content: Buffer) {
  await uploadPdf(page, content);
  await page
    .getByRole("heading", { name: "Check what we found" })
    .waitFor({ timeout: EXTRACTION_TIMEOUT_MS });
}

async function saveReview(page: Page) {
  await pressButton(page, /^Save \d+ items$/);
  await page.getByRole("heading", { name: "Data Structures" }).waitFor();
}

async function clearSection(page: Page, title: string) {
  await page.getByRole("radio", { name: title }).click();
  await pressButton(page, `Clear all ${title.toLowerCase()}`);
}

test(
  "an import creates exactly the checked items",
  { tag: "@acceptance" },
  async ({ page, account: { client } }) => {
    await openReview(page, await fetchSampleSyllabus(page));
    await expect(page.getByRole("radio", { name: "Assignments 14" })).toBeVisible();
    await clearSection(page, "Classes");
    await page.getByRole("checkbox", { name: "Include Lecture" }).click();
    await clearSection(page, "Modules");
    await clearSection(page, "Assignments");
    await page.getByRole("checkbox", { name: "Include Project proposal" }).click();
    await page.getByRole("checkbox", { name: "Include Quiz 2" }).click();

    await saveReview(page);

    const { data: assignments } = await listAssignments({ client });
    expect(assignments.map(({ title }) => title).sort()).toEqual(["Project proposal", "Quiz 2"]);
    expect((await listClassSessions({ client })).data).toMatchObject([{ kind: "lecture" }]);
    expect((await listCourseModules({ client })).data).toEqual([]);
  },
);

test("a 20 MB PDF is refused before upload", { tag: "@acceptance" }, async ({ page }) => {
  const requestMethods: string[] = [];
  page.on("request", (request) => requestMethods.push(request.method()));

  await uploadPdf(page, Buffer.alloc(20 * MEGABYTE, "%PDF-1.7\n"));

  await expect(page.getByText("This PDF is 20 MB. The limit is 15 MB.")).toBeVisible();
  expect(requestMethods).not.toContain("POST");
});

test("the sample's deadlines are on Home, also after a reload", async ({ page }) => {
  // On every day of the week, the sample has a quiz that is overdue or due within seven days.
  const quiz = page.getByRole("checkbox", { name: /^Done: Quiz [12]$/ }).first();
  await openReview(page, await fetchSampleSyllabus(page));
  await saveReview(page);

  await pressButton(page, "Back");
  await expect(quiz).toBeVisible();

  await page.reload();
  await expect(quiz).toBeVisible();
});

test("importing the same syllabus again leaves nothing to save", async ({ page }) => {
  const sample = await fetchSampleSyllabus(page);
  await openReview(page, sample);
  await saveReview(page);

  await page.goto("/add-course");
  await openReview(page, sample);

  await expect(page.getByRole("button", { name: "Nothing to save" })).toBeDisabled();
});

test("a truncated PDF fails as unreadable", async ({ page, account: { client } }) => {
  await uploadPdf(page, (await fetchSampleSyllabus(page)).subarray(0, 300));

  await expect(page.getByRole("heading", { name: "Unreadable file" })).toBeVisible();
  expect((await listImports({ client })).data).toMatchObject([{ error: "unreadable file" }]);
});
