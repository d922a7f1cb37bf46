import { createContext, memo, use, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { MenuItem } from "@/core/menu/models/menu-item.model";
import { DietMark } from "@/presentation/shared/components/diet-mark";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { AppText } from "@/presentation/theme/components/app-text";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";

/** What differs between most dishes. A card that is recycled for another dish renders only its consumers. */
export const DishContext = createContext<Pick<MenuItem, "name" | "diet"> & { priceLabel: string }>({
  name: "",
  diet: null,
  priceLabel: "",
});

function DishName(): string {
  return use(DishContext).name;
}

function DishPrice(): string {
  return use(DishContext).priceLabel;
}

function DishDietMark(): ReactElement | null {
  const { diet } = use(DishContext);
  return diet && <DietMark diet={diet} style={tw`absolute right-3.5 top-4`} />;
}

interface DishCardBodyProps {
  isAvailable: boolean;
  /** `null` unless the dish's stock is low. */
  remainingCount: number | null;
  /** `null` unless an offer lowers the price. */
  previousPrice: number | null;
  onPress: () => void;
}

export const DishCardBody = memo(function DishCardBody({
  isAvailable,
  remainingCount,
  previousPrice,
  onPress,
}: DishCardBodyProps): ReactElement {
  const { t } = useTranslation("pos");
  const formatMoney = useFormatMoney();
  const color = isAvailable ? "default" : "muted";
  const lowStockLabel = remainingCount === null ? null : t("dish.remaining", { count: remainingCount });
  const stockLabel = isAvailable ? lowStockLabel : t("dish.soldOut");
  return (
    <Touchable
      onPress={onPress}
      style={[
        tw`m-1.5 min-h-30 grow rounded-3xl border border-outline p-3.5`,
        !isAvailable && tw`bg-surface`,
      ]}
    >
      <AppText weight="medium" color={color} style={tw`mb-auto pb-3 pr-5`}>
        <DishName />
      </AppText>
      {stockLabel !== null && (
        <AppText variant="small" weight="bold" color={isAvailable ? "warning" : "danger"}>
          {stockLabel}
        </AppText>
      )}
      {previousPrice !== null && (
        <AppText
          variant="small"
          color="muted"
          aria-label={t("dish.wasPrice", { amount: formatMoney(previousPrice) })}
          style={tw`line-through`}
        >
          {formatMoney(previousPrice)}
        </AppText>
      )}
      <AppText weight="bold" color={color} style={tw`pb-1 pr-10`}>
        <DishPrice />
      </AppText>
      <DishDietMark />
    </Touchable>
  );
});
