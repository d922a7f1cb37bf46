import { once } from "es-toolkit";
import { distance } from "fastest-levenshtein";
import { FOOD_WORDS } from "../lexicon/food-words";
import { getConsonantKey, getPhoneticKeys, joinPhoneticKeys } from "./phonetic-keys";

interface Reading {
  key: string;
  consonants: string;
}

export interface Word {
  text: string;
  readings: Reading[];
  /** The entry of `FOOD_WORDS` that lists this word, or else those that sound like it. */
  foodEntries: string[];
}

const RESPELLING_COST = 0.05;
export const LISTED_SPELLING_COST = 0.1;
export const VOWEL_EDIT_COST = 0.4;
export const CONSONANT_EDIT_COST = 1;
const MAX_COST_PER_LETTER = 0.2;
const FINAL_VOWEL = /[aeiou]$/;

const getFoodEntriesByKey = once(() => {
  const entriesByKey = new Map<string, string[]>();
  for (const entry of FOOD_WORDS.trim().split(/\s+/)) {
    for (const key of entry.split("/").flatMap(getPhoneticKeys)) {
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
    }
  }
  return entriesByKey;
});

function createReading(key: string): Reading {
  return { key, consonants: getConsonantKey(key) };
}

export function analyzeWord(text: string): Word {
  const keys = /^\d+$/.test(text) ? [text] : getPhoneticKeys(text);
  const entries = keys.flatMap((key) => getFoodEntriesByKey().get(key) ?? []);
  const ownEntry = entries.find((entry) => entry.split("/").includes(text));
  return { text, readings: keys.map(createReading), foodEntries: ownEntry ? [ownEntry] : entries };
}

function compareReadings(first: Reading, second: Reading): number {
  if (first.key === second.key) return RESPELLING_COST;
  if (first.consonants[0] !== second.consonants[0]) return Infinity;
  const consonantEdits = distance(first.consonants, second.consonants);
  if (consonantEdits > 1 || /\d/.test(first.key)) return Infinity;
  // A final vowel adds a syllable, so it counts twice: "kheera" is not "kheer".
  const finalVowelEdits = FINAL_VOWEL.test(first.key) === FINAL_VOWEL.test(second.key) ? 0 : 1;
  const vowelEdits = distance(first.key, second.key) - consonantEdits + finalVowelEdits;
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
  if (first.foodEntries.length === 0 || second.foodEntries.length === 0) return cost;
  return first.foodEntries.some((entry) => second.foodEntries.includes(entry))
    ? LISTED_SPELLING_COST
    : Infinity;
}

/** Returns the word that two words make when they are written without a space. */
export function joinWords(first: Word, second: Word): Word {
  const keys = first.readings.flatMap((start) =>
    second.readings.map((end) => joinPhoneticKeys(start.key, end.key)),
  );
  return { text: first.text + second.text, readings: keys.map(createReading), foodEntries: [] };
}
