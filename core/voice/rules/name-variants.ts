import { uniqBy } from "es-toolkit";
import { NUMBER_WORDS } from "../lexicon/number-words";
import { CONJUNCTIONS, NEUTRAL_PREFIXES, PARTICLES, WITH_WORDS } from "../lexicon/order-words";
import { splitWords } from "./split-words";

export interface NameVariant {
  words: string[];
  /** Makes a dish's own name win over an equal variant of another dish. */
  cost: number;
}

const REWORDED_COST = 0.1;
const SHORTENED_COST = 0.2;

/** Bracketed text, text after a spaced dash, and amounts such as "300 ml". */
const DETAIL_PATTERN =
  /\([^()]*\)|\[[^[\]]*\]|\s[-–—]\s.*|\b\d+\s*(?:ml|l|ltr|litres?|g|gms?|kg|pcs?|pieces?|nos|inch)\b/gi;

function splitName(name: string): string[] {
  return splitWords(name.replace(/\bnon[ -]veg\w*/gi, "nonveg"))
    .filter((word) => !PARTICLES.has(word))
    .map((word) => (CONJUNCTIONS.has(word) ? "and" : word));
}

/** The words of `name` without its details and connecting words. */
export function getCoreWords(name: string): string[] {
  return splitName(name.replace(DETAIL_PATTERN, " ")).filter(
    (word) => word !== "and" && !WITH_WORDS.has(word),
  );
}

/** Lists the word sequences by which a dish or an option is asked for. */
export function listNameVariants(name: string): NameVariant[] {
  const baseWords = splitName(name.replace(DETAIL_PATTERN, " "));
  const detailWords = splitName(name.match(DETAIL_PATTERN)?.join(" ") ?? "");
  // The number in "Idli (2)" or "Idli (2 pcs)" must not absorb a spoken count.
  const isBareNumber = /^\d+$/.test(detailWords.join(""));
  const isPieceCount = /^\d+(?:p|nos|$)/.test(detailWords.join(""));
  const withIndex = baseWords.indexOf("with");
  const rewordings = [
    isPieceCount ? [] : [...detailWords, ...baseWords],
    [
      ...baseWords.map((word) => String(NUMBER_WORDS.get(word) ?? word)),
      ...(isBareNumber ? [] : detailWords),
    ],
  ];
  const shortenings = [
    baseWords,
    getCoreWords(name),
    withIndex > 0 ? baseWords.slice(0, withIndex) : [],
    NEUTRAL_PREFIXES.has(baseWords[0] ?? "") ? baseWords.slice(1) : [],
  ];
  const variants = [
    { words: isBareNumber ? baseWords : splitName(name), cost: 0 },
    ...rewordings.map((words) => ({ words, cost: REWORDED_COST })),
    ...shortenings.map((words) => ({ words, cost: SHORTENED_COST })),
  ];
  return uniqBy(variants, ({ words }) => words.join(" ")).filter(({ words }) => words.length > 0);
}
