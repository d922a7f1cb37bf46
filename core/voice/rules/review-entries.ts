import type { MenuItem } from "@/core/menu/models/menu-item.model";
import type { ModifierSelection } from "@/core/menu/models/modifier.model";
import { resolveModifiers } from "@/core/menu/rules/modifiers";
import type { SpokenLine } from "../models/spoken-order";
import { matchSpeech } from "./match-speech";

export interface ReviewLine {
  itemId: string;
  qty: number;
  selections: ModifierSelection[];
  note: string;
}

/** One spoken phrase, as the user confirms or corrects it. */
export interface ReviewEntry {
  id: string;
  phrase: string;
  /** `null` until a dish is matched or chosen. */
  line: ReviewLine | null;
  /** The lines that the user may choose between. Empty when the match is certain or nothing is similar. */
  candidates: ReviewLine[];
}

export interface ResolvedLine extends ReviewLine {
  item: MenuItem;
}

/** Unmatched phrases come first, so that a long order cannot push them out of sight. */
export function createReviewEntries(
  transcript: string,
  items: readonly MenuItem[],
  createId: () => string,
): ReviewEntry[] {
  const createLine = ({ modifiers, itemId, qty, note }: SpokenLine): ReviewLine => {
    const groups = items.find(({ id }) => id === itemId)?.modifierGroups ?? [];
    const selections = groups.flatMap((group) =>
      modifiers
        .filter(({ groupName }) => groupName === group.name)
        .map(({ name }) => ({ groupId: group.id, optionName: name })),
    );
    return { itemId, qty, note, selections };
  };
  const { lines, unmatched, suggestions } = matchSpeech(transcript, items);
  return [
    ...unmatched.map((phrase) => {
      // Each suggestion is taken once, because a repeated phrase can have another count.
      const index = suggestions.findIndex((suggestion) => suggestion.phrase === phrase);
      const [suggestion] = index === -1 ? [] : suggestions.splice(index, 1);
      return { phrase, line: null, candidates: suggestion?.alternatives.map(createLine) ?? [] };
    }),
    ...lines.map((line) => ({
      phrase: line.phrase,
      line: createLine(line),
      candidates: line.isLowConfidence ? [line, ...line.alternatives].map(createLine) : [],
    })),
  ].map((entry) => ({ ...entry, id: createId() }));
}

/** Joins `line` to the current menu. Returns `null` for a deleted dish, and omits deleted options. */
export function resolveReviewLine(
  line: ReviewLine | null,
  itemsById: ReadonlyMap<string, MenuItem>,
): ResolvedLine | null {
  const item = line && itemsById.get(line.itemId);
  if (!item) return null;
  const selections = line.selections.filter((selection) => resolveModifiers(item, [selection]).length > 0);
  return { ...line, item, selections };
}
