import { beforeEach, expect, test } from "vitest";
import { DeliveryRestaurant } from "../../support/delivery-restaurant";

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
