import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { COLOR_STYLES, type ContentColor } from "../lib/content-color";
import { tw } from "../lib/tw";

export type IconName = keyof typeof Ionicons.glyphMap;

// The font is loaded before the first screen, so the library's component, which checks it per icon, is not needed.
const STYLES = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" } });

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative. The surrounding control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = "default" }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[STYLES.glyph, COLOR_STYLES[color], tw`text-[${size}px]`]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
