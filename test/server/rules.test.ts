import { readFileSync } from "node:fs";
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { canReadCollection } from "@/core/common/collection";
import { ROLES } from "@/core/common/permissions";
import { ALL_COLLECTIONS } from "@/core/registry/registry";
import type { Staff } from "@/core/staff/models/staff.model";
import { EMULATOR_PROJECT_ID } from "@/dev/stack-address";
import { EXPECTED_READERS, SERVER_ONLY_TOP_LEVEL_COLLECTIONS } from "../support/expected-access";
import { createTestId } from "../support/sample-data";
import { getTestServices, testPorts } from "../support/test-stack";

type ClientFirestore = ReturnType<RulesTestContext["firestore"]>;

const NO_WRITERS = { create: [], update: [], delete: [] };
const NO_ACCESS = { get: [], list: [], ...NO_WRITERS };

const restaurantId = createTestId();
const restaurantPath = `restaurants/${restaurantId}`;
const adminFirestore = getTestServices().firestore;
const seededPaths: string[] = [];
const clientsByCaller = new Map<string, ClientFirestore>();
let environment: RulesTestEnvironment;

function getUserId(caller: string) {
  return `${caller}-${restaurantId}`;
}

async function seedDocument(path: string, data: object) {
  seededPaths.push(path);
  await adminFirestore.doc(path).set(data);
}

/** The caller's Staff record agrees with their token's `claims`, except for `staffOverrides`. */
async function addCaller(
  caller: string,
  claims: Pick<Staff, "restaurantId" | "role">,
  staffOverrides: Partial<Staff> = {},
) {
  const userId = getUserId(caller);
  await seedDocument(`restaurants/${claims.restaurantId}/staff/${userId}`, {
    ...claims,
    active: true,
    ...staffOverrides,
  });
  clientsByCaller.set(caller, environment.authenticatedContext(userId, claims).firestore());
}

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: {
      host: "127.0.0.1",
      port: testPorts.firestore,
      rules: readFileSync("firestore.rules", "utf8"),
    },
  });
  for (const role of ROLES) await addCaller(role, { restaurantId, role });
  await addCaller("deactivatedOwner", { restaurantId, role: "owner" }, { active: false });
  await addCaller("demotedOwner", { restaurantId, role: "owner" }, { role: "kitchen" });
  await addCaller("otherOwner", { restaurantId: createTestId(), role: "owner" });
  clientsByCaller.set("signedOut", environment.unauthenticatedContext().firestore());
});

afterAll(async () => {
  // The seeded documents are not valid models, and scheduled jobs query across restaurants.
  await Promise.all(seededPaths.map((path) => adminFirestore.doc(path).delete()));
  await environment.cleanup();
  setLogLevel("error");
});

async function listAllowedCallers(runOperation: (client: ClientFirestore) => Promise<unknown>) {
  const results = [...clientsByCaller].map(async ([caller, client]) => {
    try {
      await runOperation(client);
      return [caller];
    } catch (error) {
      expect(error).toMatchObject({ code: "permission-denied" });
      return [];
    }
  });
  return (await Promise.all(results)).flat();
}

/** Returns the callers that may perform each operation. `create` runs before the document exists. */
async function measureAccess(path: string, data: object = { registeredAt: 1 }) {
  const create = await listAllowedCallers((client) => client.doc(path).set(data));
  await seedDocument(path, data);
  return {
    create,
    get: await listAllowedCallers((client) => client.doc(path).get({ source: "server" })),
    list: await listAllowedCallers((client) => client.doc(path).parent.get({ source: "server" })),
    update: await listAllowedCallers((client) => client.doc(path).update({ registeredAt: 2 })),
    delete: await listAllowedCallers((client) => client.doc(path).delete()),
  };
}

test("every registered collection has expected readers", () => {
  const testedNames = ["restaurants", ...SERVER_ONLY_TOP_LEVEL_COLLECTIONS, ...Object.keys(EXPECTED_READERS)];

  expect(ALL_COLLECTIONS.map(({ name }) => name).filter((name) => !testedNames.includes(name))).toEqual([]);
});

test("the app listens to a collection with exactly the roles that the rules admit", () => {
  for (const collection of ALL_COLLECTIONS.filter(({ name }) => name !== "restaurants")) {
    const readers = ROLES.filter((role) => canReadCollection(role, collection));

    expect(readers, collection.name).toEqual(EXPECTED_READERS[collection.name] ?? []);
  }
});

test.each(Object.entries(EXPECTED_READERS))(
  "%s is read by %j and written by no client",
  async (name, readers) => {
    expect(await measureAccess(`${restaurantPath}/${name}/document`)).toEqual({
      get: readers,
      list: readers,
      ...NO_WRITERS,
    });
  },
);

test.each(SERVER_ONLY_TOP_LEVEL_COLLECTIONS)("%s is closed to every client", async (name) => {
  expect(await measureAccess(`${name}/${getUserId("owner")}`)).toEqual(NO_ACCESS);
});

test.each(["unlisted/document", "tabs/document/nested/document"])(
  "%s, which no rule names, is closed to every client",
  async (path) => {
    expect(await measureAccess(`${restaurantPath}/${path}`)).toEqual(NO_ACCESS);
  },
);

test("a restaurant is read by its staff, listed by nobody and written by no client", async () => {
  expect(await measureAccess(restaurantPath)).toEqual({ ...NO_ACCESS, get: ROLES });
});

test("an account is read by its user alone and written by no client", async () => {
  expect(await measureAccess(`accounts/${getUserId("waiter")}`)).toEqual({ ...NO_ACCESS, get: ["waiter"] });
});

test("nobody can write a role, not even on their own Staff record", async () => {
  const staffPath = `${restaurantPath}/staff/${getUserId("waiter")}`;

  expect(await listAllowedCallers((client) => client.doc(staffPath).update({ role: "owner" }))).toEqual([]);
});

test("nobody can query across restaurants", async () => {
  expect(
    await listAllowedCallers((client) => client.collectionGroup("staff").get({ source: "server" })),
  ).toEqual([]);
});

describe("a device registration", () => {
  function buildRegistration(caller: string) {
    const id = `${getUserId(caller)}_${createTestId()}`;
    const data = {
      id,
      userId: getUserId(caller),
      pushToken: "token",
      sound: "bell",
      registeredAt: 1,
      formatVersion: 1,
    };
    return { path: `${restaurantPath}/devices/${id}`, data };
  }

  test.each(ROLES)("of the %s is read and written by that person alone", async (role) => {
    const { path, data } = buildRegistration(role);

    expect(await measureAccess(path, data)).toEqual({
      get: [role],
      list: [],
      create: [role],
      update: [role],
      delete: [role],
    });
  });

  test.each(["deactivatedOwner", "otherOwner"])("of %s is closed to that person too", async (caller) => {
    const { path, data } = buildRegistration(caller);

    expect(await measureAccess(path, data)).toEqual(NO_ACCESS);
  });

  test.each([
    ["a colleague's user id", { userId: getUserId("captain") }],
    ["an id other than its path", { id: "other" }],
    ["an unknown field", { role: "owner" }],
    ["an oversize token", { pushToken: "x".repeat(4097) }],
    ["an oversize sound name", { sound: "x".repeat(41) }],
    ["a field of the wrong type", { registeredAt: "now" }],
  ])("with %s is denied", async (_fault, fields) => {
    const { path, data } = buildRegistration("waiter");

    expect(await listAllowedCallers((client) => client.doc(path).set({ ...data, ...fields }))).toEqual([]);
  });
});
