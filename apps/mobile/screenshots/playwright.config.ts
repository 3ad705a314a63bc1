import path from "node:path";

import { defineConfig } from "@playwright/test";

import testConfig from "../playwright.config";
import { STANDARD_PHONE } from "./support/variants";

const APP_DIRECTORY = path.join(__dirname, "..");

export default defineConfig({
  ...testConfig,
  testDir: ".",
  timeout: 300_000,
  fullyParallel: true,
  use: { ...testConfig.use, viewport: STANDARD_PHONE, deviceScaleFactor: 2, actionTimeout: 30_000 },
  projects: [
    { name: "scenes", testMatch: "*.scenes.ts" },
    { name: "readme", testMatch: "readmeImages.ts", dependencies: ["scenes"] },
  ],
  webServer: [testConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: path.resolve(APP_DIRECTORY, server.cwd ?? ".") })),
});
