import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { sendOrderCommand } from "@/core/orders/commands/send-order.command";
import type { OutboxEntry } from "@/core/sync/outbox";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useSession } from "@/presentation/sync/context/session-context";
import { Button } from "@/presentation/theme/components/button";
import { unionBy } from "es-toolkit";
import { updateDraft, usePosStore } from "../store/pos.store";

/** Moves the lines of a rejected send back into the POS draft, where they can be changed and sent again. */
export function RestoreDraftButton({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const store = usePosStore();
  const { clock } = useSyncClient();
  const { outbox } = useSession();
  const { runAction } = useAsyncAction(async () => {
    const { tabId, destination, lines } = sendOrderCommand.schema.parse(entry.payload);
    if (destination.type === "dineIn") store.setState({ target: { kind: "table", id: destination.tableId } });
    if (destination.type === "existingTab") store.setState({ target: { kind: "tab", id: tabId } });
    if (destination.type === "takeaway") {
      const { customerName, phone } = destination;
      store.setState({ target: { kind: "takeaway" }, customer: { customerName, phone } });
    }
    const restoredLines = lines.map((line) => ({ ...line, addedAt: clock.getTime() }));
    updateDraft(store, (draft) => unionBy(draft, restoredLines, ({ id }) => id));
    await outbox.deleteEntries(({ sequence }) => sequence === entry.sequence);
    router.dismissTo("/pos");
  });
  return <Button variant="outline" label={t("actions.edit")} onPress={() => runAction()} />;
}
