import { expect, type Page } from "@playwright/test";
import { testPorts } from "../../support/test-stack";
import { getButton } from "./common";

/** Blocks Firebase while the app's own files stay reachable, as they are for an installed app. */
export async function disconnectFromServer(page: Page) {
  await page.context().route(
    ({ port }) => Number(port) !== testPorts.app,
    (route) => route.abort("connectionrefused"),
  );
}

export async function reconnectToServer(page: Page) {
  await page.context().unrouteAll();
}

export function getOfflineBanner(page: Page, queuedCount: number) {
  return getButton(page, `Offline – ${queuedCount} queued`);
}

/** The last segment of each key in one table of the device's storage. */
export function listStoredKeys(page: Page, table: string) {
  return page.evaluate(
    (storeName) =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open("parosa");
        opening.onsuccess = () => {
          const request = opening.result.transaction(storeName).objectStore(storeName).getAllKeys();
          request.onsuccess = () => resolve(request.result.map((key) => String(key).split("/").at(-1)!));
        };
      }),
    table,
  );
}

/** Waits until the device has saved the given queries, so that it can restart offline. */
export async function waitForSavedQueries(
  page: Page,
  storageKeys = ["restaurant", "tables", "menuItems", "openTabs", "liveLines"],
) {
  await expect.poll(() => listStoredKeys(page, "SavedQuery")).toEqual(expect.arrayContaining(storageKeys));
}
