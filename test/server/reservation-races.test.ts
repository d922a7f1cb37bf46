import { beforeEach, expect, test } from "vitest";
import { getBusinessDate } from "@/core/common/time";
import { tabCollection } from "@/core/orders/models/tab.model";
import { saveReservationCommand } from "@/core/reservations/commands/save-reservation.command";
import { seatReservationCommand } from "@/core/reservations/commands/seat-reservation.command";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { createTestId } from "../support/sample-data";
import { buildBooking } from "../support/sample-reservations";

const BOOKING_IDS = ["Mehta", "Rao"];

let restaurant: EmulatorRestaurant;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
  const calendar = await restaurant.getDocument(restaurantCollection, restaurant.id);
  const date = getBusinessDate(restaurant.services.clock.getTime(), calendar);
  for (const id of BOOKING_IDS)
    await restaurant.runCommand("captain", saveReservationCommand, buildBooking(id, { date }));
});

/** Returns `applied` or the rejection code. */
async function trySeatBooking(id: string, tableId: string) {
  const outcome = await restaurant.tryCommand("captain", seatReservationCommand, {
    id,
    tableId,
    tabId: createTestId(),
  });
  return outcome.status === "applied" ? outcome.status : outcome.rejection.code;
}

test("of two bookings seated at one table at once, the second is rejected and can take another table", async () => {
  const results = await Promise.all(BOOKING_IDS.map((id) => trySeatBooking(id, "table-5")));

  expect([...results].sort()).toEqual(["applied", "reservations.tableOccupied"]);
  const rejectedId = BOOKING_IDS[results.indexOf("reservations.tableOccupied")]!;
  expect(await trySeatBooking(rejectedId, "table-6")).toBe("applied");
});

test("one booking seated at two tables at once opens one tab", async () => {
  const results = await Promise.all(
    ["table-1", "table-2"].map((tableId) => trySeatBooking("Mehta", tableId)),
  );

  expect(results.sort()).toEqual(["applied", "reservations.seated"]);
  expect(await restaurant.listDocuments(tabCollection)).toHaveLength(1);
});
