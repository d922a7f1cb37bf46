import type { ReactElement } from "react";
import { View } from "react-native";
import type { ContentColor } from "../lib/content-color";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  valueColor?: ContentColor;
  testID?: string;
}

/** A label with a right-aligned value, such as a subtotal. */
export function ValueRow({ label, value, isEmphasized, valueColor, testID }: ValueRowProps): ReactElement {
  const variant = isEmphasized ? "heading" : "body";
  return (
    <View accessible testID={testID} style={tw`flex-row flex-wrap items-baseline justify-end gap-x-4`}>
      <AppText
        variant={variant}
        color={isEmphasized ? "default" : "muted"}
        style={tw`min-w-0 grow basis-1/2`}
      >
        {label}
      </AppText>
      <AppText
        variant={variant}
        color={valueColor}
        weight={isEmphasized ? "bold" : "medium"}
        style={tw`text-right`}
      >
        {value}
      </AppText>
    </View>
  );
}
