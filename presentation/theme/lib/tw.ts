import { mapValues, memoize } from "es-toolkit";
import { StyleSheet } from "react-native";
import { create, type Style } from "twrnc";
import { COLORS, TONES } from "@/constants/theme";

/** Each tone yields two colours: `danger` for text and `danger-fill` for backgrounds. */
const tailwind = create({
  theme: {
    extend: { colors: { ...COLORS, ...mapValues(TONES, ({ fill, text }) => ({ DEFAULT: text, fill })) } },
  },
});

/** A registered style is processed once, while a plain object is processed on every render. */
const getStyle = memoize(
  (classes: string): Style => StyleSheet.create({ style: { ...tailwind.style(classes) } }).style,
);

export function tw(strings: TemplateStringsArray, ...values: (string | number)[]): Style {
  return getStyle(values.length === 0 ? (strings[0] ?? "") : String.raw(strings, ...values));
}
