import type { Diet } from "../../models/menu-item.model";
import { splitWords } from "./words";

const DIET_PATTERNS: [Diet, RegExp][] = [
  ["veg", /^(v|(pure)?veg(etarian|gie|an)?|jain|शाकाहारी|वेज)$/],
  ["nonVeg", /^(nv|nveg|nonveg(etarian)?|मांसाहारी|माँसाहारी|नॉनवेज)$/],
  ["egg", /^(e|(contains)?eggs?|eggetarian|अंडा|अण्डा|एग)$/],
];
const TRUE_PATTERN = /^(y|yes|t|true|1|on|available|active|enabled|instock|हाँ|हां|उपलब्ध|✓|✔)$/;
const FALSE_PATTERN =
  /^(n|no|f|false|0|off|86|(un|not)available|inactive|disabled|discontinued|soldout|outofstock|नहीं|खत्म|अनुपलब्ध)$/;

export function parseDiet(cell: string): Diet | null {
  const text = splitWords(cell).join("");
  return DIET_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Returns `null` for a cell that is neither a yes nor a no. */
export function parseBoolean(cell: string): boolean | null {
  const text = splitWords(cell).join("");
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : null;
}

export function parseVegFlag(cell: string): Diet | null {
  const isVeg = parseBoolean(cell);
  if (isVeg === null) return parseDiet(cell);
  return isVeg ? "veg" : "nonVeg";
}
