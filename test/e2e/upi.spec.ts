import type { Page } from "@playwright/test";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { saveBillSettingsCommand } from "@/core/payments/commands/save-bill-settings.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { recheckUpiRequests } from "@/functions/upi/recheck-upi-requests";
import { buildBillSettings } from "../support/bill-settings";
import { applyUpiAction } from "../support/fake-upi";
import { buildCashPayment, buildLine, buildTableOrder } from "../support/sample-data";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  getButton,
  getSheet,
  getText,
  openNavigationTab,
} from "./screens/common";
import { expectTabPaid, getPayments, openPaymentSheet, openTableTab, scanUpiQr } from "./screens/tab";

let page: Page;

test.beforeEach(async ({ restaurant, openDevice }) => {
  await restaurant.runCommand("manager", saveBillSettingsCommand, buildBillSettings());
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("dal")]));
  page = await openDevice(restaurant.getEmail("manager"));
  await openNavigationTab(page, "Floor");
  await openTableTab(page, "1");
});

test("the provider's QR code holds the exact amount, and paying it closes the tab", async () => {
  await openPaymentSheet(page, "UPI");
  const upiLink = await scanUpiQr(page);
  expect(upiLink).toMatch(/^upi:\/\/pay\?.*&am=262\.50&cu=INR$/);
  await expectNoAccessibilityViolations(page);

  await applyUpiAction(upiLink, "pay");

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expectTabPaid(page);
});

test("a QR code for the restaurant's own UPI ID is confirmed by staff", async ({ restaurant }) => {
  await restaurant.runCommand("manager", saveBillSettingsCommand, buildBillSettings({ upiMode: "manual" }));
  await openPaymentSheet(page, "UPI");
  await page.getByLabel("UPI reference").fill("401234567890");
  expect(await scanUpiQr(page)).toMatch(/^upi:\/\/pay\?pa=sample@invalid&pn=.+&am=262\.50&cu=INR$/);

  await getButton(page, "Confirm ₹262.50 received").click();

  await expectTabPaid(page);
  await expect(getPayments(page)).toContainText([/401234567890\s*Confirmed by/]);
});

test("a server with no provider falls back to the restaurant's own UPI ID", async () => {
  const rejection = { code: "payments.upiProviderMissing", params: {} };
  await page.route("**/callProcedure", (route) =>
    route.fulfill({ json: { result: { status: "rejected", rejection } } }),
  );
  await openPaymentSheet(page, "UPI");
  expect(await scanUpiQr(page)).toContain("pa=sample@invalid");
});

test("UPI that arrives after another device took cash is flagged and refunded", async ({ restaurant }) => {
  await openPaymentSheet(page, "UPI");
  const upiLink = await scanUpiQr(page);
  await restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 26_250));
  await expect(getSheet(page)).toContainText("This bill has just been settled or changed.");
  await expect(page.getByRole("img", { name: "UPI QR code" })).toHaveCount(0);
  await getButton(getSheet(page), "Close").click();
  await expect(getButton(page, "Refund")).toBeVisible();

  await applyUpiAction(upiLink, "pay");
  await recheckUpiRequests(restaurant.services);

  await getButton(page, "Review").click();
  await expect(page.getByTestId("review-card")).toContainText("₹262.50");
  await expectNoAccessibilityViolations(page);
  await getButton(page.getByTestId("review-card"), "Refund").click();
  await getButton(page, "Record refund").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(getText(page, "Nothing to review")).toBeVisible();
});

test("confirming without a reference focuses the field", async ({ restaurant }) => {
  await restaurant.runCommand("manager", saveBillSettingsCommand, buildBillSettings({ upiMode: "manual" }));
  await openPaymentSheet(page, "UPI");

  await getButton(page, "Confirm ₹262.50 received").click();

  await expect(page.getByLabel("UPI reference")).toBeFocused();
});
