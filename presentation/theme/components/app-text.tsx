import { mapValues } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { FONTS } from "@/constants/theme";
import { COLOR_STYLES, type ContentColor } from "../lib/content-color";

const VARIANT_STYLES = StyleSheet.create({
  hero: { fontSize: 48, lineHeight: 60, fontFamily: FONTS.medium },
  display: { fontSize: 32, lineHeight: 42, fontFamily: FONTS.medium },
  title: { fontSize: 24, lineHeight: 32, fontFamily: FONTS.medium },
  heading: { fontSize: 18, lineHeight: 25, fontFamily: FONTS.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.regular },
  small: { fontSize: 12, lineHeight: 17, fontFamily: FONTS.regular },
});
const WEIGHT_STYLES = StyleSheet.create(mapValues(FONTS, (fontFamily) => ({ fontFamily })));

/** Text scales with the system setting, up to this rendered size. */
const MAX_FONT_SIZE = 48;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_STYLES;
  color?: ContentColor;
  weight?: keyof typeof FONTS;
}

export function AppText({
  variant = "body",
  color = "default",
  weight,
  style,
  ...props
}: AppTextProps): ReactElement {
  const variantStyle = VARIANT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE / variantStyle.fontSize}
      style={[variantStyle, COLOR_STYLES[color], weight && WEIGHT_STYLES[weight], style]}
      {...props}
    />
  );
}
