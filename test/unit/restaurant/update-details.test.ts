import { beforeEach, describe, expect, test } from "vitest";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { updateDetailsCommand } from "@/core/restaurant/commands/update-details.command";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder } from "../../support/sample-data";

const DETAILS = { name: "Tiffin Room", currency: "INR", taxPct: 12.5, timezone: "Asia/Dubai", dayEndHour: 2 };

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function updateDetails(fields: Partial<typeof DETAILS> = {}) {
  restaurant.runCommand("owner", updateDetailsCommand, { ...DETAILS, ...fields });
}

function sendTikka() {
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
}

test("every detail can change before the first sale", () => {
  updateDetails({ currency: "AED" });

  expect(restaurant.getDocument(restaurantCollection, restaurant.id)).toMatchObject({
    ...DETAILS,
    currency: "AED",
  });
});

test("an open tab keeps its tax rate", () => {
  sendTikka();

  updateDetails({ taxPct: 18 });
  sendTikka();

  expect(restaurant.getDocument(tabCollection, "tab")).toMatchObject({ subtotal: 40_000, tax: 2000 });
});

test.each([{ timezone: "Mars/Olympus" }, { taxPct: -1 }, { taxPct: 101 }, { dayEndHour: 13 }, { name: " " }])(
  "%o is invalid",
  (fields) => {
    expect(() => updateDetails(fields)).toThrow("common.invalidInput");
  },
);

describe("after the first sale", () => {
  beforeEach(() => {
    sendTikka();
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 21_000));
  });

  test("the currency is locked", () => {
    expect(() => updateDetails({ currency: "AED" })).toThrow("restaurant.currencyLocked");
  });

  test("the other details can change", () => {
    expect(updateDetails).not.toThrow();
  });
});
