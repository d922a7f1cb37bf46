import { beforeEach, describe, expect, test } from "vitest";
import { SINGLETON_ID } from "@/core/common/collection";
import type { Role } from "@/core/common/permissions";
import { receiptCollection } from "@/core/common/receipt";
import { addClosedDatesCommand } from "@/core/offers/commands/add-closed-dates.command";
import { removeClosedDatesCommand } from "@/core/offers/commands/remove-closed-dates.command";
import { setWeeklyHoursCommand } from "@/core/offers/commands/set-weekly-hours.command";
import { hoursCollection, type TimeWindow } from "@/core/offers/models/hours.model";
import { ALL_DAY_WINDOW } from "@/core/offers/rules/time-windows";
import { getDayWindows } from "@/core/offers/rules/weekly-hours";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder } from "../../support/sample-data";
import { buildWindow, EVERY_WEEKDAY, parseMumbaiTime } from "../../support/sample-offers";

const [MONDAY, FRIDAY, SATURDAY] = [1, 5, 6];
const LUNCH = buildWindow("12:00", "15:00");
const DINNER = buildWindow("19:00", "23:00");

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function setHours(weekdays: number[], windows: TimeWindow[]) {
  restaurant.runCommand("manager", setWeeklyHoursCommand, { weekdays, windows });
}

function closeDates(from: string, to = from) {
  restaurant.runCommand("manager", addClosedDatesCommand, { from, to });
}

function getHours() {
  return restaurant.getDocument(hoursCollection, SINGLETON_ID);
}

/** Returns `applied` or the rejection code. */
function trySendAt(timestamp: number) {
  restaurant.now = timestamp;
  const outcome = restaurant.tryCommand(
    "waiter",
    sendOrderCommand,
    buildTableOrder("tab", [buildLine("tikka")]),
  );
  return outcome.status === "applied" ? outcome.status : outcome.rejection.code;
}

describe("sending", () => {
  test("a restaurant with no hours is always open", () => {
    expect(trySendAt(parseMumbaiTime("2027-01-09T03:00"))).toBe("applied");
  });

  test.each([
    ["12:00", "applied"],
    ["15:00", "pos.restaurantClosed"],
    ["16:00", "pos.restaurantClosed"],
    ["20:00", "applied"],
  ])("with hours of 12:00 to 15:00 and 19:00 to 23:00, a send at %s gives %s", (time, expected) => {
    setHours(EVERY_WEEKDAY, [LUNCH, DINNER]);

    expect(trySendAt(parseMumbaiTime(`2027-01-08T${time}`))).toBe(expected);
  });

  describe.each([
    ["weekday", () => setHours([SATURDAY], [])],
    ["date", () => closeDates("2027-01-09")],
  ])("when Friday is 18:00 to 02:00 and Saturday is a closed %s", (_kind, closeSaturday) => {
    test.each([
      ["2027-01-09T00:30", "applied"],
      ["2027-01-09T02:01", "pos.restaurantClosed"],
      ["2027-01-09T20:00", "pos.restaurantClosed"],
      ["2027-01-10T00:30", "pos.restaurantClosed"],
    ])("a send at %s gives %s", (wallTime, expected) => {
      setHours(EVERY_WEEKDAY, [buildWindow("18:00", "02:00")]);
      closeSaturday();

      expect(trySendAt(parseMumbaiTime(wallTime))).toBe(expected);
    });
  });

  test("a closed date blocks sends when no weekly hours are set", () => {
    closeDates("2027-01-26");

    expect(trySendAt(parseMumbaiTime("2027-01-26T13:00"))).toBe("pos.restaurantClosed");
  });

  test.each([
    ["2027-03-14T01:59-05:00", "applied"],
    ["2027-03-14T03:00-04:00", "pos.restaurantClosed"],
    ["2027-11-07T01:45-04:00", "applied"],
    ["2027-11-07T01:45-05:00", "applied"],
    ["2027-11-07T02:30-05:00", "pos.restaurantClosed"],
  ])("with a 02:30 closing time on a New York clock change, a send at %s gives %s", (instant, expected) => {
    restaurant = new MemoryRestaurant({ timezone: "America/New_York" });
    setHours(EVERY_WEEKDAY, [buildWindow("18:00", "02:30")]);

    expect(trySendAt(Date.parse(instant))).toBe(expected);
  });

  test("a line added before closing is accepted when it arrives after closing", () => {
    setHours(EVERY_WEEKDAY, [LUNCH]);
    restaurant.now = parseMumbaiTime("2027-01-08T16:00");
    const order = buildTableOrder("tab", [
      buildLine("tikka", { addedAt: parseMumbaiTime("2027-01-08T14:55") }),
    ]);

    expect(restaurant.tryCommand("waiter", sendOrderCommand, order).status).toBe("applied");
  });

  test("an open tab can be settled after closing", () => {
    setHours(EVERY_WEEKDAY, [LUNCH]);
    trySendAt(parseMumbaiTime("2027-01-08T14:00"));
    restaurant.now = parseMumbaiTime("2027-01-08T16:00");

    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 21_000));

    expect(restaurant.getDocument(tabCollection, "tab").state).toBe("closed");
  });
});

