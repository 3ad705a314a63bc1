import { deleteAssignment } from "@/api/generated";

import { pressButton } from "../e2e/support/actions";
import { closeSheet, getRouteId, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";

captureScenes(
  { content: "semester" },
  {
    "assignments/overdue": (page) => pressButton(page, /^Quiz 2: Elasticity,/),
    "assignments/detail": async (page) => {
      await pressButton(page, "Back");
      await pressButton(page, /^Lab report: Osmosis,/);
    },
    "assignments/due-sheet": (page) => pressButton(page, /^Due/),
    "assignments/weight-sheet": async (page) => {
      await closeSheet(page);
      await pressButton(page, /^Weight/);
    },
    "assignments/module-sheet": async (page) => {
      await closeSheet(page);
      await pressButton(page, /^Module/);
    },
    "assignments/notes-sheet": async (page) => {
      await closeSheet(page);
      await pressButton(page, /error analysis/);
    },
    "assignments/edit": async (page) => {
      await closeSheet(page);
      await pressButton(page, "Edit assignment");
    },
    "assignments/deleted": async (page, { client }) => {
      await pressButton(page, "Back");
      await deleteAssignment({ client, path: { id: getRouteId(page) } });
      await waitForText(page, "This assignment is gone");
    },
  },
);
