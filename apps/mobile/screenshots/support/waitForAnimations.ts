import type { Page } from "@playwright/test";

const FRAME_LIMITS = {
  idleFrameCount: 20,
  // A skeleton pulses indefinitely.
  maxFrameCount: 60,
};

/** Waits until the DOM stops changing. Playwright cannot detect Reanimated's animations. */
export async function waitForAnimations(page: Page) {
  await page.evaluate(async ({ idleFrameCount, maxFrameCount }) => {
    let frameIndex = 0;
    let lastChangeIndex = 0;
    const observer = new MutationObserver(() => (lastChangeIndex = frameIndex));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });

    while (frameIndex < Math.min(lastChangeIndex + idleFrameCount, maxFrameCount)) {
      await new Promise(requestAnimationFrame);
      frameIndex += 1;
    }
    observer.disconnect();
  }, FRAME_LIMITS);
}
