import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Shift } from "@/core/ledger/models/shift.model";
import { getShiftHistoryQuery } from "@/core/ledger/queries/shift.queries";
import type { DateRange } from "@/core/common/date-range";
import { calculateVariance } from "@/core/ledger/rules/shift-cash";
import { HistoryFooter } from "@/presentation/shared/components/history-footer";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { useHistoryQuery } from "@/presentation/sync/hooks/use-history-query";
import { AppText } from "@/presentation/theme/components/app-text";
import { EmptyCard } from "@/presentation/theme/components/empty-card";
import { ListGroup } from "@/presentation/theme/components/list-row";
import { Section } from "@/presentation/theme/components/section";
import { Touchable } from "@/presentation/theme/components/touchable";
import { WrappingRow } from "@/presentation/theme/components/wrapping-row";
import { tw } from "@/presentation/theme/lib/tw";
import { VariancePill } from "./variance-pill";

function ShiftRow({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation("reports");
  const { timezone } = useRestaurant();
  const formatMoney = useFormatMoney();
  return (
    <Touchable
      style={tw`gap-1 px-4 py-3`}
      onPress={() => router.navigate({ pathname: "/shifts/[shiftId]", params: { shiftId: shift.id } })}
    >
      <WrappingRow trailing={<AppText weight="medium">{formatMoney(shift.totals.revenue)}</AppText>}>
        <AppText weight="medium">{formatDateTime(shift.closedAt ?? shift.openedAt, timezone)}</AppText>
      </WrappingRow>
      <WrappingRow trailing={<VariancePill variance={calculateVariance(shift)} />}>
        <AppText variant="secondary" color="muted">
          {t("orderCount", { count: shift.totals.orders })} · {shift.closedByName}
        </AppText>
      </WrappingRow>
    </Touchable>
  );
}

export function ShiftHistory({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation("reports");
  const history = useHistoryQuery(getShiftHistoryQuery(range, useRestaurant()));
  const { documents, status } = history;
  return (
    <Section title={t("sections.shifts")}>
      <ListGroup>
        {documents.map((shift) => (
          <ShiftRow key={shift.id} shift={shift} />
        ))}
      </ListGroup>

      {status === "ready" && documents.length === 0 && (
        <EmptyCard icon="time-outline" message={t("shifts.empty")} />
      )}
      <HistoryFooter history={history} />
    </Section>
  );
}
