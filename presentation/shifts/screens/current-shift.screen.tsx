import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CashMovement, Shift } from "@/core/ledger/models/shift.model";
import { calculateExpectedCash } from "@/core/ledger/rules/shift-cash";
import { HeroAmount } from "@/presentation/shared/components/hero-amount";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { Button } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { CashMovementSheet } from "../components/cash-movement-sheet";
import { FloatSheet } from "../components/float-sheet";
import { NoShiftState } from "../components/no-shift-state";
import { ShiftButton } from "../components/shift-button";
import { CashDrawerCard, CashMovementsSection, ShiftSalesSections } from "../components/shift-sections";
import { useCurrentShift } from "../hooks/use-current-shift";

function OpenShiftDetails({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation("shifts");
  const [movementKind, setMovementKind] = useState<CashMovement["kind"] | null>(null);
  const [isChangingFloat, setIsChangingFloat] = useState(false);
  return (
    <>
      <HeroAmount label={t("cash.expected")} amount={calculateExpectedCash(shift)} />
      <View style={tw`flex-row gap-3`}>
        <Button
          variant="secondary"
          icon="add"
          label={t("movement.payIn")}
          style={tw`flex-1`}
          onPress={() => setMovementKind("payIn")}
        />
        <Button
          variant="secondary"
          icon="remove"
          label={t("movement.payOut")}
          style={tw`flex-1`}
          onPress={() => setMovementKind("payOut")}
        />
      </View>
      <CashDrawerCard shift={shift}>
        <OnlineButton
          variant="outline"
          label={t("commands.changeFloat")}
          onPress={() => setIsChangingFloat(true)}
        />
      </CashDrawerCard>
      <CashMovementsSection movements={shift.cashMovements} />
      <ShiftSalesSections totals={shift.totals} />
      {movementKind && <CashMovementSheet kind={movementKind} onClose={() => setMovementKind(null)} />}
      {isChangingFloat && <FloatSheet shift={shift} onClose={() => setIsChangingFloat(false)} />}
    </>
  );
}

export function CurrentShiftScreen(): ReactElement {
  const { t } = useTranslation("shifts");
  const { timezone } = useRestaurant();
  const { shift, status } = useCurrentShift();
  const subtitle = shift
    ? t("current.openSince", { time: formatDateTime(shift.openedAt, timezone) })
    : undefined;
  return (
    <Screen title={t("current.title")} subtitle={subtitle} footer={<ShiftButton />}>
      {shift ? <OpenShiftDetails shift={shift} /> : <NoShiftState status={status} />}
    </Screen>
  );
}
