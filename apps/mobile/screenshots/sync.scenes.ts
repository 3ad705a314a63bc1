import { pressButton } from "../e2e/support/actions";
import { seedCourse } from "../e2e/support/seed";
import { fillField, waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";

captureScenes(
  { content: "empty" },
  {
    "sync/rejection-notice": async (page, account) => {
      await pressButton(page, "Add your first course");
      await page.context().setOffline(true);
      await pressButton(page, /^Enter manually/);
      await fillField(page, "Course name", "Biology 101");
      await pressButton(page, "Save");
      await waitForText(page, "1 change waiting");
      await seedCourse(account, { name: "Biology 101" });
      await page.context().setOffline(false);
      await waitForText(page, "1 change couldn't be saved");
    },
    "sync/unsaved-changes": (page) => pressButton(page, "1 change couldn't be saved"),
    "sync/discard-change": (page) => pressButton(page, "Discard Biology 101"),
    "sync/unsaved-changes-empty": (page) => pressButton(page, "Discard change"),
  },
);
