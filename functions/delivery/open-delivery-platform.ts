import { chunk } from "es-toolkit";
import { warn as logWarning } from "firebase-functions/logger";
import { z } from "zod";
import type { DeliveryOrder, ProgressReport } from "@/core/delivery/models/delivery-order.model";
import type { DeliveryPlatform, PlatformEvent } from "./delivery-platform";
import { assertSuccess, createRequestSender, parseBody } from "./open-delivery-http";
import { parseOpenDeliveryOrder } from "./open-delivery-order";

const REQUEST_TIMEOUT_MS = 8000;
const MAX_EVENTS_PER_ACKNOWLEDGMENT = 100;
/** The order is gone, or is already at or past the reported state. A retry cannot succeed. */
const REPORT_NO_OP_STATUSES = [404, 422];

const EVENT_KINDS = new Map<string, PlatformEvent["kind"]>([
  ["CREATED", "created"],
  ["CANCELLED", "cancelled"],
  ["CANCELLATION_REQUEST_DENIED", "declineRefused"],
]);

const eventSchema = z.object({
  eventId: z.string().min(1),
  eventType: z.string(),
  orderId: z.string().min(1).max(200),
  createdAt: z.string().transform(Date.parse).pipe(z.number()).catch(0),
});

function parseEvent(data: unknown): PlatformEvent[] {
  const parsed = eventSchema.safeParse(data);
  if (!parsed.success) {
    logWarning(`Skipped a malformed delivery event: ${z.prettifyError(parsed.error)}`);
    return [];
  }
  const { eventId: id, eventType: type, orderId: externalId, createdAt } = parsed.data;
  return [{ id, externalId, type, createdAt, kind: EVENT_KINDS.get(type) ?? "other" }];
}

function getOrderPath(externalId: string): string {
  return `/v1/orders/${encodeURIComponent(externalId)}`;
}

function getCancellationCause({ holdCause }: DeliveryOrder): { code: string; reason: string } {
  if (holdCause === "soldOut") return { code: "UNAVAILABLE_ITEM", reason: "An item is sold out" };
  if (holdCause === "closed") return { code: "OUTSIDE_DELIVERY_HOURS", reason: "The restaurant is closed" };
  if (holdCause === "unreadable") return { code: "SYSTEMIC_ISSUES", reason: "The order could not be read" };
  return { code: "INTERNAL_DIFFICULTIES_OF_THE_RESTAURANT", reason: "The restaurant cannot make this order" };
}

function buildReportRequest(order: DeliveryOrder, report: ProgressReport): { action: string; body?: object } {
  switch (report) {
    case "accepted":
      return {
        action: "confirm",
        body: { createdAt: new Date(order.changedAt).toISOString(), orderExternalCode: order.id },
      };
    case "ready":
      return { action: "readyForPickup" };
    case "declined":
      return { action: "requestCancellation", body: { ...getCancellationCause(order), mode: "MANUAL" } };
  }
}

/** A client for Open Delivery 1.7. It calls only `baseUrl`, never an event's `orderURL`. */
export function createOpenDeliveryPlatform(
  baseUrl: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): DeliveryPlatform {
  const sendRequest = createRequestSender(baseUrl, timeoutMs);
  return {
    async listEvents(store) {
      const response = await sendRequest(store, "GET", "/v1/events:polling");
      assertSuccess(response, { 400: "unknownStore" });
      return response.status === 204 ? [] : parseBody(response, z.array(z.unknown())).flatMap(parseEvent);
    },
    async acknowledgeEvents(store, events) {
      const entries = events.map(({ id, externalId, type }) => ({
        id,
        orderId: externalId,
        eventType: type,
      }));
      for (const batch of chunk(entries, MAX_EVENTS_PER_ACKNOWLEDGMENT)) {
        assertSuccess(await sendRequest(store, "POST", "/v1/events/acknowledgment", batch));
      }
    },
    async getOrder(store, externalId, currency) {
      const response = await sendRequest(store, "GET", getOrderPath(externalId));
      assertSuccess(response, { 404: "orderMissing" });
      const { data, error } = parseOpenDeliveryOrder(response.body, currency);
      if (error) logWarning(`Delivery order ${externalId} is unreadable: ${z.prettifyError(error)}`);
      return data ?? null;
    },
    async sendReport(store, order, report) {
      const { action, body } = buildReportRequest(order, report);
      const response = await sendRequest(store, "POST", `${getOrderPath(order.externalId)}/${action}`, body);
      if (!REPORT_NO_OP_STATUSES.includes(response.status)) assertSuccess(response);
    },
  };
}
