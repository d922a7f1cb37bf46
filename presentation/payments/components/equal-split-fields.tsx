import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SplitPart } from "@/core/orders/models/tab-split.model";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Chip } from "@/presentation/theme/components/chip";
import { tw } from "@/presentation/theme/lib/tw";

const COMMON_PART_COUNTS = [2, 3, 4, 5, 6];

interface EqualSplitFieldsProps {
  unpaidParts: SplitPart[];
  maxCount: number;
  onChangeCount: (partCount: number) => void;
}

export function EqualSplitFields({
  unpaidParts,
  maxCount,
  onChangeCount,
}: EqualSplitFieldsProps): ReactElement {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const firstAmount = unpaidParts[0]?.amount ?? 0;
  const lastAmount = unpaidParts.at(-1)?.amount ?? 0;
  return (
    <>
      <View role="radiogroup" aria-label={t("split.parts")} style={tw`flex-row gap-2`}>
        {COMMON_PART_COUNTS.map((count) => (
          <Chip
            key={count}
            label={String(count)}
            isSelected={count === unpaidParts.length}
            disabled={count > maxCount}
            onPress={() => onChangeCount(count)}
            style={tw`min-h-12 flex-1 px-0`}
          />
        ))}
      </View>
      <View style={tw`items-center py-2`}>
        <HeroAmount label={t("split.each")} amount={firstAmount} />
        <AppText variant="secondary" color="muted" style={tw`text-center`}>
          {lastAmount === firstAmount
            ? t("split.taxIncluded")
            : t("split.lastPart", { amount: formatMoney(lastAmount) })}
        </AppText>
      </View>
    </>
  );
}
