import { randomUUID } from "node:crypto";
import { z } from "zod";
import { buildFakeOrder, type FakeOrderOptions } from "./fake-delivery-orders";

/** Every store has this secret. A store's client id is its store id. */
export const FAKE_CLIENT_SECRET = "fake-delivery-secret";

export const failureModeSchema = z.enum(["none", "429", "503", "timeout", "revoked"]);
export type FailureMode = z.infer<typeof failureModeSchema>;

export interface FakeOrder {
  body: ReturnType<typeof buildFakeOrder>;
  /** Every event type published for the order, oldest first. */
  history: string[];
}

export class FakeStore {
  readonly orders: FakeOrder[] = [];
  /** The events that are not yet acknowledged. */
  events: { eventId: string; eventType: string; orderId: string; orderURL: string; createdAt: string }[] = [];
  tokens: string[] = [];
  failureMode: FailureMode = "none";

  constructor(readonly id: string) {}

  findOrder(orderId: string): FakeOrder | undefined {
    return this.orders.find(({ body }) => body.id === orderId);
  }

  /** The order is served, but no event announces it. Returns its id. */
  addOrder(options?: FakeOrderOptions): string {
    const body = buildFakeOrder(this.id, options);
    this.orders.push({ body, history: [] });
    return body.id;
  }

  publishEvent(orderId: string, eventType: string): void {
    this.findOrder(orderId)?.history.push(eventType);
    const orderURL = `https://platform.invalid/v1/orders/${orderId}`;
    this.events.push({
      eventId: randomUUID(),
      eventType,
      orderId,
      orderURL,
      createdAt: new Date().toISOString(),
    });
  }
}
