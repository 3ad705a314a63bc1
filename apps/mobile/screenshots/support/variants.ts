import path from "node:path";

import type { ViewportSize } from "@playwright/test";

import type { ColorScheme } from "@/theme/theme";

export const SMALL_PHONE: ViewportSize = { width: 320, height: 693 };
export const STANDARD_PHONE: ViewportSize = { width: 390, height: 844 };

/** The same for both phones, because an open sheet ignores a change of the top inset. */
export const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export function getScreenshotPath(sceneName: string, phone: ViewportSize, scheme: ColorScheme) {
  return path.join(__dirname, "../output", `${sceneName}.${phone.width}.${scheme}.png`);
}
