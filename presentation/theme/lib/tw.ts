import { mapValues } from "es-toolkit";
import { create, type TailwindFn } from "twrnc";
import { COLORS, TONES } from "@/constants/theme";

/** Each tone yields two colours: `danger` for text and `danger-fill` for backgrounds. */
export const tw: TailwindFn = create({
  theme: {
    extend: { colors: { ...COLORS, ...mapValues(TONES, ({ fill, text }) => ({ DEFAULT: text, fill })) } },
  },
});
