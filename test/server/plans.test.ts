import { beforeEach, describe, expect, test } from "vitest";
import { deleteAccountProcedure } from "@/core/auth/procedures/auth.procedures";
import { unwrapOutcome } from "@/core/common/command";
import type { Role } from "@/core/common/permissions";
import { DAY_MS } from "@/core/common/time";
import { verifyPurchaseProcedure } from "@/core/restaurant/procedures/billing.procedures";
import { changeRoleCommand } from "@/core/staff/commands/change-role.command";
import { inviteStaffProcedure } from "@/core/staff/procedures/team.procedures";
import { LOCAL_PURCHASE_TOKEN_PREFIX } from "@/dev/local-purchase-token";
import type { PurchaseVerifier } from "@/functions/billing/purchase-verifier";
import { executeDeviceCommand } from "@/functions/commands/execute-device-commands";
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

async function inviteUser(restaurant: EmulatorRestaurant, role: Role) {
  const { email } = (await readAccount(userId))!;
  await runProcedure(
    restaurant.userIds.owner,
    inviteStaffProcedure,
    { email, name: "Asha", role, invitationId: createTestId() },
    restaurant.id,
  );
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

  test("one of two simultaneous promotions succeeds", async () => {
    const restaurants = await Promise.all([
      EmulatorRestaurant.createEmpty(),
      EmulatorRestaurant.createEmpty(),
    ]);
    await Promise.all(restaurants.map((restaurant) => inviteUser(restaurant, "manager")));

    const codes = await collectOutcomeCodes(
      restaurants.map((restaurant) =>
        restaurant.runCommand("owner", changeRoleCommand, { staffId: userId, role: "owner" }),
      ),
    );

    expect(codes).toEqual(["applied", "team.ownerPlanLimit"]);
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

describe("a user on the free plan who was invited as an owner", () => {
  let restaurant: EmulatorRestaurant;

  beforeEach(async () => {
    restaurant = await EmulatorRestaurant.createEmpty();
    await inviteUser(restaurant, "owner");
  });

  test("can create one restaurant and no second", async () => {
    await createOwnedRestaurant(userId);

    await expect(createOwnedRestaurant(userId)).rejects.toThrow("restaurant.planLimit");
  });

  test("cannot be made an owner of another", async () => {
    await expect(inviteUser(await EmulatorRestaurant.createEmpty(), "owner")).rejects.toThrow(
      "team.ownerPlanLimit",
    );
  });

  test("has the restaurant listed as received in their account", async () => {
    expect(await readAccount(userId)).toMatchObject({ receivedRestaurantIds: [restaurant.id] });
  });

  test("does not free the creator's plan by demoting and promoting them", async () => {
    const staffId = restaurant.userIds.owner;
    for (const role of ["manager", "owner"] as const) {
      const envelope = restaurant.buildEnvelope(changeRoleCommand, { staffId, role });
      unwrapOutcome(await executeDeviceCommand(services, userId, envelope));
    }

    await expect(createOwnedRestaurant(staffId)).rejects.toThrow("restaurant.planLimit");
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
