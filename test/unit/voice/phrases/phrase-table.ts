import type { SpeakableDish, SpeakableGroup } from "@/core/voice/models/spoken-order";

export function createGroup(name: string, optionNames: string[], max = 1): SpeakableGroup {
  return { name, max, options: optionNames.map((optionName) => ({ name: optionName })) };
}

/** `names` is comma-separated. Each dish's id is its name. */
export function createMenu(
  names: string,
  groupsByName: Record<string, SpeakableGroup[]> = {},
): SpeakableDish[] {
  return names
    .trim()
    .split(/\s*,\s*/)
    .map((name) => ({ id: name, name, modifierGroups: groupsByName[name] }));
}

/**
 * Parses rows of `transcript => 2 Dish; 1 Other Dish`. Nothing after the arrow means that no dish may match.
 * A language model wrote and labelled the rows; they are not recordings of a recognizer.
 */
export function parsePhrases(rows: string) {
  return rows
    .trim()
    .split("\n")
    .map((row) => {
      const [transcript = "", expected = ""] = row.split("=>").map((cell) => cell.trim());
      return { transcript, expected };
    });
}
