import type { Page } from "@playwright/test";

import { openTab, pressButton } from "../e2e/support/actions";
import { submitSignIn, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";
import { LONG_TITLE, seedLongContent } from "./support/longContent";
import { failRequests, stallRequests } from "./support/network";

/** Returns the scenes of Rewards and of the tabs after Home, for a state of the whole account. */
function buildTabScenes(state: string) {
  return {
    [`courses/${state}`]: (page: Page) => openTab(page, "Courses"),
    [`calendar/${state}`]: (page: Page) => openTab(page, "Calendar"),
    [`tutor/${state}`]: (page: Page) => openTab(page, "Tutor"),
    [`profile/${state}`]: (page: Page) => openTab(page, "Profile"),
    [`rewards/${state}`]: (page: Page) => pressButton(page, /^Rewards/),
  };
}

captureScenes(
  { isSignedIn: false },
  {
    "home/first-load": async (page, account) => {
      await stallRequests(page, "/{sync,conversations}*");
      await submitSignIn(page, account);
      await openTab(page, "Home");
    },
    ...buildTabScenes("first-load"),
  },
);

captureScenes(
  { isSignedIn: false },
  {
    "home/error": async (page, account) => {
      await failRequests(page, "/{sync,conversations}*");
      await submitSignIn(page, account);
      // The conversation list retries before it shows its error.
      await openTab(page, "Tutor");
      await waitForText(page, "Couldn't load your conversations");
      await openTab(page, "Home");
    },
    ...buildTabScenes("error"),
  },
);

captureScenes(
  { content: "empty" },
  {
    "home/empty": (page) => waitForText(page, "Add your first course"),
    ...buildTabScenes("empty"),
  },
);

captureScenes(
  { content: "semester" },
  {
    "home/offline": async (page) => {
      await page.context().setOffline(true);
      await page.getByRole("checkbox", { name: "Done: Problem set 4" }).click();
    },
    ...buildTabScenes("offline"),
  },
);

captureScenes(
  { content: "large" },
  {
    "home/large": (page) => pressButton(page, "Turn on reminders"),
    ...buildTabScenes("large"),
  },
);

captureScenes(
  { content: "empty" },
  {
    "home/long-titles": async (page, account) => {
      await seedLongContent(account);
      await pressButton(page, "Turn on reminders");
    },
    "calendar/long-titles": (page) => openTab(page, "Calendar"),
    "calendar/month-long-titles": (page) => openTab(page, "Month"),
    "courses/long-titles": (page) => openTab(page, "Courses"),
    "courses/overview-long-titles": (page) => pressButton(page, /^Interdisciplinary/),
    "assignments/long-titles": (page) => pressButton(page, new RegExp(`^${LONG_TITLE}`)),
    "tutor/long-titles": (page) => pressButton(page, "Ask tutor about this"),
  },
);
