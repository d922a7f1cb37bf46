import { html } from "hono/html";
import { formatMoney } from "@/core/common/money";
import type { Shift } from "@/core/ledger/models/shift.model";
import { calculateVariance } from "@/core/ledger/rules/shift-cash";
import type { Restaurant } from "@/core/restaurant/models/restaurant.model";
import { i18n } from "@/helpers/i18n";
import type { Markup } from "@/presentation/printing/lib/paper-page";
import { listAdjustmentRows, listMethodRows, type AmountRow } from "@/presentation/reports/lib/amount-rows";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { formatVariance, getSignedAmount, listCashRows } from "./shift-rows";

function renderRow(label: string, value: string): Markup {
  return html`<div class="row"><span>${label}</span><span>${value}</span></div>`;
}

function renderSection(title: string, rows: Markup[]): Markup | null {
  return rows.length > 0
    ? html`<hr />
        <p><b>${title}</b></p>
        ${rows}`
    : null;
}

/** The printed summary of a closed shift. */
export function renderShiftSummary(shift: Shift, { name, currency, timezone }: Restaurant): Markup {
  const { totals, closedAt, forceCloseReason } = shift;
  const renderAmountRow = ({ label, amount }: AmountRow): Markup =>
    renderRow(label, formatMoney(amount, currency));
  const detailRows = [
    renderRow(i18n.t("shifts:summary.opened"), formatDateTime(shift.openedAt, timezone)),
    renderRow(i18n.t("shifts:summary.closed"), closedAt === null ? "" : formatDateTime(closedAt, timezone)),
    renderRow(i18n.t("shifts:summary.closedBy"), shift.closedByName ?? ""),
  ];
  const salesRows = [
    renderAmountRow({ label: i18n.t("reports:figures.revenue"), amount: totals.revenue }),
    renderRow(i18n.t("reports:figures.orders"), String(totals.orders)),
    renderAmountRow({ label: i18n.t("reports:figures.tax"), amount: totals.tax }),
  ];
  const movementRows = shift.cashMovements.map((movement) => ({
    label: movement.reason,
    amount: getSignedAmount(movement),
  }));
  const cashRows = [
    ...listCashRows(shift),
    { label: i18n.t("shifts:cash.expected"), amount: shift.cashExpected },
    { label: i18n.t("shifts:cash.counted"), amount: shift.cashCounted },
  ];
  const sections = [
    renderSection(i18n.t("shifts:summary.title"), detailRows),
    renderSection(i18n.t("reports:sections.sales"), salesRows),
    renderSection(i18n.t("reports:sections.methods"), listMethodRows(totals).map(renderAmountRow)),
    renderSection(i18n.t("reports:sections.adjustments"), listAdjustmentRows(totals).map(renderAmountRow)),
    renderSection(i18n.t("shifts:movement.title"), movementRows.map(renderAmountRow)),
    renderSection(i18n.t("shifts:cash.title"), cashRows.map(renderAmountRow)),
  ];
  const forceCloseNote =
    forceCloseReason && i18n.t("shifts:summary.forceClosed", { reason: forceCloseReason });
  return html`
    <h1 class="center large">${name}</h1>
    ${sections}
    <hr />
    <p class="center">${i18n.t("shifts:cash.variance")}</p>
    <p class="center large">${formatVariance(calculateVariance(shift), currency)}</p>
    <p class="center">${forceCloseNote}</p>
  `;
}
