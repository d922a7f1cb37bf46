/** True for a short code such as `4` or `T12`, which is shown after the word "Table". `Patio 2` stands alone. */
export function isTableCode(label: string): boolean {
  return /^[A-Za-z]{0,2}-?\d+[A-Za-z]?$/.test(label);
}
