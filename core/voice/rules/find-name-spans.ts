import { memoize, range, sumBy, uniq } from "es-toolkit";
import { LEADING_NEGATIONS, NEUTRAL_PREFIXES, TRAILING_NEGATIONS } from "../lexicon/order-words";
import { compareWords, joinWords, LISTED_SPELLING_COST, VOWEL_EDIT_COST, type Word } from "./compare-words";
import type { NameIndex, NameNode, WordMatch } from "./name-index";
import type { Token } from "./tokenize-transcript";

/** The tokens from `start` up to, but excluding, `end`. */
export interface TokenRange {
  start: number;
  end: number;
}

export interface NameSpan<Entry> extends TokenRange {
  /** More than one entry means that the tokens name them equally well. */
  entries: Entry[];
  cost: number;
}

/** One indexed word, read from the tokens before `end`. */
interface WordSpan extends WordMatch {
  end: number;
}

const WORD_BREAK_COST = 0.15;
const MAX_REGROUPED_EDIT_COST = 2 * VOWEL_EDIT_COST;
const NEUTRAL_PREFIX_COST = 0.3;
const MAX_JOINED_TOKENS = 3;
/** Makes one long name outscore two short names over the same tokens. */
const SPAN_PENALTY = 0.5;
const COST_WEIGHT = 0.3;
const TIE_TOLERANCE = 0.01;

/** A name of four letters must sound exact. Longer names tolerate more edits. */
function getCostLimit(tokens: readonly Token[]): number {
  return Math.min(2, Math.max(0.35, 0.15 * sumBy(tokens, ({ text }) => text.length) - 0.25));
}

/** A count or a filler word is part of a name only when it sounds exactly like it. */
function getEditLimit(tokens: readonly Token[], contentLimit: number): number {
  return tokens.every(({ role }) => role === "content") ? contentLimit : LISTED_SPELLING_COST;
}

function isJoinable({ role, text }: Token): boolean {
  return role !== "separator" && !/^[aeiou]+$/.test(text);
}

/** Reads several tokens as one indexed word: "ras gulla" as "rasgulla". */
function findJoinedWords<Entry>(
  index: NameIndex<Entry>,
  tokens: readonly Token[],
  start: number,
): WordSpan[] {
  return range(2, MAX_JOINED_TOKENS + 1).flatMap((length) => {
    const parts = tokens.slice(start, start + length);
    if (parts.length < length || !parts.every(isJoinable)) return [];
    const joinedWord = parts.map(({ word }) => word).reduce(joinWords);
    return index
      .findWordsByConsonants(joinedWord.readings.map(({ consonants }) => consonants))
      .map((word) => ({ word, cost: compareWords(joinedWord, word) }))
      .filter(({ cost }) => cost <= getEditLimit(parts, MAX_REGROUPED_EDIT_COST))
      .map(({ word, cost }) => ({ word, cost: cost + WORD_BREAK_COST, end: start + length }));
  });
}

/** Returns the indexed words that `token` may start with: "butter" for "butternaan". */
function findLeadingWords<Entry>(index: NameIndex<Entry>, { role, word }: Token): Word[] {
  if (role !== "content") return [];
  return index.findWordsByConsonants(
    word.readings.flatMap(({ consonants }) =>
      [...consonants].map((_, length) => consonants.slice(0, length)),
    ),
  );
}

/** Reads `spokenWord` as `prefix`, which leads to `node`, followed by the words on a path below `node`. */
function findSplits<Entry>(
  spokenWord: Word,
  prefix: Word,
  node: NameNode<Entry> | undefined,
): { node: NameNode<Entry>; cost: number }[] {
  return [...(node?.children ?? [])].flatMap(([word, child]) => {
    const joinedWord = joinWords(prefix, word);
    const isPrefix = joinedWord.readings.some(({ consonants }) =>
      spokenWord.readings.some((spoken) => spoken.consonants.startsWith(consonants)),
    );
    if (!isPrefix) return [];
    const cost = compareWords(spokenWord, joinedWord);
    return cost <= MAX_REGROUPED_EDIT_COST
      ? [{ node: child, cost }]
      : findSplits(spokenWord, joinedWord, child);
  });
}

