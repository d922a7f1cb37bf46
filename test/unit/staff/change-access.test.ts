import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { LIMITS } from "@/core/common/limits";
import type { Role } from "@/core/common/permissions";
import { receiptCollection } from "@/core/common/receipt";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { paymentCollection } from "@/core/payments/models/payment.model";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { changeRoleCommand } from "@/core/staff/commands/change-role.command";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { reactivateStaffCommand } from "@/core/staff/commands/reactivate-staff.command";
import { renameStaffCommand } from "@/core/staff/commands/rename-staff.command";
import { staffCollection } from "@/core/staff/models/staff.model";
import { createStaff } from "@/core/staff/rules/create-staff";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildCashPayment, buildLine, buildTableOrder } from "../../support/sample-data";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function changeRole(actorId: Role, staffId: Role, role: Role) {
  restaurant.runCommand(actorId, changeRoleCommand, { staffId, role });
}

function deactivateStaff(actorId: Role, staffId: Role) {
  restaurant.runCommand(actorId, deactivateStaffCommand, { staffId });
}

function reactivateStaff(actorId: Role, staffId: Role) {
  restaurant.runCommand(actorId, reactivateStaffCommand, { staffId });
}

function getStaff(staffId: Role) {
  return restaurant.getDocument(staffCollection, staffId);
}

describe("role changes", () => {
  test("a promoted waiter can run a manager's command at once", () => {
    changeRole("manager", "waiter", "manager");

    expect(() => changeRole("waiter", "kitchen", "captain")).not.toThrow();
  });

  test("the activity log names the person and both roles", () => {
    changeRole("manager", "waiter", "captain");

    expect(restaurant.listDocuments(receiptCollection)).toMatchObject([
      { type: "team.changeRole", actorName: "Manager", audit: { subject: "Waiter · Waiter → Captain" } },
    ]);
  });

  test("a role change does not reactivate a deactivated person", () => {
    deactivateStaff("manager", "waiter");

    changeRole("owner", "waiter", "owner");

    expect(getStaff("waiter").active).toBe(false);
    expect(restaurant.getDocument(restaurantCollection, restaurant.id).ownerIds).toEqual(["owner"]);
  });
});

describe("a manager", () => {
  beforeEach(() => changeRole("owner", "captain", "owner"));

  test.each(["waiter", "manager"] as const)("cannot make the %s an owner", (staffId) => {
    expect(() => changeRole("manager", staffId, "owner")).toThrow("team.ownerOnly");
  });

  test("cannot demote an owner", () => {
    expect(() => changeRole("manager", "owner", "waiter")).toThrow("team.ownerOnly");
  });

  test("cannot deactivate an owner", () => {
    expect(() => deactivateStaff("manager", "owner")).toThrow("team.ownerOnly");
  });

  test("cannot reactivate an owner", () => {
    deactivateStaff("owner", "captain");

    expect(() => reactivateStaff("manager", "captain")).toThrow("team.ownerOnly");
  });

  test("cannot rename an owner", () => {
    expect(() =>
      restaurant.runCommand("manager", renameStaffCommand, { staffId: "owner", name: "Asha" }),
    ).toThrow("team.ownerOnly");
  });

  test("can rename a waiter", () => {
    restaurant.runCommand("manager", renameStaffCommand, { staffId: "waiter", name: "Asha" });

    expect(getStaff("waiter").name).toBe("Asha");
  });
});

describe("the last owner", () => {
  test("cannot be demoted", () => {
    expect(() => changeRole("owner", "owner", "manager")).toThrow("team.lastOwner");
  });

  test("cannot be deactivated", () => {
    expect(() => deactivateStaff("owner", "owner")).toThrow("team.lastOwner");
  });

  test("is still the last while another owner is deactivated", () => {
    changeRole("owner", "manager", "owner");
    deactivateStaff("owner", "manager");

    expect(() => deactivateStaff("owner", "owner")).toThrow("team.lastOwner");
  });

  test("can step down after adding another owner, who becomes `ownerId`", () => {
    changeRole("owner", "manager", "owner");

    changeRole("owner", "owner", "waiter");

    expect(restaurant.getDocument(restaurantCollection, restaurant.id)).toMatchObject({
      ownerId: "manager",
      ownerIds: ["manager"],
    });
  });
});

describe("deactivation", () => {
  const sendOrder = () =>
    restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));

  test("rejects the person's next command", () => {
    deactivateStaff("manager", "waiter");

    expect(sendOrder).toThrow("common.noStaffAccess");
  });

  test("ends with reactivation", () => {
    deactivateStaff("manager", "waiter");

    reactivateStaff("manager", "waiter");

    expect(sendOrder).not.toThrow();
  });

  test("cannot be undone while the team is at the staff limit", () => {
    deactivateStaff("manager", "waiter");
    restaurant.writeDocuments((transaction) => {
      for (const index of range(LIMITS.staff - 4)) {
        const id = `extra-${index}`;
        createStaff(transaction, {
          id,
          restaurantId: restaurant.id,
          name: id,
          role: "waiter",
          email: `${id}@example.com`,
        });
      }
    });

    expect(() => reactivateStaff("manager", "waiter")).toThrow("team.tooMany");
  });
});

describe("cash that arrives after a change of access", () => {
  const takeCash = (actorId: Role) =>
    restaurant.runCommand(actorId, takePaymentCommand, buildCashPayment("tab", 21_000));

  beforeEach(() => {
    restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
  });

  test("is held when the waiter was deactivated", () => {
    deactivateStaff("manager", "waiter");

    takeCash("waiter");

    expect(restaurant.listDocuments(paymentCollection)).toMatchObject([
      { excess: 21_000, needsReview: true },
    ]);
  });

  test("is held when the waiter was moved to the kitchen", () => {
    changeRole("manager", "waiter", "kitchen");

    takeCash("waiter");

    expect(restaurant.listDocuments(paymentCollection)).toMatchObject([
      { excess: 21_000, needsReview: true },
    ]);
  });

  test("settles the tab when the waiter was reactivated", () => {
    deactivateStaff("manager", "waiter");
    reactivateStaff("manager", "waiter");

    takeCash("waiter");

    expect(restaurant.getDocument(tabCollection, "tab").state).toBe("closed");
  });

  test("is rejected from a deactivated cook, who never could take payments", () => {
    deactivateStaff("manager", "kitchen");

    expect(() => takeCash("kitchen")).toThrow("common.noStaffAccess");
  });
});
