import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { WrappingRow } from "@/presentation/theme/components/wrapping-row";
import { tw } from "@/presentation/theme/lib/tw";

interface MeterRowProps {
  title: string;
  detail?: string;
  amount: number;
  /** The bar is `value / maxValue` full. */
  value: number;
  maxValue: number;
}

export function MeterRow({ title, detail, amount, value, maxValue }: MeterRowProps): ReactElement {
  const formatMoney = useFormatMoney();
  const fillPercent = value > 0 ? (value * 100) / maxValue : 0;
  return (
    <View accessible style={tw`gap-2`}>
      <View>
        <WrappingRow trailing={<AppText weight="medium">{formatMoney(amount)}</AppText>}>
          <AppText weight="medium">{title}</AppText>
        </WrappingRow>
        {detail ? (
          <AppText variant="secondary" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <View style={tw`h-1 overflow-hidden rounded-full bg-surface`}>
        <View style={[tw`h-1 rounded-full bg-primary`, { width: `${fillPercent}%` }]} />
      </View>
    </View>
  );
}
