import type { Browser, BrowserContextOptions, Page } from "@playwright/test";
import { PHONE_VIEWPORT } from "../support/browser";
import { appUrl } from "../support/test-stack";

async function resetDevice(page: Page) {
  const context = page.context();
  await Promise.all(
    context
      .pages()
      .filter((otherPage) => otherPage !== page)
      .map((otherPage) => otherPage.close()),
  );
  await Promise.all([page, context].map((scope) => scope.unrouteAll({ behavior: "ignoreErrors" })));
  await page.goto("about:blank");
  await context.setOffline(false);
  await page.setViewportSize(PHONE_VIEWPORT);
  const session = await context.newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin: appUrl,
    storageTypes: "indexeddb,local_storage",
  });
  await session.detach();
}

/** Reuses pages with their storage erased, because a new page compiles the whole app again. */
export class DevicePool {
  readonly uncaughtErrors: string[] = [];
  private readonly idlePages: Page[] = [];
  private readonly activeDevices: { page: Page; isReusable: boolean }[] = [];

  constructor(private readonly browser: Browser) {}

  /** A device with its own `options` is not reused. */
  async acquireDevice(options?: BrowserContextOptions) {
    const isReusable = options === undefined;
    const page = (isReusable && this.idlePages.pop()) || (await this.openPage(options));
    this.activeDevices.push({ page, isReusable });
    return page;
  }

  async releaseDevices() {
    for (const { page, isReusable } of this.activeDevices.splice(0).reverse()) {
      if (isReusable) {
        await resetDevice(page);
        this.idlePages.push(page);
      } else await page.context().close();
    }
  }

  private async openPage(options?: BrowserContextOptions) {
    const context = await this.browser.newContext(options);
    context.on("weberror", (webError) => this.uncaughtErrors.push(String(webError.error().stack)));
    return context.newPage();
  }
}
