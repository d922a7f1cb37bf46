import { once } from "es-toolkit";
import { analyzeWord, compareWords, type Word } from "./compare-words";
import { splitWords } from "./split-words";

/** Lower ranks are listed first. */
const RANKS = { prefix: 0, laterWord: 1, initials: 2, phoneticPrefix: 4, substring: 6, misspelling: 8 };
const MIN_TOLERANT_LENGTH = 3;

interface IndexedWord {
  text: string;
  getAnalysis: () => Word;
  dishIndexes: number[];
}

interface SearchIndex {
  words: IndexedWord[];
  names: { firstWord: string | undefined; initials: string; joinedWords: string }[];
}

/** Ranks by dish index. */
type DishRanks = Map<number, number>;

function buildIndex(dishes: readonly { name: string }[]): SearchIndex {
  const wordsByText = new Map<string, IndexedWord>();
  const names = dishes.map(({ name }, dishIndex) => {
    const texts = splitWords(name);
    for (const text of texts) {
      const word = wordsByText.get(text) ?? {
        text,
        getAnalysis: once(() => analyzeWord(text)),
        dishIndexes: [] as number[],
      };
      word.dishIndexes.push(dishIndex);
      wordsByText.set(text, word);
    }
    return {
      firstWord: texts[0],
      initials: texts.map((text) => text[0]).join(""),
      joinedWords: texts.join(""),
    };
  });
  return { words: [...wordsByText.values()], names };
}

function rankTolerantly(term: Word, word: IndexedWord): number {
  const analysis = word.getAnalysis();
  const isPhoneticPrefix = term.readings.some(
    ({ key }) =>
      key.length >= MIN_TOLERANT_LENGTH && analysis.readings.some((reading) => reading.key.startsWith(key)),
  );
  if (isPhoneticPrefix) return RANKS.phoneticPrefix;
  if (word.text.includes(term.text)) return RANKS.substring;
  return compareWords(term, analysis) < Infinity ? RANKS.misspelling : Infinity;
}

function rankByTerm({ words, names }: SearchIndex, text: string): DishRanks {
  const term = text.length >= MIN_TOLERANT_LENGTH ? analyzeWord(text) : null;
  const ranks: DishRanks = new Map();
  for (const word of words) {
    const wordRank = word.text.startsWith(text) ? RANKS.prefix : term && rankTolerantly(term, word);
    if (wordRank === null || wordRank === Infinity) continue;
    for (const dishIndex of word.dishIndexes) {
      const rank = wordRank + (names[dishIndex]?.firstWord === word.text ? 0 : RANKS.laterWord);
      ranks.set(dishIndex, Math.min(rank, ranks.get(dishIndex) ?? Infinity));
    }
  }
  return ranks;
}

function intersectRanks(first: DishRanks, second: DishRanks): DishRanks {
  const ranks: DishRanks = new Map();
  first.forEach((firstRank, dishIndex) => {
    const secondRank = second.get(dishIndex);
    if (secondRank !== undefined) ranks.set(dishIndex, firstRank + secondRank);
  });
  return ranks;
}

function rankDishes(index: SearchIndex, terms: string[]): DishRanks {
  const ranks = terms.map((term) => rankByTerm(index, term)).reduce(intersectRanks);
  const joinedTerms = terms.join("");
  if (joinedTerms.length < MIN_TOLERANT_LENGTH && ranks.size > 0) return ranks;
  index.names.forEach(({ initials, joinedWords }, dishIndex) => {
    if (initials.startsWith(joinedTerms) || joinedWords.startsWith(joinedTerms)) {
      ranks.set(dishIndex, Math.min(RANKS.initials, ranks.get(dishIndex) ?? Infinity));
    }
  });
  return ranks;
}

/**
 * Returns a function that finds dishes by word starts, initials or sound, best match first.
 * Blank text returns `dishes` itself. The index is built by the first search that needs it.
 */
export function createDishSearch<Dish extends { name: string }>(
  dishes: readonly Dish[],
): (text: string) => readonly Dish[] {
  const getIndex = once(() => buildIndex(dishes));
  return (text) => {
    if (text.trim() === "") return dishes;
    const terms = splitWords(text);
    if (terms.length === 0) return dishes.filter(({ name }) => name.includes(text.trim()));
    const ranks = rankDishes(getIndex(), terms);
    const dishesByRank: Dish[][] = [];
    dishes.forEach((dish, dishIndex) => {
      const rank = ranks.get(dishIndex);
      if (rank !== undefined) (dishesByRank[rank] ??= []).push(dish);
    });
    return dishesByRank.flat();
  };
}
