import { expect, type Page } from "@playwright/test";
import { filterActive, getButton } from "./common";

export function getPlatformCard(page: Page) {
  return filterActive(page.getByTestId("platform-A"));
}

export function getDeliveryRequests(page: Page, text?: string) {
  return filterActive(page.getByTestId("delivery-request")).filter({ hasText: text });
}

/** Presses Poll now for platform A and waits until the poll has ended. */
export async function pollNow(page: Page) {
  const button = getButton(getPlatformCard(page), "Poll now");
  const response = page.waitForResponse((reply) =>
    Boolean(reply.request().postData()?.includes("delivery.pollNow")),
  );
  await button.click();
  await response;
  await expect(button).toBeEnabled();
}
