import { capitalize } from "es-toolkit";
import { splitList, splitWords } from "./words";

/** The header labels of each field, most specific first. Case, word order and plurals are ignored. */
const LABELS_BY_FIELD = {
  name: `item name, dish name, product name, menu item name, food item name, food name, menu item, food item,
    dish, name, item, product, particulars, item details, item title, title, food, drink, beverage, menu name, menu,
    व्यंजन नाम, आइटम नाम, डिश नाम, नाम, व्यंजन, आइटम, डिश, पकवान, वस्तु, पदार्थ`,
  price: `new price, new rate, revised price, revised rate, dine in price, dine in rate, selling price, menu price,
    item price, dish price, price, rate, item rate, base price, unit price, sales price, dine in, mrp,
    कीमत, मूल्य, दाम, रेट, दर, भाव, प्राइस, किंमत`,
  category: `category, category name, item category, menu category, dish category, food category, product category,
    main category, section, section name, menu section, group, group name, item group, menu group, cat, heading,
    sub category, subcategory, course, department, cuisine, श्रेणी, कैटेगरी, केटेगरी, वर्ग, विभाग, सेक्शन`,
  /** A category or a diet, depending on the column's cells. */
  type: "type, item type, dish type, food type, प्रकार",
  description:
    "description, item description, dish description, product description, short description, discription, desc, details, विवरण",
  station: "station, kitchen station, prep station, kot station, kitchen, स्टेशन",
  diet: "diet, diet type, dietary, veg non veg, veg nonveg, veg nv, v nv, veg non veg egg, attributes, आहार, वेज नॉन वेज",
  isVeg: "veg, vegetarian, वेज, शाकाहारी",
  available: "available, availability, active, enabled, status, उपलब्ध",
  portion: "portion, portion size, size, variation name, variation, variant name, variant, पोर्शन, साइज",
  portionPrice: "variation price, variant price, portion price",
  modifiers: "modifiers, modifier groups",
};
export type Field = keyof typeof LABELS_BY_FIELD;

export interface HeaderMatch {
  field: Field;
  /** Among the columns that match one field, the lowest rank is used. */
  rank: number;
}

const QUALIFIED_LABEL_RANK = 100;
/** From this rank on, a label only hints at its field. */
export const WEAK_RANK = 200;

const FILLER_WORDS = new Set(
  splitList("of, the, in, is, or, per, plate, rs, inr, rupees, का, की, में, रु, रुपये, प्लेट"),
);
const PRICE_WORD = /^(prices?|rates?|कीमत|मूल्य|दाम|रेट)$/;
const AMOUNT_WORD = /^(amount|amt|cost|charges?|राशि)$/;
const CURRENCY_LABEL = /^\(?(₹|\$|€|£|rs\.?|inr|rupees|रु\.?|रुपये)\)?$/i;
/** With one of these words, a price is not the menu price in major units. */
const OTHER_PRICE_WORD =
  /^(cost|purchase|buying|tax|[csi]?gst|vat|discount|old|previous|list|type|id|paise|paisa|cents|minor)$/;
const TAX_QUALIFIER_WORD = /^(incl?|including|inclusive|excl?|excluding|with|without|before|after)$/;
const CATEGORY_WORD = /^cat[ae]gor(y|ies)$/;
const OTHER_CATEGORY_WORD = /^(id|code|no|number|order|index|image|icon|description|tax|gst|vat)$/;
const NAME_QUALIFIER_WORD = /^(item|dish|display|english|en)$/;
const SIZE_WORDS = new Set(
  splitList(`quarter, qtr, half, full, mini, small, medium, med, regular, reg, large, big, jumbo, single, double,
    family, personal, glass, bottle, pint, pitcher, peg, cup, bowl, pot, slice,
    क्वार्टर, हाफ, फुल, आधा, आधी, पूरा, पूरी, छोटा, बडा`),
);
const UNIT_WORD = /^(ml|l|ltr|litres?|g|gms?|grams?|kg|pcs?|pieces?|inch(es)?|oz|pack|size|portion|extra)$/;

