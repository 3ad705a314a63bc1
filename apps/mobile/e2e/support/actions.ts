import type { Page } from "@playwright/test";

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Sets the date or time field `label` to a `YYYY-MM-DD` or `HH:mm` value. */
export async function pickDateOrTime(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}: `));
  const picker = page.getByRole("dialog", { name: label, exact: true });
  await picker.getByRole("textbox").fill(value);
  await picker.getByRole("button", { name: "Done" }).click();
}
