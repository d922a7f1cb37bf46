import type { ReactElement } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";

/** Draws a switch. Its parent handles the press and has the `switch` role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View style={[tw`w-13 rounded-full p-1`, isOn ? tw`items-end bg-primary` : tw`bg-subtle`]}>
      <View style={tw`h-6 w-6 rounded-full bg-canvas`} />
    </View>
  );
}
