import { sumBy } from "es-toolkit";
import { html } from "hono/html";
import { LIMITS } from "@/core/common/limits";
import { areSelectionsValid, resolveModifiers } from "@/core/menu/rules/modifiers";
import { calculateUnitPrice } from "@/core/offers/rules/pricing";
import { getLineAmount } from "@/core/orders/rules/tab-totals";
import type { GuestContext } from "../guest-context";
import { findDish, type GuestMenu } from "../guest-menu";
import type { CartLine } from "../guest-protocol";
import { formatPrice, renderSheetHeader, renderStepper, renderTaxNote, type Markup } from "./elements";

/** Returns `null` if the dish is unavailable or its modifiers no longer match. */
function calculateLineAmount(menu: GuestMenu, { dishKey, selections, qty }: CartLine): number | null {
  const dish = findDish(menu, dishKey);
  if (!dish || !areSelectionsValid(dish, selections)) return null;
  const unitPrice = calculateUnitPrice(dish, resolveModifiers(dish, selections), menu.activeRules);
  return getLineAmount({ unitPrice, qty });
}

function renderCartLine(guest: GuestContext, line: CartLine, amount: number | null): Markup {
  const { t } = guest;
  return html`<li data-line="${line.id}">
    <div id="line-${line.id}" data-live>
      <h3>${line.name}</h3>
      <p>${line.selections.map(({ optionName }) => optionName).join(", ")}</p>
      ${amount === null ? html`<span class="pill danger">${t("page.unavailable")}</span>` : html`<b>${formatPrice(guest, amount)}</b>`}
    </div>
    ${renderStepper(guest, line.name, line.qty, 0)}
    <input
      type="text"
      name="note"
      value="${line.note}"
      maxlength="${LIMITS.noteLength}"
      aria-label="${t("page.noteFor", { name: line.name })}"
      placeholder="${t("page.note")}"
      autocomplete="off"
    />
  </li>`;
}

export function renderCartSheet(guest: GuestContext, lines: readonly CartLine[]): Markup {
  const { t } = guest;
  const pricedLines = lines.map((line) => ({ line, amount: calculateLineAmount(guest.menu, line) }));
  const subtotal = sumBy(pricedLines, ({ amount }) => amount ?? 0);
  return html`<div>
    ${renderSheetHeader(guest, t("page.yourOrder"))}
    <ul class="sheet-body cart">
      ${pricedLines.map(({ line, amount }) => renderCartLine(guest, line, amount))}
    </ul>
    <footer>
      <p class="notice danger" role="alert"></p>
      <div id="subtotal" data-amount="${subtotal}" data-live>
        <div>${t("page.subtotal")}${renderTaxNote(guest)}</div>
        <b>${formatPrice(guest, subtotal)}</b>
      </div>
      <button class="primary" data-action="placeOrder">${t("page.placeOrder")}</button>
    </footer>
  </div>`;
}
