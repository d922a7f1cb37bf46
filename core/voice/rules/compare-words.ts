import { once } from "es-toolkit";
import { distance } from "fastest-levenshtein";
import { FOOD_WORDS } from "../lexicon/food-words";
import { getConsonantKey, getPhoneticKeys } from "./phonetic-keys";

interface Reading {
  key: string;
  consonants: string;
}

export interface Word {
  text: string;
  readings: Reading[];
  /** The entries of `FOOD_WORDS` that sound like this word. */
  foodEntries: string[];
}

const RESPELLING_COST = 0.05;
const LISTED_SPELLING_COST = 0.1;
const VOWEL_EDIT_COST = 0.4;
export const CONSONANT_EDIT_COST = 1;
const MAX_COST_PER_LETTER = 0.2;

const getFoodEntriesByKey = once(() => {
  const entriesByKey = new Map<string, string[]>();
  for (const entry of FOOD_WORDS.trim().split(/\s+/)) {
    for (const key of entry.split("/").flatMap(getPhoneticKeys)) {
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
    }
  }
  return entriesByKey;
});

export function analyzeWord(text: string): Word {
  const keys = /^\d+$/.test(text) ? [text] : getPhoneticKeys(text);
  return {
    text,
    readings: keys.map((key) => ({ key, consonants: getConsonantKey(key) })),
    foodEntries: keys.flatMap((key) => getFoodEntriesByKey().get(key) ?? []),
  };
}

function compareReadings(first: Reading, second: Reading): number {
  if (first.key === second.key) return RESPELLING_COST;
  if (first.consonants[0] !== second.consonants[0]) return Infinity;
  const consonantEdits = distance(first.consonants, second.consonants);
  if (consonantEdits > 1 || /\d/.test(first.key)) return Infinity;
  const vowelEdits = distance(first.key, second.key) - consonantEdits;
  const cost = consonantEdits * CONSONANT_EDIT_COST + vowelEdits * VOWEL_EDIT_COST;
  return cost <= Math.max(first.key.length, second.key.length) * MAX_COST_PER_LETTER ? cost : Infinity;
}

/** Returns the cost of reading one word as the other: 0 for equal text, `Infinity` for different words. */
export function compareWords(first: Word, second: Word): number {
  if (first.text === second.text) return 0;
  let cost = Infinity;
  for (const firstReading of first.readings) {
    for (const secondReading of second.readings) {
      cost = Math.min(cost, compareReadings(firstReading, secondReading));
    }
  }
  if (cost === RESPELLING_COST || first.foodEntries.length === 0 || second.foodEntries.length === 0)
    return cost;
  return first.foodEntries.some((entry) => second.foodEntries.includes(entry))
    ? LISTED_SPELLING_COST
    : Infinity;
}
