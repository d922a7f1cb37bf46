import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { entitlementCollection, type PaidPlan } from "@/core/auth/models/entitlement.model";
import type { Role } from "@/core/common/permissions";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { changeRoleCommand } from "@/core/staff/commands/change-role.command";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { reactivateStaffCommand } from "@/core/staff/commands/reactivate-staff.command";
import { transferOwnershipCommand } from "@/core/staff/commands/transfer-ownership.command";
import { staffCollection } from "@/core/staff/models/staff.model";
import { MemoryRestaurant } from "../../support/memory-restaurant";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant({ name: "Asha's Kitchen" });
});

function transferOwnership(staffId: Role, confirmationName = "Asha's Kitchen") {
  restaurant.runCommand("owner", transferOwnershipCommand, { staffId, confirmationName });
}

describe("a transfer", () => {
  test("makes the successor the only owner", () => {
    transferOwnership("captain");

    expect(restaurant.getDocument(staffCollection, "captain").role).toBe("owner");
    expect(restaurant.getDocument(restaurantCollection, restaurant.id)).toMatchObject({
      ownerId: "captain",
      ownerIds: ["captain"],
    });
  });

  test("makes the previous owner a manager", () => {
    transferOwnership("captain");

    expect(restaurant.getDocument(staffCollection, "owner").role).toBe("manager");
  });

  test("moves the restaurant to the successor's entitlement", () => {
    transferOwnership("captain");

    expect(restaurant.listDocuments(entitlementCollection)).toMatchObject([
      { id: "owner", ownedRestaurantIds: [] },
      { id: "captain", ownedRestaurantIds: [restaurant.id], receivedRestaurantIds: [restaurant.id] },
    ]);
  });

  test("needs the restaurant's name", () => {
    expect(() => transferOwnership("captain", "Asha")).toThrow("restaurant.wrongConfirmation");
  });

  test("accepts the name in any case, spacing and apostrophe", () => {
    expect(() => transferOwnership("captain", " asha’s  kitchen ")).not.toThrow();
  });

  test("cannot go to the actor", () => {
    expect(() => transferOwnership("owner")).toThrow("team.transferToSelf");
  });

  test("cannot go to a deactivated person", () => {
    restaurant.runCommand("owner", deactivateStaffCommand, { staffId: "captain" });

    expect(() => transferOwnership("captain")).toThrow("team.deactivated");
  });
});

describe("a manager who owns another restaurant", () => {
  const promoteManager = () =>
    restaurant.runCommand("owner", changeRoleCommand, { staffId: "manager", role: "owner" });
  const setEntitlement = (paidPlan: PaidPlan | null, ownedRestaurantIds = ["other"]) =>
    restaurant.writeDocuments((transaction) =>
      transaction.set(entitlementCollection, {
        id: "manager",
        paidPlan,
        ownedRestaurantIds,
        receivedRestaurantIds: [],
      }),
    );

  test("cannot be promoted to owner on the free plan", () => {
    setEntitlement(null);

    expect(promoteManager).toThrow("team.ownerPlanLimit");
  });

  test("cannot receive a transfer on the free plan", () => {
    setEntitlement(null);

    expect(() => transferOwnership("manager")).toThrow("team.ownerPlanLimit");
  });

  test("cannot be reactivated as an owner on the free plan", () => {
    setEntitlement(null);
    restaurant.runCommand("owner", deactivateStaffCommand, { staffId: "manager" });
    promoteManager();

    expect(() => restaurant.runCommand("owner", reactivateStaffCommand, { staffId: "manager" })).toThrow(
      "team.ownerPlanLimit",
    );
  });

  test("can be promoted on Pro", () => {
    setEntitlement({ planId: "pro", expiresAt: restaurant.now + 1 });

    expect(promoteManager).not.toThrow();
  });

  test("cannot be promoted once Pro has expired", () => {
    setEntitlement({ planId: "pro", expiresAt: restaurant.now });

    expect(promoteManager).toThrow("team.ownerPlanLimit");
  });

  test("cannot be promoted on Pro while owning 50 restaurants", () => {
    setEntitlement({ planId: "pro", expiresAt: null }, range(50).map(String));

    expect(promoteManager).toThrow("team.ownerPlanLimit");
  });
});
