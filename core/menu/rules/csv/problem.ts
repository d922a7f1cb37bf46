const MAX_VALUE_LENGTH = 100;

/** The whole text is refused. */
type FileProblemCause =
  "tooLarge" | "notUtf8Text" | "noHeader" | "ambiguousColumns" | "noDishes" | "tooManyDishes";
/** One row is left out. */
type RowProblemCause =
  | "brokenQuotes"
  | "brokenCharacters"
  | "extraCells"
  | "missingName"
  | "missingPrice"
  | "invalidPrice"
  | "severalPrices"
  | "wrongCurrency"
  | "invalidModifiers"
  | "textTooLong"
  | "duplicateDish";

export interface MenuCsvProblem {
  /** The 1-based row number that a spreadsheet shows, or `null` if the whole text is refused. */
  row: number | null;
  cause: FileProblemCause | RowProblemCause;
  /** The offending text, or the limit that was exceeded. */
  value: string;
}

/** Ends the reading of a row or of the whole text. `readMenuCsv` converts it to a `MenuCsvProblem`. */
export class MenuCsvError extends Error {
  readonly problem: Omit<MenuCsvProblem, "row">;

  constructor(cause: MenuCsvProblem["cause"], value: string | number = "") {
    super(`The menu CSV is unreadable with cause ${cause}`);
    const text = String(value);
    this.problem = {
      cause,
      value: text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text,
    };
  }
}

export function convertToProblem(error: unknown, row: number | null): MenuCsvProblem {
  if (error instanceof MenuCsvError) return { row, ...error.problem };
  throw error;
}
