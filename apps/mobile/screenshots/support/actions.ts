import path from "node:path";

import type { Page } from "@playwright/test";

import type { Account } from "../../e2e/support/accounts";
import { pressButton } from "../../e2e/support/actions";

const PHOTO_PATH = path.join(__dirname, "../../assets/icon.png");

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

export async function waitForText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Signs in without waiting for the result. */
export async function submitSignIn(page: Page, { email, password }: Account) {
  await fillField(page, "Email", email);
  await fillField(page, "Password", password);
  await pressButton(page, "Sign in");
}

export async function closeSheet(page: Page) {
  await pressButton(page, "Close");
  await page.getByRole("dialog", { includeHidden: true }).waitFor({ state: "detached" });
}

/** Presses the button `name`, and picks `photoCount` photos in the chooser that it opens. */
export async function pickPhotos(page: Page, name: string | RegExp, photoCount: number) {
  const chooserEvent = page.waitForEvent("filechooser");
  await pressButton(page, name);
  await (await chooserEvent).setFiles(Array.from({ length: photoCount }, () => PHOTO_PATH));
}

/** Returns the `id` of a route such as `/course/[id]`. */
export function getRouteId(page: Page) {
  return new URL(page.url()).pathname.split("/")[2]!;
}
