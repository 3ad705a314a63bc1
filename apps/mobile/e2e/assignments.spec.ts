import { listAssignments } from "@/api/generated";

import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { seedAssignment, seedCourse } from "./support/seed";

test("swiping a row completes its assignment", async ({ page, account }) => {
  const course = await seedCourse(account);
  await seedAssignment(account, course, { title: "Essay" });
  await signIn(page, account);
  await page.goto(`/course/${course.id}?tab=assignments`);
  const row = page.getByRole("button", { name: /^Essay,/ });
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole("checkbox", { name: "Done: Essay" })).toBeChecked();
  await expect
    .poll(async () => (await listAssignments({ client: account.client })).data)
    .toMatchObject([{ status: "done" }]);
});
