import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { syncAccountProcedure } from "@/core/auth/procedures/auth.procedures";
import type { Role } from "@/core/common/permissions";
import { restaurantCollection } from "@/core/restaurant/models/restaurant.model";
import { changeRoleCommand } from "@/core/staff/commands/change-role.command";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { staffCollection } from "@/core/staff/models/staff.model";
import { inviteStaffProcedure } from "@/core/staff/procedures/team.procedures";
import { getOrCreateUser } from "@/functions/auth/user-directory";
import { dispatchProcedure } from "@/functions/procedures/dispatch-procedure";
import { EmulatorRestaurant, runProcedure } from "../support/emulator-restaurant";
import { collectOutcomeCodes } from "../support/outcomes";
import { createTestId } from "../support/sample-data";
import { readMail } from "../support/test-stack";
import { createOwnedRestaurant, createTestEmail, readAccount, readClaims } from "../support/test-users";

let restaurant: EmulatorRestaurant;
let email: string;

beforeEach(async () => {
  restaurant = await EmulatorRestaurant.createEmpty({ name: "Tiffin Room" });
  email = createTestEmail();
});

function buildInvitation(fields: { email?: string; name?: string; role?: Role } = {}) {
  return { invitationId: createTestId(), email, name: "Asha", role: "waiter" as const, ...fields };
}

function sendInvitation(inviter: Role, invitation = buildInvitation()) {
  return restaurant.runProcedure(inviter, inviteStaffProcedure, invitation);
}

function getInviteeId() {
  return getOrCreateUser(restaurant.services, email);
}

function changeRole(actor: Role, target: Role, role: Role) {
  return restaurant.runCommand(actor, changeRoleCommand, { staffId: restaurant.userIds[target], role });
}

function deactivateStaff(actor: Role, target: Role) {
  return restaurant.runCommand(actor, deactivateStaffCommand, { staffId: restaurant.userIds[target] });
}

describe("an invitation", () => {
  test("is mailed with the restaurant and the role", async () => {
    await sendInvitation("manager");

    expect(await readMail(email)).toMatchObject([
      { text: expect.stringContaining("Manager has added you to Tiffin Room as a waiter") },
    ]);
  });

  test("sets the claims of the normalized address", async () => {
    await sendInvitation("manager", buildInvitation({ email: ` ${email.toUpperCase()} ` }));

    expect(await readClaims(await getInviteeId())).toEqual({ restaurantId: restaurant.id, role: "waiter" });
  });

  test("without a name uses the local part of the address", async () => {
    await sendInvitation("manager", buildInvitation({ name: "" }));

    const { name } = await restaurant.getDocument(staffCollection, await getInviteeId());
    expect(`${name}@example.com`).toBe(email);
  });

  test("succeeds again after a lost reply, and adds the person once", async () => {
    const invitation = buildInvitation();
    await sendInvitation("manager", invitation);

    await sendInvitation("manager", invitation);

    expect(await restaurant.listDocuments(staffCollection)).toHaveLength(6);
  });

  test("from two people at once adds the person once", async () => {
    expect(await collectOutcomeCodes([sendInvitation("owner"), sendInvitation("manager")])).toEqual([
      "applied",
      "team.alreadyOnTeam",
    ]);
  });

  test("cannot change the role of a colleague", async () => {
    await expect(
      sendInvitation("manager", buildInvitation({ email: restaurant.getEmail("owner") })),
    ).rejects.toThrow("team.alreadyOnTeam");
  });

  test("cannot reactivate a deactivated person", async () => {
    await deactivateStaff("manager", "waiter");

    await expect(
      sendInvitation("manager", buildInvitation({ email: restaurant.getEmail("waiter") })),
    ).rejects.toThrow("team.deactivated");
  });

  test("as an owner is rejected from a manager", async () => {
    await expect(sendInvitation("manager", buildInvitation({ role: "owner" }))).rejects.toThrow(
      "team.ownerOnly",
    );
  });

  test("as an owner adds to the restaurant's owners", async () => {
    await sendInvitation("owner", buildInvitation({ role: "owner" }));

    const { ownerIds } = await restaurant.getDocument(restaurantCollection, restaurant.id);
    expect(ownerIds).toEqual([restaurant.userIds.owner, await getInviteeId()]);
  });

  test("as an owner is rejected for someone at their plan's limit", async () => {
    await createOwnedRestaurant(await getInviteeId());

    await expect(sendInvitation("owner", buildInvitation({ role: "owner" }))).rejects.toThrow(
      "team.ownerPlanLimit",
    );
  });

  test("grants access even if the mail fails", async () => {
    const mailer = { sendMail: () => Promise.reject(new Error("The SMTP server is unreachable")) };

    const outcome = await dispatchProcedure(
      { ...restaurant.services, mailer },
      { userId: restaurant.userIds.owner, ipAddress: createTestId() },
      { name: inviteStaffProcedure.name, restaurantId: restaurant.id, input: buildInvitation() },
    );

    expect(outcome).toEqual({ status: "applied", result: { isMailed: false } });
    expect(await readClaims(await getInviteeId())).toMatchObject({ role: "waiter" });
  });

  test("is mailed to one address at most 5 times a day", async () => {
    const invitation = buildInvitation();

    const outcomeCodes = await collectOutcomeCodes(range(6).map(() => sendInvitation("manager", invitation)));

    expect(outcomeCodes).toContain("common.rateLimited");
    expect((await readMail(email)).length).toBeLessThanOrEqual(5);
  });
});

