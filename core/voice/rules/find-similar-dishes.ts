import { GENERIC_NAME_ENDINGS, OPTIONAL_NAME_ENDINGS, OPTIONAL_QUALIFIERS } from "../lexicon/order-words";
import type { SpeakableDish } from "../models/spoken-order";
import { analyzeWord, VOWEL_EDIT_COST } from "./compare-words";
import type { NameIndex, WordMatch } from "./name-index";
import { getCoreWords } from "./name-variants";
import type { Token } from "./tokenize-transcript";

interface SimilarDish {
  dish: SpeakableDish;
  /** The words of the name that were spoken, at most one for each token. */
  matches: WordMatch[];
}

export const MAX_SIMILAR_DISHES = 5;
const MIN_EDITED_LENGTH = 5;

/** Returns the dishes whose names hold at least half of `tokens`, in any order. The closest is first. */
export function findSimilarDishes(index: NameIndex<SpeakableDish>, tokens: readonly Token[]): SimilarDish[] {
  const matchesByDish = new Map<SpeakableDish, WordMatch[]>();
  for (const token of tokens) {
    const matchedDishes = new Set<SpeakableDish>();
    for (const match of index
      .findSimilarWords(token.word)
      .sort((first, second) => first.cost - second.cost)) {
      index.entriesByWord.get(match.word)?.forEach((dish) => {
        const matches = matchesByDish.get(dish) ?? [];
        if (matchedDishes.has(dish) || matches.some(({ word }) => word === match.word)) return;
        matchedDishes.add(dish);
        matchesByDish.set(dish, [...matches, match]);
      });
    }
  }
  return Array.from(matchesByDish, ([dish, matches]) => ({ dish, matches }))
    .filter(({ matches }) => matches.length * 2 >= tokens.length)
    .sort(
      (first, second) =>
        second.matches.length - first.matches.length || first.dish.name.length - second.dish.name.length,
    )
    .slice(0, MAX_SIMILAR_DISHES);
}

function listUnspokenWords({ dish, matches }: SimilarDish): string[] {
  return getCoreWords(dish.name).filter((text) => !matches.some(({ word }) => word.text === text));
}

/** Whether the spoken words are a dish of their own, as "garlic bread" is beside Cheese Garlic Bread. */
function isDistinctDish(similarDish: SimilarDish): boolean {
  return (
    similarDish.matches.length > 1 &&
    similarDish.matches.every(({ word }) => word.foodEntries.length > 0) &&
    listUnspokenWords(similarDish)
      .filter((text) => !OPTIONAL_QUALIFIERS.has(text) && !OPTIONAL_NAME_ENDINGS.has(text))
      .some((text) => analyzeWord(text).foodEntries.length > 0)
  );
}

/** "chai" stands for Masala Chai and "margherita" for Margherita Pizza, but "chicken tikka" is not its Masala. */
function isAbbreviation(similarDish: SimilarDish): boolean {
  if (isDistinctDish(similarDish)) return false;
  const words = similarDish.matches.map(({ word }) => word);
  const lastWord = getCoreWords(similarDish.dish.name)
    .filter((text) => !OPTIONAL_NAME_ENDINGS.has(text))
    .at(-1);
  if (words.length === 1 && words.some(({ text }) => GENERIC_NAME_ENDINGS.has(text))) return false;
  return (
    words.some(({ text }) => text === lastWord) ||
    words.every(({ text, foodEntries }) => foodEntries.length === 0 && text.length >= MIN_EDITED_LENGTH)
  );
}

function isCloseMatch({ word, cost }: WordMatch): boolean {
  const isLong = word.readings.every(({ key }) => key.length >= MIN_EDITED_LENGTH);
  return isLong ? cost <= VOWEL_EDIT_COST : cost < VOWEL_EDIT_COST;
}

/** Returns the one dish that a reordered or shortened name of `tokenCount` words can mean, if there is one. */
export function findImpliedDish(
  similarDishes: readonly SimilarDish[],
  tokenCount: number,
): SpeakableDish | undefined {
  const candidates = similarDishes.filter(
    ({ matches }) => matches.length === tokenCount && matches.every(isCloseMatch),
  );
  const reordered = candidates.filter((candidate) => listUnspokenWords(candidate).length === 0);
  if (reordered.length === 1) return reordered[0]?.dish;
  return candidates.length === 1 ? candidates.find(isAbbreviation)?.dish : undefined;
}
