import { range } from "es-toolkit";
import { INGREDIENTS, PREPARATIONS, TRAILING_NEGATIONS, WITH_WORDS } from "../lexicon/order-words";
import type { SpeakableDish } from "../models/spoken-order";
import { VOWEL_EDIT_COST } from "./compare-words";
import { findNameSpans, type NameSpan, type TokenRange } from "./find-name-spans";
import { findOptionSpans } from "./find-option-spans";
import type { NameIndex } from "./name-index";
import type { Token } from "./tokenize-transcript";

type DishSpan = NameSpan<SpeakableDish>;

/** Tokens that ask for one dish, whether or not it is on the menu. */
export interface Mention extends TokenRange {
  /** `null` unless the tokens are a whole name. */
  span: DishSpan | null;
}

function hasBoundary(tokens: readonly Token[], start: number, end: number): boolean {
  return tokens.slice(start, end).some(({ role }) => role === "count" || role === "separator");
}

/** Whether `span` describes the dish before it, as in "biryani with raita" or "idli extra sambar". */
function isAccompaniment(tokens: readonly Token[], previous: DishSpan, span: DishSpan): boolean {
  const followsWith = WITH_WORDS.has(tokens[span.start - 1]?.text ?? "");
  if (!followsWith && hasBoundary(tokens, previous.end, span.start)) return false;
  return (
    tokens[span.start - 1]?.text === "extra" ||
    previous.entries
      .flatMap((dish) => findOptionSpans(dish, tokens, { start: previous.end, end: span.end }))
      .some(({ start, end }) => start <= span.start && end === span.end)
  );
}

function findDishSpans(index: NameIndex<SpeakableDish>, tokens: readonly Token[]): DishSpan[] {
  const spans: DishSpan[] = [];
  for (const span of findNameSpans(index, tokens)) {
    const previous = spans.at(-1);
    if (!previous || !isAccompaniment(tokens, previous, span)) spans.push(span);
  }
  return spans;
}

/** Returns the indexes of the tokens that name an option of a dish beside them. */
function findOptionIndexes(tokens: readonly Token[], spans: readonly DishSpan[]): number[] {
  return spans.flatMap(({ start, end, entries: [dish] }, spanIndex) => {
    if (!dish) return [];
    const nextStart = spans[spanIndex + 1]?.start;
    const before = findOptionSpans(dish, tokens, { start: spans[spanIndex - 1]?.end ?? 0, end: start });
    const after = findOptionSpans(dish, tokens, { start: end, end: nextStart ?? tokens.length }).filter(
      // In "a pizza and a cheese dosa", "cheese" belongs to the dosa.
      (option) => option.end !== nextStart || !hasBoundary(tokens, end, option.start),
    );
    return [...before, ...after].flatMap((option) => range(option.start, option.end));
  });
}

/** Returns `tokens` with the numbers inside options, such as "6 pcs", no longer marked as counts. */
export function maskOptionCounts(tokens: readonly Token[], mentions: readonly Mention[]): Token[] {
  const optionIndexes = new Set(
    findOptionIndexes(
      tokens,
      mentions.flatMap(({ span }) => span ?? []),
    ),
  );
  return tokens.map((token, index) =>
    token.role === "count" && optionIndexes.has(index) ? { ...token, role: "instruction" } : token,
  );
}

/** Whether the content word at `index` belongs to a kitchen note, given the verdicts on the words before it. */
function isNoteWord(
  tokens: readonly Token[],
  index: number,
  noteIndexes: Set<number>,
  unknownIndexes: Set<number>,
): boolean {
  const [previous, text, next] = [tokens[index - 1], tokens[index]?.text ?? "", tokens[index + 1]];
  const followsDegree = previous?.role === "degree" && !TRAILING_NEGATIONS.has(previous.text);
  // "one extra chai" asks for a dish.
  if (followsDegree && tokens[index - 2]?.role !== "count") return true;
  if (PREPARATIONS.has(text) && !unknownIndexes.has(index - 1) && next?.role !== "content") return true;
  if (!INGREDIENTS.has(text)) return false;
  const continuesList =
    previous?.role === "separator" && noteIndexes.has(index - 2) && next?.role !== "content";
  const precedesDegree = (INGREDIENTS.has(next?.text ?? "") ? tokens[index + 2] : next)?.role === "degree";
  return (
    followsDegree ||
    precedesDegree ||
    continuesList ||
    noteIndexes.has(index - 1) ||
    (WITH_WORDS.has(previous?.text ?? "") && (next?.role !== "content" || INGREDIENTS.has(next.text)))
  );
}

/** Returns the indexes of the content words that are not part of a dish name, an option or a note. */
function findUnknownIndexes(tokens: readonly Token[], spans: readonly DishSpan[]): number[] {
  const namedIndexes = new Set([
    ...spans.flatMap(({ start, end }) => range(start, end)),
    ...findOptionIndexes(tokens, spans),
  ]);
  const [noteIndexes, unknownIndexes] = [new Set<number>(), new Set<number>()];
  tokens.forEach(({ role }, index) => {
    if (role !== "content" || namedIndexes.has(index)) return;
    (isNoteWord(tokens, index, noteIndexes, unknownIndexes) ? noteIndexes : unknownIndexes).add(index);
  });
  return [...unknownIndexes];
}

function groupIntoRanges(indexes: readonly number[]): TokenRange[] {
  const ranges: TokenRange[] = [];
  for (const index of indexes) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === index) lastRange.end++;
    else ranges.push({ start: index, end: index + 1 });
  }
  return ranges;
}

function isFoodToken(index: NameIndex<SpeakableDish>, { word, value }: Token): boolean {
  return value !== null || word.foodEntries.length > 0 || index.findSimilarWords(word).length > 0;
}

/**
 * Finds the dishes that `tokens` ask for, in spoken order. A name does not count after an unknown word
 * ("mutton biryani" is not Biryani) or before a food word ("paneer tikka roll" is not Paneer Tikka).
 */
export function findMentions(index: NameIndex<SpeakableDish>, tokens: readonly Token[]): Mention[] {
  const spans = findDishSpans(index, tokens);
  const parts: Mention[] = [
    ...spans.map((span) => ({ start: span.start, end: span.end, span })),
    ...groupIntoRanges(findUnknownIndexes(tokens, spans)).map((tokenRange) => ({
      ...tokenRange,
      span: null,
    })),
  ].sort((first, second) => first.start - second.start);

  const continuesPart = (part: Mention, previousPart: Mention | undefined): boolean => {
    if (previousPart?.end !== part.start) return false;
    if (part.span) return previousPart.span === null;
    const isNameInexact = (previousPart.span?.cost ?? 0) >= VOWEL_EDIT_COST;
    return isNameInexact || tokens.slice(part.start, part.end).some((token) => isFoodToken(index, token));
  };
  const mentions: Mention[] = [];
  parts.forEach((part, partIndex) => {
    const previous = continuesPart(part, parts[partIndex - 1]) ? mentions.pop() : undefined;
    mentions.push(previous ? { start: previous.start, end: part.end, span: null } : part);
  });
  return mentions;
}
