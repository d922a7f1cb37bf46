import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/theme/components/app-text";
import { tw } from "@/presentation/theme/lib/tw";
import { useFormatMoney } from "../hooks/use-restaurant";

/** The longest text that fits a 360-point screen at the hero size. */
const MAX_HERO_LENGTH = 11;

export function HeroAmount({ label, amount }: { label: string; amount: number }): ReactElement {
  const text = useFormatMoney()(amount);
  return (
    <View accessible style={tw`items-center`}>
      <AppText variant="secondary" color="muted">
        {label}
      </AppText>
      <AppText variant={text.length > MAX_HERO_LENGTH ? "display" : "hero"} maxFontSizeMultiplier={1}>
        {text}
      </AppText>
    </View>
  );
}
