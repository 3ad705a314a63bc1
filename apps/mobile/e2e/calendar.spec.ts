import { createAccount, signIn } from "./support/accounts";
import { openTab, pressButton } from "./support/actions";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { seedClassSession, seedCourse } from "./support/seed";

test("the week opens scrolled to its first class", async ({ page, account }) => {
  await seedClassSession(account, await seedCourse(account), {
    startTime: "19:00",
    endTime: "21:00",
  });
  await signIn(page, account);

  await openTab(page, "Calendar");

  await expect(page.getByRole("button", { name: /lecture, Monday/ })).toBeInViewport();
});

test("scrolling sideways pages to another week", async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, "Calendar");
  await page.getByRole("button", { name: /^Wednesday, / }).hover();

  await page.mouse.wheel(390, 0);

  await expect(page.getByRole("button", { name: "Today" })).toBeVisible();
});

test("resizing the window keeps the visible week", async ({ page, account }) => {
  const wednesday = page.getByRole("button", { name: /^Wednesday, / });
  await signIn(page, account);
  await openTab(page, "Calendar");
  await wednesday.hover();

  await page.setViewportSize({ width: 430, height: 844 });

  await wednesday.hover();
  await expect(page.getByRole("button", { name: "Today" })).toBeHidden();
});

test("a large account opens Home and Calendar while every request is pending", async ({ page }) => {
  await signIn(page, await createAccount("large"));
  await page.route(`${API_URL}/**`, () => undefined);

  await page.reload();

  await expect(page.getByRole("checkbox").first()).toBeVisible();
  await openTab(page, "Calendar");
  await expect(page.getByRole("button", { name: /lecture, / }).first()).toBeVisible();
});

test("paging weeks sends no request", async ({ page }) => {
  // A connected WebSocket would start a pull at an unpredictable time.
  await page.routeWebSocket("**/ws", () => undefined);
  await signIn(page, await createAccount("large"));
  await openTab(page, "Calendar");
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  await pressButton(page, "Next week");
  await pressButton(page, "Next week");
  await pressButton(page, "Today");

  expect(requestedUrls).toEqual([]);
});
