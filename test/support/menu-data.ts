import { range } from "es-toolkit";
import { PNG } from "pngjs";
import type { DishDetails } from "@/core/menu/models/dish-details.model";
import type { ModifierGroup } from "@/core/menu/models/modifier.model";
import { createTestId } from "./sample-data";

/** The payload of `addDishCommand` or `updateDishCommand`. */
export function buildDishDetails(fields: Partial<DishDetails> = {}): DishDetails {
  return {
    id: createTestId(),
    name: "Samosa",
    description: "",
    basePrice: 4000,
    category: { id: "mains", name: "Mains" },
    station: "Kitchen",
    diet: null,
    image: "keep",
    modifierGroups: [],
    stockLink: null,
    ...fields,
  };
}

export function buildPortionGroup(priceDeltasByName: Record<string, number>): ModifierGroup {
  const options = Object.entries(priceDeltasByName).map(([name, priceDelta]) => ({ name, priceDelta }));
  return { id: "portion", name: "Portion", required: true, min: 1, max: 1, options };
}

export function buildMenuCsv(rowCount: number, categoryCount = 10) {
  const rows = range(rowCount).map(
    (index) => `Section ${index % categoryCount},Dish ${index},${100 + index}`,
  );
  return ["Category,Item,Price", ...rows].join("\n");
}

export function createPngBytes() {
  const image = new PNG({ width: 32, height: 32 });
  image.data.fill(200);
  return PNG.sync.write(image);
}

export function buildImage() {
  return {
    id: createTestId(),
    contentType: "image/png" as const,
    base64: createPngBytes().toString("base64"),
  };
}
