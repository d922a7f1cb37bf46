import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SalesTotals } from "@/core/ledger/models/sales-totals.model";
import { AppText } from "@/presentation/theme/components/app-text";
import { Card } from "@/presentation/theme/components/card";
import { Section } from "@/presentation/theme/components/section";
import { tw } from "@/presentation/theme/lib/tw";
import { listMethodRows } from "../lib/amount-rows";
import { MeterRow } from "./meter-row";

export function MethodsSection({ totals }: { totals: SalesTotals }): ReactElement {
  const { t } = useTranslation("reports");
  const rows = listMethodRows(totals);
  const maxAmount = Math.max(...rows.map(({ amount }) => amount));
  return (
    <Section title={t("sections.methods")}>
      <Card style={tw`gap-4`}>
        {rows.map(({ label, amount }) => (
          <MeterRow key={label} title={label} amount={amount} value={amount} maxValue={maxAmount} />
        ))}
        <AppText variant="small" color="muted">
          {t("methodsNote")}
        </AppText>
      </Card>
    </Section>
  );
}
