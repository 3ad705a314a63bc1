import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getInstantInDays, seedAssignment, seedCourse } from "./support/seed";

const DANGER_RED = "rgb(190, 42, 42)";

test(
  "a new account starts with the first-course prompt",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    await signIn(page, account);

    await expect(page.getByRole("button", { name: "Add your first course" })).toBeVisible();
    await expect(page.getByRole("heading", { name: "Next 7 days" })).toBeHidden();
  },
);

test(
  "an overdue quiz is listed first, in red",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    const course = await seedCourse(account);
    await seedAssignment(account, course, { title: "Essay", dueAt: getInstantInDays(1) });
    await seedAssignment(account, course, {
      title: "Quiz 2",
      kind: "quiz",
      dueAt: getInstantInDays(-1),
    });

    await signIn(page, account);

    await expect(page.getByRole("checkbox").first()).toHaveAccessibleName("Done: Quiz 2");
    await expect(page.getByText("Quiz 2")).toHaveCSS("color", DANGER_RED);
  },
);

test("a double tap on a checkbox completes one task", async ({ page, account }) => {
  const course = await seedCourse(account);
  await seedAssignment(account, course, { title: "Essay", dueAt: getInstantInDays(1) });
  await seedAssignment(account, course, { title: "Quiz", dueAt: getInstantInDays(2) });
  await signIn(page, account);

  await page.getByRole("checkbox", { name: "Done: Essay" }).dblclick();

  await expect(page.getByRole("checkbox")).toHaveAccessibleName("Done: Quiz");
});
