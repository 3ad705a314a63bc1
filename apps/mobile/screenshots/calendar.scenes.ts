import { openTab, pressButton } from "../e2e/support/actions";
import { closeSheet } from "./support/actions";
import { captureScenes } from "./support/captureScenes";

captureScenes(
  { content: "semester" },
  {
    "calendar/week": (page) => openTab(page, "Calendar"),
    "calendar/class-sheet": (page) => pressButton(page, /^Biology lecture, Monday/),
    "calendar/day-sheet": async (page) => {
      await closeSheet(page);
      await pressButton(page, /^Wednesday, /);
    },
    "calendar/event-sheet": async (page) => {
      await closeSheet(page);
      await pressButton(page, /^Study group/);
    },
    "calendar/new-event": async (page) => {
      await closeSheet(page);
      await pressButton(page, "Add event");
    },
    "calendar/month": async (page) => {
      await closeSheet(page);
      await openTab(page, "Month");
    },
    "calendar/next-month": (page) => pressButton(page, "Next month"),
  },
);
