import { formatMoney } from "@/core/common/money";
import type { Payment } from "@/core/payments/models/payment.model";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import { i18n } from "@/helpers/i18n";
import { formatClockTime } from "@/presentation/shared/lib/format-time";

const t = i18n.getFixedT(null, "payments");

export function formatPartName(splitIndex: number): string {
  return t("split.part", { number: splitIndex + 1 });
}

/** `Cash` or `Card · Part 2`. */
export function formatPaymentTitle({ method, splitIndex }: Payment): string {
  const methodName = t(`methods.${method}`);
  return splitIndex === null ? methodName : `${methodName} · ${formatPartName(splitIndex)}`;
}

/** The reference of a card or UPI payment, or the change given for cash. Empty if there is neither. */
export function formatTenderDetails({ providerRef, tendered, amount }: Payment, currency: string): string {
  if (providerRef) return t("details.reference", { reference: providerRef });
  if (tendered === null || tendered === amount) return "";
  return t("details.change", {
    tendered: formatMoney(tendered, currency),
    change: formatMoney(tendered - amount, currency),
  });
}

/** Returns one fact per line. */
export function formatPaymentDetails(payment: Payment, { currency, timezone }: Restaurant): string {
  const { amount, requestedAmount, confirmedBy, excess, saleRefunded } = payment;
  const formatAmount = (value: number): string => formatMoney(value, currency);
  return [
    `${payment.takenByName} · ${formatClockTime(payment.paidAt ?? payment.createdAt, timezone)}`,
    formatTenderDetails(payment, currency),
    confirmedBy && t("details.confirmedBy", { name: confirmedBy.name }),
    requestedAmount &&
      requestedAmount !== amount &&
      t("details.wrongAmount", { amount: formatAmount(requestedAmount) }),
    excess > 0 && t("details.excess", { amount: formatAmount(excess) }),
    saleRefunded > 0 && t("details.refunded", { amount: formatAmount(saleRefunded) }),
  ]
    .filter(Boolean)
    .join("\n");
}
