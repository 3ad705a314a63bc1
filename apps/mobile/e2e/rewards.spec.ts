import { completeAssignment } from "@/api/generated";

import { signIn } from "./support/accounts";
import { pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { getInstantInDays, seedAssignment, seedCourse } from "./support/seed";

test(
  "completing homework three days early adds entries of 10 and 5 to the balance",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    const course = await seedCourse(account);
    await seedAssignment(account, course, { title: "Essay", dueAt: getInstantInDays(3) });
    await signIn(page, account);

    await page.getByRole("checkbox", { name: "Done: Essay" }).click();
    await pressButton(page, /^Rewards: /);

    await expect(page.getByLabel("15 sunsets", { exact: true })).toBeVisible();
    await expect(page.getByLabel("Task done, +10, Essay")).toBeVisible();
    await expect(page.getByLabel("Finished early, +5, Essay")).toBeVisible();
  },
);

test(
  "reopening a task subtracts its 15 sunsets and lists it as open",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    const { id } = await seedAssignment(account, await seedCourse(account), { title: "Essay" });
    const body = { updatedAt: new Date().toISOString() };
    await completeAssignment({ client: account.client, path: { id }, body });
    await signIn(page, account);
    await expect(page.getByRole("button", { name: /^Rewards: 15 sunsets/ })).toBeVisible();
    await page.goto(`/assignment/${id}`);

    await pressButton(page, "Reopen");
    await pressButton(page, "Back");

    await expect(page.getByRole("button", { name: /^Rewards: 0 sunsets/ })).toBeVisible();
    await expect(page.getByRole("checkbox", { name: "Done: Essay" })).not.toBeChecked();
  },
);

test("Undo after Reopen restores an early bonus whose deadline has passed", async ({
  page,
  account,
}) => {
  const course = await seedCourse(account);
  const { id } = await seedAssignment(account, course, { dueAt: getInstantInDays(-1) });
  const body = { updatedAt: getInstantInDays(-3) };
  await completeAssignment({ client: account.client, path: { id }, body });
  await signIn(page, account);
  await page.goto(`/assignment/${id}`);
  await pressButton(page, "Reopen");

  await pressButton(page, "Undo");

  await expect(page.getByText("You earned 15 sunsets")).toBeVisible();
});
