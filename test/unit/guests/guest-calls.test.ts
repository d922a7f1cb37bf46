import { beforeEach, describe, expect, it } from "vitest";
import { acknowledgeCallCommand } from "@/core/guests/commands/acknowledge-call.command";
import { guestCallCollection, type CallKind } from "@/core/guests/models/guest-call.model";
import { placeGuestCall } from "@/core/guests/rules/place-guest-call";
import { openTableCommand } from "@/core/orders/commands/open-table.command";
import { tableCollection } from "@/core/tables/models/table.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { createTestId } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function placeCall(kind: CallKind) {
  const call = { id: createTestId(), tableId: "table-1", kind, createdAt: restaurant.now };
  restaurant.writeDocuments((transaction) => placeGuestCall(transaction, call));
  return call.id;
}

describe("guest calls", () => {
  it("keeps the first call when a guest taps again", () => {
    const id = placeCall("waiter");
    placeCall("waiter");
    expect(restaurant.listDocuments(guestCallCollection)).toMatchObject([{ id }]);
  });

  it("keeps a waiter call and a bill call separate", () => {
    placeCall("waiter");
    placeCall("bill");
    expect(restaurant.listDocuments(guestCallCollection)).toMatchObject([
      { kind: "waiter" },
      { kind: "bill" },
    ]);
  });

  it("sets an open table to bill requested", () => {
    restaurant.runCommand("waiter", openTableCommand, { tabId: "tab", tableId: "table-1", covers: 2 });
    placeCall("bill");
    expect(restaurant.getDocument(tableCollection, "table-1").state).toBe("billRequested");
  });

  it("leaves a free table free after a bill call", () => {
    placeCall("bill");
    expect(restaurant.getDocument(tableCollection, "table-1").state).toBe("free");
  });

  it("records the first staff member who acknowledges", () => {
    const id = placeCall("waiter");
    restaurant.runCommand("waiter", acknowledgeCallCommand, { id });
    restaurant.runCommand("captain", acknowledgeCallCommand, { id });
    expect(restaurant.getDocument(guestCallCollection, id).ackBy).toBe("waiter");
  });

  it("does not clear a newer call with a delayed acknowledgement", () => {
    const firstId = placeCall("waiter");
    restaurant.runCommand("waiter", acknowledgeCallCommand, { id: firstId });
    const secondId = placeCall("waiter");
    restaurant.runCommand("captain", acknowledgeCallCommand, { id: firstId });
    expect(restaurant.getDocument(guestCallCollection, secondId).ackBy).toBeNull();
  });
});
