import { range } from "es-toolkit";
import { SIZES } from "../lexicon/order-words";
import type { Mention } from "./find-mentions";
import type { TokenRange } from "./find-name-spans";
import { findOptionSpans } from "./find-option-spans";
import type { Token } from "./tokenize-transcript";

/** A mention with the tokens around it that give its count, options and note. */
export interface Clause extends TokenRange {
  mention: Mention;
  count: Token | undefined;
}

/** The tokens between a mention and the next one, or the end of the transcript. */
interface Gap extends TokenRange {
  countIndexes: number[];
  lastSeparatorIndex: number | undefined;
}

const ARTICLE = /^(a|an|another)$/;

function findRoleIndexes(
  tokens: readonly Token[],
  { start, end }: TokenRange,
  role: Token["role"],
): number[] {
  return range(start, end).filter((index) => tokens[index]?.role === role);
}

function createGap(tokens: readonly Token[], gapRange: TokenRange): Gap {
  return {
    ...gapRange,
    countIndexes: findRoleIndexes(tokens, gapRange, "count"),
    lastSeparatorIndex: findRoleIndexes(tokens, gapRange, "separator").at(-1),
  };
}

/** Whether the counts from the first of `gaps` onward follow their dishes, as in "naan 3 lassi 2". */
function hasTrailingCounts(tokens: readonly Token[], gaps: readonly Gap[]): boolean {
  const decidingGap =
    gaps.find(
      ({ countIndexes, lastSeparatorIndex }) => countIndexes.length !== 1 || lastSeparatorIndex !== undefined,
    ) ?? gaps.at(-1);
  const countIndex = decidingGap?.countIndexes[0];
  return countIndex !== undefined && countIndex < (decidingGap?.lastSeparatorIndex ?? Infinity);
}

function findOptionIndexes(tokens: readonly Token[], { span }: Mention, gap: Gap): number[] {
  const dish = span?.entries[0];
  return dish ? findOptionSpans(dish, tokens, gap).flatMap(({ start, end }) => range(start, end)) : [];
}

/** Returns where the sizes and options of `next` start, in a gap that no count or separator divides. */
function findPrefixStart(
  tokens: readonly Token[],
  gap: Gap,
  next: Mention,
  reservedIndexes: number[],
): number {
  const optionIndexes = findOptionIndexes(tokens, next, gap);
  const isPrefix = (index: number): boolean =>
    !reservedIndexes.includes(index) &&
    (optionIndexes.includes(index) || tokens[index]?.role === "unit" || SIZES.has(tokens[index]?.text ?? ""));
  let start = gap.end;
  while (start > gap.start && isPrefix(start - 1)) start--;
  return start;
}

/** Gives every token to one of `mentions`, and reads each mention's count. */
export function splitClauses(tokens: readonly Token[], mentions: readonly Mention[]): Clause[] {
  const entries = mentions.map((mention, index) => ({
    mention,
    gap: createGap(tokens, { start: mention.end, end: mentions[index + 1]?.start ?? tokens.length }),
  }));
  const gaps = entries.map(({ gap }) => gap);
  let start = 0;
  let hasSeenLeadingCount = false;

  const clauses = entries.map(({ mention, gap }, index) => {
    const leadingTokens = tokens.slice(start, mention.start);
    const leadingCount = leadingTokens.filter(({ role }) => role === "count").at(-1);

    const findEnd = (next: Mention): number => {
      const lastCountIndex = gap.countIndexes.at(-1);
      if (gap.lastSeparatorIndex !== undefined) return Math.max(gap.lastSeparatorIndex, lastCountIndex ?? 0);
      const keepsCount =
        !leadingCount && gap.countIndexes.length === 1 && hasTrailingCounts(tokens, gaps.slice(index + 1));
      if (lastCountIndex !== undefined && !keepsCount) return lastCountIndex;
      const hasLeadingSize = leadingTokens.some(({ text }) => SIZES.has(text));
      return findPrefixStart(
        tokens,
        gap,
        next,
        hasLeadingSize ? [] : findOptionIndexes(tokens, mention, gap),
      );
    };
    const next = mentions[index + 1];
    const end = next ? findEnd(next) : tokens.length;

    // After "two naan", the last word of "and lassi too" means "also".
    const trailingCount = tokens
      .slice(mention.end, end)
      .find(
        ({ role, text }) =>
          role === "count" && !ARTICLE.test(text) && !(text === "too" && hasSeenLeadingCount),
      );
    const clause = { mention, start, end, count: leadingCount ?? trailingCount };
    hasSeenLeadingCount ||= leadingCount !== undefined;
    start = end;
    return clause;
  });
  // The count in "dosa and idli, two each" applies to every dish that has none.
  const sharedCount = tokens.find(
    ({ role }, index) => role === "count" && tokens[index + 1]?.text === "each",
  );
  return clauses.map((clause) => ({ ...clause, count: clause.count ?? sharedCount }));
}
