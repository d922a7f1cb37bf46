import type { ReactElement } from "react";
import { useFormatMoney } from "@/presentation/shared/hooks/use-restaurant";
import { ValueRow } from "@/presentation/theme/components/value-row";
import type { AmountRow } from "../lib/amount-rows";

export function AmountList({ rows }: { rows: AmountRow[] }): ReactElement {
  const formatMoney = useFormatMoney();
  return (
    <>
      {rows.map(({ label, amount }) => (
        <ValueRow key={label} label={label} value={formatMoney(amount)} />
      ))}
    </>
  );
}
