import type { ReactElement } from "react";
import { View } from "react-native";
import { COLORS, TONES, type Tone } from "@/constants/theme";
import { tw } from "../lib/tw";
import { Icon, type IconName } from "./icon";

export function IconTile({ icon, tone }: { icon: IconName; tone?: Tone }): ReactElement {
  const backgroundColor = tone ? TONES[tone].fill : COLORS.surface;
  return (
    <View style={[tw`h-10 w-10 items-center justify-center rounded-2xl`, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}
