/** A key under which names that differ only in case, spacing, typographic punctuation or Unicode form are equal. */
export function normalizeName(name: string): string {
  return name
    .normalize("NFKC")
    .trim()
    .replace(/\s+/g, " ")
    .replace(/[‘’]/g, "'")
    .replace(/[\u2010-\u2015]/g, "-")
    .toLowerCase();
}

/** A sort key that orders digit runs by value, so `T2` precedes `T10`. */
export function getNaturalSortKey(name: string): string {
  return normalizeName(name).replace(/\d+/g, (digits) => digits.padStart(10, "0"));
}
