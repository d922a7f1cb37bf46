import { menuItemCollection } from "@/core/menu/models/menu-item.model";
import { stockItemCollection } from "@/core/menu/models/stock-item.model";
import { linkStock } from "../support/sample-data";
import { expect, test } from "./fixtures";
import {
  expectNoAccessibilityViolations,
  getButton,
  getText,
  openFromHub,
  openNavigationTab,
} from "./screens/common";
import { fillSheet, selectRadio, submitSheet } from "./screens/forms";
import { getDishCard, orderForTable } from "./screens/pos";

test("acceptance 8: sending the last 2 portions makes the dish unavailable and lists it in low stock", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.writeDocuments((transaction) => {
    linkStock(transaction, "tikka", 2);
    linkStock(transaction, "cola", 24);
  });
  const page = await openDevice(restaurant.getEmail("manager"));

  await orderForTable(page, "1", ["Paneer Tikka", "Paneer Tikka"]);

  await openNavigationTab(page, "POS");
  await expect(getDishCard(page, "Paneer Tikka")).toContainText("Sold out");
  await expect
    .poll(() => restaurant.getDocument(menuItemCollection, "tikka"))
    .toMatchObject({ available: false });
  await page.goto("/stock?filter=low");
  await expect(getButton(page, /Low at/)).toHaveText([/^Paneer Tikka.*0 portions.*Out of stock/]);
  await expectNoAccessibilityViolations(page);
  await getButton(page, /^Paneer Tikka/).click();
  await expect(page.getByTestId("stock-movement")).toHaveText([/^Order sent[\s\S]*−2 portions/]);
});

test("a stock count that leaves an item low shows the remaining portions on a waiter's POS", async ({
  restaurant,
  openDevice,
}) => {
  await restaurant.writeDocuments((transaction) => {
    linkStock(transaction, "tikka", 20);
    transaction.update(stockItemCollection, "tikka-stock", { thresholdMilli: 5000 });
  });
  const waiter = await openDevice(restaurant.getEmail("waiter"));
  await openNavigationTab(waiter, "POS");
  await expect(getDishCard(waiter, "Paneer Tikka")).not.toContainText("left");
  const manager = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(manager, "Stock");
  await getButton(manager, /^Paneer Tikka/).click();

  await getButton(manager, "Adjust stock").click();
  await selectRadio(manager, "Count");
  await fillSheet(manager, { "Quantity counted (portions)": "3" });
  await getButton(manager, "Stock count").click();
  await submitSheet(manager);

  await expect(getDishCard(waiter, "Paneer Tikka")).toContainText("3 left");
});

test("a manager adds a stock item, adjusts it with a reason, and deletes it", async ({
  restaurant,
  openDevice,
}) => {
  const page = await openDevice(restaurant.getEmail("manager"));
  await openFromHub(page, "Stock");
  await getButton(page, "Add stock item").click();
  await fillSheet(page, { Name: "Paneer", Unit: "kg", "Quantity in stock": "2.5", "Low-stock level": "1" });
  await submitSheet(page);

  await getButton(page, /^Paneer/).click();
  await getButton(page, "Adjust stock").click();
  await selectRadio(page, "Remove");
  await fillSheet(page, { "Quantity to remove (kg)": "0.3", Reason: "Dropped a tray" });
  await submitSheet(page);
  await expect(page.getByTestId("stock-quantity")).toHaveText("2.2 kg");
  await expect(page.getByTestId("stock-movement").filter({ hasText: "Dropped a tray" })).toContainText(
    "−0.3 kg",
  );
  await expectNoAccessibilityViolations(page);

  await getButton(page, "Edit stock item").click();
  await getButton(page, "Delete stock item").click();
  await submitSheet(page, "Delete");
  await expect(getText(page, "No stock items yet")).toBeVisible();
});
