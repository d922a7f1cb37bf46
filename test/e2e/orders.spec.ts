import { range } from "es-toolkit";
import { HISTORY_PAGE_SIZE } from "@/core/common/paging";
import { getLocalTime, HOUR_MS } from "@/core/common/time";
import { allocateSerialNumber, getSeriesId } from "@/core/ledger/rules/serial-number";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import type { EmulatorRestaurant } from "../support/emulator-restaurant";
import { buildCashPayment, buildLine, buildTableOrder, buildTakeawayOrder } from "../support/sample-data";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  getButton,
  getSheet,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import {
  adjustLine,
  getActivityEntries,
  getOrderCards,
  getTabLines,
  openOrder,
  openTabAction,
} from "./screens/orders";
import { getTotalsRow } from "./screens/tab";

/** Closed takeaways for `Guest 1` to `Guest <count>`, an hour apart. Each bill has its guest's number. */
function seedHistory(restaurant: EmulatorRestaurant, count: number) {
  const now = restaurant.services.clock.getTime();
  const seriesId = getSeriesId("invoice", getLocalTime(now, "Asia/Kolkata"));
  return restaurant.writeDocuments((transaction) => {
    const template = transaction.getOrReject(tabCollection, "tab-1");
    for (const number of range(1, count + 1)) {
      transaction.create(tabCollection, {
        ...template,
        id: `closed-${number}`,
        type: "takeaway",
        label: `Guest ${number}`,
        state: "closed",
        closedAt: now - (count - number) * HOUR_MS,
        invoiceNumber: allocateSerialNumber(transaction, seriesId),
      });
    }
  });
}

test.beforeEach(async ({ restaurant }) => {
  const lines = [buildLine("tikka", { id: "tikka" }), buildLine("naan", { id: "naan", qty: 2, course: 2 })];
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab-1", lines));
});

test("acceptance 5: a waiter has no Void; a manager's void lowers the total and is logged", async ({
  restaurant,
  openDevice,
}) => {
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await openOrder(waiter, "Table 1");
  await expect(getTotalsRow(waiter, "total")).toContainText("₹315.00");
  await getTabLines(waiter, "Paneer Tikka").click();
  await expect(getButton(getSheet(waiter), "Mark ready")).toBeVisible();
  await expect(getButton(waiter, /^(Void|Comp)/)).toHaveCount(0);
  await getButton(getSheet(waiter), "Close").click();

  const manager = await openDevice(restaurant.getEmail("manager"));
  await openOrder(manager, "Table 1");
  await adjustLine(manager, "Paneer Tikka", "Void", "Guest is allergic");

  await expect(getTotalsRow(waiter, "total")).toContainText("₹105.00");
  await expect(getTabLines(waiter, "Paneer Tikka")).toContainText("Voided");
  await expectNoAccessibilityViolations(manager);
  await getButton(manager, "Back").click();
  await openFromHub(manager, "Activity log");
  await manager.getByRole("radio", { name: "Voids" }).click();
  await expect(getActivityEntries(manager)).toContainText(
    /Void₹200.00Table 1 · 1 × Paneer TikkaReason: Guest is allergic/,
  );
  await expectNoAccessibilityViolations(manager);
});

test("a paid takeaway stays in the inbox, also offline, until it is served", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTakeawayOrder("takeaway", [buildLine("lassi", { id: "lassi" })]),
  );
  await restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("takeaway", 10_500));
  await restaurant.runCommand("kitchen", advanceLinesCommand, { lineIds: ["lassi"], status: "ready" });
  const page = await openDevice(restaurant.getEmail("waiter"));

  await page.goto("/orders?unpaid=1");
  await expect(getOrderCards(page)).toHaveText([/Table 1/]);
  await page.getByRole("switch", { name: "Unpaid" }).click();
  await expect(getOrderCards(page, "Takeaway")).toContainText("1 ready to serve");
  await expectNoAccessibilityViolations(page);

  await page.context().setOffline(true);
  await getButton(page, "Mark served").click();
  await expect(getOrderCards(page)).toHaveText([/Table 1/]);
  await page.context().setOffline(false);
  await expect
    .poll(() => restaurant.getDocument(orderLineCollection, "lassi"))
    .toMatchObject({ status: "served" });
});

test("a manager fires a course, moves a dish and the table, merges, and gives a discount", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab-2", [buildLine("dal")], "table-2"),
  );
  const page = await openDevice(restaurant.getEmail("manager"));
  await openOrder(page, "Table 1");

  await getButton(page, "Fire course 2").click();
  await expect(getTabLines(page, "Butter Naan")).toContainText("Pending");

  await openTabAction(page, "Move dishes");
  await getButton(page, /^Move to:/).click();
  await getButton(getSheet(page), /^Table 2/).click();
  await getButton(page, "Increase Butter Naan").click();
  await getButton(page, "Move dishes").click();
  await expect(getTotalsRow(page, "subtotal")).toContainText("₹250.00");

  await openTabAction(page, "Move to another table");
  await getButton(getSheet(page), /^Table 5/).click();
  await expect(page.getByRole("heading", { name: "Table 5" })).toBeVisible();

  await openTabAction(page, "Merge");
  await getButton(page, /^Tab to bring in:/).click();
  await getButton(getSheet(page), /^Table 2/).click();
  await getButton(page, "Merge tabs").click();
  await expect(getTotalsRow(page, "subtotal")).toContainText("₹550.00");

  await openTabAction(page, "Discount");
  await page.getByLabel("Percent off").fill("10");
  await page.getByRole("radio", { name: "Regular guest" }).click();
  await expect(getSheet(page)).toContainText("New total₹519.75");
  await expectNoAccessibilityViolations(page);
  await getButton(page, "Apply discount").click();

  await expect
    .poll(() => restaurant.getDocument(tabCollection, "tab-1"))
    .toMatchObject({ tableId: "table-5", total: 51_975 });
});

test("the history finds an old order by its bill number, or by name after loading older pages", async ({
  restaurant,
  openDevice,
}) => {
  await seedHistory(restaurant, HISTORY_PAGE_SIZE + 5);
  const page = await openDevice(restaurant.getEmail("waiter"));
  await openNavigationTab(page, "Orders");
  await page.getByRole("radio", { name: "History" }).click();

  await page.getByLabel("Search orders").fill("2");
  await expect(getOrderCards(page)).toHaveText([/Guest 2.*000002/]);

  await page.getByLabel("Search orders").fill("guest 3");
  await expect(getText(page, "No matching orders")).toBeVisible();
  await getButton(page, "Load older").click();
  await expect(getOrderCards(page)).toHaveText([/Guest 3.*000003/]);
  await expect(getButton(page, "Load older")).toHaveCount(0);
});

test("a void without a reason focuses the field", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await openOrder(page, "Table 1");
  await getTabLines(page, "Paneer Tikka").getByRole("button").first().click();
  await getButton(getSheet(page), /^Void /).click();

  await getButton(page, "Void 1 item").click();

  await expect(getSheet(page).getByLabel("Reason")).toBeFocused();
});
