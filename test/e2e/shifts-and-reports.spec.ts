import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { openShiftCommand } from "@/core/ledger/commands/open-shift.command";
import { shiftCollection } from "@/core/ledger/models/shift.model";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { refundSaleCommand } from "@/core/payments/commands/refund-sale.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import {
  buildCashPayment,
  buildLine,
  buildTableOrder,
  buildTakeawayOrder,
  createTestId,
  linkStock,
} from "../support/sample-data";
import { testPorts } from "../support/test-stack";
import { expect, test } from "./fixtures";
import { expectNoAccessibilityViolations, getButton, getSheet, getText, openFromHub } from "./screens/common";
import { expectDiscardPromptOnBack } from "./screens/forms";
import { getHomeTile, getTodayRevenue, openCloseShift } from "./screens/home";
import { createRestaurant, signInWithMailedCode } from "./screens/sign-in";

const DAL_TOTAL = 26_250;

function orderDal(restaurant: EmulatorRestaurant) {
  return restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
}

async function payForDal(restaurant: EmulatorRestaurant) {
  const payment = buildCashPayment("tab", DAL_TOTAL);
  await restaurant.runCommand("waiter", takePaymentCommand, payment);
  return payment.paymentId;
}

test("acceptance 1: a new address creates a restaurant, and Home shows zeros and empty lists", async ({
  openDevice,
}) => {
  const page = await openDevice(null);
  await signInWithMailedCode(page, `${createTestId()}@example.com`);
  await createRestaurant(page, "Banyan Tree");

  await expect(getText(getTodayRevenue(page), "₹0.00")).toBeVisible();
  for (const label of ["Orders today", "Open tables", "Unpaid", "Low stock"]) {
    await expect(getHomeTile(page, label, 0)).toBeVisible();
  }
  await expect(getText(page, "Nothing needs a manager right now.")).toBeVisible();
  await expect(getText(page, /^No sales yet today/)).toBeVisible();
  await expect(getTodayRevenue(page)).not.toContainText("Last ");
  await expect(getButton(page, /^Set up your bill/)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, /^Add your tables/).click();
  await expect(page).toHaveURL("/tables");
});

test("acceptance 12: an open tab blocks a manager's Close shift and is listed", async ({
  restaurant,
  openDevice,
}) => {
  await orderDal(restaurant);
  const page = await openDevice(restaurant.getEmail("manager"));

  await openCloseShift(page);

  await expect(getText(page, /^1 tab is still open/)).toBeVisible();
  await expect(getButton(page, "Close shift")).toBeDisabled();
  await expect(getButton(page, "Force-close")).toHaveCount(0);
  await expectNoAccessibilityViolations(page);
  await getButton(page, /^Table 1 ₹262.50 due/).click();
  await expect(page).toHaveURL("/tab/tab");
});

test("Home follows service live, and flags an excess payment", async ({ restaurant, openDevice }) => {
  await restaurant.writeDocuments((transaction) => linkStock(transaction, "dal", 2));
  const page = await openDevice(restaurant.getEmail("manager"));

  await orderDal(restaurant);
  for (const label of ["Open tables", "Unpaid", "Low stock"])
    await expect(getHomeTile(page, label, 1)).toBeVisible();
  await payForDal(restaurant);
  await expect(getTodayRevenue(page)).toContainText("₹262.50");
  await expect(getHomeTile(page, "Orders today", 1)).toBeVisible();
  await payForDal(restaurant);

  await getButton(page, /^1 excess payment/).click();
  await expect(page).toHaveURL("/payment-review");
});

test("Home shows its saved figures after a restart with no server", async ({ restaurant, openDevice }) => {
  await orderDal(restaurant);
  await payForDal(restaurant);
  const page = await openDevice(restaurant.getEmail("manager"));
  await expect(getTodayRevenue(page)).toContainText("₹262.50");

  const restartedPage = await page.context().newPage();
  const serverPorts = [testPorts.firestore, testPorts.functions];
  await restartedPage.route(
    ({ port }) => serverPorts.includes(Number(port)),
    (route) => route.abort(),
  );

  // The first page saves its results after a short delay.
  await expect(async () => {
    await restartedPage.goto("/home");
    await expect(getTodayRevenue(restartedPage)).toContainText("₹262.50");
  }).toPass();
});

