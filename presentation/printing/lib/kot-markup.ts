import { html } from "hono/html";
import type { Ticket } from "@/core/kitchen/models/ticket.model";
import { isTicketPrinted } from "@/core/kitchen/rules/display-tickets";
import type { OrderLine } from "@/core/orders/models/order-line.model";
import { i18n } from "@/helpers/i18n";
import { formatDateTime } from "@/presentation/shared/lib/format-time";
import { formatTabTitle } from "@/presentation/shared/lib/tab-title";
import type { Markup } from "./paper-page";

/** Banners use borders because a print dialog omits background colours by default. */
const KOT_STYLE = html`<style>
  section + section {
    break-before: page;
  }
  .banner {
    margin-bottom: 6px;
    border: 2px solid #000;
    padding: 2px;
  }
  .line {
    display: flex;
    gap: 6px;
    margin: 6px 0;
    font-size: 14px;
    break-inside: avoid;
  }
  .quantity {
    flex-shrink: 0;
    min-width: 22px;
  }
</style>`;

function renderBanner(text: string): Markup {
  return html`<p class="banner large center">${text}</p>`;
}

function renderLine({ qty, nameSnapshot, modifiers, note, voided }: OrderLine): Markup {
  const name = voided ? html`${i18n.t("kitchen:kot.void")} <s>${nameSnapshot}</s>` : nameSnapshot;
  return html`<div class="line">
    <p class="quantity large">${qty}</p>
    <div>
      <p class="large">${name}</p>
      ${modifiers.map((modifier) => html`<p>+ ${modifier.name}</p>`)}
      ${note && html`<p><strong>${i18n.t("kitchen:kot.note", { note })}</strong></p>`}
    </div>
  </div>`;
}

function renderTicket(ticket: Ticket, timezone: string): Markup {
  return html`<section>
    ${isTicketPrinted(ticket) && renderBanner(i18n.t("kitchen:kot.reprint"))}
    <div class="row large"><span>${ticket.station}</span><span>#${ticket.ticketNumber}</span></div>
    <h1>${formatTabTitle(ticket.tabType, ticket.tabLabel)}</h1>
    <div class="row">
      <span>${ticket.waiterName}</span><span>${i18n.t("course", { course: ticket.course })}</span>
    </div>
    <p>${formatDateTime(ticket.firedAt ?? ticket.createdAt, timezone)}</p>
    <hr />
    ${ticket.status === "held" && renderBanner(i18n.t("kitchen:kot.held"))} ${ticket.lines.map(renderLine)}
    <hr />
  </section>`;
}

/** Renders each ticket on a page of its own, so that each station gets only its own lines. */
export function renderKots(tickets: readonly Ticket[], timezone: string): Markup {
  return html`${KOT_STYLE}${tickets.map((ticket) => renderTicket(ticket, timezone))}`;
}
