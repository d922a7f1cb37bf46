/** The part of a menu item that speech is matched against. */
export interface SpeakableDish {
  id: string;
  name: string;
  modifierGroups?: readonly SpeakableGroup[];
}

export interface SpeakableGroup {
  name: string;
  max?: number;
  options: readonly { name: string }[];
}

export interface SpokenLine {
  itemId: string;
  qty: number;
  modifiers: { groupName: string; name: string }[];
  note: string;
}

export interface Suggestion {
  /** The words that were heard for the dish. */
  phrase: string;
  /** Dishes that `phrase` may mean, most likely first. */
  alternatives: SpokenLine[];
}

export interface MatchedLine extends SpokenLine, Suggestion {
  /** True when `phrase` is a part or a distant spelling of the name. Otherwise `alternatives` is empty. */
  isLowConfidence: boolean;
}

export interface SpokenOrder {
  lines: MatchedLine[];
  /** Phrases that name no dish, or several dishes equally. */
  unmatched: string[];
  /** One entry for each phrase of `unmatched` that resembles a dish. */
  suggestions: Suggestion[];
}
