import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";

interface WrappingRowProps {
  trailing: ReactNode;
  children: ReactNode;
}

/** Moves `trailing` below `children` when it needs over half the width, as an amount does in large text. */
export function WrappingRow({ trailing, children }: WrappingRowProps): ReactElement {
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
      <View style={tw`grow basis-1/2`}>{children}</View>
      {trailing}
    </View>
  );
}
