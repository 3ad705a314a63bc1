import { type Page, test } from "@playwright/test";

import {
  type Account,
  type AccountContent,
  createAccount,
  signIn,
} from "../../e2e/support/accounts";
import { getSceneTimeMs, setAppTime } from "./clock";
import { getScreenshotPath, SAFE_AREA_INSETS, SMALL_PHONE, STANDARD_PHONE } from "./variants";
import { waitForAnimations } from "./waitForAnimations";

interface SceneOptions {
  content?: AccountContent;
  isSignedIn?: boolean;
}

/** Brings the app from the previous scene's state to this scene's. */
type Scene = (page: Page, account: Account) => Promise<unknown>;

/** Runs `scenes` in order in a new account, and captures each on both phones in both themes. */
export function captureScenes(
  { content, isSignedIn = true }: SceneOptions,
  scenes: Record<string, Scene>,
) {
  test(Object.keys(scenes).join(", "), async ({ page, context }) => {
    const timeMs = getSceneTimeMs();
    const account = await createAccount(content, new Date(timeMs));
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    await setAppTime(page, timeMs);
    await (isSignedIn ? signIn(page, account) : page.goto("/"));

    for (const [name, runScene] of Object.entries(scenes)) {
      await test.step(name, async () => {
        await runScene(page, account);
        await waitForAnimations(page);
        await captureVariants(page, name);
      });
    }
  });
}

/** Ends on the standard phone, on which the next scene runs. */
async function captureVariants(page: Page, sceneName: string) {
  for (const phone of [SMALL_PHONE, STANDARD_PHONE]) {
    await page.setViewportSize(phone);
    await waitForAnimations(page);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await page.screenshot({ path: getScreenshotPath(sceneName, phone, colorScheme) });
    }
  }
}