function isNegated(tokens: readonly Token[], { start, end }: TokenRange): boolean {
  const hasNegationAt = (index: number): boolean => LEADING_NEGATIONS.has(tokens[index]?.text ?? "");
  return (
    hasNegationAt(start - 1) ||
    (tokens[start - 1]?.role === "degree" && hasNegationAt(start - 2)) ||
    TRAILING_NEGATIONS.has(tokens[end]?.text ?? "")
  );
}

/** Returns, for each token, the indexed words that start there. */
function findWordSpans<Entry>(index: NameIndex<Entry>, tokens: readonly Token[]): WordSpan[][] {
  const findSimilarWords = memoize((word: Word) => index.findSimilarWords(word));
  return tokens.map((token, start) => [
    ...[...findSimilarWords(token.word), ...(token.synonym ? findSimilarWords(token.synonym) : [])]
      .filter(({ cost }) => cost <= getEditLimit([token], Infinity))
      .map((match) => ({ ...match, end: start + 1 })),
    ...findJoinedWords(index, tokens, start),
  ]);
}

/** Walks the trie from the token at `start` and returns every name that the following tokens complete. */
function findCandidates<Entry>(
  index: NameIndex<Entry>,
  tokens: readonly Token[],
  wordSpans: WordSpan[][],
  start: number,
): NameSpan<Entry>[] {
  const candidates: NameSpan<Entry>[] = [];
  const lowestCosts = new Map<NameNode<Entry>, number[]>();
  const visitNode = (node: NameNode<Entry> | undefined, end: number, cost: number): void => {
    if (!node) return;
    const costsByEnd = lowestCosts.get(node) ?? [];
    if (cost >= (costsByEnd[end - start] ?? Infinity)) return;
    costsByEnd[end - start] = cost;
    lowestCosts.set(node, costsByEnd);

    if (cost <= getCostLimit(tokens.slice(start, end))) {
      for (const match of node.matches)
        candidates.push({ start, end, entries: [match.entry], cost: cost + match.cost });
    }
    const token = tokens[end];
    if (!token) return;
    for (const span of wordSpans[end] ?? [])
      visitNode(node.children.get(span.word), span.end, cost + span.cost);
    for (const prefix of findLeadingWords(index, token)) {
      for (const split of findSplits(token.word, prefix, node.children.get(prefix))) {
        visitNode(split.node, end + 1, cost + split.cost + WORD_BREAK_COST);
      }
    }
  };
  visitNode(index.root, start, 0);
  if (NEUTRAL_PREFIXES.has(tokens[start]?.text ?? "")) visitNode(index.root, start + 1, NEUTRAL_PREFIX_COST);
  // A count alone is never a name, even where "che" (6) sounds like "chai".
  const minEnd = start + (tokens[start]?.role === "count" ? 2 : 1);
  return candidates.filter((candidate) => candidate.end >= minEnd && !isNegated(tokens, candidate));
}

function mergeTies<Entry>(best: NameSpan<Entry>, candidates: readonly NameSpan<Entry>[]): NameSpan<Entry> {
  const ties = candidates.filter(({ end, cost }) => end === best.end && cost - best.cost < TIE_TOLERANCE);
  return { ...best, entries: uniq(ties.flatMap(({ entries }) => entries)) };
}

/** Returns the non-overlapping names that cover the most tokens at the lowest cost, in spoken order. */
export function findNameSpans<Entry>(index: NameIndex<Entry>, tokens: readonly Token[]): NameSpan<Entry>[] {
  const wordSpans = findWordSpans(index, tokens);
  const emptySolution = { score: 0, spans: [] as NameSpan<Entry>[] };
  // The best solution for the tokens from each index to the end.
  const solutions = tokens.map(() => emptySolution);
  for (let start = tokens.length - 1; start >= 0; start--) {
    let best = solutions[start + 1] ?? emptySolution;
    const candidates = findCandidates(index, tokens, wordSpans, start);
    for (const candidate of candidates) {
      const rest = solutions[candidate.end] ?? emptySolution;
      const score = rest.score + candidate.end - start - SPAN_PENALTY - candidate.cost * COST_WEIGHT;
      if (score > best.score) best = { score, spans: [mergeTies(candidate, candidates), ...rest.spans] };
    }
    solutions[start] = best;
  }
  return solutions[0]?.spans ?? [];
}
