import { html } from "hono/html";
import { formatMoney } from "@/core/common/money";
import { GUEST_ORDER_LIMITS } from "@/core/guests/models/guest-order.model";
import { getImageUrl } from "@/core/images/rules/image-url";
import { getEffectivePrice } from "@/core/offers/rules/pricing";
import type { GuestContext } from "../guest-context";
import type { GuestDish } from "../guest-menu";

export type Markup = ReturnType<typeof html>;

/** The root of the HTTP Functions, relative to `/guest/{restaurantId}/{token}`. */
const FUNCTIONS_URL_FROM_PAGE = "../..";

const ICON_PATHS = {
  waiter: "M4 17a8 8 0 0 1 16 0M2 17h20M12 9V6M10 6h4M5 21h14",
  bill: "M5 3h14v18l-3.5-2L12 21l-3.5-2L5 21zM9 8h6M9 12h6",
  close: "M6 6l12 12M18 6L6 18",
  scan: "M3 8V3h5M16 3h5v5M21 16v5h-5M8 21H3v-5M7 12h10",
  search: "M4 11a7 7 0 1 0 14 0 7 7 0 1 0-14 0M16 16l5 5",
};

export function renderIcon(name: keyof typeof ICON_PATHS): Markup {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}" /></svg>`;
}

/** Omits the decimals of a whole amount, as printed menus do. */
export function formatPrice({ menu }: GuestContext, amount: number): string {
  return formatMoney(amount, menu.restaurant.currency).replace(/\.0+$/, "");
}

export function getPageImageUrl({ menu }: GuestContext, imageId: string): string {
  return getImageUrl(FUNCTIONS_URL_FROM_PAGE, menu.restaurant.id, imageId);
}

function renderFormerPrice(guest: GuestContext, amount: number): Markup {
  const label = html`<span class="visually-hidden">${guest.t("page.wasPrice")} </span>`;
  return html` <s>${label}${formatPrice(guest, amount)}</s>`;
}

/** The current price, followed by the base price struck out if an offer lowers it. */
export function renderDishPrice(guest: GuestContext, dish: GuestDish): Markup {
  const price = getEffectivePrice(dish, guest.menu.activeRules);
  const basePrice = price < dish.basePrice && renderFormerPrice(guest, dish.basePrice);
  const dietMark =
    dish.diet &&
    html`<i class="${dish.diet}" role="img" aria-label="${guest.t(`common:diet.${dish.diet}`)}"></i>`;
  return html`<b class="price">${dietMark}${formatPrice(guest, price)}${basePrice}</b>`;
}

export function renderTaxNote({ menu, t }: GuestContext): Markup | null {
  const { taxPct } = menu.restaurant;
  return taxPct > 0 ? html`<p class="footnote">${t("page.taxNote", { taxPct })}</p>` : null;
}

export function renderSheetHeader({ t }: GuestContext, title: string): Markup {
  return html`<header>
    <h2 id="sheet-title">${title}</h2>
    <button type="button" data-action="closeSheet" aria-label="${t("common:actions.close")}">
      ${renderIcon("close")}
    </button>
  </header>`;
}

export function renderStepper({ t }: GuestContext, label: string, quantity: number, minimum: number): Markup {
  return html`<div class="stepper">
    <button
      type="button"
      data-action="stepQuantity"
      value="-1"
      aria-label="${t("common:actions.decrease", { label })}"
    >
      −
    </button>
    <input
      type="number"
      name="qty"
      value="${quantity}"
      min="${minimum}"
      max="${GUEST_ORDER_LIMITS.lineQuantity}"
      aria-label="${label}"
      tabindex="-1"
      readonly
    />
    <button
      type="button"
      data-action="stepQuantity"
      value="1"
      aria-label="${t("common:actions.increase", { label })}"
    >
      +
    </button>
  </div>`;
}
