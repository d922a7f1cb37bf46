import { tabCollection } from "@/core/orders/models/tab.model";
import { ORDER_PRESETS } from "@/dev/fakes/fake-delivery-orders";
import { FAKE_CLIENT_SECRET } from "@/dev/fakes/fake-delivery-store";
import { TestStore } from "../support/fake-delivery";
import { linkStock } from "../support/sample-data";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  getButton,
  getSheet,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { getDeliveryRequests, getPlatformCard, pollNow } from "./screens/delivery";
import { fillSheet, submitSheet } from "./screens/forms";
import { getTicketCard } from "./screens/kitchen";
import { getOrderCards } from "./screens/orders";

test("acceptance 11: an order that the platform returns twice makes one tab", async ({
  restaurant,
  openDevice,
}) => {
  const store = await TestStore.createLinked(restaurant);
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Delivery");
  const orderId = await store.placeOrder({ displayId: "4821" });
  await pollNow(page);
  await store.publishEvents(orderId, "CREATED");
  await pollNow(page);

  expect(await store.listUnacknowledgedTypes()).toEqual([]);
  expect(await restaurant.listDocuments(tabCollection)).toHaveLength(1);
  await getButton(page, "Back").click();
  await openNavigationTab(page, "Orders");
  await expect(getOrderCards(page)).toHaveText([/Delivery A #4821/]);
  await page.goto("/kitchen");
  await expect(getTicketCard(page, "Paneer Tikka")).toHaveText([/Delivery A #4821/]);
});

test("an owner connects a store after correcting its secret, and sees a later failure", async ({
  restaurant,
  openDevice,
}) => {
  const store = new TestStore(restaurant);
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Delivery");
  await getButton(getPlatformCard(page), "Connect store").click();
  await fillSheet(page, {
    "Platform name": "Dabba",
    "Store ID": store.id,
    "Client ID": store.id,
    "Client secret": "wrong",
  });
  await getButton(getSheet(page), "Connect store").click();
  await expect(getSheet(page)).toContainText("The platform refused the client ID or secret");
  await fillSheet(page, { "Client secret": FAKE_CLIENT_SECRET });
  await submitSheet(page, "Connect store");
  await expect(getPlatformCard(page)).toContainText(/Dabba.*Connected/);

  await store.setFailureMode("503");
  await pollNow(page);
  await expect(getPlatformCard(page)).toContainText("The platform is not reachable right now");
  await expectNoAccessibilityViolations(page);
});

test("the delivery controls are disabled offline", async ({ restaurant, openDevice }) => {
  await TestStore.createLinked(restaurant);
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Delivery");
  await expect(getButton(page, "Poll now")).toBeEnabled();
  await page.context().setOffline(true);
  for (const name of ["Poll now", "Edit", "Connect store"])
    await expect(getButton(page, name)).toBeDisabled();
  await expect(page.getByRole("switch", { name: "Receive orders" })).toBeDisabled();
});

test("a waiter accepts one sold-out order and declines another", async ({ restaurant, openDevice }) => {
  const store = await TestStore.createLinked(restaurant);
  await restaurant.writeDocuments((transaction) => linkStock(transaction, "tikka", 1));
  const page = await openDevice(restaurant.getEmail("waiter"));
  await openNavigationTab(page, "Orders");
  const acceptedId = await store.placeOrder({ displayId: "1001" });
  const declinedId = await store.placeOrder({ displayId: "1002" });
  await store.runPoll();
  await expect(getDeliveryRequests(page, "too little left: Paneer Tikka")).toHaveCount(2);
  await expect(getText(page, "No active orders")).toHaveCount(0);
  await expectNoAccessibilityViolations(page);

  await getButton(getDeliveryRequests(page, "#1001"), "Accept").click();
  await getButton(getDeliveryRequests(page, "#1002"), "Decline").click();
  await submitSheet(page, "Decline");
  await expect.poll(() => store.getHistory(acceptedId)).toContain("CONFIRMED");
  await expect.poll(() => store.getHistory(declinedId)).toContain("CANCELLATION_REQUESTED");
  await expect(getOrderCards(page)).toHaveText([/#1001/]);
});

test("a manager links an unknown item to a dish from Home", async ({ restaurant, openDevice }) => {
  const store = await TestStore.createLinked(restaurant);
  await store.placeOrder(ORDER_PRESETS["Unknown item"]);
  await store.runPoll();
  const page = await openDevice(restaurant.getEmail("manager"));
  await getButton(page, /1 delivery line is not on the menu/).click();
  await getButton(page, /^Dal Makhani Combo/).click();
  await getButton(getSheet(page), /^Dal Makhani/).click();
  await expect(getText(page, "Delivery A · cooked as Dal Makhani")).toBeVisible();
  await expect(getText(page, "Not on your menu")).toHaveCount(0);
});
