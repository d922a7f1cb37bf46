import { range } from "es-toolkit";
import { LIMITS } from "@/core/common/limits";
import { CONJUNCTIONS, INGREDIENTS, WITH_WORDS } from "../lexicon/order-words";
import type { SpeakableDish, SpokenLine } from "../models/spoken-order";
import { findOptionSpans } from "./find-option-spans";
import type { Clause } from "./split-clauses";
import type { Token } from "./tokenize-transcript";

function isNoteSubject({ role }: Token): boolean {
  return role === "content" || role === "instruction";
}

function isNoteWord(token: Token): boolean {
  return isNoteSubject(token) || token.role === "degree" || WITH_WORDS.has(token.text);
}

/** Joins the runs of descriptive tokens among `indexes`, except runs that the chosen options already express. */
function readNote(tokens: readonly Token[], indexes: readonly number[], optionIndexes: Set<number>): string {
  const isIngredientAt = (index: number): boolean =>
    INGREDIENTS.has(tokens[index]?.text ?? "") && indexes.includes(index) && !optionIndexes.has(index);
  const joinsIngredients = (index: number): boolean =>
    CONJUNCTIONS.has(tokens[index]?.text ?? "") && isIngredientAt(index - 1) && isIngredientAt(index + 1);
  const runs: Token[][] = [];
  let lastIndex = -Infinity;
  for (const index of indexes) {
    const token = tokens[index];
    if (!token || !(isNoteWord(token) || joinsIngredients(index))) continue;
    const continuesRun = lastIndex === index - 1;
    // The option Spicy does not express all of "very spicy".
    if (optionIndexes.has(index) && !(continuesRun && tokens[lastIndex]?.role === "degree")) continue;
    if (continuesRun) runs.at(-1)?.push(token);
    else runs.push([token]);
    lastIndex = index;
  }
  return runs
    .filter((run) => run.some(isNoteSubject))
    .map((run) => run.map(({ text }) => text).join(" "))
    .join(", ")
    .slice(0, LIMITS.noteLength);
}

/** Reads `clause` as an order for `dish`. Descriptive words that are not options of `dish` become the note. */
export function readLine(tokens: readonly Token[], clause: Clause, dish: SpeakableDish): SpokenLine {
  const ranges = [
    { start: clause.start, end: clause.mention.start },
    { start: clause.mention.end, end: clause.end },
  ];
  const modifiers: SpokenLine["modifiers"] = [];
  const optionIndexes = new Set<number>();
  for (const span of ranges.flatMap((tokenRange) => findOptionSpans(dish, tokens, tokenRange))) {
    const option = span.entries.find(({ group, name }) => {
      const chosen = modifiers.filter(({ groupName }) => groupName === group.name);
      return chosen.length < (group.max ?? Infinity) && chosen.every((modifier) => modifier.name !== name);
    });
    if (!option) continue;
    modifiers.push({ groupName: option.group.name, name: option.name });
    for (const index of range(span.start, span.end)) optionIndexes.add(index);
  }
  const indexes = ranges.flatMap(({ start, end }) => range(start, end));
  return {
    itemId: dish.id,
    qty: clause.count?.value ?? 1,
    modifiers,
    note: readNote(tokens, indexes, optionIndexes),
  };
}
