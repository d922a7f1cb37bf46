import { delay } from "es-toolkit";
import { router } from "expo-router";
import { sendOrderCommand, type OrderDestination } from "@/core/orders/commands/send-order.command";
import { refreshDraftLine } from "@/core/orders/rules/draft";
import { formatTicketNumber } from "@/core/orders/rules/ticket-number";
import { playHaptic } from "@/helpers/adapters/haptics";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { selectDraft, updateDraft, usePosStore } from "../store/pos.store";

interface SendOptions {
  tabId: string;
  destination: OrderDestination;
  overridesHours: boolean;
}

/** Returns a function that queues the current draft. The draft is cleared only after the device has stored it. */
export function useSendDraft(onQueued: () => void): (options: SendOptions) => void {
  const store = usePosStore();
  const { clock, deviceId } = useSyncClient();
  const enqueueSend = useEnqueueCommand(sendOrderCommand);

  return useAsyncAction(async (options: SendOptions) => {
    const state = store.getState();
    const lines = selectDraft(state).map((line) => refreshDraftLine(line, clock.getTime()));
    if (lines.length === 0) return;
    const ticketNumber = formatTicketNumber(deviceId, state.sendCount);
    if (!(await enqueueSend({ ...options, lines, ticketNumber }))) return;

    playHaptic();
    // The request leaves in pending microtasks, which must not wait for the screens to render.
    await delay(0);
    updateDraft(
      store,
      (draft) => draft.filter(({ id }) => !lines.some((line) => line.id === id)),
      state.target,
    );
    const customer = state.target.kind === "takeaway" ? null : state.customer;
    store.setState({ target: { kind: "unassigned" }, customer, sendCount: state.sendCount + 1 });
    onQueued();
    router.navigate(options.destination.type === "dineIn" ? "/floor" : `/tab/${options.tabId}`);
  }).runAction;
}
