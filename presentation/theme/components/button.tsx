import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { CONTENT_COLORS, type ContentColor } from "../lib/content-color";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANTS = {
  primary: { classes: "bg-primary", color: "inverse" },
  secondary: { classes: "bg-surface", color: "default" },
  outline: { classes: "border border-outline bg-canvas", color: "default" },
  text: { classes: "", color: "default" },
  destructive: { classes: "bg-danger-fill", color: "danger" },
} as const satisfies Record<string, { classes: string; color: ContentColor }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface BaseButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
}

interface ButtonProps extends BaseButtonProps {
  icon?: IconName;
  size?: "medium" | "large";
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "medium",
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { classes, color } = VARIANTS[variant];
  const heightClass = size === "large" ? "min-h-14" : "min-h-12";
  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${heightClass} ${classes}`,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={CONTENT_COLORS[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText weight="medium" color={color} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends BaseButtonProps {
  icon: IconName;
}

/** `label` is the accessible name and is not drawn. */
export function IconButton({
  label,
  icon,
  variant = "secondary",
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[tw`h-11 w-11 items-center justify-center rounded-full ${classes}`, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
