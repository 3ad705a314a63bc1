import { waitForText } from "./support/actions";
import { captureScenes } from "./support/captureScenes";

captureScenes(
  { isSignedIn: false },
  {
    "navigation/not-found": async (page) => {
      await page.goto("/no-such-screen");
      await waitForText(page, "Nothing here");
    },
  },
);
