import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { tw } from "../lib/tw";
import { recordTap } from "./tap-shield";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. */
  isDimmed?: boolean | null;
}

/** The base of every tappable element. It dims while pressed or disabled. */
export function Touchable({
  style,
  disabled,
  isDimmed = disabled,
  role = "button",
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPressIn={recordTap}
      style={({ pressed }) => [style, pressed && tw`opacity-60`, isDimmed && tw`opacity-40`]}
      {...props}
    />
  );
}
