import { range } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";
import { evaluateQuery } from "@/core/common/query";
import { imageCollection, type ImageInput } from "@/core/images/models/image.model";
import { deletePromoCommand } from "@/core/offers/commands/delete-promo.command";
import { movePromoCommand } from "@/core/offers/commands/move-promo.command";
import { savePromoCommand } from "@/core/offers/commands/save-promo.command";
import { MAX_PROMOS, promoCollection } from "@/core/offers/models/promo.model";
import { promosQuery } from "@/core/offers/queries/offer.queries";
import { isPromoActive } from "@/core/offers/rules/promos";
import { MemoryRestaurant } from "../../support/memory-restaurant";

let restaurant: MemoryRestaurant;

beforeEach(() => {
  restaurant = new MemoryRestaurant();
});

function buildImage(id: string): ImageInput {
  return { id, contentType: "image/jpeg", base64: "AAAA" };
}

function savePromo(id: string, image = buildImage(`${id}-image`)) {
  restaurant.runCommand("manager", savePromoCommand, {
    id,
    title: id,
    image,
    from: "2027-01-10",
    to: "2027-01-12",
  });
}

function listPromoIds() {
  return evaluateQuery(promosQuery, restaurant.listDocuments(promoCollection)).map(({ id }) => id);
}

test.each([
  ["2027-01-09", false],
  ["2027-01-10", true],
  ["2027-01-12", true],
  ["2027-01-13", false],
])("on %s, a promo for 10 to 12 January is active: %s", (localDate, expected) => {
  savePromo("brunch");

  expect(isPromoActive(restaurant.getDocument(promoCollection, "brunch"), localDate)).toBe(expected);
});

test("an edited promo keeps its index", () => {
  for (const id of ["thali", "brunch"]) savePromo(id);

  savePromo("thali", "keep");

  expect(listPromoIds()).toEqual(["thali", "brunch"]);
});

test.each([
  ["c", 0, ["c", "a", "b"]],
  ["a", 1, ["b", "a", "c"]],
  ["a", 9, ["b", "c", "a"]],
])("moving promo %s to index %i gives %j", (id, toIndex, expectedIds) => {
  for (const promoId of ["a", "b", "c"]) savePromo(promoId);

  restaurant.runCommand("manager", movePromoCommand, { id, toIndex });

  expect(listPromoIds()).toEqual(expectedIds);
});

test("replacing a promo's image deletes the previous image", () => {
  savePromo("brunch");

  savePromo("brunch", buildImage("replacement"));

  expect(restaurant.listDocuments(imageCollection)).toMatchObject([{ id: "replacement" }]);
});

test("deleting a promo deletes its image", () => {
  savePromo("brunch");

  restaurant.runCommand("manager", deletePromoCommand, { id: "brunch" });

  expect(listPromoIds()).toEqual([]);
  expect(restaurant.listDocuments(imageCollection)).toEqual([]);
});

test("a promo without an image is rejected", () => {
  expect(() => savePromo("brunch", null)).toThrow("offers.imageRequired");
});

test("a promo past the limit is rejected", () => {
  for (const index of range(MAX_PROMOS)) savePromo(`promo-${index}`);

  expect(() => savePromo("brunch")).toThrow("offers.tooManyPromos");
});
