import { describe, expect, test } from "vitest";
import { MINUTE_MS } from "@/core/common/time";
import { getTicketUrgency, listDisplayTickets, sumWaitingDishes } from "@/core/kitchen/rules/display-tickets";
import { createStationChoice, listStations, resolveSelectedStations } from "@/core/kitchen/rules/stations";
import { buildOrderLine } from "../../support/order-lines";

describe("tickets", () => {
  test("voids come first, then fired tickets by fire time, then held ones, then ready ones", () => {
    const tickets = listDisplayTickets([
      buildOrderLine({ sendId: "ready", firedAt: 1, status: "ready" }),
      buildOrderLine({ sendId: "held", firedAt: null, held: true }),
      buildOrderLine({ sendId: "newer", firedAt: 3, status: "preparing" }),
      buildOrderLine({ sendId: "older", firedAt: 2 }),
      buildOrderLine({ sendId: "voided", firedAt: 4, voided: true, isVoidUnacknowledged: true }),
    ]);

    expect(tickets.map(({ lines }) => lines[0]?.sendId)).toEqual([
      "voided",
      "older",
      "newer",
      "held",
      "ready",
    ]);
  });

  test("a change to one ticket keeps the identity of the others", () => {
    const [changedLine, otherLine] = [buildOrderLine({ sendId: "a" }), buildOrderLine({ sendId: "b" })];

    const before = listDisplayTickets([changedLine, otherLine]);
    const after = listDisplayTickets([{ ...changedLine, status: "preparing" }, otherLine]);

    expect(after.map((ticket, index) => ticket === before[index])).toEqual([false, true]);
  });

  test("the all-day totals count only what is waiting to be cooked", () => {
    const tickets = listDisplayTickets([
      buildOrderLine({ sendId: "a", qty: 3, nameSnapshot: "Dal" }),
      buildOrderLine({ sendId: "a", qty: 10 }),
      buildOrderLine({ sendId: "b", qty: 4, status: "preparing" }),
      buildOrderLine({ sendId: "b", qty: 100, status: "ready" }),
      buildOrderLine({ sendId: "b", qty: 100, voided: true, isVoidUnacknowledged: true }),
      buildOrderLine({ sendId: "c", qty: 100, held: true, firedAt: null }),
    ]);

    expect(sumWaitingDishes(tickets)).toEqual([
      { name: "Butter Naan", qty: 14 },
      { name: "Dal", qty: 3 },
    ]);
  });

  test.each([
    [10 * MINUTE_MS - 1, "onTime"],
    [10 * MINUTE_MS, "slow"],
    [20 * MINUTE_MS, "late"],
  ])("a ticket aged %i ms is %s", (ageMs, expectedUrgency) => {
    expect(getTicketUrgency(ageMs)).toBe(expectedUrgency);
  });
});

describe("station picker", () => {
  const STATIONS = ["Kitchen", "Grill", "Bar"];
  const cook = { id: "cook", restaurantId: "restaurant", stations: ["Grill"] };

  test("it opens on the cook's stations", () => {
    expect(resolveSelectedStations(null, cook, STATIONS)).toEqual(["Grill"]);
  });

  test("a cook with stations can choose all stations", () => {
    expect(resolveSelectedStations(createStationChoice(cook, []), cook, STATIONS)).toEqual([]);
  });

  test("another user's choice on the same device is ignored", () => {
    const choice = createStationChoice({ ...cook, id: "other" }, ["Bar"]);

    expect(resolveSelectedStations(choice, cook, STATIONS)).toEqual(["Grill"]);
  });

  test("it shows all stations when the chosen and assigned ones are gone", () => {
    expect(resolveSelectedStations(createStationChoice(cook, ["Bar"]), cook, ["Kitchen"])).toEqual([]);
  });

  test("a removed station is listed while it has a ticket", () => {
    expect(listStations(["Bar"], [{ station: "Tandoor" }, { station: "Bar" }])).toEqual(["Bar", "Tandoor"]);
  });
});
