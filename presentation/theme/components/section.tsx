import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={tw`mt-2 gap-3`}>
      <View style={tw`flex-row items-center gap-3 pl-1`}>
        <AppText variant="heading" role="heading" style={tw`flex-1`}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
