import type { UpiQr } from "@/core/payments/models/upi-request.model";

interface NewUpiRequest {
  reference: string;
  /** The restaurant's id. The provider maps it to the account that receives the money. */
  merchantId: string;
  /** In paise. */
  amount: number;
  expiresInSeconds: number;
}

export type UpiStatusReport =
  | { status: "paid"; paidAmount: number; transactionId: string }
  | { status: "pending" | "failed" | "expired" };

/** `docs/integrations/upi.md` describes the HTTP form of this contract. Every method throws `UpiProviderError`. */
export interface UpiProvider {
  createRequest(request: NewUpiRequest): Promise<UpiQr>;
  getStatus(reference: string): Promise<UpiStatusReport>;
  /** A payment that is already under way can still complete. */
  cancelRequest(reference: string): Promise<void>;
}

export class UpiProviderError extends Error {
  constructor(
    readonly kind: "rateLimited" | "unknownMerchant" | "unavailable",
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
