import { sumBy } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { reasonSchema } from "@/core/common/fields";
import { closeShiftCommand } from "@/core/ledger/commands/close-shift.command";
import type { Shift } from "@/core/ledger/models/shift.model";
import { getWriteOff } from "@/core/ledger/rules/write-off";
import type { Tab } from "@/core/orders/models/tab.model";
import { ErrorNotice } from "@/presentation/shared/components/error-notice";
import { OnlineButton } from "@/presentation/shared/components/online-button";
import { Screen } from "@/presentation/shared/components/screen";
import { DiscardGuard } from "@/presentation/shared/forms/discard-guard";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { createMoneyTextSchema } from "@/presentation/shared/forms/text-schemas";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useFormatMoney, useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";
import { useHasUnsentMoney } from "../hooks/use-has-unsent-money";
import { OpenTabsStep } from "./open-tabs-step";
import { CashDrawerCard } from "./shift-sections";

interface CloseShiftFormProps {
  shift: Shift;
  openTabs: Tab[];
}

/** Lists the blocking tabs, then asks for the cash count. The count survives a tab that opens meanwhile. */
export function CloseShiftForm({ shift, openTabs }: CloseShiftFormProps): ReactElement {
  const { t } = useTranslation("shifts");
  const client = useRestaurantClient();
  const formatMoney = useFormatMoney();
  const hasUnsentMoney = useHasUnsentMoney();
  const [forcedTabIds, setForcedTabIds] = useState<ReadonlySet<string>>(new Set());
  const isForced = openTabs.length > 0;
  const countSchema = createMoneyTextSchema(useRestaurant().currency);
  const form = useZodForm(
    z.object({ cashCounted: countSchema, reason: isForced ? reasonSchema : z.string() }),
    { cashCounted: "", reason: "" },
  );
  const typedCount = countSchema.safeParse(useWatch({ control: form.control, name: "cashCounted" })).data;
  const submitForm = form.handleSubmit(async ({ cashCounted, reason }) => {
    const forceClose = isForced ? { reason, tabIds: [...forcedTabIds] } : null;
    await client.executeCommand(closeShiftCommand, { shiftId: shift.shiftId, cashCounted, forceClose });
  });
  const { runAction, isPending, error } = useAsyncAction(() => submitForm());
  const { isDirty } = useFormState({ control: form.control });
  const discardGuard = <DiscardGuard hasUnsavedChanges={isDirty && shift.closedAt === null} />;

  if (openTabs.some(({ id }) => !forcedTabIds.has(id))) {
    return (
      <>
        <OpenTabsStep
          tabs={openTabs}
          onForceClose={() => setForcedTabIds(new Set(openTabs.map(({ id }) => id)))}
        />
        {discardGuard}
      </>
    );
  }
  const footer = (
    <>
      <ErrorNotice error={error} />
      <OnlineButton
        size="large"
        variant={isForced ? "destructive" : "primary"}
        label={t(isForced ? "close.forceConfirm" : "commands.closeShift")}
        disabled={hasUnsentMoney}
        isLoading={isPending || shift.closedAt !== null}
        onPress={() => runAction()}
      />
    </>
  );
  return (
    <Screen title={t("commands.closeShift")} footer={footer}>
      {hasUnsentMoney && (
        <Notice tone="warning" message={t("close.unsentMoney")}>
          <Button variant="outline" label={t("close.viewQueue")} onPress={() => router.navigate("/queue")} />
        </Notice>
      )}
      {isForced && (
        <>
          <Notice
            tone="danger"
            message={t("close.writeOff", {
              count: openTabs.length,
              amount: formatMoney(sumBy(openTabs, getWriteOff)),
            })}
          />
          <FormTextField form={form} name="reason" label={t("close.forceReason")} />
        </>
      )}
      <FormTextField
        form={form}
        name="cashCounted"
        label={t("cash.counted")}
        hint={t("close.countHint")}
        inputMode="decimal"
      />
      <CashDrawerCard shift={shift} cashCounted={typedCount} />
      {discardGuard}
    </Screen>
  );
}
