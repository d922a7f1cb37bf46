import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { recordPrintCommand } from "@/core/kitchen/commands/record-print.command";
import { groupTickets } from "@/core/kitchen/rules/group-tickets";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useRestaurant } from "@/presentation/shared/hooks/use-restaurant";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { Button } from "@/presentation/theme/components/button";
import { usePrinter } from "../hooks/use-printer";
import { renderKots } from "../lib/kot-markup";

/** Prints one KOT for each ticket among `lines`. */
export function PrintKotButton({ lines }: { lines: readonly OrderLine[] }): ReactElement {
  const { t } = useTranslation("kitchen");
  const { timezone } = useRestaurant();
  const { printMarkup } = usePrinter();
  const recordPrint = useEnqueueCommand(recordPrintCommand);
  const { runAction, isPending } = useAsyncAction(async () => {
    await printMarkup(renderKots(groupTickets(lines), timezone));
    await recordPrint({ lineIds: lines.map(({ id }) => id) });
  });
  return (
    <Button
      variant="outline"
      icon="print-outline"
      label={t("print.print")}
      isLoading={isPending}
      onPress={() => runAction()}
    />
  );
}
