import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { formatDecimalAmount } from "@/core/common/money";
import { changeFloatCommand } from "@/core/ledger/commands/change-float.command";
import { openShiftCommand } from "@/core/ledger/commands/open-shift.command";
import type { Shift } from "@/core/ledger/models/shift.model";
import { FormTextField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { createMoneyTextSchema } from "@/presentation/shared/forms/text-schemas";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";

/** Changes the float of `shift`, or opens a shift when `shift` is `null`. */
export function FloatSheet({ shift, onClose }: { shift: Shift | null; onClose: () => void }): ReactElement {
  const { t } = useTranslation("shifts");
  const client = useRestaurantClient();
  const { currency } = useRestaurant();
  const form = useZodForm(z.object({ openingFloat: createMoneyTextSchema(currency) }), {
    openingFloat: shift?.openingFloat ? formatDecimalAmount(shift.openingFloat, currency) : "",
  });
  const title = t(shift ? "commands.changeFloat" : "commands.openShift");
  const saveFloat = ({ openingFloat }: { openingFloat: number }): Promise<unknown> =>
    shift
      ? client.executeCommand(changeFloatCommand, { shiftId: shift.shiftId, openingFloat })
      : client.executeCommand(openShiftCommand, { openingFloat });
  return (
    <FormSheet form={form} title={title} submitLabel={title} onSubmit={saveFloat} onClose={onClose}>
      <FormTextField
        form={form}
        name="openingFloat"
        label={t("cash.float")}
        hint={t("float.hint")}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
