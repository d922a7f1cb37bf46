import { beforeEach, expect, test, vi } from "vitest";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { listSentLines } from "@/functions/push/sent-lines";
import { DeliveryRestaurant } from "../../support/delivery-restaurant";
import { buildLine, buildTableOrder } from "../../support/sample-data";

let restaurant: DeliveryRestaurant;

beforeEach(() => {
  restaurant = new DeliveryRestaurant();
  vi.spyOn(restaurant, "applyChanges");
  restaurant.runCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("naan", { id: "naan", qty: 3 })]),
  );
});

function listLastSentNames() {
  const [changes] = vi.mocked(restaurant.applyChanges).mock.lastCall!;
  return listSentLines(changes).map(({ nameSnapshot }) => nameSnapshot);
}

test("the lines of a send are alerted", () => {
  expect(listLastSentNames()).toEqual(["Butter Naan"]);
});

test.each([voidLineCommand, compLineCommand])("a portion that $type splits off is not alerted", (command) => {
  restaurant.runCommand("manager", command, { lineId: "naan", qty: 1, reason: "Burnt" });
  expect(listLastSentNames()).toEqual([]);
});

test("a delivery fee is not alerted", () => {
  restaurant.importOrder({ fees: [{ name: "Delivery", amount: 3000 }] });
  expect(listLastSentNames()).toEqual(["Paneer Tikka"]);
});
