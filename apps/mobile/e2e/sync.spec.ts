import type { Page } from "@playwright/test";

import { completeAssignment, deleteCourse, pullChanges } from "@/api/generated";

import { type Account, signIn } from "./support/accounts";
import { pressButton } from "./support/actions";
import { expect, test as base } from "./support/fixtures";
import { seedAssignment, seedCourse } from "./support/seed";

const test = base.extend<{ secondDevice: Page }>({
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

async function readServerRows({ client }: Account) {
  const { data } = await pullChanges({ client, query: { cursor: 0 } });
  return data;
}

async function createCourseOffline(page: Page, account: Account, assignmentTitle: string) {
  await signIn(page, account);
  await pressButton(page, "Add your first course");
  await page.context().setOffline(true);
  await pressButton(page, /^Enter manually/);
  await page.getByRole("textbox", { name: "Course name" }).fill("Biology 101");
  await pressButton(page, "Save");
  await page.getByRole("tab", { name: "Assignments" }).click();
  await pressButton(page, /^Add (an )?assignment/);
  await page.getByRole("textbox", { name: "Title" }).fill(assignmentTitle);
  await pressButton(page, "Save");
  await expect(page.getByText("2 changes waiting").filter({ visible: true })).toBeVisible();
}

test(
  "a task completed offline shows as done, and reaches the server after reconnecting",
  { tag: "@acceptance" },
  async ({ page, context, account }) => {
    await seedAssignment(account, await seedCourse(account), { title: "Essay" });
    await signIn(page, account);
    await pressButton(page, /^Essay, /);
    await context.setOffline(true);

    await pressButton(page, "Mark done");

    await expect(page.getByRole("button", { name: "Reopen" })).toBeVisible();
    expect(await readServerRows(account)).toMatchObject({ assignments: [{ status: "open" }] });

    await context.setOffline(false);

    await expect
      .poll(() => readServerRows(account))
      .toMatchObject({ assignments: [{ status: "done" }] });
  },
);

test("a completion on one device shows on a second", async ({ page, secondDevice, account }) => {
  await seedAssignment(account, await seedCourse(account), { title: "Essay" });
  await Promise.all([signIn(page, account), signIn(secondDevice, account)]);
  const secondCheckbox = secondDevice.getByRole("checkbox", { name: "Done: Essay" });
  await expect(secondCheckbox).toBeVisible();

  await page.getByRole("checkbox", { name: "Done: Essay" }).click();

  await expect(secondCheckbox).toBeHidden();
  await expect(secondDevice.getByRole("button", { name: /^Rewards: 15 sunsets/ })).toBeVisible();
});

test("offline notes and another device's completion both survive", async ({
  page,
  context,
  account,
}) => {
  const { id } = await seedAssignment(account, await seedCourse(account), { title: "Essay" });
  await signIn(page, account);
  await pressButton(page, /^Essay, /);
  await pressButton(page, "Edit assignment");
  await context.setOffline(true);
  const body = { updatedAt: new Date().toISOString() };
  await completeAssignment({ client: account.client, path: { id }, body });
  await page.getByRole("textbox", { name: "Notes" }).fill("Five pages");
  await pressButton(page, "Save");

  await context.setOffline(false);

  await expect
    .poll(() => readServerRows(account))
    .toMatchObject({ assignments: [{ status: "done", notes: "Five pages" }] });
});

test("an offline change in a deleted course is dropped with a message", async ({
  page,
  context,
  account,
}) => {
  const course = await seedCourse(account);
  await seedAssignment(account, course, { title: "Essay" });
  await signIn(page, account);
  await context.setOffline(true);
  await page.getByRole("checkbox", { name: "Done: Essay" }).click();
  await deleteCourse({ client: account.client, path: { id: course.id } });

  await context.setOffline(false);

  await expect(page.getByText("“Essay” was deleted on another device")).toBeVisible();
  await expect(page.getByRole("button", { name: "Add your first course" })).toBeVisible();
});

test("a second Biology 101 is renamed, and keeps its assignment", async ({
  page,
  secondDevice,
  account,
}) => {
  await createCourseOffline(page, account, "Lab 1");
  await createCourseOffline(secondDevice, account, "Lab 2");
  await page.context().setOffline(false);
  await expect
    .poll(() => readServerRows(account))
    .toMatchObject({ assignments: [{ title: "Lab 1" }] });
  await secondDevice.context().setOffline(false);

  await pressButton(secondDevice, "1 change couldn't be saved");
  await pressButton(secondDevice, "Edit Biology 101");
  await secondDevice.getByRole("textbox", { name: "Course name" }).fill("Biology lab");
  await pressButton(secondDevice, "Save");

  await expect.poll(() => readServerRows(account)).toHaveProperty("assignments.length", 2);
  const { courses, assignments } = await readServerRows(account);
  const courseId = courses.find(({ name }) => name === "Biology lab")?.id;
  expect(assignments).toContainEqual(expect.objectContaining({ title: "Lab 2", courseId }));
});
