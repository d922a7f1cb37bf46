import { SIZES } from "../lexicon/order-words";
import type { SpeakableDish, SpokenOrder } from "../models/spoken-order";
import { analyzeWord, compareWords } from "./compare-words";
import { findMentions, maskOptionCounts } from "./find-mentions";
import { findImpliedDish, findSimilarDishes, MAX_SIMILAR_DISHES } from "./find-similar-dishes";
import { NameIndex } from "./name-index";
import { listNameVariants } from "./name-variants";
import { readLine } from "./read-line";
import { splitClauses, type Clause } from "./split-clauses";
import { splitWords } from "./split-words";
import { tokenizeTranscript, type Token } from "./tokenize-transcript";

interface Identification {
  dish: SpeakableDish | undefined;
  isLowConfidence: boolean;
  otherDishes: SpeakableDish[];
}

const MIN_LOW_CONFIDENCE_COST = 0.8;

const indexesByMenu = new WeakMap<readonly SpeakableDish[], NameIndex<SpeakableDish>>();

function getMenuIndex(dishes: readonly SpeakableDish[]): NameIndex<SpeakableDish> {
  const index = indexesByMenu.get(dishes) ?? new NameIndex(dishes, ({ name }) => listNameVariants(name));
  indexesByMenu.set(dishes, index);
  return index;
}

/** Whether `clauseTokens` ask for a size other than the one in the name, as "half" does for Chicken (Full). */
function asksForOtherSize(dish: SpeakableDish, clauseTokens: readonly Token[]): boolean {
  const spokenSizes = clauseTokens.filter(({ text }) => SIZES.has(text));
  const dishSize = splitWords(dish.name).find((text) => SIZES.has(text));
  if (dishSize === undefined || spokenSizes.length === 0) return false;
  return spokenSizes.every(({ word }) => compareWords(word, analyzeWord(dishSize)) === Infinity);
}

function identifyDish(
  index: NameIndex<SpeakableDish>,
  tokens: readonly Token[],
  clause: Clause,
): Identification {
  const { span, start, end } = clause.mention;
  const clauseTokens = tokens.slice(clause.start, clause.end);
  if (
    span &&
    (span.entries.length > 1 || span.entries.some((dish) => asksForOtherSize(dish, clauseTokens)))
  ) {
    return { dish: undefined, isLowConfidence: true, otherDishes: span.entries.slice(0, MAX_SIMILAR_DISHES) };
  }
  if (span && span.cost < MIN_LOW_CONFIDENCE_COST) {
    return { dish: span.entries[0], isLowConfidence: false, otherDishes: [] };
  }
  const similarDishes = findSimilarDishes(index, tokens.slice(start, end));
  const dish = span?.entries[0] ?? findImpliedDish(similarDishes, end - start);
  const otherDishes = similarDishes.map((similar) => similar.dish).filter((other) => other !== dish);
  return { dish, isLowConfidence: true, otherDishes };
}

/**
 * Reads a spoken order. A phrase that names no single dish yields no line.
 * The index of `dishes` is cached by the array's identity, so the array must not be mutated.
 */
export function matchSpeech(transcript: string, dishes: readonly SpeakableDish[]): SpokenOrder {
  const index = getMenuIndex(dishes);
  const tokens = tokenizeTranscript(transcript);
  const mentions = findMentions(index, tokens);
  const order: SpokenOrder = { lines: [], unmatched: [], suggestions: [] };
  for (const clause of splitClauses(maskOptionCounts(tokens, mentions), mentions)) {
    const phrase = tokens
      .slice(clause.mention.start, clause.mention.end)
      .map(({ text }) => text)
      .join(" ");
    const { dish, isLowConfidence, otherDishes } = identifyDish(index, tokens, clause);
    const alternatives = otherDishes.map((other) => readLine(tokens, clause, other));
    if (dish) {
      order.lines.push({ ...readLine(tokens, clause, dish), phrase, isLowConfidence, alternatives });
    } else {
      order.unmatched.push(phrase);
      if (alternatives.length > 0) order.suggestions.push({ phrase, alternatives });
    }
  }
  return order;
}
