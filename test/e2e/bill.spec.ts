import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { addMenuItem, buildCashPayment, buildLine, buildTableOrder } from "../support/sample-data";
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
  getPayments,
  getSheetOption,
  getTotalsRow,
  openTableTab,
  payCash,
  printOpenBill,
} from "./screens/tab";

const DISH_NAME = "पापड़ <b>hot</b>";
const TOTAL = 3182;

test.beforeEach(async ({ restaurant }) => {
  await restaurant.writeDocuments((transaction) =>
    addMenuItem(transaction, { id: "papad", name: DISH_NAME, basePrice: 1010 }),
  );
  const lines = [buildLine("papad"), buildLine("papad"), buildLine("papad")];
  await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", lines));
});

test("with a GSTIN, a paid tab prints as a tax invoice", async ({ restaurant, openDevice }) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Bill & UPI");
  await page.getByLabel("GSTIN", { exact: true }).fill("27aaaaa0000a1z5");
  await page.getByLabel("FSSAI number").fill("10000000000001");
  await getButton(page, "Save").click();
  await expect(getText(page, "This is required.")).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByLabel("Address and phone").fill("12 Sample Road");
  await getButton(page, "Save").click();
  await expect(page.getByText("Bill settings saved")).toBeVisible();
  await getButton(page, "Back").click();

  await openNavigationTab(page, "Floor");
  await openTableTab(page, "1");
  await expect(getTotalsRow(page, "tax")).toContainText("₹1.52");
  await payCash(page);
  await getButton(page, "Bill").click();
  await expect(getText(page, "Tax Invoice")).toBeVisible();
  await expectNoAccessibilityViolations(page);

  const paper = await printOpenBill(page);
  const expectedTexts = ["GSTIN 27AAAAA0000A1Z5", "10000000000001", "/000001", DISH_NAME, "SAC 996331"];
  for (const expectedText of expectedTexts) await expect(paper).toContainText(expectedText);
  await expect(paper).toContainText(/CGST 2\.5%₹0\.76\s*SGST 2\.5%₹0\.76\s*Total₹31\.82/);
});

test.describe("on a paid tab, a manager", () => {
  test.beforeEach(({ restaurant }) =>
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", TOTAL)),
  );

  test("refunds part of it and prints a credit note that cites the bill", async ({
    restaurant,
    openDevice,
  }) => {
    const page = await openDevice(restaurant.getEmail("manager"));
    await page.goto("/tab/tab");
    await getButton(page, "Refund").click();
    await page.getByLabel("Amount to refund").fill("10.50");
    await page.getByLabel("Reason").fill("Burnt");
    await getButton(page, "Record refund").click();

    await getButton(page, /^Credit note CN/).click();
    await expect(await printOpenBill(page)).toContainText(/Against bill\d\d-\d\d\/000001.*Refund₹10\.50/s);
  });

  test("corrects the payment method", async ({ restaurant, openDevice }) => {
    const page = await openDevice(restaurant.getEmail("manager"));
    await page.goto("/tab/tab");
    await getButton(page, "Change method").click();
    await getSheetOption(page, "Card").click();
    await page.getByLabel("Reason").fill("Wrong button");
    await getButton(getSheet(page), "Save").click();

    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(getPayments(page)).toContainText(["Card"]);
  });
});
