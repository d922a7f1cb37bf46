import { test as baseTest, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { getTestServices } from "../support/test-stack";
import { DevicePool } from "./device-pool";

interface Fixtures {
  resetsClock: void;
  /** A new restaurant with the sample menu, six tables and one user per role. */
  restaurant: EmulatorRestaurant;
  /** Opens the app on a new device. With an `email`, it signs in and waits for that user's first screen. */
  openDevice: (email: string | null, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures, { devicePool: DevicePool }>({
  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  restaurant: async ({}, provide) => provide(await EmulatorRestaurant.createWithSampleData()),

  resetsClock: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => provide(getTestServices().clock.setTime(null)),
    { auto: true },
  ],

  devicePool: [({ browser }, provide) => provide(new DevicePool(browser)), { scope: "worker" }],

  openDevice: async ({ devicePool }, provide) => {
    await provide(async (email, options) => {
      const page = await devicePool.acquireDevice(options);
      await page.goto(email ? `/sign-in?login=${encodeURIComponent(email)}` : "/");
      if (email) await page.waitForURL(/\/(home|floor|kitchen|welcome)$/);
      return page;
    });
    await devicePool.releaseDevices();
    expect(devicePool.uncaughtErrors.splice(0)).toEqual([]);
  },
});

export { expect };
