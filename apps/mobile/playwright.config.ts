import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";
import which from "which";

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  TIME_ZONE,
  USES_DEV_SERVERS,
} from "./e2e/support/environment";

const SERVERS: PlaywrightTestConfig["webServer"] = [
  {
    name: "Server",
    command: "pdm run dev --reset",
    cwd: "../server",
    env: {
      DATABASE_URL,
      API_PORT: String(API_PORT),
      API_RELOAD: "false",
      DATA_DIRECTORY: ".data/e2e",
    },
    url: `${API_URL}/health`,
    timeout: 120_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
  },
  {
    name: "Preview",
    command: `npm run preview -- --port ${APP_PORT}`,
    cwd: "dev",
    env: { EXPO_PUBLIC_API_PORT: String(API_PORT) },
    url: APP_URL,
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: "e2e",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  webServer: USES_DEV_SERVERS ? [] : SERVERS,
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: TIME_ZONE,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") },
  },
});
