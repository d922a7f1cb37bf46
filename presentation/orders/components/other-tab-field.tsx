import type { ReactElement } from "react";
import type { Tab } from "@/core/orders/models/tab.model";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import type { FieldProps } from "@/presentation/theme/components/field";
import { SelectField } from "@/presentation/theme/components/select-field";
import { useTransferTargets } from "../hooks/use-transfer-targets";

interface OtherTabFieldProps extends FieldProps {
  currentTab: Tab;
  value: string;
  onChange: (tabId: string) => void;
}

export function OtherTabField({ currentTab, ...field }: OtherTabFieldProps): ReactElement {
  const formatMoney = useFormatMoney();
  const options = useTransferTargets(currentTab).otherTabs.map(({ id, type, label, total, waiterName }) => ({
    value: id,
    label: formatTabTitle(type, label),
    description: `${formatMoney(total)} · ${waiterName}`,
  }));
  return <SelectField {...field} options={options} />;
}