describe("a person in two restaurants", () => {
  let userId: string;
  let firstRestaurantId: string;

  beforeEach(async () => {
    userId = await getInviteeId();
    firstRestaurantId = await createOwnedRestaurant(userId);
    await sendInvitation("manager");
  });

  test("stays in the first after an invitation to the second", async () => {
    expect(await readClaims(userId)).toEqual({ restaurantId: firstRestaurantId, role: "owner" });
    expect((await readAccount(userId))?.memberships).toHaveLength(2);
  });

  test("gets the second one's role after switching", async () => {
    await runProcedure(userId, syncAccountProcedure, { restaurantId: restaurant.id });

    expect(await readClaims(userId)).toEqual({ restaurantId: restaurant.id, role: "waiter" });
  });

  test("returns to the first when deactivated in the second", async () => {
    await runProcedure(userId, syncAccountProcedure, { restaurantId: restaurant.id });

    await restaurant.runCommand("manager", deactivateStaffCommand, { staffId: userId });

    expect(await readClaims(userId)).toEqual({ restaurantId: firstRestaurantId, role: "owner" });
  });

  test("cannot switch to one where they are deactivated", async () => {
    await restaurant.runCommand("manager", deactivateStaffCommand, { staffId: userId });

    await expect(runProcedure(userId, syncAccountProcedure, { restaurantId: restaurant.id })).rejects.toThrow(
      "common.noStaffAccess",
    );
  });
});

describe("the claims", () => {
  test("follow a role change", async () => {
    await changeRole("manager", "waiter", "captain");

    expect(await readClaims(restaurant.userIds.waiter)).toEqual({
      restaurantId: restaurant.id,
      role: "captain",
    });
  });

  test("match the Staff record after concurrent role changes", async () => {
    const roles = ["captain", "waiter", "kitchen", "waiter"] as const;

    await Promise.all(roles.map((role) => changeRole("manager", "waiter", role)));

    const { id, role } = await restaurant.getDocument(staffCollection, restaurant.userIds.waiter);
    expect(await readClaims(id)).toMatchObject({ role });
    expect(await readAccount(id)).toMatchObject({ memberships: [{ role }] });
  });

  test("and the account name nothing of the restaurant after deactivation", async () => {
    await deactivateStaff("manager", "waiter");

    expect(await readClaims(restaurant.userIds.waiter)).toEqual({});
    expect(await readAccount(restaurant.userIds.waiter)).toMatchObject({
      currentRestaurantId: null,
      memberships: [],
      hasInactiveMembership: true,
    });
  });
});

test.each([
  ["deactivate each other", () => [deactivateStaff("owner", "manager"), deactivateStaff("manager", "owner")]],
  [
    "demote each other",
    () => [changeRole("owner", "manager", "waiter"), changeRole("manager", "owner", "waiter")],
  ],
  ["step down", () => [changeRole("owner", "owner", "waiter"), deactivateStaff("manager", "manager")]],
])("one owner remains when two owners %s at once", async (_action, startCommands) => {
  await changeRole("owner", "manager", "owner");

  await collectOutcomeCodes(startCommands());

  const owners = (await restaurant.listDocuments(staffCollection)).filter(
    ({ active, role }) => active && role === "owner",
  );
  expect(owners).toHaveLength(1);
  expect(await restaurant.getDocument(restaurantCollection, restaurant.id)).toMatchObject({
    ownerId: owners[0]!.id,
    ownerIds: [owners[0]!.id],
  });
});
