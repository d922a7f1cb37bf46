import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import type { SplitPart } from "@/core/orders/models/tab-split.model";
import { isLineBillable } from "@/core/orders/rules/tab-totals";
import type { PartRequest } from "@/core/payments/models/split.model";
import { sumAssignedQuantities } from "@/core/payments/rules/split-parts";
import { formatLineModifiers } from "@/presentation/orders/lib/line-text";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { ChoiceField } from "@/presentation/theme/components/choice-field";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Stepper } from "@/presentation/theme/components/stepper";
import { tw } from "@/presentation/theme/lib/tw";
import { formatPartName } from "../lib/payment-text";

interface LineAssignerProps {
  lines: OrderLine[];
  /** Paid and unpaid. */
  parts: SplitPart[];
  onChange: (unpaidParts: PartRequest[]) => void;
}

/** Selects an unpaid part and sets how many of each line it pays for. */
export function LineAssigner({ lines, parts, onChange }: LineAssignerProps): ReactElement | null {
  const { t } = useTranslation("payments");
  const formatMoney = useFormatMoney();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const unpaidParts = parts.filter(({ isPaid }) => !isPaid);
  const selectedPart = unpaidParts.find(({ index }) => index === selectedIndex) ?? unpaidParts[0];
  if (!selectedPart) return null;

  const assignedQuantities = sumAssignedQuantities(parts);
  const selectedQuantities = sumAssignedQuantities([selectedPart]);
  const setQuantity = (lineId: string, qty: number): void => {
    const otherLines = selectedPart.lines.filter((line) => line.lineId !== lineId);
    const selectedLines = qty > 0 ? [...otherLines, { lineId, qty }] : otherLines;
    onChange(unpaidParts.map((part) => ({ lines: part === selectedPart ? selectedLines : part.lines })));
  };
  const renderLine = (line: OrderLine): ReactElement => {
    const qty = selectedQuantities.get(line.id) ?? 0;
    const unassignedQty = Math.max(0, line.qty - (assignedQuantities.get(line.id) ?? 0));
    const availability = t("split.unassigned", { price: formatMoney(line.unitPrice), count: unassignedQty });
    return (
      <ListRow
        key={line.id}
        title={line.nameSnapshot}
        subtitle={[formatLineModifiers(line), availability].filter(Boolean).join("\n")}
        trailing={
          <Stepper
            label={line.nameSnapshot}
            value={qty}
            min={0}
            max={qty + unassignedQty}
            onChange={(value) => setQuantity(line.id, value)}
          />
        }
      />
    );
  };

  return (
    <View style={tw`gap-3`}>
      <ChoiceField
        label={t("split.dishesFor")}
        hint={t("split.sharedHint")}
        options={unpaidParts.map(({ index, amount }) => ({
          value: index,
          label: `${formatPartName(index)} · ${formatMoney(amount)}`,
        }))}
        value={selectedPart.index}
        onChange={setSelectedIndex}
      />
      <ListGroup>{lines.filter(isLineBillable).map(renderLine)}</ListGroup>
    </View>
  );
}
