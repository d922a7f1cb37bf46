import Papa from "papaparse";
import type { Menu } from "@/core/menu/models/menu.model";

/** Lists the code that a platform should send as each dish's `externalCode`. */
export function writeDishCodesCsv({ categories, items }: Menu): string {
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const data = items.map(({ id, name, categoryId }) => [id, name, categoryNames.get(categoryId)]);
  const csv = Papa.unparse({ fields: ["Code", "Name", "Category"], data }, { escapeFormulae: true });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