function getLabelKey(label: string): string {
  return splitWords(label)
    .filter((word) => !FILLER_WORDS.has(word))
    .map((word) => word.replace(/ies$/, "y").replace(/shes$/, "sh").replace(/s$/, ""))
    .sort()
    .join(" ");
}

/** Each label is also listed without its spaces, for headers such as `ITEMNAME`. */
const MATCHES_BY_LABEL_KEY = new Map(
  Object.entries(LABELS_BY_FIELD).flatMap(([field, labels]) =>
    splitList(labels).flatMap((label, rank) =>
      [label, label.replace(/ /g, "")].map((spelling): [string, HeaderMatch] => [
        getLabelKey(spelling),
        { field: field as Field, rank },
      ]),
    ),
  ),
);

function namesOtherPrice(words: string[]): boolean {
  const hasWord = (pattern: RegExp): boolean => words.some((word) => pattern.test(word));
  return hasWord(OTHER_PRICE_WORD) && !hasWord(TAX_QUALIFIER_WORD);
}

function matchWeakLabel(label: string, words: string[]): HeaderMatch | null {
  if (words.some((word) => PRICE_WORD.test(word))) {
    return namesOtherPrice(words) ? null : { field: "price", rank: WEAK_RANK };
  }
  if (CURRENCY_LABEL.test(label)) return { field: "price", rank: WEAK_RANK };
  const [firstWord = "", ...otherWords] = words;
  if (AMOUNT_WORD.test(firstWord) && !namesOtherPrice(otherWords))
    return { field: "price", rank: WEAK_RANK + 1 };
  if (words.some((word) => CATEGORY_WORD.test(word))) {
    return words.some((word) => OTHER_CATEGORY_WORD.test(word))
      ? null
      : { field: "category", rank: WEAK_RANK };
  }
  const isName = words.includes("name") && words.some((word) => NAME_QUALIFIER_WORD.test(word));
  return isName ? { field: "name", rank: WEAK_RANK } : null;
}

export function matchHeaderLabel(label: string): HeaderMatch | null {
  const exactMatch = MATCHES_BY_LABEL_KEY.get(getLabelKey(label));
  if (exactMatch) return exactMatch;
  const words = splitWords(label);
  // A qualifier or a translation may follow the label: `Name (English)`, `Price / दाम`.
  const leadingMatch = MATCHES_BY_LABEL_KEY.get(getLabelKey(label.split(/[([/\n]/, 1).join("")));
  if (!leadingMatch) return matchWeakLabel(label, words);
  if (leadingMatch.field === "price" && namesOtherPrice(words)) return null;
  return { ...leadingMatch, rank: leadingMatch.rank + QUALIFIED_LABEL_RANK };
}

function parsePortionName(label: string): string | null {
  const words = splitWords(label).filter((word) => !FILLER_WORDS.has(word) && !PRICE_WORD.test(word));
  const isNumber = (word: string): boolean => /^\d/.test(word);
  const hasMeasure = words.some(isNumber) && words.some((word) => UNIT_WORD.test(word));
  const hasOnlyPortionWords = words.every(
    (word) => SIZE_WORDS.has(word) || UNIT_WORD.test(word) || isNumber(word),
  );
  if (!hasOnlyPortionWords || !(hasMeasure || words.some((word) => SIZE_WORDS.has(word)))) return null;
  return capitalize(words.join(" "));
}

/** Returns the portions that a header prices: one for `Half plate (₹)`, two for `Half/Full`, otherwise none. */
export function parsePortionNames(label: string): string[] {
  const names = label
    .replace(/\b1\/2\b|½/, " half ")
    .replace(/\b1\/4\b|¼/, " quarter ")
    .replace(/(\d)["”]/, "$1 inch")
    .split("/")
    .filter((part) => !/^(price|rate)?$/.test(getLabelKey(part)))
    .map(parsePortionName);
  return names.every((name) => name !== null) ? names : [];
}
