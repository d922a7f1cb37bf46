import { groupBy } from "es-toolkit";
import Papa from "papaparse";
import { formatDecimalAmount } from "@/core/common/money";
import type { Diet, MenuItem } from "../models/menu-item.model";
import type { Menu } from "../models/menu.model";
import { formatModifierText } from "./csv/modifier-text";
import { NON_TEXT_PATTERN } from "./csv/sheet";
import { isManuallyEnabled } from "./stock";

const HEADER = ["Category", "Name", "Price", "Available", "Diet", "Station", "Description", "Modifiers"];
const DIET_LABELS: Record<Diet, string> = { veg: "Veg", nonVeg: "Non-veg", egg: "Egg" };

function createRow(item: MenuItem, categoryName: string, currency: string): (string | number)[] {
  return [
    categoryName,
    item.name,
    // A number is exempt from the apostrophe prefix.
    Number(formatDecimalAmount(item.basePrice, currency)),
    isManuallyEnabled(item) ? "Yes" : "No",
    item.diet ? DIET_LABELS[item.diet] : "",
    item.station,
    item.description,
    formatModifierText(item.modifierGroups, currency),
  ];
}

/** Writes text that `readMenuCsv` reads back unchanged. The byte order mark makes Excel decode it as UTF-8. */
export function writeMenuCsv({ categories, items }: Menu, currency: string): string {
  const itemsByCategoryId = groupBy(items, ({ categoryId }) => categoryId);
  const rows = categories.flatMap(({ id, name }) =>
    (itemsByCategoryId[id] ?? []).map((item) => createRow(item, name, currency)),
  );
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([HEADER, ...rows], { escapeFormulae: NON_TEXT_PATTERN })}\r\n`;
}
