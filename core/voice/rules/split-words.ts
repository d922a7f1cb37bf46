/** Apostrophes, Latin accents, the Devanagari nukta and zero-width joiners. */
const IGNORED_MARKS = /['‘’]|[\u0300-\u036f]|\u093c|\u200c|\u200d/g;
const WORD_OR_COMMA = /\d+|[\p{L}\p{M}]+|,/gu;
const DEVANAGARI_ZERO = 0x966;

/** Splits `text` into lower-case words and digit runs. Each clause-ending punctuation mark becomes ",". */
export function splitWordsAndCommas(text: string): string[] {
  const normalizedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_MARKS, "")
    .replace(/\u0901/g, "\u0902")
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/\b1[/⁄]2\b/g, " half ")
    .replace(/[&+]/g, " and ")
    .replace(/[.;!?।\n]/g, ",");
  return normalizedText.match(WORD_OR_COMMA) ?? [];
}

export function splitWords(text: string): string[] {
  return splitWordsAndCommas(text).filter((word) => word !== ",");
}
