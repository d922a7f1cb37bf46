import { beforeEach, expect, test } from "vitest";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import { deactivateStaffCommand } from "@/core/staff/commands/deactivate-staff.command";
import { deleteSavedDrafts, getDraftsStorageKey } from "@/core/sync/saved-drafts";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { buildLine, buildTableOrder } from "../../support/sample-data";
import { waitUntil } from "../../support/wait-until";
import { MemoryDevice } from "./memory-device";

const DRAFTS = JSON.stringify({ state: { customer: { customerName: "Asha", phone: "9876543210" } } });

let restaurant: MemoryRestaurant;
let device: MemoryDevice;

beforeEach(async () => {
  restaurant = new MemoryRestaurant();
  device = await MemoryDevice.startDevice(restaurant, "waiter");
  await saveDrafts("waiter");
});

function saveDrafts(userId: string) {
  return device.storage.setItem("AppState", getDraftsStorageKey(userId, restaurant.id), DRAFTS);
}

function readDrafts(userId = "waiter") {
  return device.storage.getItem("AppState", getDraftsStorageKey(userId, restaurant.id));
}

function deactivateWaiter() {
  restaurant.runCommand("manager", deactivateStaffCommand, { staffId: "waiter" });
  device.backend.emitSnapshots();
}

async function signOut() {
  await device.backend.signOut();
  await waitUntil(
    "the saved account is deleted",
    async () => !(await device.storage.getItem("AppState", "waiter/account")),
  );
}

test("a deactivation deletes the user's drafts", async () => {
  deactivateWaiter();

  await expect.poll(readDrafts).toBeNull();
});

test("a deactivation keeps the user's queued commands", async () => {
  device.backend.dropsReplies = true;
  await device.client.enqueueCommand(sendOrderCommand, buildTableOrder("tab", [buildLine("naan")]));

  deactivateWaiter();

  await waitUntil("the drafts are deleted", async () => !(await readDrafts()));
  expect(await device.storage.listOutboxRecords("waiter")).toHaveLength(1);
});

test("a deactivation while signed out deletes the drafts at the next sign-in", async () => {
  await signOut();
  deactivateWaiter();

  await device.backend.signIn("waiter");

  await expect.poll(readDrafts).toBeNull();
});

test("an active user's drafts survive a sign-out and a sign-in", async () => {
  await signOut();

  await device.backend.signIn("waiter");

  await waitUntil("the account is saved", () => device.storage.getItem("AppState", "waiter/account"));
  expect(await readDrafts()).toBe(DRAFTS);
});

test("deleting the account deletes its drafts", async () => {
  await device.session.signOutDeletedAccount();

  expect(await readDrafts()).toBeNull();
});

test("deleting one user's drafts keeps another user's", async () => {
  await saveDrafts("captain");

  await deleteSavedDrafts(device.storage, "waiter");

  expect(await readDrafts("captain")).toBe(DRAFTS);
});
