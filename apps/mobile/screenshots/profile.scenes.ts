import { openTab, pressButton } from "../e2e/support/actions";
import { closeSheet, fillField, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";
import { failRequests, stallRequests } from "./support/network";

captureScenes(
  { content: "semester" },
  {
    "profile/overview": (page) => openTab(page, "Profile"),
    "profile/edit-sheet": (page) => pressButton(page, /^Edit profile/),
    "profile/appearance-sheet": async (page) => {
      await closeSheet(page);
      await pressButton(page, /^Appearance/);
    },
    "profile/reminders": async (page) => {
      await closeSheet(page);
      await pressButton(page, /^Remind me/);
    },
    "profile/lead-time-sheet": (page) => pressButton(page, /^Homework/),
    "profile/time-zone": async (page) => {
      await closeSheet(page);
      await pressButton(page, "Back");
      await pressButton(page, /^Time zone/);
    },
    "profile/time-zone-empty": (page) => page.getByRole("searchbox").fill("Atlantis"),
    "profile/privacy": async (page) => {
      await pressButton(page, "Back");
      await pressButton(page, /^Your data/);
    },
    "profile/delete-account": async (page) => {
      await pressButton(page, "Back");
      await pressButton(page, "Delete my account and data");
    },
    "profile/delete-account-error": async (page) => {
      await failRequests(page, "/account");
      await fillField(page, "Type DELETE to confirm", "DELETE");
      await pressButton(page, "Delete everything");
      await waitForText(page, "We couldn't delete your account");
    },
    "profile/delete-account-submitting": async (page) => {
      await stallRequests(page, "/account");
      await pressButton(page, "Retry");
    },
  },
);
