import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={tw`grow items-center justify-center gap-2 px-6 py-10`}>
      <Icon name={icon} size={64} color="subtle" />
      <AppText variant="heading" role="heading" style={tw`mt-2 text-center`}>
        {title}
      </AppText>
      <AppText color="muted" style={tw`mb-3 max-w-90 text-center`}>
        {message}
      </AppText>
      {children}
    </View>
  );
}
