import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { dismissReturnedLineCommand } from "@/core/orders/commands/dismiss-returned-line.command";
import { returnedLinesQuery } from "@/core/orders/queries/order.queries";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { formatTableTitle } from "@/presentation/shared/lib/tab-title";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useDocuments } from "@/presentation/sync/hooks/use-live-query";
import { Button } from "@/presentation/theme/components/button";
import { Notice } from "@/presentation/theme/components/notice";

/** Lines that did not reach the kitchen: those of `tabId`, or without it, those that the user sent. */
export function ReturnedLineNotices({ tabId }: { tabId?: string }): ReactElement {
  const { t } = useTranslation(["pos", "common"]);
  const actor = useActor();
  const dismissLine = useEnqueueCommand(dismissReturnedLineCommand);
  const lines = useDocuments(returnedLinesQuery).filter((line) =>
    tabId ? line.tabId === tabId : line.waiterId === actor.id,
  );
  return (
    <>
      {lines.map(({ id, tabLabel, qty, name, cause }) => (
        <Notice
          key={id}
          tone="danger"
          message={t("returnedLine", {
            title: formatTableTitle(tabLabel),
            qty,
            reason: t(`rejections.${cause}`, { name }),
          })}
        >
          <Button variant="outline" label={t("common:actions.dismiss")} onPress={() => dismissLine({ id })} />
        </Notice>
      ))}
    </>
  );
}
