import { pressButton } from "../e2e/support/actions";
import { closeSheet } from "./support/actions";
import { captureScenes } from "./support/captureScenes";
import { disableAutoDismiss } from "./support/clock";

captureScenes(
  { content: "semester" },
  {
    "rewards/overview": (page) => pressButton(page, /^Rewards: /),
    "rewards/rules-sheet": (page) => pressButton(page, /^How /),
    "rewards/celebration": async (page) => {
      await closeSheet(page);
      await pressButton(page, "Back");
      await disableAutoDismiss(page);
      await page.getByRole("checkbox", { name: "Done: Problem set 4" }).click();
      await page.getByLabel("Dismiss").waitFor();
    },
    "rewards/completion": async (page) => {
      await page.getByLabel("Dismiss").click();
      await pressButton(page, /^Lab report: Osmosis,/);
      await pressButton(page, "Mark done");
    },
  },
);
