import { beforeEach, describe, expect, test } from "vitest";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { Transaction } from "@/core/common/transaction";
import { dayTotalsCollection } from "@/core/ledger/models/sales-totals.model";
import { readInvoiceRegister } from "@/core/ledger/rules/invoice-register";
import { listTopDishes } from "@/core/ledger/rules/report-figures";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { DeliveryRestaurant, ORDER_ID } from "../../support/delivery-restaurant";
import { buildCashPayment } from "../../support/sample-data";

let restaurant: DeliveryRestaurant;

beforeEach(() => {
  restaurant = new DeliveryRestaurant();
});

test.each([0, 5000, 30_000])("with a discount of %i, the balance equals amountToCollect", (discount) => {
  restaurant.importOrder({ amountToCollect: 26_000, discount });
  expect(restaurant.getTab()).toMatchObject({ state: "open", balance: 26_000 });
});

test("the platform's fees and tips are billed on a line that the kitchen does not see", () => {
  restaurant.importOrder({ amountToCollect: 26_000 });
  expect(restaurant.listLines()[1]).toMatchObject({
    nameSnapshot: "Dabba fees and tips",
    unitPrice: 2950,
    status: "served",
  });
});

test("no line is added if amountToCollect equals the total", () => {
  restaurant.importOrder({ amountToCollect: 23_050 });
  expect(restaurant.listLines()).toHaveLength(1);
});

describe("a ₹230.50 order with ₹29.50 of platform fees", () => {
  const getDayTotals = () => restaurant.listDocuments(dayTotalsCollection)[0]!.totals;
  const payBalance = () =>
    restaurant.runCommand(
      "waiter",
      takePaymentCommand,
      buildCashPayment(ORDER_ID, restaurant.getTab().balance),
    );

  beforeEach(() => {
    restaurant.importOrder({ amountToCollect: 26_000 });
  });

  test("adds ₹230.50 to revenue and ₹260 to cash", () => {
    payBalance();
    expect(getDayTotals()).toMatchObject({
      revenue: 23_050,
      byChannel: { deliveryA: { revenue: 23_050 } },
      byMethod: { cash: 26_000 },
    });
  });

  test("lists no fee among the top dishes", () => {
    payBalance();
    expect(listTopDishes(getDayTotals(), 10)).toMatchObject([{ name: "Paneer Tikka" }]);
  });

  test("is exported without the fees", async () => {
    payBalance();
    const date = restaurant.getTab().businessDate!;
    const entries = await readInvoiceRegister(async (query) => new Transaction(restaurant).query(query), {
      from: date,
      to: date,
    });
    expect(entries).toMatchObject([{ subtotal: 23_050, total: 23_050 }]);
  });

  test("keeps its revenue if the fees are comped", () => {
    const lineId = restaurant.listLines()[1]!.id;
    restaurant.runCommand("manager", compLineCommand, { lineId, qty: 1, reason: "Late" });
    payBalance();
    expect(getDayTotals().revenue).toBe(23_050);
  });

  test("leaves no revenue when it is cancelled after payment", () => {
    payBalance();
    restaurant.cancelOrder();
    expect(getDayTotals().revenue).toBe(0);
  });
});
