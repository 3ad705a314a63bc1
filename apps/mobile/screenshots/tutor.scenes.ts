import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { openTab, pressButton } from "../e2e/support/actions";
import { closeSheet, fillField, pickPhotos, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";
import { failRequests, stallRequests } from "./support/network";

// Send and Stop ignore a press that follows another like a double tap.
const PRESS_DELAY_MS = 500;

async function openConversation(page: Page, title: RegExp) {
  await pressButton(page, title);
  await page.getByRole("article").first().waitFor();
}

async function sendMessage(page: Page, text: string) {
  await fillField(page, "Message", text);
  await page.waitForTimeout(PRESS_DELAY_MS);
  await pressButton(page, "Send");
}

captureScenes(
  { content: "semester" },
  {
    "tutor/list": async (page) => {
      await openTab(page, "Tutor");
      await waitForText(page, "Solving for x");
    },
    "tutor/chat": (page) => openConversation(page, /^Solving for x/),
    "tutor/menu": (page) => pressButton(page, "Conversation options"),
    "tutor/rename": (page) => pressButton(page, "Rename"),
    "tutor/chat-code": async (page) => {
      await closeSheet(page);
      await pressButton(page, "Back");
      await openConversation(page, /^Reversing a linked list/);
    },
    "tutor/chat-offline": (page) => page.context().setOffline(true),
    "tutor/chat-first-load": async (page) => {
      await page.context().setOffline(false);
      await stallRequests(page, "/conversations/*/messages*");
      await pressButton(page, "Back");
      await pressButton(page, /^Midterm study plan/);
    },
    "tutor/chat-error": async (page) => {
      await failRequests(page, "/conversations/*/messages*");
      await pressButton(page, "Back");
      await pressButton(page, /^What a derivative means/);
      await waitForText(page, "Couldn't load this conversation");
    },
    "tutor/chat-deleted": async (page) => {
      await page.unrouteAll();
      await page.goto(`/conversation/${randomUUID()}`);
      await waitForText(page, "This conversation is gone");
    },
  },
);

// "/fail", "/slow" and "/limit" are commands of the scripted tutor.
captureScenes(
  { content: "semester" },
  {
    "tutor/chat-empty": async (page) => {
      await openTab(page, "Tutor");
      await pressButton(page, "New conversation");
    },
    "tutor/context-sheet": (page) => pressButton(page, "Add a course or assignment"),
    "tutor/photo-sheet": async (page) => {
      await closeSheet(page);
      await pressButton(page, /photo/);
    },
    "tutor/chat-photo": (page) => pickPhotos(page, "Choose from library", 1),
    "tutor/chat-failed": async (page, { email }) => {
      await sendMessage(page, `/fail ${email}`);
      await waitForText(page, "The tutor couldn't answer");
    },
    "tutor/chat-streaming": (page) => sendMessage(page, "Where do I start? /slow"),
    "tutor/chat-limit": async (page) => {
      await page.waitForTimeout(PRESS_DELAY_MS);
      await pressButton(page, "Stop");
      await sendMessage(page, "/limit");
      await sendMessage(page, "One more question");
      await waitForText(page, "Daily tutor limit reached");
    },
  },
);
