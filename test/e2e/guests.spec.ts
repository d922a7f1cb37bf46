import { PNG } from "pngjs";
import { MINUTE_MS } from "@/core/common/time";
import { guestCallCollection } from "@/core/guests/models/guest-call.model";
import { guestOrderCollection } from "@/core/guests/models/guest-order.model";
import { placeGuestCall } from "@/core/guests/rules/place-guest-call";
import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { addMenuItem } from "../support/sample-data";
import { recordSounds } from "./device-output";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  filterActive,
  getButton,
  getSheet,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { getTable } from "./screens/floor";
import { selectRadio } from "./screens/forms";
import { getDishNames, getTableUrl, openCart } from "./screens/guest-page";
import { decodeQr, getPixel, LOGO_RGBA, saveAppearance, saveQrImage } from "./screens/guest-qr";
import { getTicketCard, getTicketCards } from "./screens/kitchen";
import { getOrderCards } from "./screens/orders";

const CREAM_RGBA = [255, 244, 220, 255];
/** A device's estimate of the server's time can be ahead by this much. */
const CLOCK_TOLERANCE_MS = 5000;

test("a guest scans a saved QR, calls and orders, and the kitchen gets the accepted order", async ({
  restaurant,
  openDevice,
  page: guest,
}) => {
  test.slow();
  const manager = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(manager, "Guest QR");
  await saveAppearance(manager, "Navy", "Cream");
  await getButton(manager, /^Table 2/).click();
  const image = await saveQrImage(manager);
  const { url, center } = decodeQr(image);
  expect(getPixel(image, center)).toEqual(LOGO_RGBA);
  expect(getPixel(image, { x: 4, y: center.y })).toEqual(CREAM_RGBA);
  await expectNoAccessibilityViolations(manager);

  await guest.goto(url);
  await getButton(guest, "Call waiter").click();
  await expect(getButton(guest, "Waiter called")).toBeDisabled();
  await getButton(guest, "Add Chicken Biryani").click();
  await getButton(guest, "Add to order").click();
  await expect(guest.getByRole("alert")).toHaveText("Portion: choose 1");
  await guest.getByLabel("Full").check();
  await guest.getByLabel("Note for the kitchen").fill("No onion");
  await expectNoAccessibilityViolations(guest);
  await getButton(guest, "Add to order").click();
  await getButton(guest, "Add Butter Naan").click();
  await openCart(guest);
  await getButton(guest, "Increase Butter Naan").click();
  await expect(getSheet(guest)).toContainText("₹400");
  await getButton(guest, "Place order").dblclick();
  await expect(guest.getByRole("article")).toContainText("Waiting for staff");
  await expectNoAccessibilityViolations(guest);

  await manager.goto("/floor");
  await expect(getTable(manager, "2")).toContainText(/Waiter · \d+ min/);
  await expectNoAccessibilityViolations(manager);
  await getButton(manager, "Acknowledge").click();
  await expect(getButton(guest, "Call waiter")).toBeEnabled();
  await openNavigationTab(manager, "Orders");
  await getButton(manager, "Accept").click();
  await getButton(manager, "2 guests").click();
  await expect(guest.getByRole("article")).toContainText("Accepted");
  await expect(getOrderCards(manager)).toContainText("QR");

  await openFromHub(manager, "Kitchen Display");
  await expect(getTicketCard(manager, "Chicken Biryani")).toContainText("No onion");
  await expect(getTicketCards(manager)).toHaveCount(2);
});

test("the printed sheet holds each table's current code", async ({ restaurant, openDevice, page }) => {
  const oldUrl = await getTableUrl(restaurant, "table-1");
  const manager = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(manager, "Guest QR");
  await saveAppearance(manager, "Maroon", "White");
  await getButton(manager, /^Table 1/).click();
  await getButton(manager, "Renew code").click();
  await getButton(manager.getByRole("dialog", { name: "Renew this code?" }), "Renew code").click();
  await expect(manager.getByRole("dialog")).toHaveCount(1);
  await getButton(manager, "Close").click();
  await getButton(manager, "Print all tables").click();

  await page.setViewportSize({ width: 2200, height: 1000 });
  await page.setContent(String(await manager.locator("iframe").getAttribute("srcdoc")));
  // A printer has at least three times the resolution of this browser.
  await page.addStyleTag({ content: "body { zoom: 3 }" });
  await expect(page.getByRole("figure")).toHaveCount(6);
  const { url } = decodeQr(PNG.sync.read(await page.getByRole("figure").first().screenshot()));
  expect(url).toBe(await getTableUrl(restaurant, "table-1"));
  expect(url).not.toBe(oldUrl);
});

