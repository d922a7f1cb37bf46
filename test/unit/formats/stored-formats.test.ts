import { readFileSync } from "node:fs";
import path from "node:path";
import { omit } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { accountSchema } from "@/core/auth/models/account.model";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { tabCollection } from "@/core/orders/models/tab.model";
import { ALL_COLLECTIONS } from "@/core/registry/registry";
import { MemoryRestaurant } from "../../support/memory-restaurant";
import { MemoryDevice } from "../sync/memory-device";
import documentsByCollection from "./firestore-v1.json";

const SCHEMAS = [...ALL_COLLECTIONS, { name: "accounts", schema: accountSchema }];

test.each(SCHEMAS)("a version 1 document of $name opens with every field", ({ name, schema }) => {
  const document = (documentsByCollection as Record<string, Record<string, unknown>>)[name]!;
  expect(schema.parse(document)).toMatchObject(omit(document, ["formatVersion", "revision"]));
});

describe("a version 1 device database", () => {
  let restaurant: MemoryRestaurant;
  let device: MemoryDevice;

  beforeEach(async () => {
    restaurant = new MemoryRestaurant();
    const sql = readFileSync(path.join(__dirname, "device-v1.sql"), "utf8");
    device = await MemoryDevice.restoreOfflineDevice(restaurant, "waiter", sql);
  });

  test("opens signed in, with its saved menu", () => {
    device.client.liveQueries.observeQuery(menuItemsQuery, () => undefined);
    expect(device.readQuery(menuItemsQuery).documents).toHaveLength(6);
  });

  test("sends its queued order and payment", async () => {
    device.setConnected(true);
    await device.waitForAnswers();
    expect(restaurant.getDocument(tabCollection, "tab")).toMatchObject({ state: "closed", paid: 21_000 });
  });
});
