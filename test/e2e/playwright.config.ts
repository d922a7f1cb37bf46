import { defineConfig } from "@playwright/test";
import { getLaunchOptions, PHONE_VIEWPORT } from "../support/browser";
import { appUrl, WORKER_PORT_OFFSETS } from "../support/test-stack";

export default defineConfig({
  testDir: ".",
  outputDir: "../../.cache/e2e-results",
  globalSetup: "./global-setup.ts",
  workers: WORKER_PORT_OFFSETS.length,
  fullyParallel: true,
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
