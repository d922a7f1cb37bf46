import type { LinkError } from "@/core/delivery/models/delivery-link.model";
import type { DeliveryOrder, ProgressReport } from "@/core/delivery/models/delivery-order.model";
import type { PlatformOrder } from "@/core/delivery/models/platform-order.model";

export interface StoreCredentials {
  storeId: string;
  clientId: string;
  clientSecret: string;
}

export interface PlatformEvent {
  id: string;
  externalId: string;
  kind: "created" | "cancelled" | "declineRefused" | "other";
  /** The platform's own name for the event. */
  type: string;
  createdAt: number;
}

/** Every method throws `PlatformError` on failure. */
export interface DeliveryPlatform {
  /** Events repeat until they are acknowledged, and come in any order. */
  listEvents(store: StoreCredentials): Promise<PlatformEvent[]>;
  acknowledgeEvents(store: StoreCredentials, events: PlatformEvent[]): Promise<void>;
  /** Resolves with `null` if the order is malformed, exceeds a limit or is not priced in `currency`. */
  getOrder(store: StoreCredentials, externalId: string, currency: string): Promise<PlatformOrder | null>;
  /** Must tolerate a repeated report. */
  sendReport(store: StoreCredentials, order: DeliveryOrder, report: ProgressReport): Promise<void>;
}

export class PlatformError extends Error {
  readonly retryAfterMs: number;

  constructor(
    readonly kind: LinkError,
    message: string,
    options: ErrorOptions & { retryAfterMs?: number } = {},
  ) {
    super(message, options);
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

export function isPlatformError(error: unknown, kind: LinkError): boolean {
  return error instanceof PlatformError && error.kind === kind;
}
