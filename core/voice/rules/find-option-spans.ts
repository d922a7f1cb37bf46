import type { SpeakableDish, SpeakableGroup } from "../models/spoken-order";
import { findNameSpans, type NameSpan, type TokenRange } from "./find-name-spans";
import { NameIndex } from "./name-index";
import { listNameVariants, type NameVariant } from "./name-variants";
import type { Token } from "./tokenize-transcript";

interface DishOption {
  group: SpeakableGroup;
  name: string;
}

/** Words that speakers leave out: "cheese" asks for Extra Cheese, and "half" for Half Plate. */
const OPTIONAL_WORDS = /^(?:add|with|extra(?! (?:spicy|hot|large)))\s+|\s+(?:plate|portion|size)$/gi;
const OMISSION_COST = 0.3;

const indexesByDish = new WeakMap<SpeakableDish, NameIndex<DishOption>>();

function listOptionVariants({ group, name }: DishOption): NameVariant[] {
  const otherNames = [name.replace(OPTIONAL_WORDS, ""), `${name} ${group.name}`, `${group.name} ${name}`];
  return [
    ...listNameVariants(name),
    ...otherNames.flatMap(listNameVariants).map(({ words, cost }) => ({ words, cost: cost + OMISSION_COST })),
  ];
}

function getOptionIndex(dish: SpeakableDish): NameIndex<DishOption> {
  const index =
    indexesByDish.get(dish) ??
    new NameIndex(
      (dish.modifierGroups ?? []).flatMap((group) => group.options.map(({ name }) => ({ group, name }))),
      listOptionVariants,
    );
  indexesByDish.set(dish, index);
  return index;
}

/** Finds the options of `dish` that the tokens in `range` name. */
export function findOptionSpans(
  dish: SpeakableDish,
  tokens: readonly Token[],
  range: TokenRange,
): NameSpan<DishOption>[] {
  if (!dish.modifierGroups?.length) return [];
  return findNameSpans(getOptionIndex(dish), tokens.slice(range.start, range.end)).map((span) => ({
    ...span,
    start: range.start + span.start,
    end: range.start + span.end,
  }));
}
