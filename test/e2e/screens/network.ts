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

/** Waits until the device has saved the given queries, so that it can restart offline. */
export async function waitForSavedQueries(
  page: Page,
  storageKeys = ["restaurant", "tables", "menuItems", "openTabs", "liveLines"],
) {
  const listSavedKeys = () =>
    page.evaluate(
      () =>
        new Promise<string[]>((resolve) => {
          const opening = indexedDB.open("parosa");
          opening.onsuccess = () => {
            const request = opening.result.transaction("SavedQuery").objectStore("SavedQuery").getAllKeys();
            request.onsuccess = () => resolve(request.result.map((key) => String(key).split("/").at(-1)!));
          };
        }),
    );
  await expect.poll(listSavedKeys).toEqual(expect.arrayContaining(storageKeys));
}
