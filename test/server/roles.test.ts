import { mapValues } from "es-toolkit";
import { beforeAll, describe, expect, test } from "vitest";
import type { Outcome } from "@/core/common/command";
import { ROLES, type Role } from "@/core/common/permissions";
import { ALL_COMMANDS } from "@/core/registry/registry";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { createStaff } from "@/core/staff/rules/create-staff";
import { executeDeviceCommand, executeDeviceCommands } from "@/functions/commands/execute-device-commands";
import { dispatchProcedure } from "@/functions/procedures/dispatch-procedure";
import { PROCEDURE_HANDLERS } from "@/functions/procedures/procedure-handlers";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { EXPECTED_COMMAND_ROLES, EXPECTED_PROCEDURE_ACCESS } from "../support/expected-access";
import { getOutcomeCode } from "../support/outcomes";
import { createTestId } from "../support/sample-data";
import { functionsUrl } from "../support/test-stack";
import { createTestEmail, createTestUser } from "../support/test-users";

// Access is checked before the payload is parsed. A `null` payload therefore gets `common.invalidInput`
// from an allowed caller and an access rejection from any other, and no call changes the restaurant.
const ACCESS_GRANTED = "common.invalidInput";

let restaurant: EmulatorRestaurant;
let userIdsByCaller: Record<string, string>;

beforeAll(async () => {
  restaurant = await EmulatorRestaurant.createEmpty();
  const otherRestaurant = await EmulatorRestaurant.createEmpty();
  const deactivatedOwner = await createTestUser();
  await restaurant.writeDocuments((transaction) =>
    createStaff(transaction, {
      id: deactivatedOwner,
      restaurantId: restaurant.id,
      name: "Former owner",
      role: "owner",
      email: createTestEmail(),
    }),
  );
  await restaurant.runCommand("owner", deactivateStaffCommand, { staffId: deactivatedOwner });
  userIdsByCaller = { ...restaurant.userIds, deactivatedOwner, otherOwner: otherRestaurant.userIds.owner };
});

async function callAsEveryUser(sendRequest: (userId: string) => Promise<Outcome>) {
  const entries = Object.entries(userIdsByCaller).map(async ([caller, userId]) => [
    caller,
    getOutcomeCode(await sendRequest(userId)),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

function getExpectedCodes(allowedRoles: Role[]) {
  return {
    ...Object.fromEntries(
      ROLES.map((role) => [role, allowedRoles.includes(role) ? ACCESS_GRANTED : "common.forbidden"]),
    ),
    deactivatedOwner: "common.noStaffAccess",
    otherOwner: "common.noStaffAccess",
  };
}

describe("commands", () => {
  test("all have expected roles", () => {
    expect(ALL_COMMANDS.map(({ type }) => type).sort()).toEqual(Object.keys(EXPECTED_COMMAND_ROLES).sort());
  });

  test.each(ALL_COMMANDS)("$type admits only its roles", async (command) => {
    const expectedCodes = getExpectedCodes(EXPECTED_COMMAND_ROLES[command.type] ?? []);
    // Money taken before a deactivation is still recorded, and held for a manager.
    if (command.type === "payments.takePayment") expectedCodes.deactivatedOwner = ACCESS_GRANTED;

    const codes = await callAsEveryUser((userId) =>
      executeDeviceCommand(restaurant.services, userId, restaurant.buildEnvelope(command, null)),
    );

    expect(codes).toEqual(expectedCodes);
  });
});

describe("procedures", () => {
  const procedureNames = PROCEDURE_HANDLERS.map(({ procedure }) => procedure.name).sort();
  const dispatchAs = (userId: string | undefined, name: string) =>
    dispatchProcedure(
      restaurant.services,
      { userId, ipAddress: createTestId() },
      { name, restaurantId: restaurant.id, input: null },
    );

  test("all have expected access", () => {
    expect(procedureNames).toEqual(Object.keys(EXPECTED_PROCEDURE_ACCESS).sort());
  });

  test.each(procedureNames)("%s admits only its callers", async (name) => {
    const access = EXPECTED_PROCEDURE_ACCESS[name] ?? [];
    const expectedCodes = Array.isArray(access)
      ? getExpectedCodes(access)
      : mapValues(userIdsByCaller, () => ACCESS_GRANTED);

    expect(await callAsEveryUser((userId) => dispatchAs(userId, name))).toEqual(expectedCodes);
    expect(getOutcomeCode(await dispatchAs(undefined, name))).toBe(
      access === "anyone" ? ACCESS_GRANTED : "common.signedOut",
    );
  });
});

describe("the callables", () => {
  const callWithoutToken = (functionName: string, data: unknown) =>
    fetch(`${functionsUrl}/${functionName}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ data }),
    });

  test("reject commands that name a user but have no token", async () => {
    const response = await callWithoutToken("executeCommands", {
      userId: restaurant.userIds.owner,
      commands: [],
    });

    expect(response.status).toBe(401);
  });

  test("reject commands that name another user than the token", async () => {
    const request = { userId: restaurant.userIds.owner, commands: [] };

    await expect(
      executeDeviceCommands(restaurant.services, restaurant.userIds.waiter, request),
    ).rejects.toMatchObject({ code: "unauthenticated" });
  });

  test("reject a staff procedure that has no token", async () => {
    const response = await callWithoutToken("callProcedure", {
      name: "restaurant.delete",
      restaurantId: restaurant.id,
      input: { confirmationName: "Demo Restaurant" },
    });

    expect(await response.json()).toMatchObject({ result: { rejection: { code: "common.signedOut" } } });
  });
});
