import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { tw } from "../lib/tw";
import { Touchable } from "./touchable";

interface CardProps extends ViewProps {
  isSelected?: boolean;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
}

export function Card({ isSelected, onPress, style, ...props }: CardProps): ReactElement {
  const cardStyle = [
    tw`gap-3 rounded-3xl border p-4`,
    isSelected ? tw`border-primary bg-surface` : tw`border-outline bg-canvas`,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}
