import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "@/constants/theme";
import { AppText } from "@/presentation/theme/components/app-text";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { tw } from "@/presentation/theme/lib/tw";

interface DeliveryCardHeaderProps {
  title: string;
  subtitle: string;
  tone?: Tone;
  /** Trails the title, and wraps beneath it when the row is too narrow. */
  children: ReactNode;
}

export function DeliveryCardHeader({
  title,
  subtitle,
  tone,
  children,
}: DeliveryCardHeaderProps): ReactElement {
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconTile icon="bicycle-outline" tone={tone} />
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
        <View style={tw`shrink grow`}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}
