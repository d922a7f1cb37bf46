/** Omits I and O, which a cook could misread as digits. */
const PREFIX_LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ";
const MAX_COUNTER = 99;

/** A short number such as `KD7` that needs no server: two letters for the device, then its own counter. */
export function formatTicketNumber(deviceId: string, sendCount: number): string {
  const getLetter = (index: number): string =>
    PREFIX_LETTERS.charAt(deviceId.charCodeAt(index) % PREFIX_LETTERS.length);
  return `${getLetter(0)}${getLetter(1)}${(sendCount % MAX_COUNTER) + 1}`;
}
