import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";
import { CONTENT_COLORS, type ContentColor } from "../lib/content-color";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative. The surrounding control carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = "default" }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={CONTENT_COLORS[color]} aria-hidden />;
});
