import { afterEach, beforeAll, expect, test } from "vitest";
import { MAX_IMAGE_BASE64_LENGTH } from "@/core/images/models/image.model";
import { suggestDishProcedure } from "@/core/menu/procedures/photo.procedures";
import { SUGGESTION_RATE_LIMIT } from "@/functions/photo/photo.handlers";
import { createVisionDishSuggester } from "@/functions/photo/vision-dish-suggester";
import { dispatchProcedure } from "@/functions/procedures/dispatch-procedure";
import { consumeRateLimit } from "@/functions/security/rate-limit";
import { EmulatorRestaurant } from "../support/emulator-restaurant";
import { setVisionMode } from "../support/fake-vision";
import { buildImage } from "../support/menu-data";
import { devServerUrl } from "../support/test-stack";

const image = buildImage();
let restaurant: EmulatorRestaurant;

beforeAll(async () => {
  restaurant = await EmulatorRestaurant.createWithSampleData();
});

afterEach(() => setVisionMode("dish"));

function suggestDish() {
  return restaurant.runProcedure("manager", suggestDishProcedure, { image });
}

test("the suggestion uses an existing category", async () => {
  expect(await suggestDish()).toMatchObject({ name: "Stand-in Thali", category: "Mains" });
});

test("an answer in a code fence is read", async () => {
  await setVisionMode("fencedDish");
  expect(await suggestDish()).toMatchObject({ name: "Stand-in Thali" });
});

test.each([
  ["notFood", "photo.notFood"],
  ["malformed", "photo.malformedAnswer"],
  ["serverError", "photo.serverFailed"],
] as const)("the answer %s is rejected with %s", async (mode, code) => {
  await setVisionMode(mode);
  await expect(suggestDish()).rejects.toThrow(code);
});

test("a server that does not answer times out", async () => {
  await setVisionMode("noAnswer");
  const suggester = createVisionDishSuggester({ baseUrl: `${devServerUrl}/vision`, timeoutMs: 50 });
  await expect(suggester.suggestDish(image, [])).rejects.toThrow("photo.timedOut");
});

test("a deployment with no vision server says so", async () => {
  const outcome = await dispatchProcedure(
    { ...restaurant.services, dishSuggester: undefined },
    { userId: restaurant.userIds.owner, ipAddress: "test" },
    { name: suggestDishProcedure.name, restaurantId: restaurant.id, input: { image } },
  );
  expect(outcome).toMatchObject({ rejection: { code: "photo.notConfigured" } });
});

test("a captain cannot ask for a suggestion", async () => {
  await expect(restaurant.runProcedure("captain", suggestDishProcedure, { image })).rejects.toThrow(
    "common.forbidden",
  );
});

test("an oversized image is rejected", async () => {
  const largeImage = { ...image, base64: "A".repeat(MAX_IMAGE_BASE64_LENGTH + 4) };
  await expect(restaurant.runProcedure("owner", suggestDishProcedure, { image: largeImage })).rejects.toThrow(
    "common.invalidInput",
  );
});

test("a restaurant past its rate limit is rejected", async () => {
  const limitedRestaurant = await EmulatorRestaurant.createEmpty();
  const { services, id } = limitedRestaurant;
  for (let count = 0; count < SUGGESTION_RATE_LIMIT.maxCount; count += 1) {
    await consumeRateLimit(services, SUGGESTION_RATE_LIMIT, id);
  }
  await expect(limitedRestaurant.runProcedure("owner", suggestDishProcedure, { image })).rejects.toThrow(
    "common.rateLimited",
  );
});