test("calls are listed longest first, and an acknowledgement records who gave it", async ({
  restaurant,
  openDevice,
}) => {
  const now = restaurant.services.clock.getTime();
  await restaurant.writeDocuments((transaction) => {
    placeGuestCall(transaction, { id: "newer", tableId: "table-1", kind: "waiter", createdAt: now });
    placeGuestCall(transaction, {
      id: "older",
      tableId: "table-3",
      kind: "bill",
      createdAt: now - 20 * MINUTE_MS,
    });
  });
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  const calls = filterActive(waiter.getByTestId("guest-call"));
  await expect(calls).toHaveText([/Table 3.*Bill · 2\d min/, /Table 1.*Waiter/]);
  await getButton(calls.first(), "Acknowledge").click();
  await expect(getTable(waiter, "3")).not.toContainText("Bill");
  await expect
    .poll(() => restaurant.getDocument(guestCallCollection, "older"))
    .toMatchObject({ ackBy: restaurant.userIds.waiter });
});

test("a call plays a sound on the order history", async ({ restaurant, openDevice }) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await openNavigationTab(waiter, "Orders");
  await selectRadio(waiter, "History");
  const getSounds = await recordSounds(waiter);

  const createdAt = restaurant.services.clock.getTime() + CLOCK_TOLERANCE_MS;
  await restaurant.writeDocuments((transaction) =>
    placeGuestCall(transaction, { id: "call", tableId: "table-1", kind: "waiter", createdAt }),
  );

  await expect.poll(getSounds).toHaveLength(1);
});

test("a guest sees that staff declined the order", async ({ restaurant, openDevice, page: guest }) => {
  await guest.goto(await getTableUrl(restaurant, "table-1"));
  await getButton(guest, "Add Cola").click();
  await openCart(guest);
  await getButton(guest, "Place order").click();
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await getButton(waiter, "Decline").click();
  await getButton(getSheet(waiter), "Decline").click();
  await expect(guest.getByRole("article")).toContainText("Declined");
});

test("a QR order whose response is lost is found after a reload, not ordered again", async ({
  restaurant,
  page: guest,
}) => {
  await guest.route("**/status", (route) => route.abort());
  await guest.route("**/orders", (route) => route.fetch().then(() => route.abort()));
  await guest.goto(await getTableUrl(restaurant, "table-1"));
  await getButton(guest, "Add Cola").click();
  await openCart(guest);
  await getButton(guest, "Place order").click();
  await expect(guest.getByRole("alert")).toContainText("We couldn’t confirm your order");

  await guest.unrouteAll();
  await guest.reload();
  await expect(guest.getByRole("article")).toContainText("1 × Cola");
  await expect(getButton(guest, /^View order/)).toBeHidden();
  expect(await restaurant.listDocuments(guestOrderCollection)).toHaveLength(1);
});

test("an open guest page drops a sold-out dish and keeps the search", async ({ restaurant, page: guest }) => {
  await guest.goto(await getTableUrl(restaurant, "table-1"));
  await guest.getByLabel("Search dishes").fill("DRINK");
  await expect(getDishNames(guest)).toHaveText(["Cola", "Sweet Lassi"]);
  await restaurant.writeDocuments((transaction) =>
    transaction.update(menuItemCollection, "cola", { available: false }),
  );
  const { clock } = restaurant.services;
  clock.setTime(clock.getTime() + MINUTE_MS);
  await guest.dispatchEvent("body", "visibilitychange");
  await expect(getDishNames(guest)).toHaveText(["Sweet Lassi"]);
});

test("a dish named like a script shows as text", async ({ restaurant, page: guest }) => {
  const name = "<script>alert(1)</script>";
  await restaurant.writeDocuments((transaction) =>
    addMenuItem(transaction, { id: "script", name, basePrice: 100 }),
  );
  await guest.goto(await getTableUrl(restaurant, "table-1"));
  await getButton(guest, name).click();
  await expect(getText(getSheet(guest), name)).toBeVisible();
  await getButton(guest, "Add to order").click();
  await openCart(guest);
  await expect(getText(getSheet(guest), name)).toBeVisible();
  await getButton(guest, "Place order").click();
  await expect(guest.getByRole("article")).toContainText(name);
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("the guest page shows the menu", async ({ restaurant, page: guest }) => {
    await guest.goto(await getTableUrl(restaurant, "table-1"));
    await expect(getDishNames(guest)).toHaveCount(6);
  });
});
