import { formatDecimalAmount } from "@/core/common/money";
import { UPI_CURRENCY } from "../models/upi-request.model";

interface UpiLinkFields {
  upiId: string;
  payeeName: string;
  /** At most 35 letters and digits. */
  reference: string;
  amount: number;
}

/** UPI apps expect `%20` for a space and a literal `@`, so `URLSearchParams` cannot build this. */
export function buildUpiLink({ upiId, payeeName, reference, amount }: UpiLinkFields): string {
  const parameters = [
    `pa=${upiId}`,
    `pn=${encodeURIComponent(payeeName)}`,
    `tr=${reference}`,
    `am=${formatDecimalAmount(amount, UPI_CURRENCY)}`,
    `cu=${UPI_CURRENCY}`,
  ];
  return `upi://pay?${parameters.join("&")}`;
}
