import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import { listStaffSales } from "@/core/ledger/rules/report-figures";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { Card } from "@/presentation/theme/components/card";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { MeterRow } from "./meter-row";

export function StaffSection({ totals }: { totals: SalesTotals }): ReactElement | null {
  const { t } = useTranslation("reports");
  const formatMoney = useFormatMoney();
  const rows = listStaffSales(totals);
  const [topSeller] = rows;
  if (!topSeller) return null;
  return (
    <Section title={t("sections.staff")}>
      <Card style={tw`gap-4 pb-5`}>
        {rows.map(({ id, name, orders, sales, voids }) => (
          <MeterRow
            key={id}
            title={name}
            detail={`${t("orderCount", { count: orders })} · ${t("voidedAmount", { amount: formatMoney(voids) })}`}
            amount={sales}
            value={sales}
            maxValue={topSeller.sales}
          />
        ))}
      </Card>
    </Section>
  );
}
