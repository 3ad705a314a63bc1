import { pressButton } from "../e2e/support/actions";
import { fillField, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";

captureScenes(
  { content: "semester" },
  {
    "home/reminder-offer": (page) => waitForText(page, "Turn on reminders"),
    "home/agenda": (page) => pressButton(page, "Turn on reminders"),
    "home/quick-add": (page) => pressButton(page, "Add task"),
    "home/quick-add-invalid": (page) => pressButton(page, "Save"),
    "home/quick-add-expanded": async (page) => {
      await fillField(page, "Title", "Read chapter 6");
      await pressButton(page, "More details");
    },
    "home/discard-changes": (page) => pressButton(page, "Close"),
    "home/reminders-denied": async (page) => {
      await page.goto("/?notifications=denied");
      await waitForText(page, "Reminders are off");
    },
  },
);