test("a shift with a float and a pay-out closes short and shows its summary", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await getButton(page, "Open shift").click();
  await page.getByLabel("Opening float").fill("500");
  await getButton(getSheet(page), "Open shift").click();
  await getButton(page, /^Current shift/).click();
  await getButton(page, "Pay out").click();
  await page.getByLabel("Amount").fill("100");
  await page.getByLabel("Reason").fill("Milk");
  await getButton(getSheet(page), "Pay out").click();
  await orderDal(restaurant);
  await payForDal(restaurant);
  await expect(page.getByTestId("expected-cash")).toContainText("₹662.50");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expectNoAccessibilityViolations(page);

  await openCloseShift(page);
  await page.getByLabel("Counted cash").fill("612.50");
  await expectDiscardPromptOnBack(page);
  await getButton(page, "Close shift").click();

  await expect(getText(page, "Shift summary")).toBeVisible();
  await expect(getText(page, "₹50.00 short")).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test("the owner force-closes with a reason, and the balance is written off", async ({
  restaurant,
  openDevice,
}) => {
  await orderDal(restaurant);
  const page = await openDevice(restaurant.getEmail("owner"));
  await openCloseShift(page);

  await getButton(page, "Force-close").click();
  await page.getByLabel("Counted cash").fill("0");
  await getButton(page, "Write off and close shift").click();
  await expect(getText(page, "This is required.")).toBeVisible();
  await page.getByLabel("Reason for force-closing").fill("Walked out");
  await getButton(page, "Write off and close shift").click();

  await expect(getText(page, "Force-closed: Walked out")).toBeVisible();
  expect(await restaurant.listDocuments(shiftCollection)).toMatchObject([
    { totals: { revenue: 0, writeOffs: DAL_TOTAL } },
  ]);
});

test("cash in this device's queue blocks Close shift until the queue drains", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("manager", openShiftCommand, { openingFloat: 0 });
  const page = await openDevice(restaurant.getEmail("manager"));
  await getButton(page, /^Current shift/).click();
  await page.context().setOffline(true);
  await getButton(page, "Pay in").click();
  await page.getByLabel("Amount").fill("200");
  await page.getByLabel("Reason").fill("Change");
  await getButton(getSheet(page), "Pay in").click();

  await openCloseShift(page);
  await expect(getText(page, /^Money taken on this device/)).toBeVisible();
  await expect(getButton(page, /^Close shift/)).toBeDisabled();

  await page.context().setOffline(false);
  await expect(getButton(page, "Close shift")).toBeEnabled();
});

test("a Mumbai restaurant's report has the same figures on a phone set to New York", async ({
  restaurant,
  openDevice,
}) => {
  restaurant.services.clock.setTime(Date.parse("2027-01-09T01:30:00+05:30"));
  await orderDal(restaurant);
  await payForDal(restaurant);
  restaurant.services.clock.setTime(Date.parse("2027-01-09T09:00:00+05:30"));
  const page = await openDevice(restaurant.getEmail("owner"), { timezoneId: "America/New_York" });
  await openFromHub(page, "Reports");

  await getButton(page, "Choose dates").click();
  for (const label of ["From", "To"])
    await getSheet(page).getByLabel(label, { exact: true }).fill("2027-01-08");
  await getButton(page, "Show report").click();

  await expect(getText(page, "Friday, 8 Jan 2027")).toBeVisible();
  await expect(page.getByTestId("report-revenue")).toContainText("₹262.50");
  await expect(getText(page, "Best: 01:00–02:00 · ₹262.50")).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test("the invoice CSV keeps Hindi names, formulas as text and credit notes as numbers", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.runCommand("waiter", sendOrderCommand, {
    ...buildTakeawayOrder("tab", [buildLine("dal")]),
    destination: { type: "takeaway", customerName: '=1+1, "मेहमान"', phone: "" },
  });
  const paymentId = await payForDal(restaurant);
  await restaurant.runCommand("manager", refundSaleCommand, {
    refundId: "refund",
    paymentId,
    amount: 10_500,
    method: "cash",
    reason: "Cold",
  });
  const page = await openDevice(restaurant.getEmail("owner"));
  await openFromHub(page, "Reports");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Export invoices").click(),
  ]);

  const csv = await readFile(await download.path(), "utf8");
  const { invoiceNumber } = await restaurant.getDocument(tabCollection, "tab");
  expect(csv.startsWith("\uFEFF")).toBe(true);
  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    {
      Type: "Invoice",
      Number: invoiceNumber,
      "Table or customer": `'=1+1, "मेहमान"`,
      CGST: "6.25",
      Total: "262.50",
    },
    { Type: "Credit note", "Against invoice": invoiceNumber, "Taxable value": "-100.00", Total: "-105.00" },
  ]);
});
