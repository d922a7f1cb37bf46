import Papa from "papaparse";
import { formatDecimalAmount } from "@/core/common/money";
import { getLocalTime, LOCAL_DATE_FORMAT } from "@/core/common/time";
import type { RegisterEntry } from "@/core/ledger/rules/invoice-register";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import { i18n } from "@/helpers/i18n";

/** Makes a spreadsheet read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
/** Text that a spreadsheet would evaluate. Papa's default pattern also matches negative amounts. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

const COLUMNS = [
  "kind",
  "number",
  "date",
  "time",
  "businessDate",
  "source",
  "label",
  "staffName",
  "subtotal",
  "discount",
  "taxableValue",
  "taxPct",
  "cgst",
  "sgst",
  "tax",
  "rounding",
  "total",
  "writeOff",
  "originalNumber",
  "reason",
] as const;
type Column = (typeof COLUMNS)[number];

function formatCells(entry: RegisterEntry, { currency, timezone }: Restaurant): Record<Column, string> {
  const formatAmount = (amount: number): string => formatDecimalAmount(amount, currency);
  const localTime = getLocalTime(entry.issuedAt, timezone);
  return {
    ...entry,
    kind: i18n.t(`reports:export.kinds.${entry.kind}`),
    date: localTime.format(LOCAL_DATE_FORMAT),
    time: localTime.format("HH:mm"),
    source: i18n.t(`reports:channels.${entry.channel}`),
    subtotal: formatAmount(entry.subtotal),
    discount: formatAmount(entry.discount),
    taxableValue: formatAmount(entry.subtotal - entry.discount),
    taxPct: String(entry.taxPct),
    cgst: formatAmount(entry.cgst),
    sgst: formatAmount(entry.sgst),
    tax: formatAmount(entry.tax),
    rounding: formatAmount(entry.rounding),
    total: formatAmount(entry.total),
    writeOff: formatAmount(entry.writeOff),
  };
}

export function formatInvoiceCsv(entries: RegisterEntry[], restaurant: Restaurant): string {
  const hasGst = restaurant.currency === "INR";
  const columns = COLUMNS.filter((column) => hasGst || (column !== "cgst" && column !== "sgst"));
  const header: string[] = columns.map((column) => i18n.t(`reports:export.columns.${column}`));
  const rows = entries.map((entry) => {
    const cells = formatCells(entry, restaurant);
    return columns.map((column) => cells[column]);
  });
  return BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
