import { sum } from "es-toolkit";
import type { QrColors } from "../models/qr-settings.model";

const MIN_CONTRAST_RATIO = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The WCAG relative luminance of `#RRGGBB`. */
function calculateLuminance(hexColor: string): number {
  const weightedChannels = CHANNEL_WEIGHTS.map((weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  });
  return sum(weightedChannels);
}

/** Many scanners cannot read an inverted code, so `foreground` must be the darker colour. */
export function areColorsScannable({ foreground, background }: QrColors): boolean {
  return (
    (calculateLuminance(background) + 0.05) / (calculateLuminance(foreground) + 0.05) >= MIN_CONTRAST_RATIO
  );
}
