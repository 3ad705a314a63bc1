import type { Page } from "@playwright/test";

import { API_URL } from "../../e2e/support/environment";

/** Leaves API requests that match `pathGlob` pending. */
export async function stallRequests(page: Page, pathGlob: string) {
  await page.route(`${API_URL}${pathGlob}`, () => undefined);
}

/** Responds with 503 to API requests that match `pathGlob`. */
export async function failRequests(page: Page, pathGlob: string) {
  await page.route(`${API_URL}${pathGlob}`, (route) =>
    route.fulfill({ status: 503, json: { code: "service_unavailable" } }),
  );
}
