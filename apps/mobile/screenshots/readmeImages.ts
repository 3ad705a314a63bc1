import { readFileSync } from "node:fs";
import path from "node:path";

import { test } from "@playwright/test";

import { darkColors } from "@/theme/colors";
import { type ColorScheme, themes } from "@/theme/theme";

import { getScreenshotPath, STANDARD_PHONE } from "./support/variants";

const IMAGE_DIRECTORY = path.join(__dirname, "../../../docs/images");
const JPEG_QUALITY = 88;

const SCENE_NAMES: Record<ColorScheme, string[]> = {
  light: ["home/agenda", "imports/review", "calendar/week", "tutor/chat", "rewards/overview"],
  dark: [
    "courses/list",
    "courses/assignments",
    "assignments/detail",
    "calendar/month",
    "profile/overview",
  ],
};

for (const scheme of ["light", "dark"] as const) {
  test(`screens-${scheme}.jpg`, async ({ page }) => {
    await page.setContent(buildRowHtml(scheme));
    await page.getByRole("main").screenshot({
      path: path.join(IMAGE_DIRECTORY, `screens-${scheme}.jpg`),
      quality: JPEG_QUALITY,
      scale: "css",
    });
  });
}

function buildRowHtml(scheme: ColorScheme) {
  const { colors } = themes[scheme];
  const images = SCENE_NAMES[scheme].map((name) => {
    const content = readFileSync(getScreenshotPath(name, STANDARD_PHONE, scheme), "base64");
    return `<img src="data:image/png;base64,${content}">`;
  });

  return `
    <style>
      main { display: flex; width: max-content; gap: 28px; padding: 36px; background: ${colors.outline} }
      img { width: ${STANDARD_PHONE.width}px; border: 8px solid ${darkColors.background}; border-radius: 52px }
    </style>
    <main>${images.join("")}</main>`;
}
