import { mapValues } from "es-toolkit";
import { StyleSheet } from "react-native";
import { COLORS, TONES } from "@/constants/theme";

export const CONTENT_COLORS = {
  default: COLORS.foreground,
  muted: COLORS.muted,
  /** For decoration only: its contrast is too low for text. */
  subtle: COLORS.subtle,
  inverse: COLORS.canvas,
  ...mapValues(TONES, ({ text }) => text),
};
export type ContentColor = keyof typeof CONTENT_COLORS;

export const COLOR_STYLES = StyleSheet.create(mapValues(CONTENT_COLORS, (color) => ({ color })));
