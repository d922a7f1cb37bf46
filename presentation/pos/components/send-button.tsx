import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getLineToSend } from "@/core/orders/rules/draft-send";
import { createId } from "@/helpers/adapters/create-id";
import { CoversSheet } from "@/presentation/floor/components/covers-sheet";
import { useClockValue } from "@/presentation/shared/hooks/use-now";
import { usePermission } from "@/presentation/shared/hooks/use-restaurant";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { Button } from "@/presentation/theme/components/button";
import { tw } from "@/presentation/theme/lib/tw";
import { useOpeningHours } from "../hooks/use-draft-pricing";
import { useOrderTarget } from "../hooks/use-order-target";
import { useSendDraft } from "../hooks/use-send-draft";
import { selectDraft, usePosState, usePosStore, type PosState } from "../store/pos.store";
import { CustomerSheet } from "./customer-sheet";
import { TablePickerSheet } from "./table-picker-sheet";

/** Sends the draft. If the table, the covers or the customer is unknown, it asks for that first. */
export function SendButton({ onSent }: { onSent?: () => void }): ReactElement {
  const { t } = useTranslation("pos");
  const store = usePosStore();
  const hasLines = usePosState((state) => selectDraft(state).length > 0);
  const { target, table, tab } = useOrderTarget();
  const isOpenAt = useOpeningHours();
  const canOverrideHours = usePermission("hours.override");
  const { clock } = useSyncClient();
  const hasLineOutsideHours = (state: PosState, now: number): boolean =>
    selectDraft(state).some((line) => !isOpenAt(getLineToSend(line, now, isOpenAt).addedAt));
  // The answer changes with the draft and with the time.
  usePosState((state) => hasLineOutsideHours(state, clock.getTime()));
  const overridesHours = useClockValue((now) => hasLineOutsideHours(store.getState(), now));
  const sendDraft = useSendDraft(() => onSent?.());
  const [prompt, setPrompt] = useState<"table" | "covers" | "customer" | null>(null);
  const closePrompt = (): void => setPrompt(null);

  const sendTakeaway = (customer: NonNullable<PosState["customer"]>): void =>
    sendDraft({ tabId: createId(), destination: { type: "takeaway", ...customer }, overridesHours });
  const sendDineIn = (tableId: string, covers: number): void =>
    sendDraft({
      tabId: tab?.id ?? createId(),
      destination: { type: "dineIn", tableId, covers },
      overridesHours,
    });

  const handlePress = (): void => {
    const { customer } = store.getState();
    if (target.kind === "tab")
      sendDraft({ tabId: target.id, destination: { type: "existingTab" }, overridesHours });
    else if (target.kind === "takeaway" && customer) sendTakeaway(customer);
    else if (target.kind === "takeaway") setPrompt("customer");
    else if (table && tab) sendDineIn(table.id, Math.max(1, tab.covers));
    else setPrompt(table ? "covers" : "table");
  };

  return (
    <>
      <Button
        size="large"
        icon="send"
        label={overridesHours && canOverrideHours ? t("send.override") : t("send.action")}
        disabled={!hasLines || (overridesHours && !canOverrideHours)}
        onPress={handlePress}
        style={tw`min-w-32 shrink`}
      />
      {prompt === "table" && <TablePickerSheet onClose={closePrompt} />}
      {prompt === "covers" && table && (
        <CoversSheet
          table={table}
          onSelect={(covers) => sendDineIn(table.id, covers)}
          onClose={closePrompt}
        />
      )}
      {prompt === "customer" && (
        <CustomerSheet submitLabel={t("send.action")} onSaved={sendTakeaway} onClose={closePrompt} />
      )}
    </>
  );
}
