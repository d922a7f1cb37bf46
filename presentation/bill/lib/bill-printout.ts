import { compact, sortBy, sumBy } from "es-toolkit";
import { formatMoney } from "@/core/common/money";
import type { SplitPart } from "@/core/orders/models/tab-split.model";
import type { Tab } from "@/core/orders/models/tab.model";
import type { Bill } from "@/core/payments/models/bill.model";
import type { Payment } from "@/core/payments/models/payment.model";
import type { Refund } from "@/core/payments/models/refund.model";
import { splitGst } from "@/core/payments/rules/build-bill";
import { getAppliedAmount } from "@/core/payments/rules/payment-amounts";
import { i18n } from "@/helpers/i18n";
import {
  formatPartName,
  formatPaymentTitle,
  formatTenderDetails,
} from "@/presentation/payments/lib/payment-text";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import type { Printout, PrintoutRow } from "./printout";

/** The GST service accounting code for restaurant service. */
const RESTAURANT_SAC = "996331";

const t = i18n.getFixedT(null, ["bill", "payments"]);

interface Settlement {
  tab: Pick<Tab, "state" | "paid" | "balance">;
  payments: Payment[];
  parts: SplitPart[];
}

function buildSellerRows({ seller }: Bill): PrintoutRow[] {
  const details = compact([
    seller.legalName !== seller.name && seller.legalName,
    seller.address,
    seller.gstin && t("print.gstin", { number: seller.gstin }),
    seller.fssaiNumber && t("print.fssai", { number: seller.fssaiNumber }),
  ]);
  return [
    { text: seller.name, size: "large" },
    ...details.map((text): PrintoutRow => ({ text, size: "small" })),
  ];
}

function buildLineRows({ lines, currency }: Bill): PrintoutRow[] {
  return lines.map(({ name, modifierText, qty, unitPrice, comped }) => ({
    text: name,
    value: formatMoney(comped ? 0 : unitPrice * qty, currency),
    caption: compact([
      `${qty} × ${formatMoney(unitPrice, currency)}`,
      modifierText,
      comped && t("print.comped"),
    ]).join(" · "),
  }));
}

function buildTaxRows({ kind, taxPct, currency }: Bill, taxableAmount: number, tax: number): PrintoutRow[] {
  if (kind !== "taxInvoice") {
    return taxPct > 0
      ? [{ text: t("payments:totals.tax", { rate: taxPct }), value: formatMoney(tax, currency) }]
      : [];
  }
  const { cgst, sgst } = splitGst(tax);
  return [
    { text: t("print.taxableValue"), value: formatMoney(taxableAmount, currency) },
    { text: t("print.cgst", { rate: taxPct / 2 }), value: formatMoney(cgst, currency) },
    { text: t("print.sgst", { rate: taxPct / 2 }), value: formatMoney(sgst, currency) },
  ];
}

function buildSubtotalRows(bill: Bill): PrintoutRow[] {
  const { subtotal, discount, tax, rounding, currency } = bill;
  return compact([
    { text: t("payments:totals.subtotal"), value: formatMoney(subtotal, currency) },
    discount > 0 && { text: t("payments:totals.discount"), value: formatMoney(-discount, currency) },
    ...buildTaxRows(bill, subtotal - discount, tax),
    rounding !== 0 && { text: t("payments:totals.rounding"), value: formatMoney(rounding, currency) },
  ]);
}

function buildPaymentRows({ tab, payments }: Settlement, currency: string): PrintoutRow[] {
  // An offline device may hold only some of the payments.
  if (sumBy(payments, getAppliedAmount) !== tab.paid) {
    return [{ text: t("payments:totals.paid"), value: formatMoney(tab.paid, currency) }];
  }
  return sortBy(payments, ["createdAt"])
    .filter((payment) => getAppliedAmount(payment) > 0)
    .map((payment) => ({
      text: formatPaymentTitle(payment),
      value: formatMoney(getAppliedAmount(payment), currency),
      caption: formatTenderDetails(payment, currency),
    }));
}

function buildBalanceRows({ tab, parts }: Settlement, currency: string): PrintoutRow[] {
  if (tab.balance <= 0) return [];
  const isOpen = tab.state === "open";
  const partRows = parts
    .filter(({ isPaid }) => isOpen && !isPaid)
    .map(({ index, amount }) => ({ text: formatPartName(index), value: formatMoney(amount, currency) }));
  if (isOpen && tab.paid === 0) return partRows;
  return [
    { text: t("payments:totals.balance"), value: formatMoney(tab.balance, currency), isBold: true },
    ...partRows,
  ];
}

function buildNoteRows({ kind }: Bill, notes: (string | false)[]): PrintoutRow[] {
  return compact([kind !== "plain" && t("print.sac", { code: RESTAURANT_SAC }), ...notes]).map((text) => ({
    text,
    size: "small",
  }));
}

/** A bill with no invoice number is titled provisional, to distinguish it from a tax invoice. */
export function buildBillPrintout(bill: Bill, settlement: Settlement): Printout {
  const { invoiceNumber, kind, currency } = bill;
  const sections: Printout = [
    buildSellerRows(bill),
    compact<PrintoutRow | false>([
      { text: t(invoiceNumber === null ? "titles.provisional" : `titles.${kind}`), isBold: true },
      kind === "billOfSupply" && { text: t("print.composition"), size: "small" },
      invoiceNumber !== null && { text: t("print.number"), value: invoiceNumber },
      { text: t("print.date"), value: formatDateTime(bill.issuedAt, bill.timezone) },
      { text: formatTabTitle(bill.tabType, bill.tabLabel), value: bill.waiterName },
    ]),
    buildLineRows(bill),
    buildSubtotalRows(bill),
    [{ text: t("payments:totals.total"), value: formatMoney(bill.total, currency), size: "large" }],
    [...buildPaymentRows(settlement, currency), ...buildBalanceRows(settlement, currency)],
    buildNoteRows(bill, [invoiceNumber === null && t("print.provisional"), bill.seller.footerNote]),
  ];
  return sections.filter((rows) => rows.length > 0);
}

export function buildCreditNotePrintout(invoice: Bill, refund: Refund): Printout {
  const { currency, timezone } = invoice;
  return [
    buildSellerRows(invoice),
    [
      { text: t("titles.creditNote"), isBold: true },
      { text: t("print.number"), value: refund.creditNoteNumber ?? "" },
      { text: t("print.date"), value: formatDateTime(refund.createdAt, timezone) },
    ],
    [
      { text: t("print.originalNumber"), value: invoice.invoiceNumber ?? "" },
      { text: t("print.originalDate"), value: formatDateTime(invoice.issuedAt, timezone) },
    ],
    [
      ...buildTaxRows(invoice, refund.amount - refund.tax, refund.tax),
      { text: t("print.refundTotal"), value: formatMoney(refund.amount, currency), size: "large" },
      { text: t("payments:refund.method"), value: t(`payments:methods.${refund.method}`) },
    ],
    buildNoteRows(invoice, [
      t("print.reason", { reason: refund.reason }),
      t("print.issuedBy", { name: refund.actorName }),
    ]),
  ];
}
