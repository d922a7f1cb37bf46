import { mapValues, memoize } from "es-toolkit";
import { Platform, StyleSheet } from "react-native";
import type { Style } from "twrnc";
import { create } from "twrnc/create";
import { COLORS, TONES } from "@/constants/theme";

/** Each tone yields two colours: `danger` for text and `danger-fill` for backgrounds. */
const PALETTE = { ...COLORS, ...mapValues(TONES, ({ fill, text }) => ({ DEFAULT: text, fill })) };

// The package's main entry would also build an instance with Tailwind's default theme.
const tailwind = create({ theme: { colors: PALETTE } }, Platform.OS, Platform.constants?.reactNativeVersion);

/** A registered style is processed once, while a plain object is processed on every render. */
const getStyle = memoize(
  (classes: string): Style => StyleSheet.create({ style: { ...tailwind.style(classes) } }).style,
);

export function tw(strings: TemplateStringsArray, ...values: (string | number)[]): Style {
  return getStyle(values.length === 0 ? (strings[0] ?? "") : String.raw(strings, ...values));
}
