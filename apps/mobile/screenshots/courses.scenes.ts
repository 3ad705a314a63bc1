import { randomUUID } from "node:crypto";

import { openTab, pressButton } from "../e2e/support/actions";
import { closeSheet, fillField, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";

captureScenes(
  { content: "semester" },
  {
    "courses/list": (page) => openTab(page, "Courses"),
    "courses/search": async (page) => {
      await pressButton(page, "Search");
      await page.getByRole("searchbox").fill("mi");
    },
    "courses/search-empty": (page) => page.getByRole("searchbox").fill("zoology"),
    "courses/overview": async (page) => {
      await pressButton(page, "Cancel search");
      await pressButton(page, /^Biology,/);
    },
    "courses/menu": (page) => pressButton(page, "Course menu"),
    "courses/delete": (page) => pressButton(page, "Delete course"),
    "courses/edit": async (page) => {
      await pressButton(page, "Cancel");
      await pressButton(page, "Edit details");
    },
  },
);

captureScenes(
  { content: "semester" },
  {
    "courses/assignments": async (page) => {
      await openTab(page, "Courses");
      await pressButton(page, /^Biology,/);
      await openTab(page, "Assignments");
    },
    "courses/schedule": (page) => openTab(page, "Schedule"),
    "courses/class-time-sheet": (page) => pressButton(page, "Add a class time"),
    "courses/modules": async (page) => {
      await closeSheet(page);
      await openTab(page, "Modules");
    },
    "courses/module-sheet": (page) => pressButton(page, "Add a module"),
    "courses/modules-reorder": async (page) => {
      await closeSheet(page);
      await pressButton(page, /^Reorder/);
    },
    "courses/resources": (page) => openTab(page, "Resources"),
    "courses/resource-sheet": (page) => pressButton(page, "Add a resource"),
  },
);

captureScenes(
  { content: "empty" },
  {
    "courses/new": async (page) => {
      await pressButton(page, "Add your first course");
      await pressButton(page, /^Enter manually/);
    },
    "courses/new-invalid": (page) => pressButton(page, "Save"),
    "courses/overview-empty": async (page) => {
      await fillField(page, "Course name", "Biology 101");
      await pressButton(page, "Save");
      await openTab(page, "Overview");
    },
    "courses/schedule-empty": (page) => openTab(page, "Schedule"),
    "courses/assignments-empty": (page) => openTab(page, "Assignments"),
    "courses/modules-empty": (page) => openTab(page, "Modules"),
    "courses/resources-empty": (page) => openTab(page, "Resources"),
    "courses/deleted": async (page) => {
      await page.goto(`/course/${randomUUID()}`);
      await waitForText(page, "This course is gone");
    },
  },
);
