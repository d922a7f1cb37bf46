import { beforeEach, describe, expect, test } from "vitest";
import { deleteAccountProcedure } from "@/core/auth/procedures/auth.procedures";
import type { Role } from "@/core/common/permissions";
import { MINUTE_MS } from "@/core/common/time";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { tabCollection } from "@/core/orders/models/tab.model";
import { takePaymentCommand } from "@/core/payments/commands/take-payment.command";
import { deleteRestaurantProcedure } from "@/core/restaurant/procedures/restaurant.procedures";
import { assignTablesCommand } from "@/core/staff/commands/assign-tables.command";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { transferOwnershipCommand } from "@/core/staff/commands/transfer-ownership.command";
import { staffCollection, staffContactCollection } from "@/core/staff/models/staff.model";
import { tableCollection } from "@/core/tables/models/table.model";
import { runScheduledJobs } from "@/functions/scheduled-jobs";
import { computeSha256 } from "@/functions/security/hash";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { getOutcomeCode } from "../support/outcomes";
import { addTable, buildCashPayment, buildLine, buildTableOrder } from "../support/sample-data";
import { getTestServices } from "../support/test-stack";
import { createOwnedRestaurant, createTestUser, readAccount, readClaims } from "../support/test-users";

const services = getTestServices();
const { firestore } = services;
let restaurant: EmulatorRestaurant;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData({ name: "Tiffin Room" });
});

async function hasDocument(path: string) {
  return (await firestore.doc(path).get()).exists;
}

describe("deleting a restaurant", () => {
  const deleteRestaurant = (confirmationName = "Tiffin Room") =>
    restaurant.runProcedure("owner", deleteRestaurantProcedure, { confirmationName });
  const listSubcollections = () => firestore.doc(`restaurants/${restaurant.id}`).listCollections();

  test("needs its name", async () => {
    await expect(deleteRestaurant("Tiffin")).rejects.toThrow("restaurant.wrongConfirmation");
    expect(await restaurant.listDocuments(staffCollection)).toHaveLength(5);
  });

  test("removes all of its data", async () => {
    await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
    await restaurant.runCommand("waiter", takePaymentCommand, buildCashPayment("tab", 21_000));
    await firestore.doc(`deliveryStoreClaims/${restaurant.id}`).set({ restaurantId: restaurant.id });

    await deleteRestaurant();

    expect(await listSubcollections()).toEqual([]);
    expect(await hasDocument(`restaurants/${restaurant.id}`)).toBe(false);
    expect(await hasDocument(`deliveryStoreClaims/${restaurant.id}`)).toBe(false);
  });

  test("leaves a restaurant whose id starts with the same characters", async () => {
    const otherOwnerId = await createTestUser();
    const otherId = await createOwnedRestaurant(otherOwnerId, `${restaurant.id}-2`);
    await firestore.doc(`deliveryStoreClaims/${otherId}`).set({ restaurantId: otherId });

    await deleteRestaurant();

    expect(await hasDocument(`restaurants/${otherId}/staff/${otherOwnerId}`)).toBe(true);
    expect(await hasDocument(`deliveryStoreClaims/${otherId}`)).toBe(true);
  });

  test("ends everyone's membership", async () => {
    await deleteRestaurant();

    for (const userId of Object.values(restaurant.userIds)) {
      expect(await readClaims(userId)).toEqual({});
      expect(await readAccount(userId)).toMatchObject({ memberships: [], hasInactiveMembership: false });
    }
  });

  test("lets its owner create another on the free plan", async () => {
    await deleteRestaurant();

    await expect(createOwnedRestaurant(restaurant.userIds.owner)).resolves.toBeDefined();
  });

  test("reserves its id while data may remain", async () => {
    await deleteRestaurant();

    await expect(createOwnedRestaurant(restaurant.userIds.waiter, restaurant.id)).rejects.toThrow(
      "common.alreadyExists",
    );
  });

  test("makes a queued command fail without writing", async () => {
    await deleteRestaurant();

    const outcome = await restaurant.tryCommand(
      "waiter",
      sendOrderCommand,
      buildTableOrder("tab", [buildLine("tikka")]),
    );

    expect(getOutcomeCode(outcome)).toBe("common.noStaffAccess");
    expect(await listSubcollections()).toEqual([]);
  });

  test("ends with a scheduled purge of writes that were in flight", async () => {
    await deleteRestaurant();
    await restaurant.writeDocuments((transaction) => addTable(transaction, 7));
    services.clock.setTime(services.clock.getTime() + 10 * MINUTE_MS);

    await runScheduledJobs(services);

    expect(await listSubcollections()).toEqual([]);
    expect(await hasDocument(`restaurantDeletions/${restaurant.id}`)).toBe(false);
  });
});

describe("deleting an account", () => {
  const deleteOwnAccount = (role: Role) => restaurant.runProcedure(role, deleteAccountProcedure, {});

  test("is rejected for an owner", async () => {
    await expect(deleteOwnAccount("owner")).rejects.toThrow("restaurant.ownerCannotDeleteAccount");
  });

  test("is allowed after the owner transfers the restaurant", async () => {
    await restaurant.runCommand("owner", transferOwnershipCommand, {
      staffId: restaurant.userIds.manager,
      confirmationName: "Tiffin Room",
    });

    await deleteOwnAccount("owner");

    expect(await hasDocument(`entitlements/${restaurant.userIds.owner}`)).toBe(false);
  });

  test("removes the user and their documents", async () => {
    const userId = restaurant.userIds.waiter;
    const devicePath = `restaurants/${restaurant.id}/devices/${userId}_phone`;
    await firestore.doc(devicePath).set({ userId });

    await deleteOwnAccount("waiter");

    await expect(services.auth.getUser(userId)).rejects.toMatchObject({ code: "auth/user-not-found" });
    const paths = [
      `accounts/${userId}`,
      `emailIndex/${computeSha256(restaurant.getEmail("waiter"))}`,
      `restaurants/${restaurant.id}/staff/${userId}`,
      `restaurants/${restaurant.id}/staffContacts/${userId}`,
      devicePath,
    ];
    for (const path of paths) expect(await hasDocument(path), path).toBe(false);
  });

  test("is allowed for a deactivated person", async () => {
    await restaurant.runCommand("manager", deactivateStaffCommand, { staffId: restaurant.userIds.waiter });

    await deleteOwnAccount("waiter");

    expect(await restaurant.listDocuments(staffContactCollection)).toHaveLength(4);
  });

  test("releases a waiter's tables", async () => {
    await restaurant.runCommand("manager", assignTablesCommand, {
      staffId: restaurant.userIds.waiter,
      tableIds: ["table-1"],
    });

    await deleteOwnAccount("waiter");

    expect(await restaurant.getDocument(tableCollection, "table-1")).toMatchObject({ waiterIds: [] });
  });

  test("leaves the person's open tab for a colleague to settle", async () => {
    await restaurant.runCommand("waiter", sendOrderCommand, buildTableOrder("tab", [buildLine("tikka")]));
    await deleteOwnAccount("waiter");

    await restaurant.runCommand("captain", takePaymentCommand, buildCashPayment("tab", 21_000));

    expect(await restaurant.getDocument(tabCollection, "tab")).toMatchObject({ state: "closed" });
  });

  test("succeeds again after a lost reply", async () => {
    await deleteOwnAccount("waiter");

    await expect(deleteOwnAccount("waiter")).resolves.toBeNull();
  });
});
