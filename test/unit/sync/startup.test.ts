import { beforeEach, expect, test } from "vitest";
import { categoriesQuery } from "@/core/menu/queries/menu.queries";
import { tablesQuery } from "@/core/tables/queries/table.queries";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { waitUntil } from "../../support/wait-until";
import { MemoryDevice } from "./memory-device";

let device: MemoryDevice;

beforeEach(async () => {
  device = await MemoryDevice.startDevice(new MemoryRestaurant(), "waiter");
  await waitUntil("the categories are saved", async () =>
    (await device.storage.listItems("SavedQuery", "")).some(({ key }) => key.endsWith("/categories")),
  );
});

test("a start opens the Floor's queries and not the menu's", async () => {
  device.backend.subscribedQueries.length = 0;
  await device.restartApp();
  expect(device.backend.subscribedQueries).toContain(tablesQuery);
  expect(device.backend.subscribedQueries).not.toContain(categoriesQuery);
});

test("a session query that is not open yet is read from storage", async () => {
  device.setConnected(false);
  await device.restartApp();
  expect(device.readQuery(categoriesQuery).status).toBe("ready");
});

test("with no saved session, a start waits for the signed-in user", async () => {
  await device.storage.deleteItems("AppState", "");
  await device.restartApp();
  expect(device.session.userId).toBe("waiter");
});
