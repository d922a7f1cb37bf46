import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { compLineCommand } from "@/core/adjustments/commands/comp-line.command";
import { voidLineCommand } from "@/core/adjustments/commands/void-line.command";
import { lineAdjustmentSchema } from "@/core/adjustments/rules/line-adjustment";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { Tab } from "@/core/orders/models/tab.model";
import { getBilledAmount } from "@/core/orders/rules/tab-totals";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { StepperRow } from "@/presentation/theme/components/stepper";
import { ReasonField } from "./reason-field";
import { TotalPreview } from "./total-preview";

const COMMANDS = { void: voidLineCommand, comp: compLineCommand };
export type LineAdjustmentKind = keyof typeof COMMANDS;

interface LineAdjustmentSheetProps {
  kind: LineAdjustmentKind;
  tab: Tab;
  line: OrderLine;
  onClose: () => void;
}

export function LineAdjustmentSheet({ kind, onClose, ...documents }: LineAdjustmentSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const client = useRestaurantClient();
  // The live documents include this adjustment while it is pending, so the preview would subtract it twice.
  const [{ tab, line }] = useState(documents);
  const form = useZodForm(lineAdjustmentSchema, { lineId: line.id, qty: line.qty, reason: "" });
  const qty = useWatch({ control: form.control, name: "qty" });
  return (
    <FormSheet
      form={form}
      title={t(`${kind}.title`, { name: line.nameSnapshot })}
      submitLabel={t(`${kind}.submit`, { count: qty })}
      submitVariant={kind === "void" ? "destructive" : "primary"}
      onSubmit={(adjustment) => client.executeCommand(COMMANDS[kind], adjustment)}
      onClose={onClose}
    >
      {line.qty > 1 && (
        <FormField form={form} name="qty">
          {(binding) => <StepperRow {...binding} label={t("adjustment.quantity")} min={1} max={line.qty} />}
        </FormField>
      )}
      <ReasonField form={form} name="reason" kind={kind} />
      <TotalPreview adjustedTab={{ ...tab, subtotal: tab.subtotal - getBilledAmount({ ...line, qty }) }} />
    </FormSheet>
  );
}