describe("overriding", () => {
  function sendWhileClosed(role: Role, overridesHours: boolean) {
    setHours(EVERY_WEEKDAY, [DINNER]);
    restaurant.runCommand(role, sendOrderCommand, {
      ...buildTableOrder("tab", [buildLine("tikka")]),
      overridesHours,
    });
  }

  test("a manager's override is applied and logged", () => {
    sendWhileClosed("manager", true);

    const auditedReceipts = restaurant.listDocuments(receiptCollection).filter(({ isAudited }) => isAudited);
    expect(auditedReceipts).toMatchObject([{ type: "pos.sendOrder", actorId: "manager" }]);
  });

  test("a manager's send without an override is rejected", () => {
    expect(() => sendWhileClosed("manager", false)).toThrow("pos.restaurantClosed");
  });

  test("a captain cannot override", () => {
    expect(() => sendWhileClosed("captain", true)).toThrow("common.forbidden");
  });
});

describe("weekly hours", () => {
  test("editing one day keeps the hours of the others", () => {
    setHours(EVERY_WEEKDAY, [DINNER, LUNCH]);

    setHours([MONDAY], [DINNER]);

    expect(getDayWindows(getHours(), MONDAY)).toEqual([DINNER]);
    expect(getDayWindows(getHours(), FRIDAY)).toEqual([LUNCH, DINNER]);
  });

  test("closing one day of an always open restaurant leaves the others open all day", () => {
    setHours([MONDAY], []);

    expect(trySendAt(parseMumbaiTime("2027-01-11T13:00"))).toBe("pos.restaurantClosed");
    expect(trySendAt(parseMumbaiTime("2027-01-12T00:00"))).toBe("applied");
  });

  test("opening every day all day removes the hours", () => {
    setHours(EVERY_WEEKDAY, [LUNCH]);

    setHours(EVERY_WEEKDAY, [ALL_DAY_WINDOW]);

    expect(getHours().spans).toEqual([]);
  });

  test("closing every weekday is rejected", () => {
    expect(() => setHours(EVERY_WEEKDAY, [])).toThrow("offers.noOpenDay");
  });

  test.each([
    ["14:00", "20:00"],
    ["18:00", "02:00"],
  ])("a window of %s to %s that overlaps another is rejected", (start, end) => {
    expect(() => setHours([FRIDAY], [DINNER, buildWindow(start, end)])).toThrow("common.invalidInput");
  });

  test("adjacent windows are accepted", () => {
    setHours([FRIDAY], [LUNCH, buildWindow("15:00", "01:00")]);

    expect(getDayWindows(getHours(), FRIDAY)).toHaveLength(2);
  });
});

describe("closed dates", () => {
  test("overlapping ranges store each date once, in order", () => {
    closeDates("2027-02-01", "2027-02-02");
    closeDates("2027-01-31", "2027-02-01");

    expect(getHours().closedDates).toEqual(["2027-01-31", "2027-02-01", "2027-02-02"]);
  });

  test("removing a range keeps the dates outside it", () => {
    closeDates("2027-02-01", "2027-02-04");

    restaurant.runCommand("manager", removeClosedDatesCommand, { from: "2027-02-02", to: "2027-02-03" });

    expect(getHours().closedDates).toEqual(["2027-02-01", "2027-02-04"]);
  });

  test("expired dates are dropped when another is added", () => {
    closeDates("2027-01-26");
    restaurant.now = parseMumbaiTime("2027-03-01T12:00");

    closeDates("2027-03-22");

    expect(getHours().closedDates).toEqual(["2027-03-22"]);
  });

  test.each([
    ["2027-01-01", "2027-01-07", "offers.datesInPast"],
    ["2027-02-02", "2027-02-01", "common.invalidInput"],
    ["2027-02-01", "9999-12-31", "offers.tooManyClosedDates"],
  ])("the range %s to %s is rejected with %s", (from, to, expectedCode) => {
    expect(() => closeDates(from, to)).toThrow(expectedCode);
  });
});
