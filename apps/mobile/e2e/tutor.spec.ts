import type { Page } from "@playwright/test";

import { signIn } from "./support/accounts";
import { openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { seedAssignment, seedCourse } from "./support/seed";

// The scripted tutor streams slowly for "/slow", and fails once for "/fail".
const REPLY_START = "No model is connected";
const REPLY_END = "What have you tried so far?";
const SLOW_REPLY_TIMEOUT_MS = 40_000;

function getReply(page: Page) {
  return page.getByRole("article", { name: "Tutor's reply" });
}

async function openNewChat(page: Page) {
  await openTab(page, "Tutor");
  await pressButton(page, "New conversation");
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await pressButton(page, "Send");
}

async function waitForReply(page: Page) {
  await page.getByRole("button", { name: "Copy reply" }).waitFor();
}

test(
  "asking about an assignment shows its chip and streams the reply",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    await seedAssignment(account, await seedCourse(account, { code: "BIO 101" }));
    await signIn(page, account);
    await pressButton(page, /^Problem set 1,/);
    await pressButton(page, "Ask tutor about this");

    await sendMessage(page, "Where do I start? /slow");

    await expect(getReply(page)).toContainText(REPLY_START);
    expect(await getReply(page).innerText()).not.toContain(REPLY_END);
    await expect(getReply(page)).toContainText(REPLY_END, { timeout: SLOW_REPLY_TIMEOUT_MS });
    await expect(page.getByRole("button", { name: "BIO 101 · Problem set 1" })).toBeVisible();
  },
);

test(
  "step mode gives a single step that ends with a question",
  { tag: "@acceptance" },
  async ({ page, account }) => {
    await signIn(page, account);
    await openNewChat(page);
    await page.getByRole("switch", { name: "Step by step" }).click();

    await sendMessage(page, "Can you help me solve 2x + 3 = 11?");

    await waitForReply(page);
    await expect(getReply(page).getByRole("heading")).toHaveText(["Step 1"]);
    await expect(getReply(page)).toHaveText(/\?$/);
  },
);

test("a stopped reply keeps its text after a restart", async ({ page, account }) => {
  await signIn(page, account);
  await openNewChat(page);
  await sendMessage(page, "Where do I start? /slow");
  await expect(getReply(page)).toContainText(REPLY_START);

  await pressButton(page, "Stop");

  await page.reload();
  await expect(getReply(page)).toContainText(REPLY_START);
  await expect(page.getByText("Reply stopped")).toBeVisible();
});

test("Retry answers a failed message without a duplicate", async ({ page, account }) => {
  const question = `Help ${account.email} /fail`;
  await signIn(page, account);
  await openNewChat(page);
  await sendMessage(page, question);

  await pressButton(page, "Retry");

  await waitForReply(page);
  await page.reload();
  await expect(getReply(page)).toContainText(REPLY_END);
  await expect(page.getByLabel(`You: ${question}`)).toHaveCount(1);
});
