/** Upper bounds on input. `docs/data.md` lists them. */
export const LIMITS = {
  nameLength: 80,
  noteLength: 200,
  descriptionLength: 500,
  /** In minor units. Multiplied by a rate in thousandths of a percent, it stays a safe integer. */
  amount: 10_000_000_000,
  menuItems: 2000,
  categories: 200,
  stations: 20,
  tables: 300,
  staff: 200,
  covers: 200,
  lineQuantity: 999,
  courses: 9,
  linesPerSend: 100,
  linesPerTab: 500,
  commandsPerCall: 25,
  /** Length of one serialized payload, in UTF-16 code units. */
  payloadLength: 600_000,
} as const;
