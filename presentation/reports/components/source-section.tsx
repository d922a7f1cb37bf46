import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import { ORDER_CHANNELS } from "@/core/orders/rules/order-channel";
import { Card } from "@/presentation/theme/components/card";
import { Section } from "@/presentation/theme/components/section";
import { AmountList } from "./amount-list";
import { ColumnChart } from "./column-chart";

export function SourceSection({ totals }: { totals: SalesTotals }): ReactElement {
  const { t } = useTranslation("reports");
  const rows = ORDER_CHANNELS.map((channel) => ({
    label: t(`channels.${channel}`),
    orders: totals.byChannel[channel]?.orders ?? 0,
    amount: totals.byChannel[channel]?.revenue ?? 0,
  }));
  return (
    <Section title={t("sections.bySource")}>
      <Card>
        <ColumnChart
          title={t("sections.bySource")}
          columns={rows.map(({ label, orders }) => ({ label: label.replace(" ", "\n"), value: orders }))}
        />
        <AmountList
          rows={rows.map(({ label, orders, amount }) => ({
            label: `${label} · ${t("orderCount", { count: orders })}`,
            amount,
          }))}
        />
      </Card>
    </Section>
  );
}
