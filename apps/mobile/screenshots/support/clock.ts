import type { Page } from "@playwright/test";

import { addDays, getWeekStart, toEpochMs, toLocalDate } from "@/lib/time";

import { TIME_ZONE } from "../../e2e/support/environment";

const ISO_WEDNESDAY = 3;

/** Returns 9:41 on the last Wednesday before today, so that it is in the server's past. */
export function getSceneTimeMs() {
  const yesterday = addDays(toLocalDate(Date.now(), TIME_ZONE), -1);
  return toEpochMs(getWeekStart(yesterday, ISO_WEDNESDAY), "09:41", TIME_ZONE);
}

/** Offsets only `Date.now`. `page.clock` replaces timers too, which delays layout events. */
export async function setAppTime(page: Page, timeMs: number) {
  await page.addInitScript((offsetMs) => {
    const getSystemTimeMs = Date.now;
    Date.now = () => getSystemTimeMs() + offsetMs;
  }, timeMs - Date.now());
}

/** Ignores new timers of two seconds or more, so that a toast or a celebration stays visible. */
export async function disableAutoDismiss(page: Page) {
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
        delayMs < 2000 ? startTimer(handler, delayMs, ...handlerArguments) : 0,
    });
  });
}
