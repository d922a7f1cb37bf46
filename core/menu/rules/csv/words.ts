const MAX_LABEL_LENGTH = 80;
const WORD_PATTERN = /\d+(?:\.\d+)?|[^\s\d_\-–—./\\()[\]{}:;*#?!,&+%|₹$€£¥'"]+/g;
const DEVANAGARI_NUKTA = /\u093C/g;

/** Splits a label into lower-case words and numbers. Text that is too long for a label has none. */
export function splitWords(label: string): string[] {
  if (label.length > MAX_LABEL_LENGTH) return [];
  const text = label
    .normalize("NFKC")
    .replace(DEVANAGARI_NUKTA, "")
    .replace(/([a-z])([A-Z])/g, "$1 $2");
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Splits a comma-separated list of labels. */
export function splitList(list: string): string[] {
  return list.split(",").map((label) => label.trim());
}
