import { html } from "hono/html";
import { callKindSchema } from "@/core/guests/models/guest-call.model";
import { GUEST_ORDER_LIMITS } from "@/core/guests/models/guest-order.model";
import { isTableCode } from "@/core/tables/rules/table-code";
import type { GuestContext, PageAssets } from "../guest-context";
import type { GuestDish } from "../guest-menu";
import { renderDocument } from "./document";
import { getPageImageUrl, renderDishPrice, renderIcon, renderTaxNote, type Markup } from "./elements";
import { renderOpeningHours } from "./opening-hours";

function formatSubtitle({ table, t }: GuestContext): string {
  if (!table) return t("page.menu");
  return isTableCode(table.label) ? t("common:tabTitle.table", { label: table.label }) : table.label;
}

function renderPromos(guest: GuestContext): Markup {
  const images = guest.menu.promos.map(
    ({ imageId, title }) =>
      html`<img src="${getPageImageUrl(guest, imageId)}" alt="${title}" loading="lazy" />`,
  );
  return html`<section class="promos" aria-label="${guest.t("page.promos")}" tabindex="0">
    ${images}
  </section>`;
}

function renderHeader(guest: GuestContext): Markup {
  const { menu, table, language, t } = guest;
  const otherLanguage = language === "en" ? "hi" : "en";
  return html`<header id="header" data-live>
    <div class="masthead">
      ${menu.logoImageId && html`<img src="${getPageImageUrl(guest, menu.logoImageId)}" alt="" />`}
      <div>
        <h1>${menu.restaurant.name}</h1>
        <p>${formatSubtitle(guest)}</p>
      </div>
      <a class="chip" href="?lang=${otherLanguage}" lang="${otherLanguage}"
        >${t("page.languageName", { lng: otherLanguage })}</a
      >
    </div>
    ${menu.hours && renderOpeningHours(guest, menu.hours)}
    ${table && !menu.isOpen && html`<p class="notice warning">${t("rejections.restaurantClosed")}</p>`}
    ${menu.promos.length > 0 && renderPromos(guest)}
  </header>`;
}

function renderToolbar({ menu, t }: GuestContext): Markup {
  const links = menu.sections.map(
    ({ name }, index) => html`<a class="chip" href="#section-${index}">${name}</a>`,
  );
  const diets = new Set(menu.sections.flatMap(({ dishes }) => dishes.map(({ diet }) => diet)));
  const hasVegFilter = diets.has("veg") && (diets.has("nonVeg") || diets.has("egg"));
  return html`<div class="toolbar">
    <div class="filters needs-script" role="search">
      <input
        id="search"
        type="search"
        aria-label="${t("pos:menu.search")}"
        placeholder="${t("pos:menu.search")}"
        autocomplete="off"
      />
      <label class="chip" ${!hasVegFilter && "hidden"}
        ><input id="veg-only" type="checkbox" />${t("page.vegOnly")}</label
      >
    </div>
    <nav id="categories" aria-label="${t("page.categories")}" data-live>${links}</nav>
  </div>`;
}

function renderDish(guest: GuestContext, dish: GuestDish): Markup {
  const canOrder = guest.table !== null && guest.menu.isOpen;
  const addAction = dish.modifierGroups.length > 0 ? "openDish" : "addDish";
  return html`<li data-dish="${dish.key}">
    ${dish.imageId && html`<img src="${guest.token}/photos/${dish.key}" alt="" loading="lazy" />`}
    <h3>${canOrder ? html`<button data-action="openDish">${dish.name}</button>` : dish.name}</h3>
    <p>${dish.description}</p>
    ${renderDishPrice(guest, dish)}
    ${canOrder && html`<button class="add" data-action="${addAction}">${guest.t("common:actions.add")}</button>`}
  </li>`;
}

function renderSections(guest: GuestContext): Markup {
  const { menu, t } = guest;
  const sections = menu.sections.map(
    ({ name, dishes }, index) =>
      html`<section id="section-${index}">
        <h2>${name}</h2>
        <ul>
          ${dishes.map((dish) => renderDish(guest, dish))}
        </ul>
      </section>`,
  );
  return html`<div id="menu" data-version="${menu.version}" data-live>
    ${sections}
    <div id="no-dishes" class="empty" ${sections.length > 0 && "hidden"}>
      ${renderIcon("search")}
      <h2>${t("pos:menu.noMatchTitle")}</h2>
      <p>${t(sections.length > 0 ? "pos:menu.noMatchMessage" : "page.emptyMenu")}</p>
    </div>
    ${renderTaxNote(guest)}
  </div>`;
}

function renderTableControls({ t }: GuestContext): Markup {
  const callButtons = callKindSchema.options.map(
    (kind) =>
      html`<button class="chip call" data-action="placeCall" value="${kind}">
        ${renderIcon(kind)}<span>${t(`page.call.${kind}`)}</span><span>${t(`page.called.${kind}`)}</span>
      </button>`,
  );
  return html`<footer class="actions needs-script">
      <button
        id="cart-button"
        class="primary"
        data-action="openCart"
        data-max-lines="${GUEST_ORDER_LIMITS.lines}"
        data-max-quantity="${GUEST_ORDER_LIMITS.lineQuantity}"
        hidden
      >
        ${t("page.viewOrder")} <b id="cart-count"></b>
      </button>
      ${callButtons}
    </footer>
    <dialog id="sheet" aria-labelledby="sheet-title"></dialog>`;
}

/** The script replaces each `data-live` element when the menu's version changes. */
export function renderMenuPage(guest: GuestContext, assets: PageAssets): string {
  const { menu, table, language, t } = guest;
  const body = html`${renderHeader(guest)}
    <main>
      ${table && html`<noscript><p class="notice warning">${t("page.needsScript")}</p></noscript>`}
      <div id="orders"></div>
      ${renderToolbar(guest)}${renderSections(guest)}
    </main>
    ${table && renderTableControls(guest)}
    <p
      id="toast"
      role="status"
      data-unreachable="${t("page.unreachable")}"
      data-unconfirmed="${t("page.unconfirmed")}"
      data-cart-full="${t("page.cartFull")}"
    ></p>`;
  return renderDocument({ ...assets, language, title: `${menu.restaurant.name} · ${t("page.menu")}` }, body);
}
