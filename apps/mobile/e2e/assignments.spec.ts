import type { Locator } from "@playwright/test";

import { signIn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { seedAssignment, seedCourse } from "./support/seed";

const SWIPE_DISTANCE = 160;
const SWIPE_STEP = 10;

// Playwright's touchscreen only taps, and a mouse drag ends in a click, which a finger's does not.
async function swipeRight(locator: Locator) {
  const session = await locator.page().context().newCDPSession(locator.page());
  await locator.hover();
  const box = (await locator.boundingBox())!;
  const y = box.y + box.height / 2;

  for (let offset = 0; offset <= SWIPE_DISTANCE; offset += SWIPE_STEP) {
    await session.send("Input.dispatchTouchEvent", {
      type: offset === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: box.x + SWIPE_STEP + offset, y }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("swiping a row completes its assignment", async ({ page, account }) => {
  const course = await seedCourse(account);
  await seedAssignment(account, course, { title: "Essay" });
  await signIn(page, account);
  await page.goto(`/course/${course.id}?tab=assignments`);

  await swipeRight(page.getByRole("button", { name: /^Essay,/ }));

  await expect(page.getByRole("checkbox", { name: "Done: Essay" })).toBeChecked();
});
