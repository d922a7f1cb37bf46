import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openTabsQuery } from "@/core/orders/queries/order.queries";
import { Screen } from "@/presentation/shared/components/screen";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { CloseShiftForm } from "../components/close-shift-form";
import { NoShiftState } from "../components/no-shift-state";
import { ShiftButton } from "../components/shift-button";
import { useCurrentShift } from "../hooks/use-current-shift";

/** Stays on the shift that it first showed. Once that shift has closed, on any device, it leads to its summary. */
export function CloseShiftScreen(): ReactElement {
  const { t } = useTranslation("shifts");
  const { shift, status } = useCurrentShift();
  const openTabs = useDocuments(openTabsQuery);
  const [shiftId, setShiftId] = useState(shift?.shiftId);
  if (shift && !shiftId) setShiftId(shift.shiftId);

  if (shiftId && shift?.shiftId !== shiftId) {
    return <Redirect href={{ pathname: "/shifts/[shiftId]", params: { shiftId } }} />;
  }
  if (shift) return <CloseShiftForm shift={shift} openTabs={openTabs} />;
  return (
    <Screen title={t("commands.closeShift")} footer={<ShiftButton />}>
      <NoShiftState status={status} />
    </Screen>
  );
}
