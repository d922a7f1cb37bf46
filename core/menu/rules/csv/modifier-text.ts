import Papa from "papaparse";
import { formatDecimalAmount } from "@/core/common/money";
import { modifierGroupsInputSchema, type ModifierGroup } from "../../models/modifier.model";
import { parsePriceDelta } from "../parse-price-delta";
import { MenuCsvError } from "./problem";

/** A Modifiers cell is itself CSV, with one group a line: `Portion|required|1-1|Half|Full=120.00`. */
const DIALECT = { delimiter: "|", newline: "\n" } as const;
const REQUIRED_BY_KEYWORD = new Map([
  ["required", true],
  ["optional", false],
]);

function formatOption({ name, priceDelta }: ModifierGroup["options"][number], currency: string): string {
  return priceDelta === 0 && !name.includes("=")
    ? name
    : `${name}=${formatDecimalAmount(priceDelta, currency)}`;
}

export function formatModifierText(groups: readonly ModifierGroup[], currency: string): string {
  const lines = groups.map(({ name, required, min, max, options }) => [
    name,
    required ? "required" : "optional",
    `${min}-${max}`,
    ...options.map((option) => formatOption(option, currency)),
  ]);
  return Papa.unparse(lines, DIALECT);
}

function parseOption(text: string, currency: string): { name: string; priceDelta: number | null } {
  const separatorIndex = text.lastIndexOf("=");
  if (separatorIndex === -1) return { name: text, priceDelta: 0 };
  return {
    name: text.slice(0, separatorIndex),
    priceDelta: parsePriceDelta(text.slice(separatorIndex + 1), currency),
  };
}

export function parseModifierText(text: string, currency: string): ModifierGroup[] {
  if (text === "") return [];
  const { data, errors } = Papa.parse<string[]>(text, { ...DIALECT, skipEmptyLines: "greedy" });
  const groups = data.map(([name, keyword = "", range = "", ...options], index) => {
    const [, min, max] = /^(\d+)-(\d+)$/.exec(range.trim()) ?? [];
    return {
      id: `group-${index}`,
      name,
      required: REQUIRED_BY_KEYWORD.get(keyword.trim().toLowerCase()),
      min: Number(min),
      max: Number(max),
      options: options.map((option) => parseOption(option, currency)),
    };
  });
  const parsed = modifierGroupsInputSchema.safeParse(groups);
  if (errors.length > 0 || !parsed.success) throw new MenuCsvError("invalidModifiers", text);
  return parsed.data;
}
