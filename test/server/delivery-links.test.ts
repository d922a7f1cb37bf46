import { deleteApp } from "firebase/app";
import { signInWithCustomToken } from "firebase/auth";
import { doc, getDoc, setDoc } from "firebase/firestore";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";
import { deliveryLinkCollection, deliverySecretCollection } from "@/core/delivery/models/delivery-link.model";
import {
  connectStoreProcedure,
  disconnectStoreProcedure,
  type StoreDetails,
} from "@/core/delivery/procedures/delivery.procedures";
import { buildStoreDetails } from "@/dev/demo/seed-delivery";
import { connectStore } from "@/functions/delivery/connect-store";
import { createEmulatorClients } from "../support/emulator-device";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { TestStore } from "../support/fake-delivery";

let first: EmulatorRestaurant;
let second: EmulatorRestaurant;
let store: TestStore;

function connectAsOwner(restaurant: EmulatorRestaurant, fields: Partial<StoreDetails> = {}) {
  return restaurant.runProcedure("owner", connectStoreProcedure, {
    ...buildStoreDetails("A", store.id),
    ...fields,
    platform: "A",
  });
}

function disconnectAsOwner(restaurant: EmulatorRestaurant) {
  return restaurant.runProcedure("owner", disconnectStoreProcedure, { platform: "A" });
}

/** A reference that goes through the security rules as the owner of `first`. */
async function getOwnerReference(path: string) {
  const { auth, firestore } = createEmulatorClients();
  onTestFinished(() => deleteApp(auth.app));
  await signInWithCustomToken(auth, await first.services.auth.createCustomToken(first.userIds.owner));
  return doc(firestore, `restaurants/${first.id}/${path}`);
}

beforeEach(async () => {
  [first, second] = await Promise.all([EmulatorRestaurant.createEmpty(), EmulatorRestaurant.createEmpty()]);
  store = new TestStore(first);
});
afterEach(() => Promise.all([first, second].map(disconnectAsOwner)));

test.each([
  [{ clientSecret: "wrong" }, "delivery.invalidCredentials"],
  [{ clientSecret: "" }, "delivery.invalidCredentials"],
  [{ clientId: "another-store" }, "delivery.unknownStore"],
])("connecting with %o is rejected and claims nothing", async (fields, code) => {
  await expect(connectAsOwner(first, fields)).rejects.toThrow(code);
  expect(await first.listDocuments(deliveryLinkCollection)).toEqual([]);
  await expect(connectAsOwner(second)).resolves.toBeNull();
});

test("a platform with no address cannot be connected", async () => {
  const services = { ...first.services, deliveryPlatforms: {} };
  await expect(connectStore(services, first.id, "A", buildStoreDetails("A", store.id))).rejects.toThrow(
    "delivery.notConfigured",
  );
});

test("of two restaurants that connect one store at once, one is rejected", async () => {
  const results = await Promise.allSettled([connectAsOwner(first), connectAsOwner(second)]);
  expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { rejection: { code: "delivery.storeTaken" } } },
  ]);
});

test("disconnecting deletes the secret and frees the store", async () => {
  await connectAsOwner(first);
  await disconnectAsOwner(first);
  expect(await first.listDocuments(deliverySecretCollection)).toEqual([]);
  await expect(connectAsOwner(second)).resolves.toBeNull();
});

test("changing the store frees the previous one", async () => {
  await connectAsOwner(first);
  await connectAsOwner(first, buildStoreDetails("A", new TestStore(first).id));
  await expect(connectAsOwner(second)).resolves.toBeNull();
});

test("an edit with an empty secret keeps the stored one", async () => {
  await connectAsOwner(first);
  await connectAsOwner(first, { name: "Dabba", clientSecret: "" });
  await store.expireTokens();
  await store.runPoll();
  expect(await store.getLink()).toMatchObject({ name: "Dabba", lastError: null });
});

test("the owner can read the link, which holds no secret", async () => {
  await connectAsOwner(first);
  const link = (await getDoc(await getOwnerReference("deliveryLinks/A"))).data();
  expect(link).toMatchObject({ storeId: store.id });
  expect(JSON.stringify(link)).not.toMatch(/secret/i);
});

test("the owner cannot read the secret", async () => {
  await connectAsOwner(first);
  await expect(getDoc(await getOwnerReference("deliverySecrets/A"))).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test.each(["deliveryLinks/A", "deliverySecrets/A", "deliveryOrders/order"])(
  "the owner cannot write %s",
  async (path) => {
    await expect(setDoc(await getOwnerReference(path), { id: "A" })).rejects.toMatchObject({
      code: "permission-denied",
    });
  },
);
