import type { QrColors } from "@/core/guests/models/qr-settings.model";

/** Level H restores 30% of a code, and the logo covers about 6%. */
export const ERROR_CORRECTION_LEVEL = "H";
/** The logo's side as a fraction of the code's. */
export const LOGO_SIZE_RATIO = 0.2;

export interface QrDesign extends QrColors {
  /** A data URI, because view-shot and the print dialog do not wait for remote images. */
  logoUri: string | undefined;
}

export interface QrEntry {
  id: string;
  /** `null` for the general code. */
  tableId: string | null;
  title: string;
  /** Tells guests what scanning does. */
  caption: string;
  url: string;
}
