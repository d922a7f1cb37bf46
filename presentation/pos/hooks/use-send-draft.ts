import { delay } from "es-toolkit";
import { router } from "expo-router";
import { Transaction } from "@/core/common/transaction";
import { menuItemsQuery } from "@/core/menu/queries/menu.queries";
import { sendOrderCommand, type OrderDestination } from "@/core/orders/commands/send-order.command";
import { findSendRejection, getLineToSend } from "@/core/orders/rules/draft-send";
import { formatTicketNumber } from "@/core/orders/rules/ticket-number";
import { playHaptic } from "@/helpers/adapters/haptics";
import { useAsyncAction } from "@/presentation/shared/hooks/use-async-action";
import { showErrorToast } from "@/presentation/shared/lib/toast";
import { useSyncClient } from "@/presentation/sync/context/app-context";
import { useRestaurantClient } from "@/presentation/sync/context/restaurant-context";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { blockRepeatedTap } from "@/presentation/theme/components/tap-shield";
import { selectDraft, updateDraft, usePosStore } from "../store/pos.store";
import { useOpeningHours } from "./use-draft-pricing";

interface SendOptions {
  tabId: string;
  destination: OrderDestination;
  overridesHours: boolean;
}

/**
 * Returns a function that queues the current draft, unless none of its dishes is available. The draft is cleared
 * only after the device has stored it.
 */
export function useSendDraft(onQueued: () => void): (options: SendOptions) => void {
  const store = usePosStore();
  const { clock, deviceId } = useSyncClient();
  const { liveQueries } = useRestaurantClient();
  const isOpenAt = useOpeningHours();
  const enqueueSend = useEnqueueCommand(sendOrderCommand);

  return useAsyncAction(async (options: SendOptions) => {
    const state = store.getState();
    const lines = selectDraft(state).map((line) => getLineToSend(line, clock.getTime(), isOpenAt));
    if (lines.length === 0) return;
    const isMenuLoaded = liveQueries.getResult(menuItemsQuery).status === "ready";
    const rejection = isMenuLoaded ? findSendRejection(new Transaction(liveQueries), lines) : null;
    if (rejection) return showErrorToast(rejection);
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
    blockRepeatedTap();
    router.navigate(options.destination.type === "dineIn" ? "/floor" : `/tab/${options.tabId}`);
  }).runAction;
}
