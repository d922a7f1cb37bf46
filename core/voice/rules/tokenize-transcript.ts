import { memoize } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { AMBIGUOUS_NUMBER_WORDS, DISH_NUMBERS, NUMBER_WORDS } from "../lexicon/number-words";
import {
  CONJUNCTIONS,
  DEGREE_WORDS,
  FILLERS,
  INSTRUCTIONS,
  LEADING_NEGATIONS,
  MEASURES,
  PARTICLES,
  SEPARATORS,
  SIZES,
  TRAILING_NEGATIONS,
  UNITS,
  WITH_WORDS,
} from "../lexicon/order-words";
import { analyzeWord, type Word } from "./compare-words";
import { splitWordsAndCommas } from "./split-words";

/** What a token means outside a name. `content` is any word that the lexicon gives no other role. */
type TokenRole = "content" | "count" | "unit" | "separator" | "filler" | "degree" | "instruction";

export interface Token {
  text: string;
  role: TokenRole;
  word: Word;
  /** The digits of a number word, or "and" for a conjunction, as a name may spell them. */
  synonym: Word | null;
  /** The numeric value, if the token can be read as a number. */
  value: number | null;
}

const MAX_TRANSCRIPT_LENGTH = 4000;
const FILLER_PATTERN = `(?:${[...FILLERS].join("|")})`;
const NUMBER_PATTERN = `(?:\\d+|to|too|for|${[...NUMBER_WORDS.keys()].join("|")})`;

/** Phrases whose words would be misread one by one. Each pattern matches whole words. */
const IDIOM_RULES = (
  [
    ["(?:non|नॉन) (?:veg|vegetarian|वेज)", "nonveg"],
    ["(de|kar|la|bhej|laga|bana|दे|कर|ला|भेज|लगा|बना) (?:do|दो)", "$1"],
    // A negation must touch its subject, or "not so spicy" would become the note "spicy".
    [`(?:dont|do not)(?: ${FILLER_PATTERN})*`, "no"],
    [`(not|without|hold|skip|avoid|remove|cancel)(?: ${FILLER_PATTERN})+`, "$1"],
    ["do (you|we|i)", "$1"],
    ["(will|ill|well|lets|can|should|you|we|i|thatll) do", "will"],
    [`(?:table|टेबल) (?:number |no |नंबर |[b-z] )?${NUMBER_PATTERN}`, "table"],
    [
      `${NUMBER_PATTERN} (?:people|persons?|guests|of us|minutes?|seconds?|sec|log|logon|लोग|लोगों|मिनट)`,
      "guests",
    ],
    [`(${NUMBER_PATTERN}|some) more`, "$1"],
    [`(^|, |and |aur |और )(ek|do|teen|एक|दो|तीन) (?:aur|और)`, "$1$2"],
    ["(?:half|aadha|आधा) (?:a )?(?:dozen|darjan|दर्जन)", "6"],
    ["too (spicy|much|hot|sweet|oily)", "very $1"],
    [`(${NUMBER_PATTERN}) (?:by|बाय) (${NUMBER_PATTERN})`, "$1 $1-by-$2"],
    ["(sugar|gluten|dairy|nut|oil) free", "$1free"],
    ["well done", "welldone"],
  ] as const
).map(([pattern, replacement]) => ({ pattern: new RegExp(`(?<=^| )${pattern}(?= |$)`, "g"), replacement }));

const WORDS_BY_ROLE: [TokenRole, ReadonlySet<string>[]][] = [
  ["separator", [new Set([","]), CONJUNCTIONS, SEPARATORS]],
  ["unit", [UNITS]],
  ["degree", [DEGREE_WORDS, LEADING_NEGATIONS, TRAILING_NEGATIONS]],
  ["instruction", [INSTRUCTIONS, SIZES, MEASURES]],
  ["filler", [FILLERS, WITH_WORDS]],
];

function splitTranscript(transcript: string): string[] {
  const text = splitWordsAndCommas(transcript.slice(0, MAX_TRANSCRIPT_LENGTH)).join(" ");
  return IDIOM_RULES.reduce((result, { pattern, replacement }) => result.replace(pattern, replacement), text)
    .split(" ")
    .filter((word) => word !== "" && !PARTICLES.has(word));
}

function combineNumberWords(first: string, second: string): number | null {
  const [firstValue, secondValue] = [NUMBER_WORDS.get(first), NUMBER_WORDS.get(second)];
  if (firstValue === undefined) return null;
  if (second === "hundred") return firstValue * 100;
  if (second === "dozen") return firstValue * 12;
  const isTens = firstValue >= 20 && firstValue % 10 === 0;
  return isTens && secondValue !== undefined && secondValue < 10 ? firstValue + secondValue : null;
}

/** Replaces each two-word number, such as "sixty five", with its digits. */
function mergeNumbers(texts: readonly string[]): string[] {
  const merged: string[] = [];
  for (const text of texts) {
    const value = combineNumberWords(merged.at(-1) ?? "", text);
    if (value === null) merged.push(text);
    else merged[merged.length - 1] = String(value);
  }
  return merged;
}

function parseNumber(text: string): number | null {
  return /^\d+$/.test(text)
    ? Number(text)
    : (NUMBER_WORDS.get(text) ?? AMBIGUOUS_NUMBER_WORDS.get(text) ?? null);
}

function getWordRole(text: string): TokenRole {
  if (text.includes("-by-")) return "instruction";
  return WORDS_BY_ROLE.find(([, wordSets]) => wordSets.some((words) => words.has(text)))?.[0] ?? "content";
}

function getNumberRole(text: string, value: number, nextText: string): TokenRole {
  if (MEASURES.has(nextText)) return "instruction";
  if (DISH_NUMBERS.has(value) || value < 1 || value > LIMITS.lineQuantity) return "content";
  // "to go", "for two" and "a little" hold no count.
  const isOrdinaryUse =
    getWordRole(nextText) === "filler" ||
    parseNumber(nextText) !== null ||
    /^(little|bit|lot)$/.test(nextText);
  return AMBIGUOUS_NUMBER_WORDS.has(text) && isOrdinaryUse ? "filler" : "count";
}

export function tokenizeTranscript(transcript: string): Token[] {
  const getWord = memoize(analyzeWord);
  return mergeNumbers(splitTranscript(transcript)).map((text, index, texts) => {
    const [word, value] = [getWord(text), parseNumber(text)];
    return value === null
      ? {
          text,
          word,
          value,
          role: getWordRole(text),
          synonym: CONJUNCTIONS.has(text) ? getWord("and") : null,
        }
      : {
          text,
          word,
          value,
          role: getNumberRole(text, value, texts[index + 1] ?? ""),
          synonym: getWord(String(value)),
        };
  });
}
