import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** Omit it for a chip that acts as a button. With it, the role defaults to `radio`. */
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
}

export function Chip({ label, isSelected, count, icon, style, ...props }: ChipProps): ReactElement {
  const color = isSelected ? "inverse" : "default";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      style={[
        tw`min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-full border px-4 py-1`,
        isSelected ? tw`border-primary bg-primary` : tw`border-outline bg-canvas`,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="secondary" weight="medium" color={color} style={tw`shrink`}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="small" weight="bold" color={isSelected ? "inverse" : "muted"}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

/** One horizontally scrolling row of chips that spans the screen's width. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-2 px-4 py-2`}
      >
        {children}
      </ScrollView>
    </View>
  );
}
