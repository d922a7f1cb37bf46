import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import type { IconName } from "@/presentation/theme/components/icon";
import { IconTile } from "@/presentation/theme/components/icon-tile";
import { tw } from "@/presentation/theme/lib/tw";

interface MoneyRowProps {
  icon: IconName;
  title: string;
  amount: number;
  details: string;
  testID: string;
  /** Badges and buttons. */
  children?: ReactNode;
}

/** The layout of a payment or a refund in a list. */
export function MoneyRow({ icon, title, amount, details, testID, children }: MoneyRowProps): ReactElement {
  const formatMoney = useFormatMoney();
  return (
    <View testID={testID} style={tw`flex-row gap-3 px-4 py-3`}>
      <IconTile icon={icon} />
      <View style={tw`flex-1 gap-2`}>
        <View accessible>
          <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
            <AppText weight="medium">{title}</AppText>
            <AppText weight="bold">{formatMoney(amount)}</AppText>
          </View>
          <AppText variant="secondary" color="muted">
            {details}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}
