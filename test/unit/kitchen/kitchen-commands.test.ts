import { beforeEach, describe, expect, test } from "vitest";
import { MINUTE_MS } from "@/core/common/time";
import { acknowledgeVoidsCommand } from "@/core/kitchen/commands/acknowledge-voids.command";
import { fireCourseCommand } from "@/core/kitchen/commands/fire-course.command";
import { recallLinesCommand } from "@/core/kitchen/commands/recall-lines.command";
import { recordPrintCommand } from "@/core/kitchen/commands/record-print.command";
import { isTicketPrinted, listDisplayTickets } from "@/core/kitchen/rules/display-tickets";
import { advanceLinesCommand } from "@/core/orders/commands/advance-lines.command";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { LineRequest } from "@/core/orders/models/line-request.model";
import { orderLineCollection, type LineStatus } from "@/core/orders/models/order-line.model";
import { updateLine } from "@/core/orders/rules/update-line";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder, buildTakeawayOrder } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant({ taxPct: 0 });
});

/** The line's id is its item id. */
function buildDish(itemId: string, course = 1) {
  return buildLine(itemId, { id: itemId, course });
}

function sendLines(...lines: LineRequest[]) {
  restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", lines));
}

function advanceLine(lineId: string, status: LineStatus) {
  restaurant.runCommand("kitchen", advanceLinesCommand, { lineIds: [lineId], status });
}

function voidLine(lineId: string) {
  restaurant.writeDocuments((transaction) =>
    updateLine(transaction, lineId, { voided: true, isVoidUnacknowledged: true }),
  );
}

function getLine(lineId: string) {
  return restaurant.getDocument(orderLineCollection, lineId);
}

function listTickets() {
  return listDisplayTickets(restaurant.listDocuments(orderLineCollection).filter(({ isLive }) => isLive));
}

describe("tickets", () => {
  test("a second waiter's send makes a ticket with only the new lines", () => {
    sendLines(buildDish("tikka"));
    restaurant.now += MINUTE_MS;
    restaurant.runCommand("captain", sendOrderCommand, buildTableOrder("tab", [buildDish("naan")]));

    expect(listTickets()).toMatchObject([{ lines: [{ id: "tikka" }] }, { lines: [{ id: "naan" }] }]);
  });

  test("a dish added to a sent takeaway makes a new takeaway ticket", () => {
    restaurant.runCommand("waiter", sendOrderCommand, buildTakeawayOrder("tab", [buildDish("tikka")]));
    const addition = {
      ...buildTakeawayOrder("tab", [buildDish("naan")]),
      destination: { type: "existingTab" as const },
    };
    restaurant.runCommand("waiter", sendOrderCommand, addition);

    expect(listTickets().map(({ tabType }) => tabType)).toEqual(["takeaway", "takeaway"]);
  });

  test("one send makes a ticket for each station", () => {
    sendLines(buildDish("cola"), buildDish("tikka"));

    expect(listTickets()).toMatchObject([
      { station: "Bar", lines: [{ id: "cola" }] },
      { station: "Grill", lines: [{ id: "tikka" }] },
    ]);
  });

  test("a prepaid takeaway stays on the display until it is served", () => {
    restaurant.runCommand("waiter", sendOrderCommand, buildTakeawayOrder("tab", [buildDish("naan")]));
    restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 5000));
    expect(listTickets()).toMatchObject([{ lines: [{ isTabOpen: false }] }]);

    advanceLine("naan", "served");
    expect(listTickets()).toEqual([]);
  });

  test("a recorded print marks only that ticket as printed", () => {
    sendLines(buildDish("cola"), buildDish("tikka"));
    restaurant.runCommand("waiter", recordPrintCommand, { lineIds: ["cola"] });

    expect(listTickets().map(isTicketPrinted)).toEqual([true, false]);
  });
});

describe("advancing and recalling", () => {
  beforeEach(() => sendLines(buildDish("tikka"), buildDish("naan")));

  test("a ticket is ready only when all of its lines are", () => {
    advanceLine("tikka", "ready");
    expect(listTickets()).toMatchObject([{ status: "pending" }]);

    advanceLine("naan", "ready");
    expect(listTickets()).toMatchObject([{ status: "ready" }]);
  });

  test("a delayed tap never moves a line backwards", () => {
    advanceLine("naan", "ready");
    advanceLine("naan", "preparing");

    expect(getLine("naan").status).toBe("ready");
  });

  test.each([
    ["ready", "preparing", "preparing"],
    ["preparing", "pending", "pending"],
    ["pending", "preparing", "pending"],
    ["served", "preparing", "served"],
  ] as const)("recalling a %s line to %s leaves it %s", (initialStatus, status, expectedStatus) => {
    advanceLine("naan", initialStatus);
    restaurant.runCommand("kitchen", recallLinesCommand, { lineIds: ["naan"], status });

    expect(getLine("naan").status).toBe(expectedStatus);
  });

  test("a voided line cannot be advanced", () => {
    voidLine("naan");
    advanceLine("naan", "ready");

    expect(getLine("naan").status).toBe("pending");
  });

  test("acknowledging one void leaves another on the display", () => {
    voidLine("naan");
    voidLine("tikka");
    restaurant.runCommand("kitchen", acknowledgeVoidsCommand, { lineIds: ["naan"] });

    expect(listTickets()).toMatchObject([{ status: "voided", lines: [{ id: "tikka" }] }]);
  });
});

describe("courses", () => {
  beforeEach(() => sendLines(buildDish("dal", 2), buildDish("naan", 2), buildDish("lassi", 3)));

  function fireSecondCourse() {
    restaurant.now += MINUTE_MS;
    restaurant.runCommand("kitchen", fireCourseCommand, { lineId: "dal" });
  }

  test("a held line cannot be advanced", () => {
    advanceLine("dal", "preparing");

    expect(getLine("dal").status).toBe("pending");
  });

  test("firing a course starts its timer at every station", () => {
    fireSecondCourse();

    const expected = { held: false, firedAt: restaurant.now };
    expect([getLine("dal"), getLine("naan")]).toMatchObject([expected, expected]);
  });

  test("firing a course leaves later courses held", () => {
    fireSecondCourse();

    expect(getLine("lassi").held).toBe(true);
  });

  test("firing a course leaves other tabs held", () => {
    restaurant.runCommand("waiter", sendOrderCommand, buildTakeawayOrder("other", [buildDish("cola", 2)]));
    fireSecondCourse();

    expect(getLine("cola").held).toBe(true);
  });

  test("firing a course twice does not restart its timer", () => {
    fireSecondCourse();
    fireSecondCourse();

    expect(getLine("dal").firedAt).toBe(restaurant.now - MINUTE_MS);
  });
});
