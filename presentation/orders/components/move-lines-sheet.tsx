import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { moveLinesCommand } from "@/core/adjustments/commands/move-lines.command";
import type { LinePortion } from "@/core/adjustments/rules/line-portion";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { FormField } from "@/presentation/shared/forms/form-field";
import { FormSheet } from "@/presentation/shared/forms/form-sheet";
import { useZodForm } from "@/presentation/shared/forms/use-zod-form";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { Field, type FieldProps } from "@/presentation/theme/components/field";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Stepper } from "@/presentation/theme/components/stepper";
import { useTabLines } from "../hooks/use-tab-lines";
import { formatLineModifiers, formatLineTitle } from "../lib/line-text";
import type { TabSheetProps } from "../lib/tab-sheet-props";
import { OtherTabField } from "./other-tab-field";

interface PortionsFieldProps extends FieldProps {
  lines: OrderLine[];
  value: LinePortion[];
  onChange: (portions: LinePortion[]) => void;
}

function PortionsField({ lines, value, onChange, ...field }: PortionsFieldProps): ReactElement {
  const qtyByLineId = new Map(value.map(({ lineId, qty }) => [lineId, qty]));
  const setQuantity = (lineId: string, qty: number): void => {
    const otherPortions = value.filter((portion) => portion.lineId !== lineId);
    onChange(qty > 0 ? [...otherPortions, { lineId, qty }] : otherPortions);
  };
  return (
    <Field {...field}>
      <ListGroup>
        {lines.map((line) => (
          <ListRow
            key={line.id}
            title={formatLineTitle(line)}
            subtitle={formatLineModifiers(line)}
            trailing={
              <Stepper
                label={line.nameSnapshot}
                value={qtyByLineId.get(line.id) ?? 0}
                min={0}
                max={line.qty}
                onChange={(qty) => setQuantity(line.id, qty)}
              />
            }
          />
        ))}
      </ListGroup>
    </Field>
  );
}

export function MoveLinesSheet({ tab, onClose }: TabSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const client = useRestaurantClient();
  const lines = useTabLines(tab.id).documents.filter(({ voided }) => !voided);
  const form = useZodForm(moveLinesCommand.schema, { sourceTabId: tab.id, targetTabId: "", portions: [] });
  return (
    <FormSheet
      form={form}
      title={t("actions.moveLines")}
      submitLabel={t("moveLines.submit")}
      onSubmit={(transfer) => client.executeCommand(moveLinesCommand, transfer)}
      onClose={onClose}
    >
      <FormField form={form} name="targetTabId">
        {(binding) => <OtherTabField {...binding} currentTab={tab} label={t("moveLines.target")} />}
      </FormField>
      <FormField form={form} name="portions">
        {(binding) => <PortionsField {...binding} lines={lines} label={t("moveLines.portions")} />}
      </FormField>
    </FormSheet>
  );
}
