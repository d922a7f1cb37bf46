import { z } from "zod";
import { formatDecimalAmount } from "@/core/common/money";
import { parseScaledDecimal } from "@/core/common/parse-number";
import type { Category } from "@/core/menu/models/category.model";
import {
  dishDetailsSchema,
  type CategoryInput,
  type DishDetails,
} from "@/core/menu/models/dish-details.model";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { Menu } from "@/core/menu/models/menu.model";
import { MAX_STOCK_MILLI, STOCK_DECIMALS } from "@/core/menu/models/stock-item.model";
import { getDefaultStation } from "@/core/menu/rules/stations";
import { createId } from "@/helpers/adapters/create-id";
import type { ResizeOptions } from "@/helpers/adapters/images";
import { i18n } from "@/helpers/i18n";
import { createMoneyTextSchema } from "@/presentation/shared/forms/text-schemas";
import type { ZodForm } from "@/presentation/shared/forms/use-zod-form";
import { formatStockNumber } from "@/presentation/stock/lib/stock-quantity";

export const DISH_PHOTO_OPTIONS: ResizeOptions = { maxSize: 800, contentType: "image/jpeg" };
const NO_STOCK_LINK = { stockItemId: null, quantity: "1" };

export interface DishFormValues extends Omit<DishDetails, "basePrice" | "stockLink"> {
  basePrice: string;
  stockLink: { stockItemId: string | null; quantity: string };
}
export type DishForm = ZodForm<DishFormValues, DishDetails>;

const stockLinkFieldsSchema = z
  .object({ stockItemId: z.string().nullable(), quantity: z.string() })
  .transform(({ stockItemId, quantity }, context) => {
    if (stockItemId === null) return null;
    const stockMilliPerUnit = parseScaledDecimal(quantity, STOCK_DECIMALS);
    const stockLink = dishDetailsSchema.shape.stockLink.safeParse({ stockItemId, stockMilliPerUnit });
    if (stockLink.success) return stockLink.data;
    const message = i18n.t("menu:stock.perPortionRange", { limit: formatStockNumber(MAX_STOCK_MILLI) });
    context.addIssue({ code: "custom", path: ["quantity"], message });
    return z.NEVER;
  });

export function createDishFormSchema(currency: string): z.ZodType<DishDetails, DishFormValues> {
  return dishDetailsSchema.extend({
    basePrice: createMoneyTextSchema(currency),
    stockLink: stockLinkFieldsSchema,
  });
}

/** Refers to `category`, or to a new category called `newName` if it is undefined. */
export function getCategoryInput(category: Category | undefined, newName = ""): CategoryInput {
  return category ? { id: category.id, name: category.name } : { id: createId(), name: newName };
}

/** The category defaults to the first one, and the station to that of another dish in the category. */
export function getBlankDishValues(
  { categories, items, stations }: Menu,
  categoryId?: string,
): DishFormValues {
  const category = getCategoryInput(categories.find(({ id }) => id === categoryId) ?? categories[0]);
  const station =
    items.find((item) => item.categoryId === category.id)?.station ?? getDefaultStation(stations);
  return {
    id: createId(),
    name: "",
    description: "",
    basePrice: "",
    category,
    station,
    diet: null,
    image: null,
    modifierGroups: [],
    stockLink: NO_STOCK_LINK,
  };
}

export function getDishValues(
  item: MenuItem,
  categories: readonly Category[],
  currency: string,
): DishFormValues {
  const { id, name, description, station, diet, modifierGroups, stockItemId } = item;
  return {
    id,
    name,
    description,
    basePrice: formatDecimalAmount(item.basePrice, currency),
    category: getCategoryInput(categories.find((category) => category.id === item.categoryId)),
    station,
    diet,
    image: "keep",
    modifierGroups,
    stockLink: stockItemId
      ? { stockItemId, quantity: formatStockNumber(item.stockMilliPerUnit) }
      : NO_STOCK_LINK,
  };
}
