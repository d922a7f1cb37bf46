import type { CommandType } from "@/core/common/command";
import { createDocumentQuery } from "@/core/common/query";
import { MINUTE_MS } from "@/core/common/time";
import { deliveryOrderCollection, type OrderIdentity } from "@/core/delivery/models/delivery-order.model";
import type { PlatformOrder } from "@/core/delivery/models/platform-order.model";
import { cancelOrder } from "@/core/delivery/rules/cancel-order";
import { importOrder } from "@/core/delivery/rules/import-order";
import { getPlatformSource } from "@/core/delivery/rules/order-label";
import { applyDeclineRefusal } from "@/core/delivery/rules/progress-reports";
import { executeServerCommand } from "../commands/execute-server-command";
import type { CommandBody } from "../commands/plan-command";
import { computeSha256 } from "../security/hash";
import type { FunctionServices } from "../services";
import { readQuery } from "../store/read-query";
import { isPlatformError, type PlatformEvent } from "./delivery-platform";
import { getPlatform, type StoreConnection } from "./store-connection";

/** A platform can publish an event before it serves the order. */
const MISSING_ORDER_GRACE_MS = 3 * MINUTE_MS;
const ID_HASH_LENGTH = 32;

/** A platform's id can hold any character, so a document id holds its hash. */
function hashExternalId(externalId: string): string {
  return computeSha256(externalId).slice(0, ID_HASH_LENGTH);
}

async function fetchOrder(
  services: FunctionServices,
  { link, credentials, currency }: StoreConnection,
  { externalId, createdAt }: PlatformEvent,
): Promise<PlatformOrder | null> {
  try {
    return await getPlatform(services, link.id).getOrder(credentials, externalId, currency);
  } catch (error) {
    const isOverdue = services.clock.getTime() - createdAt > MISSING_ORDER_GRACE_MS;
    if (isOverdue && isPlatformError(error, "orderMissing")) return null;
    throw error;
  }
}

/** Stores the effect of one order's `events`. It is idempotent and independent of their order. */
export async function applyOrderEvents(
  services: FunctionServices,
  connection: StoreConnection,
  externalId: string,
  events: PlatformEvent[],
): Promise<void> {
  const { restaurantId, link } = connection;
  const source = getPlatformSource(link.id);
  const id = `${source}-${hashExternalId(externalId)}`;
  const identity: OrderIdentity = { id, externalId, platform: link.id, platformName: link.name };
  const actor = { id: source, name: link.name, role: "waiter", active: true } as const;
  const executeOnce = (key: string, type: CommandType, body: CommandBody<void>): Promise<void> =>
    executeServerCommand(services, { commandId: `${id}-${key}`, restaurantId, type, actor }, body);

  if (events.some(({ kind }) => kind === "cancelled")) {
    return executeOnce("cancel", "delivery.cancelOrder", (transaction, context) =>
      cancelOrder(transaction, identity, context),
    );
  }
  const creation = events.find(({ kind }) => kind === "created");
  const orderQuery = createDocumentQuery(deliveryOrderCollection, id);
  if (creation && (await readQuery(services, restaurantId, orderQuery)).length === 0) {
    const details = await fetchOrder(services, connection, creation);
    await executeOnce("import", "delivery.importOrder", (transaction, context) =>
      importOrder(transaction, identity, details, context),
    );
  }
  for (const refusal of events.filter(({ kind }) => kind === "declineRefused")) {
    await executeOnce(hashExternalId(refusal.id), "delivery.reopenOrder", (transaction, context) =>
      applyDeclineRefusal(transaction, id, context),
    );
  }
}
