import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DishSales } from "@/core/ledger/rules/report-figures";
import { Card } from "@/presentation/theme/components/card";
import { tw } from "@/presentation/theme/lib/tw";
import { MeterRow } from "./meter-row";

/** `dishes` are in descending order of quantity. */
export function TopDishesCard({ dishes }: { dishes: DishSales[] }): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <Card style={tw`gap-4 pb-5`}>
      {dishes.map(({ id, name, qty, amount }) => (
        <MeterRow
          key={id}
          title={name}
          detail={t("soldCount", { count: qty })}
          amount={amount}
          value={qty}
          maxValue={dishes[0]?.qty ?? qty}
        />
      ))}
    </Card>
  );
}
