import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { useAnnouncement } from "../hooks/use-announcement";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  danger: "alert-circle-outline",
  warning: "warning-outline",
  success: "checkmark-circle-outline",
  info: "information-circle-outline",
  neutral: "information-circle-outline",
};

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  /** Buttons, shown beneath the message. */
  children?: ReactNode;
}

export function Notice({ message, tone, icon = DEFAULT_ICONS[tone], children }: NoticeProps): ReactElement {
  useAnnouncement(tone === "danger" ? message : undefined);
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={tw`gap-2 rounded-2xl bg-${tone}-fill px-4 py-3`}
    >
      <View style={tw`flex-row gap-2`}>
        <Icon name={icon} color={tone} />
        <AppText variant="secondary" weight="medium" color={tone} style={tw`flex-1`}>
          {message}
        </AppText>
      </View>
      {children ? <View style={tw`flex-row flex-wrap justify-end gap-2`}>{children}</View> : null}
    </View>
  );
}
