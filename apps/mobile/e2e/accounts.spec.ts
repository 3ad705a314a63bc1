import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { createAccountClient, signIn } from "./support/accounts";
import { openTab, pressButton } from "./support/actions";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { seedCourse } from "./support/seed";

const NEW_PASSWORD = "a brand new password";

function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole("textbox", { name, exact: true }).fill(text);
}

async function enterEmailedCode(page: Page, email: string) {
  await page.getByRole("heading", { name: "Check your email" }).waitFor();
  await expect(async () => {
    const url = `${API_URL}/dev/email-codes/${email}`;
    const response = await page.request.delete(url, { failOnStatusCode: true });
    await fillField(page, "Code", await response.json());
  }).toPass();
}

async function completeSignUp(page: Page, email: string) {
  await fillField(page, "Name", "Robin");
  await fillField(page, "Password", NEW_PASSWORD);
  await pressButton(page, "Continue");
  await enterEmailedCode(page, email);
}

async function signInWithProvider(page: Page, email: string) {
  const popupPromise = page.waitForEvent("popup");
  await pressButton(page, "Continue with campus account");
  const popup = await popupPromise;
  await fillField(popup, "Email", email);
  // The app closes the popup during the navigation that this click starts.
  await popup.getByRole("button", { name: "Continue" }).dispatchEvent("click");
}

async function deleteAccount(page: Page) {
  await openTab(page, "Profile");
  await pressButton(page, "Delete my account and data");
  await fillField(page, "Type DELETE to confirm", "DELETE");
  await pressButton(page, "Delete everything");
  await expect(page.getByText("Your account was deleted")).toBeVisible();
}

function getFirstCourseButton(page: Page) {
  return page.getByRole("button", { name: "Add your first course" });
}

test("a new student creates an account with the emailed code", async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto("/");
  await fillField(page, "Email", email);
  await pressButton(page, "New here? Create an account");

  await completeSignUp(page, email);

  await expect(page.getByRole("heading", { name: /, Robin$/ })).toBeVisible();
});

test("a reset password signs in", async ({ page, account: { email } }) => {
  await page.goto("/");
  await fillField(page, "Email", email);
  await pressButton(page, "Forgot password?");
  await fillField(page, "New password", NEW_PASSWORD);
  await pressButton(page, "Continue");
  await enterEmailedCode(page, email);
  await openTab(page, "Profile");
  await pressButton(page, "Sign out");

  await signIn(page, { email, password: NEW_PASSWORD });

  await expect(getFirstCourseButton(page)).toBeVisible();
});

test(
  "a deleted email account is empty when created again",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    await seedCourse(account);
    await signIn(page, account);
    await expect(getFirstCourseButton(page)).toBeHidden();
    await deleteAccount(page);

    await fillField(page, "Email", account.email);
    await fillField(page, "Password", account.password);
    await pressButton(page, "Sign in");
    await pressButton(page, "Create an account");
    await completeSignUp(page, account.email);

    await expect(getFirstCourseButton(page)).toBeVisible();
  },
);

test(
  "a deleted provider account is empty at the next sign-in",
  { tag: "@acceptance" },
  async ({ page }) => {
    const email = createUniqueEmail();
    await page.goto("/");
    const responsePromise = page.waitForResponse(`${API_URL}/auth/provider-sign-in`);
    await signInWithProvider(page, email);
    const { token } = await (await responsePromise).json();
    await expect(getFirstCourseButton(page)).toBeVisible();
    await seedCourse({ client: createAccountClient(token) });
    await expect(getFirstCourseButton(page)).toBeHidden();
    await deleteAccount(page);

    await signInWithProvider(page, email);

    await expect(getFirstCourseButton(page)).toBeVisible();
  },
);
