import type { Page } from "@playwright/test";
import { deviceCollection } from "@/core/kitchen/models/device.model";
import { setAvailabilityCommand } from "@/core/menu/commands/set-availability.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { paymentCollection } from "@/core/payments/models/payment.model";
import type { EmulatorRestaurant } from "../support/emulator-restaurant";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  filterActive,
  getButton,
  getSheet,
  getText,
  openNavigationTab,
} from "./screens/common";
import { getTable, seatTable } from "./screens/floor";
import {
  disconnectFromServer,
  getOfflineBanner,
  reconnectToServer,
  waitForSavedQueries,
} from "./screens/network";
import { addDish, getDishCard, getDraftTotal, orderForTable, sendDraft } from "./screens/pos";
import { expectTabPaid, openTableTab, payCash } from "./screens/tab";

test("acceptance 9: an order sent in airplane mode is queued, and reaches the kitchen after reconnecting", async ({
  restaurant,
  openDevice,
}) => {
  const kitchen = await openDevice(restaurant.getEmail("kitchen"));
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await waitForSavedQueries(waiter);
  await waiter.context().setOffline(true);

  await orderForTable(waiter, "1", ["Paneer Tikka"]);
  await expect(getTable(waiter, "1")).toContainText("Queued");
  await getOfflineBanner(waiter, 1).click();
  await expect(getText(waiter, "1 × Paneer Tikka")).toBeVisible();
  await expectNoAccessibilityViolations(waiter);
  expect(await restaurant.listDocuments(orderLineCollection)).toEqual([]);

  await waiter.context().setOffline(false);
  await expect(filterActive(kitchen.getByTestId("ticket-card"))).toContainText("Paneer Tikka");
  await expect(getText(waiter, "Nothing is waiting")).toBeVisible();
});

test("a restart with the server out of reach keeps the session, floor, drafts and queued cash", async ({
  restaurant,
  openDevice,
}) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await waitForSavedQueries(waiter);
  await disconnectFromServer(waiter);
  await orderForTable(waiter, "1", ["Dal Makhani", "Dal Makhani"]);
  await seatTable(waiter, "2");
  await addDish(waiter, "Sweet Lassi");
  await openNavigationTab(waiter, "Floor");
  await openTableTab(waiter, "1");
  await payCash(waiter);
  await expectTabPaid(waiter);

  await waiter.goto("/floor");
  await expect(getOfflineBanner(waiter, 3)).toBeVisible();
  await expect(getTable(waiter, "1")).toContainText("Free");
  await expect(getTable(waiter, "2")).toContainText("Not sent");

  await reconnectToServer(waiter);
  await expect
    .poll(() => restaurant.listDocuments(paymentCollection))
    .toMatchObject([{ amount: 52_500, excess: 0 }]);
});

test("a restart in the background, where no frame is drawn, sends the queued order", async ({
  restaurant,
  openDevice,
}) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await waitForSavedQueries(waiter);
  await disconnectFromServer(waiter);
  await orderForTable(waiter, "1", ["Cola"]);
  await waiter.goto("about:blank");
  await reconnectToServer(waiter);

  const backgroundTab = await waiter.context().newPage();
  await backgroundTab.addInitScript("window.requestAnimationFrame = () => 0");
  await backgroundTab.goto("/floor");
  await expect.poll(() => restaurant.listDocuments(orderLineCollection)).toHaveLength(1);
  await backgroundTab.close();
});

test("two browser tabs replay one queue once", async ({ restaurant, openDevice }) => {
  const firstTab = await openDevice(restaurant.getEmail("waiter"));
  await waitForSavedQueries(firstTab);
  await disconnectFromServer(firstTab);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto("/floor");
  await orderForTable(firstTab, "1", ["Cola"]);
  await orderForTable(secondTab, "2", ["Butter Naan"]);
  await expect(getOfflineBanner(firstTab, 2)).toBeVisible();

  await reconnectToServer(firstTab);
  for (const page of [firstTab, secondTab])
    await expect(getText(page, /Queued|Sending|Offline.*/)).toHaveCount(0);
  expect(await restaurant.listDocuments(orderLineCollection)).toHaveLength(2);
});

/** Queues a dish for table 1, sells it out on the server, and reconnects. */
async function sendRejectedOrder(waiter: Page, restaurant: EmulatorRestaurant) {
  await waitForSavedQueries(waiter);
  await waiter.context().setOffline(true);
  await orderForTable(waiter, "1", ["Paneer Tikka"]);
  await restaurant.runCommand("manager", setAvailabilityCommand, { itemId: "tikka", available: false });
  await waiter.context().setOffline(false);
}

test("a refused send rolls back, shows its reason and can be edited", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await sendRejectedOrder(waiter, restaurant);
  await expect(getTable(waiter, "1")).toContainText("₹0.00");
  await getButton(waiter, "1 change was refused").click();
  await expect(getText(waiter, /Paneer Tikka is sold out/)).toBeVisible();
  await getButton(waiter, "Edit").click();
  await expect(getDraftTotal(waiter)).toContainText("1 item");

  await expect(getDishCard(waiter, "Paneer Tikka")).toContainText("Sold out");
  await sendDraft(waiter);
  await expect(getText(waiter, /^Paneer Tikka is sold out/)).toBeVisible();
  await expect(getDraftTotal(waiter)).toContainText("1 item");
});

test("a refused order is dismissed only after a confirmation", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await sendRejectedOrder(waiter, restaurant);
  await getButton(waiter, "1 change was refused").click();

  await getButton(waiter, "Dismiss").click();
  await expect(getSheet(waiter)).toContainText("Dismiss this order?");
  await getButton(getSheet(waiter), "Dismiss").click();

  await expect(getText(waiter, "Nothing is waiting")).toBeVisible();
});

test("a send that the device cannot save says so and keeps the draft", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await seatTable(waiter, "1");
  await addDish(waiter, "Cola");
  await waiter.evaluate(() => {
    IDBObjectStore.prototype.add = () => {
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
  });

  await sendDraft(waiter);
  await expect(waiter.getByText(/couldn’t save that/)).toBeVisible();
  await expect(getDraftTotal(waiter)).toContainText("₹60.00");
});

test("signing out warns of queued work", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await waitForSavedQueries(waiter);
  await waiter.context().setOffline(true);
  await orderForTable(waiter, "1", ["Cola"]);

  await getButton(waiter, "Settings").click();
  await getButton(waiter, "Sign out").click();
  await expect(getSheet(waiter)).toContainText("1 change has not been saved");
});

test("an offline sign-out clears the push token on reconnecting", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  const listDevices = () => restaurant.listDocuments(deviceCollection);
  await expect.poll(listDevices).toMatchObject([{ pushToken: expect.stringMatching(/^local-/) }]);
  await getButton(waiter, "Settings").click();
  await waiter.context().setOffline(true);
  await getButton(waiter, "Sign out").click();
  await getButton(getSheet(waiter), "Sign out").click();
  await expect(waiter).toHaveURL(/sign-in/);

  await waiter.context().setOffline(false);

  await expect.poll(listDevices, { timeout: 45_000 }).toMatchObject([{ pushToken: "" }]);
});

test("the banner is not a button on the Queue screen", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await waiter.context().setOffline(true);

  await getOfflineBanner(waiter, 0).click();

  await expect(getText(waiter, "Nothing is waiting")).toBeVisible();
  await expect(getText(waiter, "Offline – 0 queued")).toBeVisible();
  await expect(getOfflineBanner(waiter, 0)).toHaveCount(0);
});
