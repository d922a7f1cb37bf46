import { deliveryLinkCollection } from "@/core/delivery/models/delivery-link.model";
import { deliveryOrderCollection, type OrderIdentity } from "@/core/delivery/models/delivery-order.model";
import type { PlatformItem, PlatformOrder } from "@/core/delivery/models/platform-order.model";
import { cancelOrder } from "@/core/delivery/rules/cancel-order";
import { importOrder } from "@/core/delivery/rules/import-order";
import { applyDeclineRefusal } from "@/core/delivery/rules/progress-reports";
import { orderLineCollection } from "@/core/orders/models/order-line.model";
import { tabCollection } from "@/core/orders/models/tab.model";
import { planCommand, type CommandBody } from "@/functions/commands/plan-command";
import { MemoryRestaurant } from "./memory-restaurant";
import { createTestId } from "./sample-data";

export const ORDER_ID = "order";

/** A Paneer Tikka at the platform's price of ₹230.50. */
export function buildPlatformItem(fields: Partial<PlatformItem> = {}): PlatformItem {
  return { code: null, name: "Paneer Tikka", qty: 1, unitPrice: 23_050, options: [], note: "", ...fields };
}

const PREPAID_ORDER: PlatformOrder = {
  displayId: "4821",
  customerName: null,
  note: "",
  items: [buildPlatformItem()],
  fees: [],
  discount: 0,
  amountToCollect: 0,
  scheduledAt: null,
};

function buildIdentity(id: string): OrderIdentity {
  return { id, platform: "A", platformName: "Dabba", externalId: `external-${id}` };
}

/** An in-memory restaurant that rounds its own totals, with platform A linked as "Dabba". */
export class DeliveryRestaurant extends MemoryRestaurant {
  constructor() {
    super({ roundsTotals: true });
    const link = deliveryLinkCollection.schema.parse({
      id: "A",
      name: "Dabba",
      storeId: "store",
      clientId: "client",
    });
    this.writeDocuments((transaction) => transaction.create(deliveryLinkCollection, link));
  }

  /** `null` imports an unreadable order. */
  importOrder(fields: Partial<PlatformOrder> | null = {}, id = ORDER_ID) {
    const details = fields && { ...PREPAID_ORDER, ...fields };
    this.runServerCommand((transaction, context) =>
      importOrder(transaction, buildIdentity(id), details, context),
    );
  }

  cancelOrder() {
    this.runServerCommand((transaction, context) =>
      cancelOrder(transaction, buildIdentity(ORDER_ID), context),
    );
  }

  refuseDecline() {
    this.runServerCommand((transaction, context) => applyDeclineRefusal(transaction, ORDER_ID, context));
  }

  getOrder() {
    return this.getDocument(deliveryOrderCollection, ORDER_ID);
  }

  getTab() {
    return this.getDocument(tabCollection, ORDER_ID);
  }

  listLines() {
    return this.listDocuments(orderLineCollection);
  }

  private runServerCommand(body: CommandBody<void>) {
    const actor = { id: "deliveryA", name: "Dabba", role: "waiter", active: true } as const;
    const { id: restaurantId, now } = this;
    const metadata = {
      commandId: createTestId(),
      restaurantId,
      type: "test",
      actor,
      sender: null,
      issuedAt: now,
      now,
    };
    this.applyChanges(planCommand(this, metadata, body, true).changes);
  }
}
