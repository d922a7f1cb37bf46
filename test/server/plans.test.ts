import { beforeEach, describe, expect, test } from "vitest";
import { deleteAccountProcedure } from "@/core/auth/procedures/auth.procedures";
import { DAY_MS } from "@/core/common/time";
import { verifyPurchaseProcedure } from "@/core/restaurant/procedures/billing.procedures";
import { changeRoleCommand } from "@/core/staff/commands/change-role.command";
import { LOCAL_PURCHASE_TOKEN_PREFIX } from "@/dev/local-purchase-token";
import { listStaffRecords } from "@/functions/auth/sync-account";
import type { PurchaseVerifier } from "@/functions/billing/purchase-verifier";
import { dispatchProcedure } from "@/functions/procedures/dispatch-procedure";
import { EmulatorRestaurant, runProcedure } from "../support/emulator-restaurant";
import { collectOutcomeCodes, getOutcomeCode } from "../support/outcomes";
import { createTestId } from "../support/sample-data";
import { getTestServices } from "../support/test-stack";
import { createOwnedRestaurant, createTestUser, readAccount, readClaims } from "../support/test-users";

const services = getTestServices();
let userId: string;

beforeEach(async () => {
  userId = await createTestUser();
});

function buildPurchase() {
  return { planId: "pro", purchaseToken: LOCAL_PURCHASE_TOKEN_PREFIX + createTestId() };
}

async function verifyWith(purchaseVerifier: PurchaseVerifier | undefined) {
  const request = { name: verifyPurchaseProcedure.name, restaurantId: null, input: buildPurchase() };
  return getOutcomeCode(
    await dispatchProcedure(
      { ...services, purchaseVerifier },
      { userId, ipAddress: createTestId() },
      request,
    ),
  );
}

function verifySubscription(expiresAt: number) {
  return verifyWith({
    verifyPurchase: async () => ({ purchaseId: createTestId(), planId: "pro", expiresAt }),
  });
}

describe("on the free plan", () => {
  test("a second restaurant is rejected", async () => {
    await createOwnedRestaurant(userId);

    await expect(createOwnedRestaurant(userId)).rejects.toThrow("restaurant.planLimit");
  });

  test("one of two simultaneous creations succeeds", async () => {
    expect(await collectOutcomeCodes([createOwnedRestaurant(userId), createOwnedRestaurant(userId)])).toEqual(
      ["applied", "restaurant.planLimit"],
    );
  });

  test("a creation that races a promotion leaves one ownership", async () => {
    const restaurant = await EmulatorRestaurant.createEmpty();
    const staffId = restaurant.userIds.manager;

    await collectOutcomeCodes([
      createOwnedRestaurant(staffId),
      restaurant.runCommand("owner", changeRoleCommand, { staffId, role: "owner" }),
    ]);

    const staffRecords = await listStaffRecords(services, staffId);
    expect(staffRecords.filter(({ role }) => role === "owner")).toHaveLength(1);
  });

  test("a creation repeated after a lost reply succeeds", async () => {
    const restaurantId = await createOwnedRestaurant(userId);

    await expect(createOwnedRestaurant(userId, restaurantId)).resolves.toBe(restaurantId);
  });

  test("a waiter can start a restaurant of their own", async () => {
    const { userIds } = await EmulatorRestaurant.createEmpty();

    const restaurantId = await createOwnedRestaurant(userIds.waiter);

    expect(await readClaims(userIds.waiter)).toEqual({ restaurantId, role: "owner" });
  });
});

describe("a purchase", () => {
  test("allows a second restaurant once verified", async () => {
    await createOwnedRestaurant(userId);
    await runProcedure(userId, verifyPurchaseProcedure, buildPurchase());

    await createOwnedRestaurant(userId);

    expect(await readAccount(userId)).toMatchObject({
      paidPlan: { planId: "pro" },
      memberships: [{ role: "owner" }, { role: "owner" }],
    });
  });

  test("grants nothing if the verifier does not confirm it", async () => {
    const purchase = { planId: "pro", purchaseToken: "unknown-token" };

    await expect(runProcedure(userId, verifyPurchaseProcedure, purchase)).rejects.toThrow(
      "restaurant.purchaseNotVerified",
    );
    expect(await readAccount(userId)).toMatchObject({ paidPlan: null });
  });

  test("is rejected when the entry point passed no verifier", async () => {
    expect(await verifyWith(undefined)).toBe("restaurant.notOnSale");
  });

  test("can be restored by its buyer", async () => {
    const purchase = buildPurchase();
    await runProcedure(userId, verifyPurchaseProcedure, purchase);

    await expect(runProcedure(userId, verifyPurchaseProcedure, purchase)).resolves.toBeNull();
  });

  test("cannot be used by a second account", async () => {
    const purchase = buildPurchase();
    await runProcedure(userId, verifyPurchaseProcedure, purchase);

    await expect(runProcedure(await createTestUser(), verifyPurchaseProcedure, purchase)).rejects.toThrow(
      "restaurant.purchaseClaimed",
    );
  });

  test("can move to a new account after its buyer's is deleted", async () => {
    const purchase = buildPurchase();
    await runProcedure(userId, verifyPurchaseProcedure, purchase);
    await runProcedure(userId, deleteAccountProcedure, {});

    await expect(runProcedure(await createTestUser(), verifyPurchaseProcedure, purchase)).resolves.toBeNull();
  });

  test("that has expired is rejected", async () => {
    expect(await verifySubscription(services.clock.getTime() - 1)).toBe("restaurant.purchaseNotVerified");
  });

  test("does not shorten a longer one", async () => {
    const laterExpiry = services.clock.getTime() + 30 * DAY_MS;
    await verifySubscription(laterExpiry);

    await verifySubscription(laterExpiry - DAY_MS);

    expect(await readAccount(userId)).toMatchObject({ paidPlan: { expiresAt: laterExpiry } });
  });
});

test("an owner whose Pro expires keeps their restaurants but cannot add one", async () => {
  const expiresAt = services.clock.getTime() + DAY_MS;
  await verifySubscription(expiresAt);
  await createOwnedRestaurant(userId);
  await createOwnedRestaurant(userId);

  services.clock.setTime(expiresAt);

  await expect(createOwnedRestaurant(userId)).rejects.toThrow("restaurant.planLimit");
  expect((await readAccount(userId))?.memberships).toHaveLength(2);
});
