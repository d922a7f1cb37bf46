import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { reasonSchema } from "@/core/common/fields";
import { payInCommand, payOutCommand } from "@/core/ledger/commands/move-cash.command";
import type { CashMovement } from "@/core/ledger/models/shift.model";
import { createId } from "@/helpers/adapters/create-id";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { createMoneyTextSchema } from "@/presentation/shared/forms/text-schemas";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";

const COMMANDS_BY_KIND = { payIn: payInCommand, payOut: payOutCommand };

export function CashMovementSheet({
  kind,
  onClose,
}: {
  kind: CashMovement["kind"];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("shifts");
  const client = useRestaurantClient();
  const { currency } = useRestaurant();
  const [id] = useState(createId);
  const formSchema = z.object({
    amount: createMoneyTextSchema(currency).refine((amount) => amount > 0, t("movement.zeroAmount")),
    reason: reasonSchema,
  });
  const form = useZodForm(formSchema, { amount: "", reason: "" });
  return (
    <FormSheet
      form={form}
      title={t(`commands.${kind}`)}
      submitLabel={t(`movement.${kind}`)}
      onSubmit={(values) => client.executeCommand(COMMANDS_BY_KIND[kind], { id, ...values })}
      onClose={onClose}
    >
      <FormTextField form={form} name="amount" label={t("movement.amount")} inputMode="decimal" />
      <FormTextField
        form={form}
        name="reason"
        label={t("movement.reason")}
        placeholder={t(`movement.${kind}Placeholder`)}
      />
    </FormSheet>
  );
}
