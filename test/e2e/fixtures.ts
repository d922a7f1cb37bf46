import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { getTestServices } from "../support/test-stack";

interface Fixtures {
  /** A new restaurant with the sample menu, six tables and one user per role. */
  restaurant: EmulatorRestaurant;
  /** Opens the app on a new device. With an `email`, it signs in and waits for that user's first screen. */
  openDevice: (email: string | null, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  restaurant: async ({}, provide) => provide(await EmulatorRestaurant.createWithSampleData()),

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await provide(async (email, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on("weberror", (webError) => uncaughtErrors.push(String(webError.error().stack)));
      const page = await context.newPage();
      await page.goto(email ? `/sign-in?login=${encodeURIComponent(email)}` : "/");
      if (email) await page.waitForURL(/\/(home|floor|kitchen|welcome)$/);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    getTestServices().clock.setTime(null);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
