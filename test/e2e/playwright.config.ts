import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_VIEWPORT } from "../support/browser";
import { appUrl } from "../support/test-stack";

export default defineConfig({
  testDir: ".",
  outputDir: "../../.cache/e2e-results",
  globalSetup: "./global-setup.ts",
  // The journeys share one settable clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: appUrl,
    viewport: PHONE_VIEWPORT,
    timezoneId: "Asia/Kolkata",
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
});
