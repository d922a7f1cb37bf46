import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

export interface StatusPillProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusPill({ label, icon, tone }: StatusPillProps): ReactElement {
  return (
    <View style={tw`max-w-full flex-row`}>
      <View style={tw`shrink flex-row items-center gap-1 rounded-2xl bg-${tone}-fill px-2.5 py-1`}>
        <Icon name={icon} size={14} color={tone} />
        <AppText variant="small" weight="medium" color={tone} style={tw`shrink`}>
          {label}
        </AppText>
      </View>
    </View>
  );
}
