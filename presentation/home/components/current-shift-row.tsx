import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { calculateExpectedCash } from "@/core/ledger/rules/shift-cash";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { useCurrentShift } from "@/presentation/shifts/hooks/use-current-shift";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";

/** Renders nothing while no shift is open. */
export function CurrentShiftRow(): ReactElement | null {
  const { t } = useTranslation(["home", "shifts"]);
  const formatMoney = useFormatMoney();
  const { shift } = useCurrentShift();
  if (!shift) return null;
  return (
    <ListGroup>
      <ListRow
        icon="cash-outline"
        title={t("shifts:current.title")}
        subtitle={t("shift.expectedCash", { amount: formatMoney(calculateExpectedCash(shift)) })}
        onPress={() => router.navigate("/current-shift")}
      />
    </ListGroup>
  );
}
